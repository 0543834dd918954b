import type { Locator, Page } from '@playwright/test'

export interface ShownRow {
	rank: number
	name: string
	/** Points from the top of the list. */
	top: number
}

/** The list in view. Other filters' lists are kept ready behind it. */
export function rankingList(app: Page): Locator {
	return app.locator('[data-testid=ranking-list]:not([aria-hidden=true] *)')
}

/** In the order that they are drawn: the list recycles rows, so the page's order is no guide. */
export function rowsOnScreen(app: Page): Promise<ShownRow[]> {
	return rankingList(app).evaluate((list) => {
		const frame = list.getBoundingClientRect()
		return [...list.querySelectorAll('[data-testid=ranking-row]')]
			.filter((row) => row.checkVisibility({ opacityProperty: true }))
			.map((row) => ({
				rank: Number(
					row.querySelector('[data-testid=rank]')?.textContent.replaceAll(',', ''),
				),
				name: row.querySelector('[data-testid=name]')?.textContent ?? '',
				top: Math.round(row.getBoundingClientRect().top - frame.top),
			}))
			.filter(({ top }) => top > -30 && top < frame.height - 30)
			.sort((a, b) => a.top - b.top)
	})
}

/** Turns the wheel over the list, and waits until the page has drawn the result. */
export async function scrollRankings(app: Page, points: number): Promise<void> {
	await app.mouse.move(150, 400)
	await app.mouse.wheel(0, points)
	await app.evaluate(
		() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
	)
}
