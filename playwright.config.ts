import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './e2e/support/browser'

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './e2e/support/start-postgres.ts',
	fullyParallel: true,
	// Each worker runs a browser and a server, and often waits.
	workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
	forbidOnly: Boolean(process.env.CI),
	// A test that passes only the second time is listed as flaky.
	retries: process.env.CI ? 1 : 0,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { ...PHONE, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
})
