import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vite'
import { rnw } from 'vite-plugin-rnw'

const WORKLETS = 'react-native-worklets/plugin'

export default defineConfig({
	root: 'web',
	base: '/app/',
	define: { 'process.env.TAMAGUI_TARGET': '"web"' },
	resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
	build: {
		outDir: '../../dist/app',
		emptyOutDir: true,
		reportCompressedSize: false,
		chunkSizeWarningLimit: 4000,
	},
	plugins: [
		rnw({
			// Babel is the slow step, so only the libraries that hold worklets pass through it.
			// Without that pass, a sheet's backdrop lets taps through.
			exclude: /\/node_modules\/(?!react-native-reanimated|@react-native|@gorhom)/,
			babel: (id) => ({
				plugins: id.includes('/node_modules/')
					? [WORKLETS]
					: ['babel-plugin-react-compiler', WORKLETS],
			}),
		}),
	],
})
