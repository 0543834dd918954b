import { expect, type Locator, type Page } from '@playwright/test'
import type { Player } from '../../server/test/world'
import { shown } from './app'
import { PHONE } from './browser'

export const rowOf = (app: Page, { id }: Player): Locator => shown(app, `friend-${id}`)

/** The first friend starts within the top fifth of the screen. */
export async function expectNearTop(app: Page, friend: Player): Promise<void> {
	const top = async (): Promise<number | undefined> => (await rowOf(app, friend).boundingBox())?.y
	await expect.poll(top).toBeLessThanOrEqual(PHONE.viewport.height / 5)
}

/** The list places its rows by position, so the page's own order says nothing. */
export async function expectOrder(app: Page, ...rows: (Player | string)[]): Promise<void> {
	const wanted = rows.map((row) =>
		typeof row === 'string' ? `section-${row}` : `friend-${row.id}`,
	)
	const topToBottom = async (): Promise<string[]> => {
		const tops = await Promise.all(
			wanted.map(async (id) => ({ id, top: (await shown(app, id).boundingBox())?.y ?? -1 })),
		)
		return tops
			.filter(({ top }) => top >= 0)
			.sort((a, b) => a.top - b.top)
			.map(({ id }) => id)
	}
	await expect.poll(topToBottom).toEqual(wanted)
}
