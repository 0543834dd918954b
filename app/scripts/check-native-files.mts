// No native build runs in CI, so this reads the native projects for what a template upgrade would undo.
import { readFileSync } from 'node:fs'

const IOS = 'ios/RhythmCompanion'
const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const COMMENTS = /<!--[^]*?-->|^\s*(\/\/|#).*$/gm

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
		file: MANIFEST,
		text: /"io\.sentry\.anr\.enable" android:value="false"/,
		why: "Sentry would send freeze reports past the app's cleaning",
	},
	{
		file: MANIFEST,
		// A network security configuration would overrule the attribute.
		text: /<application(?![^>]*networkSecurityConfig)[^>]*usesCleartextTraffic="true"/,
		why: 'a release must reach a server at home over plain HTTP',
	},
	{
		file: `${IOS}/Info.plist`,
		text: /NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/,
		why: 'plain HTTP must be allowed on the local network, and only there',
	},
	{
		file: `${IOS}/Info.plist`,
		text: />home\.arpa<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads<\/key>\s*<true\/>\s*<key>NSIncludesSubdomains<\/key>\s*<true\/>/,
		why: 'the app chooses plain HTTP for names under home.arpa',
	},
	{
		file: `${IOS}/Info.plist`,
		text: /CFBundleURLSchemes<\/key>\s*<array>\s*<string>rhythmgame</,
		why: 'rhythmgame:// links must open the app',
	},
	...['signin', 'invite'].map((host) => ({
		file: MANIFEST,
		text: new RegExp(`<data android:scheme="rhythmgame" android:host="${host}"`),
		why: `rhythmgame://${host} must open the app`,
	})),
	{
		file: 'android/app/src/main/java/app/rhythmcompanion/MainActivity.kt',
		text: /intent\.data = null\s*super\.onCreate/,
		why: 'a restored app must not follow its old link again',
	},
]

const faults = NEEDED.filter(
	({ file, text }) => !text.test(readFileSync(file, 'utf8').replace(COMMENTS, '')),
)
if (faults.length > 0) throw new Error(faults.map(({ file, why }) => `${file}: ${why}.`).join('\n'))
console.log(`The native projects hold the ${NEEDED.length} settings that they need`)
