import { defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		include: ['server/test/faults/*.test.ts'],
		globalSetup: 'server/test/build-cli.ts',
		// They mostly wait, for a lock to go stale or a player to lapse, so all run side by side.
		maxWorkers: 8,
		maxConcurrency: 8,
		// Only a failure waits this long.
		testTimeout: 600_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 120_000 } },
	},
})
