import type { Page } from '@playwright/test'
import { PHONE } from './browser'

const REPAINT_MS = 500
const LOOKS = {
	light: { colorScheme: 'light', viewport: PHONE.viewport },
	narrow: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
	dark: PHONE,
} as const

/** Saves `<prefix>-light.png`, `-narrow.png` and `-dark.png`, for a person to look at. */
export async function saveScreenshots(page: Page, prefix: string): Promise<void> {
	for (const [name, { colorScheme, viewport }] of Object.entries(LOOKS)) {
		await page.emulateMedia({ colorScheme })
		await page.setViewportSize(viewport)
		await page.waitForTimeout(REPAINT_MS)
		await page.screenshot({ path: `${prefix}-${name}.png` })
	}
}
