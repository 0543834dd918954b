import { expect, type Locator, type Page } from '@playwright/test'
import type { Player } from '../../server/test/world'

/** Screens lower in a stack, and other tabs, stay in the page. */
export const shown = (app: Page, testID: string): Locator =>
	app.getByTestId(testID).filter({ visible: true })

export const rowOf = (app: Page, { id }: Player): Locator => shown(app, `friend-${id}`)

export async function onFriendsTab(opening: Promise<Page>): Promise<Page> {
	const app = await opening
	await app.getByTestId('tab-friends').click()
	return app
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

export async function holdAndChoose(row: Locator, action: string): Promise<void> {
	await row.click({ delay: 700 })
	await row.page().getByTestId(`action-${action}`).click()
	await expect(row.page().getByTestId('action-sheet')).toBeHidden()
}

export async function openSetting(app: Page, setting: string): Promise<void> {
	await app.getByTestId('tab-home').click()
	await app.getByTestId('open-settings').click()
	await app.getByTestId(`open-${setting}`).click()
}
