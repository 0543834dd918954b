import { cpSync, rmSync } from 'node:fs'
import { build } from 'esbuild'
import manifest from '../package.json' with { type: 'json' }
import { succeeds } from './run'

export interface Target {
	/** Globs of what it is built from, besides core and the build's own settings. */
	inputs: string[]
	output: string
	build(): Promise<void> | void
}

export const TARGETS: Record<string, Target> = {
	server: {
		inputs: ['server/{src,migrations,programs}/**', 'server/*.ts'],
		output: 'dist/cli.js',
		async build() {
			await build({
				entryPoints: {
					cli: 'server/src/cli/main.ts',
					'programs/create-database': 'server/programs/create-database.ts',
					'programs/read-database': 'server/programs/read-database.ts',
					'programs/read-song': 'server/programs/read-song.ts',
				},
				outdir: 'dist',
				bundle: true,
				platform: 'node',
				format: 'esm',
				target: 'node20',
				sourcemap: true,
				sourcesContent: false,
				banner: { js: '#!/usr/bin/env node' },
				external: Object.keys(manifest.dependencies),
			})
			rmSync('dist/migrations', { recursive: true, force: true })
			cpSync('server/migrations', 'dist/migrations', { recursive: true })
		},
	},
	app: {
		inputs: ['app/*', 'app/{src,web,assets,babel}/**'],
		output: 'dist/app/index.html',
		build: () => npmRun('build:web -w app -- --logLevel error'),
	},
	game: {
		inputs: ['game/*', 'game/src/**'],
		output: 'dist/game/index.html',
		build: () => npmRun('build -w game'),
	},
}

function npmRun(script: string): void {
	if (!succeeds(`npm run -s ${script}`, { stdio: ['ignore', process.stderr, process.stderr] })) {
		throw new Error(`"npm run ${script}" failed.`)
	}
}
