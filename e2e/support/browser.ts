import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import which from 'which'

export const PHONE = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	colorScheme: 'dark',
	locale: 'en-US',
	timezoneId: 'UTC',
} satisfies BrowserContextOptions

// The headless shell comes first: a full browser spends a second of CPU on each new window.
const PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
	const onPath = PROGRAMS.map((name) => which.sync(name, { nothrow: true }))
	const found = [process.env.CHROMIUM, ...onPath].find(Boolean)
	if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.')
	return found
}

export const launchOptions = {
	executablePath: findChromium(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-sync',
		'--disable-quic',
		'--disable-gpu',
	],
} satisfies LaunchOptions
