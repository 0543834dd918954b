const NEEDS_BABEL = [
	'react-native',
	'@react-native',
	'@react-navigation',
	'@gorhom',
	'@legendapp',
	'@sentry',
	'@tamagui',
	'nitro-core',
	'standard-navigation',
	'iso-3166',
	'unicode-case-folding',
]

const shared = {
	preset: '@react-native/jest-preset',
	roots: ['<rootDir>/src', '<rootDir>/jest'],
	setupFiles: ['react-native-gesture-handler/jestSetup', './jest/native-stand-ins.js'],
	setupFilesAfterEnv: ['./jest/each-test.ts'],
	// Its source, as Metro takes. In its CommonJS build a worklet captures all of React Native.
	moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
	// The first pattern is the preset's own, which this replaces.
	transform: { '^.+\\.(js|ts|tsx)$': './jest/transform.js', '\\.mjs$': './jest/transform.js' },
	transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
}

function project(platform, testMatch) {
	const haste = { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] }
	return { ...shared, displayName: platform, haste, testMatch }
}

module.exports = {
	projects: [
		project('ios', ['**/*.test.{ts,tsx}']),
		// Plain rules cannot differ between the phones. What renders or calls native code can.
		project('android', ['**/*.test.tsx', '**/services/**/*.test.ts']),
	],
	globalSetup: './jest/start-server.js',
	globalTeardown: './jest/stop-server.js',
	// The first test of a file also compiles the screens that it opens.
	testTimeout: 120_000,
}
