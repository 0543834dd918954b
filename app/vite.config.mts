import { fileURLToPath } from 'node:url'
import { defineConfig, normalizePath } from 'vite'
import { rnw } from 'vite-plugin-rnw'

const WORKLETS = 'react-native-worklets/plugin'
const pathOf = (relative: string): string =>
	normalizePath(fileURLToPath(new URL(relative, import.meta.url)))
const SOURCE = pathOf('src')
const CORE = pathOf('../core/src')
/** A browser parses each file on a thread of its own. The scanner's and the sheets' code come later. */
const CHUNKS = {
	react: /node_modules.(react-dom|react-native-web)[\\/]/,
	libraries:
		/node_modules.(?!barcode-detector|zxing-wasm|@gorhom|react-native-(reanimated|gesture-handler|worklets))/,
}

/** Babel is the slow step, so only what needs it passes through. */
function babelPluginsFor(id: string): string[] {
	if (id.startsWith(SOURCE))
		return ['babel-plugin-react-compiler', 'babel-plugin-preval', WORKLETS]
	if (id.startsWith(CORE)) return [pathOf('babel/bare-routes.js')]
	// Without its worklets, a sheet's backdrop lets taps through.
	return id.includes('/@gorhom/') ? [WORKLETS] : []
}

export default defineConfig({
	root: 'web',
	base: '/app/',
	define: { 'process.env.TAMAGUI_TARGET': '"web"' },
	resolve: {
		alias: {
			'@': SOURCE,
			// The icon library's own file requires all of React Native, so none of it could be dropped.
			'./asset-registry.js': 'react-native-web/dist/modules/AssetRegistry',
		},
	},
	build: {
		outDir: '../../dist/app',
		emptyOutDir: true,
		reportCompressedSize: false,
		chunkSizeWarningLimit: 4000,
		rolldownOptions: {
			input: [pathOf('web/index.html'), pathOf('web/invite/index.html')],
			checks: { pluginTimings: false },
			output: {
				codeSplitting: {
					groups: Object.entries(CHUNKS).map(([name, test]) => ({ name, test })),
				},
			},
		},
	},
	plugins: [
		rnw({
			exclude: /\/node_modules\/(?!react-native-reanimated|@react-native|@gorhom)/,
			babel: (id) => ({ plugins: babelPluginsFor(id) }),
		}),
	],
})
