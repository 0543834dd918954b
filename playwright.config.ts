import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './e2e/support/browser'

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	// Each worker runs a browser, a server and a database.
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { ...PHONE, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
})
