import { TESTS } from './tests.js'

const MUTATIONS = {
	name: '@tanstack/react-query',
	importNames: ['useMutation', 'MutationObserver'],
	message: 'Write to the server through `defineWrite`.',
}
const CLIENT = {
	group: ['@/api/client', '@/api/upload'],
	allowTypeImports: true,
	message: 'Requests are made in api/queries and api/mutations.',
}
const NAVIGATION = {
	group: ['@react-navigation/*'],
	message: 'This layer does not navigate. `useIsInView` says whether a screen is in front.',
}
const styling = "Style with the kit's `Text`, `XStack` and `YStack`."
const PLAIN_VIEWS = {
	name: 'react-native',
	importNames: ['StyleSheet', 'Text', 'View'],
	message: styling,
}
const TAMAGUI = { group: ['@tamagui/*'], message: styling }

/** @type {(folders: string, restricted: object, ignored?: string[]) => import('eslint').Linter.Config} */
const restrict = (folders, restricted, ignored = []) => ({
	files: [`app/src/${folders}/**/*.{ts,tsx}`],
	ignores: [...TESTS, ...ignored],
	rules: { '@typescript-eslint/no-restricted-imports': ['error', restricted] },
})

/** The app has one way to write to the server, and one way to style. */
export const appRules = [
	restrict('{api,stores,services}', { paths: [MUTATIONS], patterns: [NAVIGATION] }),
	restrict('{hooks,components/common}', { paths: [MUTATIONS], patterns: [CLIENT] }),
	restrict(
		'{components,screens}',
		{ paths: [MUTATIONS, PLAIN_VIEWS], patterns: [CLIENT, TAMAGUI] },
		['app/src/components/common/**'],
	),
]
