import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './e2e/support/browser'

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	// Each worker runs a browser, a server and a database.
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	// A test that passes only the second time is listed as flaky.
	retries: process.env.CI ? 1 : 0,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { ...PHONE, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
})
