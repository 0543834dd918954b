import type { Page } from '@playwright/test'
import { coverPng, packZip } from '../../server/test/pack-files'
import { pendingPack } from '../../server/test/packs'
import type { Player } from '../../server/test/world'
import { chooseFile, openSetting, shown } from './app'

export async function fillShareForm(app: Page, archive?: string | Buffer): Promise<void> {
	await shown(app, 'open-share-pack').click()
	await app.getByTestId('pack-title').fill('Garage Tapes')
	await app.getByTestId('pack-description').fill('Stepped at home.')
	await chooseFile(app, 'pack-cover', await coverPng(), 'cover.png')
	await chooseFile(app, 'pack-archive', archive ?? (await packZip()))
}

/** Playwright does not see the files in a form, so a pack with the same id is delivered in its place. */
export async function loseUploadAnswer(
	app: Page,
	author: Player,
	parts: Record<string, string>,
): Promise<void> {
	await app.route(
		`${author.url}/packs`,
		async (route) => {
			const id = /name="id"\s+(\S+)/.exec(route.request().postData() ?? '')?.[1]
			await pendingPack(author, { id, ...parts })
			await route.abort()
		},
		{ times: 1 },
	)
}

export async function openPendingPacks(app: Page): Promise<void> {
	await openSetting(app, 'moderation')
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
