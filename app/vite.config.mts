import { fileURLToPath } from 'node:url'
import { defineConfig, normalizePath } from 'vite'
import { rnw } from 'vite-plugin-rnw'

const WORKLETS = 'react-native-worklets/plugin'
const SOURCE = normalizePath(fileURLToPath(new URL('src', import.meta.url)))

/** Babel is the slow step, so only what needs it passes through. */
function babelPluginsFor(id: string): string[] {
	if (id.startsWith(SOURCE))
		return ['babel-plugin-react-compiler', 'babel-plugin-preval', WORKLETS]
	// Without its worklets, a sheet's backdrop lets taps through.
	return id.includes('/@gorhom/') ? [WORKLETS] : []
}

export default defineConfig({
	root: 'web',
	base: '/app/',
	define: { 'process.env.TAMAGUI_TARGET': '"web"' },
	resolve: { alias: { '@': SOURCE } },
	build: {
		outDir: '../../dist/app',
		emptyOutDir: true,
		reportCompressedSize: false,
		chunkSizeWarningLimit: 4000,
		rolldownOptions: { checks: { pluginTimings: false } },
	},
	plugins: [
		rnw({
			exclude: /\/node_modules\/(?!react-native-reanimated|@react-native|@gorhom)/,
			babel: (id) => ({ plugins: babelPluginsFor(id) }),
		}),
	],
})
