import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { inPackage, PLATFORMS, runReactNative } from './run.mts'

const MAX_BYTES = 9_000_000
const WEB_ONLY =
	/node_modules[\\/](react-native-web|react-dom|barcode-detector|zxing-wasm)[\\/]|app[\\/](web[\\/]|src[\\/].*\.web\.)/
const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
	darwin: 'osx-bin',
	linux: 'linux64-bin',
	win32: 'win64-bin',
}

const hermesc = inPackage(
	'hermes-compiler',
	'hermesc',
	HERMES_FOLDERS[process.platform] ?? '',
	'hermesc',
)

// These bundles are only for checking. The first run asks for a server, and Sentry starts, though
// with an address that cannot exist.
delete process.env.SERVER_URL
process.env.SENTRY_DSN = 'https://key@sentry.invalid/1'

for (const platform of PLATFORMS) {
	const folder = `dist/${platform}`
	const script = `${folder}/index.js`
	const bytecode = `${folder}/index.hbc`
	mkdirSync(folder, { recursive: true })

	// The same steps and flags as the Xcode and Gradle release builds.
	runReactNative(
		'cli.js',
		'bundle',
		`--platform=${platform}`,
		'--dev=false',
		'--minify=false',
		'--entry-file=index.js',
		`--bundle-output=${script}`,
		`--sourcemap-output=${script}.map`,
		`--assets-dest=${folder}`,
	)
	execFileSync(
		hermesc,
		['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script],
		{ stdio: 'inherit' },
	)

	const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] }
	const webOnly = sources.filter((source) => WEB_ONLY.test(source))
	if (webOnly.length > 0)
		throw new Error(`The ${platform} bundle holds web-only code:\n${webOnly.join('\n')}`)
	if (platform === 'ios' && sources.some((source) => source.includes('barcode-scanner')))
		throw new Error(
			'The ios bundle calls the barcode package, which is linked only on Android.',
		)

	const { size } = statSync(bytecode)
	console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode in app/${bytecode}`)
	if (size > MAX_BYTES) throw new Error(`The ${platform} bundle is over ${MAX_BYTES / 1e6} MB.`)
}
