import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import { TESTS } from './tests.js'

// Top to bottom. A folder may import its own row and the rows below it.
const WORKSPACES = [['scripts', 'bench', 'e2e'], ['server', 'app', 'game'], ['core']]
const SERVER = [
	['cli'],
	['routes'],
	['jobs', 'live'],
	['flows'],
	['features'],
	['notifications'],
	['queries'],
	['visibility'],
	['schema', 'platform'],
]
const APP = [['screens'], ['components'], ['hooks'], ['api'], ['stores'], ['services']]

/** @type {(base: string, rows: string[][]) => object[]} */
const downwardOnly = (base, rows) =>
	rows.slice(1).map((row, index) => ({
		target: row.map((folder) => join(base, folder)),
		from: rows
			.slice(0, index + 1)
			.flat()
			.map((folder) => join(base, folder)),
		message: `Imports point one way: ${rows.map((each) => each.join(', ')).join(' → ')}.`,
	}))

/** @type {(base: string, folders: string[], message: string) => object[]} */
const keptApart = (base, folders, message) =>
	folders.flatMap((folder) =>
		folders
			.filter((other) => other !== folder)
			.map((other) => ({ target: join(base, folder), from: join(base, other), message })),
	)

/** @type {(root: string) => import('eslint').Linter.Config[]} */
export const importRules = (root) => {
	const features = join(root, 'server/src/features')
	const zones = [
		...downwardOnly('.', WORKSPACES),
		...downwardOnly('server/src', SERVER),
		...downwardOnly('app/src', APP),
		...keptApart('.', ['server', 'app', 'game'], 'Shared code belongs in core.'),
		...keptApart(
			features,
			existsSync(features) ? readdirSync(features) : [],
			'Features never import each other. Join them in a flow.',
		),
	]
	const resolver = createTypeScriptImportResolver({ project: join(root, 'app/tsconfig.json') })
	return [
		{
			files: ['**/*.{ts,tsx}'],
			ignores: TESTS,
			plugins: { 'import-x': importX },
			settings: {
				'import-x/extensions': ['.ts', '.tsx'],
				'import-x/resolver-next': [resolver],
				'import-x/ignore': ['node_modules'],
			},
			rules: {
				'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
				'import-x/no-cycle': ['error', { ignoreExternal: true }],
				'import-x/no-duplicates': 'error',
			},
		},
		{
			files: ['server/src/routes/**/*.ts'],
			ignores: TESTS,
			rules: {
				'no-restricted-properties': [
					'error',
					{ object: 'jobs', property: 'every', message: 'Timed work belongs in jobs/.' },
					{ object: 'bus', property: 'on', message: 'Listeners belong in live/.' },
				],
			},
		},
	]
}
