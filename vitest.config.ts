import { defaultExclude, defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		include: ['{core,server,scripts}/**/*.test.ts'],
		exclude: [
			...defaultExclude,
			'server/test/faults',
			// These need more than Node, and run with `npm run test:postgres`.
			...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
		],
		globalSetup: 'server/test/build-cli.ts',
		// A worker loads the server and compiles PGlite once. So no test may use `vi.mock`.
		isolate: false,
		// Generous, because CI runs other checks on the same cores.
		testTimeout: 240_000,
		hookTimeout: 240_000,
	},
})
