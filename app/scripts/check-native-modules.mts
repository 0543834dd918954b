import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import { PLATFORMS, runReactNative } from './run.mts'

interface Autolinking {
	dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>
}

const CODEGEN_FOLDER = 'dist/codegen'
const NOT_LINKED = { ios: ['react-native-vision-camera-barcode-scanner'], android: [] }

const manifest = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object }
const linked = (JSON.parse(runReactNative('cli.js', 'config')) as Autolinking).dependencies

function folderOf(name: string): string {
	const roots = ['node_modules', '../node_modules']
	return roots.map((root) => path.join(root, name)).find(existsSync) ?? name
}

function hasNativeCode(name: string): boolean {
	return readdirSync(folderOf(name)).some(
		(file) => file.endsWith('.podspec') || file === 'android',
	)
}

function permissionsIn(folder: string): string[] {
	return globSync('android/**/src/main/AndroidManifest*.xml', {
		cwd: folder,
		absolute: true,
	}).flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? [])
}

const nativeModules = Object.keys(manifest.dependencies).filter(
	(name) => name !== 'react-native' && hasNativeCode(name),
)

// Gradle merges each library's permissions into the app's, unless the app's manifest removes them.
const decided = permissionsIn('.')
for (const name of nativeModules) {
	const undecided = permissionsIn(folderOf(name)).filter((each) => !decided.includes(each))
	if (undecided.length > 0)
		throw new Error(
			`${name} adds ${undecided.join(', ')}. Declare or remove it in the manifest.`,
		)
}

for (const platform of PLATFORMS) {
	const missing = nativeModules.filter((name) => !linked[name]?.platforms[platform])
	assert.deepEqual(
		missing,
		NOT_LINKED[platform],
		`Not autolinked on ${platform}: ${missing.join(', ') || 'nothing'}`,
	)

	const output = path.join(CODEGEN_FOLDER, platform)
	rmSync(output, { recursive: true, force: true })
	runReactNative(
		'scripts/generate-codegen-artifacts.js',
		'--path=.',
		`--targetPlatform=${platform}`,
		`--outputPath=${output}`,
	)
	console.log(
		`${platform}: ${nativeModules.length - missing.length} native modules autolink, and codegen passes`,
	)
}
