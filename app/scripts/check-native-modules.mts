import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { PLATFORMS, runReactNative } from './run.mts'

interface Autolinking {
	dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>
}

const CODEGEN_FOLDER = 'dist/codegen'

const manifest = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object }
const linked = (JSON.parse(runReactNative('cli.js', 'config')) as Autolinking).dependencies

function hasNativeCode(name: string): boolean {
	const folder = ['node_modules', '../node_modules']
		.map((root) => path.join(root, name))
		.find(existsSync)
	return readdirSync(folder ?? name).some(
		(file) => file.endsWith('.podspec') || file === 'android',
	)
}

const nativeModules = Object.keys(manifest.dependencies).filter(
	(name) => name !== 'react-native' && hasNativeCode(name),
)

for (const platform of PLATFORMS) {
	const missing = nativeModules.filter((name) => !linked[name]?.platforms[platform])
	if (missing.length > 0) throw new Error(`Not autolinked on ${platform}: ${missing.join(', ')}`)

	const output = path.join(CODEGEN_FOLDER, platform)
	rmSync(output, { recursive: true, force: true })
	runReactNative(
		'scripts/generate-codegen-artifacts.js',
		'--path=.',
		`--targetPlatform=${platform}`,
		`--outputPath=${output}`,
	)
	console.log(`${platform}: ${nativeModules.length} native modules autolink, and codegen passes`)
}
