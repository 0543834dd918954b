const NEEDS_BABEL = [
	'react-native',
	'@react-native',
	'@react-navigation',
	'@gorhom',
	'@legendapp',
	'@sentry',
	'@tamagui',
	'standard-navigation',
	'iso-3166',
	'unicode-case-folding',
]

module.exports = {
	preset: '@react-native/jest-preset',
	roots: ['<rootDir>/src', '<rootDir>/jest'],
	testMatch: ['**/*.test.{ts,tsx}'],
	globalSetup: './jest/start-server.js',
	globalTeardown: './jest/stop-server.js',
	setupFiles: ['react-native-gesture-handler/jestSetup', './jest/native-stand-ins.js'],
	setupFilesAfterEnv: ['./jest/each-test.ts'],
	// Its source, as Metro takes. In its CommonJS build a worklet captures all of React Native.
	moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
	transform: { '\\.mjs$': 'babel-jest' },
	transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
	// The first test of a file also compiles the screens that it opens.
	testTimeout: 120_000,
}
