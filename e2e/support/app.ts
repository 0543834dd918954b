import { expect, type Locator, type Page } from '@playwright/test'

export type Tab = 'home' | 'rankings' | 'songs' | 'compete' | 'friends'

/** Screens lower in a stack, and other tabs, stay in the page. */
export const shown = (app: Page, testID: string | RegExp): Locator =>
	app.getByTestId(testID).filter({ visible: true })

export const isApi = (url: URL): boolean => !url.pathname.startsWith('/app/')

export async function onTab(tab: Tab, opening: Promise<Page>): Promise<Page> {
	const app = await opening
	await app.getByTestId(`tab-${tab}`).click()
	return app
}

/** Holds until the menu opens: a busy page may hear a timed release before its own timer. */
export async function hold(row: Locator): Promise<void> {
	const app = row.page()
	await row.hover()
	await app.mouse.down()
	await expect(app.getByTestId('action-sheet')).toBeVisible()
	await app.mouse.up()
}

export async function holdAndChoose(row: Locator, action: string): Promise<void> {
	await hold(row)
	await row.page().getByTestId(`action-${action}`).click()
	await expect(row.page().getByTestId('action-sheet')).toBeHidden()
}

/** The headless shell cuts requests without the event by which a browser tells of it. */
export async function setOffline(app: Page, offline: boolean): Promise<void> {
	await app.context().setOffline(offline)
	await app.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`)
}

export async function openSetting(app: Page, setting: string): Promise<void> {
	await app.getByTestId('tab-home').click()
	await app.getByTestId('open-settings').click()
	await app.getByTestId(`open-${setting}`).click()
}

/** `file` is a path, or the bytes of a file called `name`. */
export async function chooseFile(
	app: Page,
	testID: string,
	file: string | Buffer,
	name = 'pack.zip',
): Promise<void> {
	const [chooser] = await Promise.all([
		app.waitForEvent('filechooser'),
		app.getByTestId(testID).click(),
	])
	await chooser.setFiles(typeof file === 'string' ? file : { name, mimeType: '', buffer: file })
}
