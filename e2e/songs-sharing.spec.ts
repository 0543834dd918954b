import { truncate, writeFile } from 'node:fs/promises'
import {
	listMyPacks,
	MAX_ARCHIVE_BYTES,
	publishPack,
	sharePack,
} from '@rhythm/core/contract/pack-sharing'
import { packForm, packZip, smFile, zipOf } from '../server/test/pack-files'
import { pendingPack } from '../server/test/packs'
import { chooseFile, onTab, shown } from './support/app'
import { fillShareForm, loseUploadAnswer, openPendingPacks } from './support/songs'
import { expect, test } from './support/test'

test('acceptance 10, pack review: a shared pack is pending, then published as player-made', async ({
	openApp,
	server,
}) => {
	const author = await onTab('songs', openApp(await server.player()))
	await fillShareForm(
		author,
		await zipOf({
			'Loud/a.sm': smFile({ meters: [99] }),
			'Empty/b.sm': smFile({ meters: [] }),
		}),
	)
	await author.getByTestId('pack-submit').click()
	await expect(author.getByTestId('pack-status')).toHaveText('Pending review')
	await expect(author.getByTestId('pack-findings')).toContainText('Empty/b.sm')
	await expect(author.getByTestId('reviewed-chart')).toContainText('The file says 99')
	await expect(author.getByTestId('publish-pack')).toHaveCount(0)

	const moderator = await openApp(await server.moderator())
	await openPendingPacks(moderator)
	await expect(moderator.getByTestId('shared-pack-row').locator('img')).toHaveAttribute(
		'src',
		/^data:image\/jpeg/,
	)
	await moderator.getByTestId('shared-pack-row').click()
	await expect(moderator.getByTestId('reviewed-chart')).toContainText('2 notes a second')
	await moderator.getByTestId('meter-lower').click()
	await moderator.getByTestId('publish-pack').click()
	await expect(shown(moderator, 'empty-state')).toContainText('No packs to review')

	const app = await onTab('songs', openApp(await server.player()))
	await expect(app.getByTestId('pack-row')).toHaveText([/Garage Tapes.*Player-made/])
	await app.getByTestId('songs-tab-charts').click()
	await app.getByTestId('filter-source').and(app.getByRole('button')).click()
	await app.getByTestId('source-player').click()
	await expect(app.getByTestId('meter')).toHaveText(['29'])
})

test('a failed upload keeps the form, and Retry sends it', async ({ openApp, server }) => {
	const player = await server.player()
	const app = await onTab('songs', openApp(player))
	await fillShareForm(app)
	await app.route(`${server.url}/packs`, (route) => route.abort(), { times: 1 })
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('upload-failed')).toBeVisible()
	await expect(app.getByTestId('pack-title')).toHaveValue('Garage Tapes')

	await expect(app.getByTestId('pack-submit')).toHaveText('Retry')
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('pack-status')).toHaveText('Pending review')
	const { rows } = await player.call(listMyPacks)
	expect(rows).toMatchObject([{ description: 'Stepped at home.', coverUrl: expect.any(String) }])
})

test('an upload whose answer is lost is shared once', async ({ openApp, server }) => {
	const player = await server.player()
	await pendingPack(player, { title: 'Garage Tapes' })
	const app = await onTab('songs', openApp(player))
	await fillShareForm(app)
	await loseUploadAnswer(app, player, { title: 'Garage Tapes', description: 'Arrived' })
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('upload-failed')).toBeVisible()

	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('pack-review')).toContainText('Arrived')
	expect((await player.call(listMyPacks)).rows).toHaveLength(2)
})

test('Cancel stops an upload and keeps the form', async ({ openApp, server }) => {
	const app = await onTab('songs', openApp(await server.player()))
	await fillShareForm(app)
	await app.route(`${server.url}/packs`, () => undefined, { times: 1 })
	await Promise.all([
		app.waitForRequest(`${server.url}/packs`),
		app.getByTestId('pack-submit').click(),
	])
	await expect(app.getByTestId('upload-progress')).toBeVisible()
	await Promise.all([app.waitForEvent('requestfailed'), app.getByTestId('upload-cancel').click()])
	await expect(app.getByTestId('pack-submit')).toHaveText('Send for review')
	await expect(app.getByTestId('pack-archive')).toContainText('pack.zip')
	await expect(app.getByTestId('toast-error')).toHaveCount(0)
})

test('an archive over 200 MB is refused before any upload', async ({ openApp, server }, info) => {
	const path = info.outputPath('huge.zip')
	await writeFile(path, '')
	await truncate(path, MAX_ARCHIVE_BYTES + 1)
	const app = await onTab('songs', openApp(await server.player()))
	const uploads: string[] = []
	app.on('request', (request) => request.method() === 'POST' && uploads.push(request.url()))
	await fillShareForm(app, path)
	await expect(app.getByTestId('pack-archive-error')).toContainText('limit of 200 MB')
	await app.getByTestId('pack-submit').click()

	await chooseFile(app, 'pack-archive', Buffer.from('not a zip'))
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('pack-archive-error')).toContainText('not a zip')
	await chooseFile(app, 'pack-archive', await packZip())
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('pack-status')).toHaveText('Pending review')
	expect(uploads).toHaveLength(2)
})

test('an author reads why a pack was rejected, edits it and withdraws it', async ({
	openApp,
	server,
}) => {
	const [player, reviewer] = [await server.player(), await server.moderator()]
	const { body: pack } = await player.send(sharePack, { body: await packForm() })
	const moderator = await openApp(reviewer)
	await openPendingPacks(moderator)
	await moderator.getByTestId('shared-pack-row').click()
	await moderator.getByTestId('reject-pack').click()
	await moderator.getByTestId('reject-reason').fill('Name it properly.')
	await moderator.getByTestId('reject-submit').click()
	await expect(shown(moderator, 'empty-state')).toContainText('No packs to review')
	await expect(moderator.getByTestId('reject-sheet')).toHaveCount(0)

	const app = await onTab('songs', openApp(player))
	await app.getByTestId('open-my-packs').click()
	await expect(app.getByTestId('shared-pack-row')).toContainText('RejectedName it properly.')
	await app.getByTestId('shared-pack-row').click()
	await app.getByTestId('edit-pack').click()
	await app.getByTestId('pack-title').fill('Proper Name')
	await app.getByTestId('pack-submit').click()
	await expect(shown(app, 'pack-status')).toHaveText('Pending review')
	await expect(shown(app, 'album-head')).toContainText('Proper Name')

	await reviewer.call(publishPack, { params: { id: pack.id } })
	await app.getByTestId('withdraw-pack').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(shown(app, 'pack-status')).toHaveText('Withdrawn')
})
