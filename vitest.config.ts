import { defaultExclude, defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		include: ['{core,server,scripts}/**/*.test.ts'],
		// These need more than Node, and run with `npm run test:postgres`.
		exclude: process.env.TEST_DATABASE_URL
			? defaultExclude
			: [...defaultExclude, '**/*.postgres.test.ts'],
		testTimeout: 60_000,
		hookTimeout: 60_000,
	},
})
