import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'
import { appRules } from './scripts/lint/app.js'
import { importRules } from './scripts/lint/imports.js'
import { phoneRules } from './scripts/lint/phone.js'
import { TESTS } from './scripts/lint/tests.js'

const root = import.meta.dirname

export default defineConfig(
	globalIgnores([
		'**/{dist,coverage,test-results,playwright-report,.tamagui}/',
		'app/{ios,android}/',
	]),
	{ linterOptions: { reportUnusedDisableDirectives: 'error' } },
	js.configs.recommended,
	tseslint.configs.recommended,
	{
		rules: {
			eqeqeq: ['error', 'always', { null: 'ignore' }],
			'max-lines': ['error', 300],
			'no-warning-comments': 'error',
			// These two forms are how a library's types are augmented.
			'@typescript-eslint/no-empty-object-type': [
				'error',
				{ allowInterfaces: 'with-single-extends' },
			],
			'@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
		},
	},
	{ files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
	{ files: TESTS, languageOptions: { globals: globals.jest } },
	{
		// Metro, Babel and Jest load their settings and mocks as CommonJS.
		files: ['app/**/*.{js,cjs}', 'app/jest/**'],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	{
		files: [
			'{core,server,app,game}/src/**/*.{ts,tsx}',
			'{scripts,bench,server/programs}/**/*.ts',
			'app/App.tsx',
		],
		ignores: TESTS,
		extends: [tseslint.configs.recommendedTypeCheckedOnly],
		languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
		rules: {
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-misused-promises': [
				'error',
				{ checksVoidReturn: { attributes: false } },
			],
			'@typescript-eslint/switch-exhaustiveness-check': [
				'error',
				{ considerDefaultExhaustiveForUnions: true },
			],
			// Fastify tells a promise hook from a callback hook by its being async.
			'@typescript-eslint/require-await': 'off',
		},
	},
	{
		files: ['app/src/**/*.web.{ts,tsx}'],
		ignores: TESTS,
		languageOptions: {
			parserOptions: { projectService: false, project: 'app/tsconfig.web.json' },
		},
	},
	{ files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat['recommended-latest']] },
	importRules(root),
	phoneRules,
	appRules,
)
