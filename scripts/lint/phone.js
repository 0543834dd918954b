import { TESTS } from './tests.js'

const message = 'Hermes or React Native lacks this: it would pass the tests and crash on a phone.'
const INTL_GAPS = ['DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat']
const GLOBAL_GAPS = ['TextDecoder', 'crypto', 'structuredClone']
// React Native's AbortSignal is an old polyfill.
const SIGNAL_GAPS = ['timeout', 'any', 'abort']
const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\(/i`
const NAMED_COLOUR = '/^(white|black|gr[ae]y|red|green|blue|yellow|orange|purple|pink)$/'

/** @type {import('eslint').Linter.Config[]} */
export const phoneRules = [
	{
		files: ['{app,core}/src/**/*.{ts,tsx}', 'app/App.tsx'],
		ignores: [...TESTS, '**/*.web.{ts,tsx}'],
		rules: {
			'no-restricted-globals': ['error', ...GLOBAL_GAPS.map((name) => ({ name, message }))],
			'no-restricted-properties': [
				'error',
				...['toSorted', 'throwIfAborted'].map((property) => ({ property, message })),
				...SIGNAL_GAPS.map((property) => ({ object: 'AbortSignal', property, message })),
				...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
				...INTL_GAPS.map((property) => ({ object: 'Intl', property, message })),
				...GLOBAL_GAPS.map((property) => ({ object: 'globalThis', property, message })),
			],
			'no-restricted-imports': ['error', { patterns: [{ group: ['node:*'], message }] }],
		},
	},
	{
		files: ['app/src/{components,screens}/**/*.{ts,tsx}'],
		ignores: TESTS,
		rules: {
			'no-restricted-syntax': [
				'error',
				...[
					`Literal[value=${COLOUR}]`,
					`TemplateElement[value.raw=${COLOUR}]`,
					`Literal[value=${NAMED_COLOUR}]`,
				].map((selector) => ({ selector, message: 'Take colours from the theme.' })),
			],
		},
	},
]
