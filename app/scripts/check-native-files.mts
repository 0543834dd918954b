// No native build runs in CI, so this reads the native projects for what a template upgrade would undo.
import { readFileSync } from 'node:fs'

const IOS = 'ios/RhythmCompanion'

const NEEDED: { file: string; text: RegExp; why: string }[] = [
	{
		file: 'ios/Podfile',
		text: /pods_project\.targets[^]*settings\['IPHONEOS_DEPLOYMENT_TARGET'\] = /,
		why: "Xcode 27 refuses the pods' resource bundles unless their deployment target is raised",
	},
	{
		file: `${IOS}/Info.plist`,
		text: /UIApplicationSceneManifest[^]*\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate/,
		why: 'iOS 27 ends an app that declares no scene',
	},
	{
		file: `${IOS}.xcodeproj/project.pbxproj`,
		text: /SceneDelegate\.swift in Sources \*\/,/,
		why: 'the scene delegate must be compiled into the app',
	},
	{
		file: `${IOS}/SceneDelegate.swift`,
		text: /launchOptions\[\.url\] = connectionOptions[^]*startReactNative/,
		why: 'a link that starts the app must reach React Native',
	},
	{
		file: `${IOS}/SceneDelegate.swift`,
		text: /openURLContexts contexts[^]*RCTLinkingManager/,
		why: 'a link must reach the running app',
	},
	{
		file: 'android/app/src/main/AndroidManifest.xml',
		text: /"io\.sentry\.anr\.enable" android:value="false"/,
		why: "Sentry would send freeze reports past the app's cleaning",
	},
]

const faults = NEEDED.filter(({ file, text }) => !text.test(readFileSync(file, 'utf8')))
if (faults.length > 0) throw new Error(faults.map(({ file, why }) => `${file}: ${why}.`).join('\n'))
console.log(`The native projects hold the ${NEEDED.length} settings that they need`)
