import type { Locator, Page } from '@playwright/test'
import { coverPng, packZip } from '../../server/test/pack-files'

/** Screens lower in a stack stay in the page, hidden. */
export function shown(app: Page, testId: string): Locator {
	return app.getByTestId(testId).filter({ visible: true })
}

export async function onSongsTab(opening: Promise<Page>): Promise<Page> {
	const app = await opening
	await app.getByTestId('tab-songs').click()
	return app
}

/** `file` is a path, or the bytes of a file called `name`. */
export async function chooseFile(
	app: Page,
	testId: string,
	file: string | Buffer,
	name = 'pack.zip',
): Promise<void> {
	const [chooser] = await Promise.all([
		app.waitForEvent('filechooser'),
		app.getByTestId(testId).click(),
	])
	await chooser.setFiles(typeof file === 'string' ? file : { name, mimeType: '', buffer: file })
}

export async function fillShareForm(app: Page, archive?: string | Buffer): Promise<void> {
	await shown(app, 'open-share-pack').click()
	await app.getByTestId('pack-title').fill('Garage Tapes')
	await app.getByTestId('pack-description').fill('Stepped at home.')
	await chooseFile(app, 'pack-cover', await coverPng(), 'cover.png')
	await chooseFile(app, 'pack-archive', archive ?? (await packZip()))
}

export async function openPendingPacks(app: Page): Promise<void> {
	await app.getByTestId('open-settings').click()
	await app.getByTestId('open-moderation').click()
	await app.getByTestId('open-pending-packs').click()
}

export async function filterRange(
	app: Page,
	kind: string,
	min: string,
	max: string,
): Promise<void> {
	await app.getByTestId('range-sheet').waitFor({ state: 'detached' })
	await app.getByTestId(`filter-${kind}`).click()
	await app.getByTestId('range-min').fill(min)
	await app.getByTestId('range-max').fill(max)
	await app.getByTestId('range-apply').click()
}
