import { updateMe } from '@rhythm/core/contract/accounts'
import { getSong } from '@rhythm/core/contract/library'
import { listMyPacks, rejectPack, withdrawPack } from '@rhythm/core/contract/pack-sharing'
import iconv from 'iconv-lite'
import { giveAvatar } from '../server/test/avatars'
import { packZip, smFile, zipOf } from '../server/test/pack-files'
import { pendingPack, publishedPack } from '../server/test/packs'
import { report, resolve } from '../server/test/reports'
import { TestTournament } from '../server/test/tournaments'
import { chooseFile, onTab, openSetting, shown } from './support/app'
import { fillShareForm, loseUploadAnswer, openPendingPacks } from './support/songs'
import { expect, test } from './support/test'

test('Review names twins and guessed titles, and asks before old plays come back', async ({
	openApp,
	server,
}) => {
	const [author, reviewer] = [await server.player(), await server.moderator()]
	await publishedPack(author, reviewer, { title: 'First Edition' })
	const hidden = await publishedPack(author, reviewer, { archive: await packZip({ bpm: 90 }) })
	await (await server.game(author)).play(hidden.songs[0].charts[0].id, 900_000)
	await resolve(reviewer, await report(reviewer, 'pack', hidden.id), 'hide')
	const archive = await zipOf({
		'A/a.sm': smFile({ meters: [20] }),
		'B/b.sm': iconv.encode(smFile({ title: '夜空のダンス', bpm: 90 }), 'shift_jis'),
	})
	await pendingPack(author, { archive })

	const app = await openApp(reviewer)
	await openPendingPacks(app)
	await app.getByTestId('shared-pack-row').click()
	await expect(app.getByTestId('pack-findings')).toContainText(
		'B/b.smRead as CP932: 夜空のダンス',
	)
	await expect(app.getByTestId('reviewed-chart')).toHaveText([
		/Single · Hard 8.*The file says 20.*Already published in First Edition/,
		/old plays would count again/,
	])
	await app.getByTestId('publish-pack').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(shown(app, 'empty-state')).toContainText('No packs to review')
})

test('a moderator is not offered a verdict on their own pack', async ({ openApp, server }) => {
	const [owner] = [await server.moderator(), await server.moderator()]
	await pendingPack(owner)
	const app = await onTab('songs', openApp(owner))
	await app.getByTestId('open-my-packs').click()
	await app.getByTestId('shared-pack-row').click()
	await expect(app.getByTestId('review-notes')).toContainText('another moderator must decide')
	await expect(app.getByTestId('publish-pack')).toHaveCount(0)
})

test('a pack is downloaded by a link, and its song shows your best and takes a correction', async ({
	openApp,
	server,
}) => {
	const moderator = await server.moderator()
	const archive = await packZip({ meters: [8, 12] })
	const [song] = (await publishedPack(await server.player(), moderator, { archive })).songs
	await (await server.game(moderator)).play(song.charts[0].id, 991_000)
	const app = await onTab('songs', openApp(moderator))
	await app.evaluate(() =>
		Object.assign(navigator, { share: (data) => Promise.resolve((window.shared = data.text)) }),
	)
	await app.getByTestId('pack-row').click()
	await app.getByTestId('download-pack').click()
	const link = await (await app.waitForFunction(() => window.shared)).jsonValue()
	expect(Buffer.from(await (await fetch(link)).arrayBuffer())).toEqual(archive)

	await app.getByTestId('song-row').click()
	await expect(app.getByTestId('song-chart').first()).toContainText('Your best 991,000')
	await app.getByTestId('correct-chart').first().click()
	await app.getByTestId('meter-lower').click()
	await app.getByTestId('correction-submit').click()
	await expect(app.getByTestId('song-chart').first()).toContainText('Single · Hard 7')
	expect((await moderator.call(getSong, { params: song })).charts[0].difficulty).toBe(7)
})

test('a title corrected after a lost answer corrects the pack that arrived', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	const app = await onTab('songs', openApp(player))
	await fillShareForm(app)
	await loseUploadAnswer(app, player, { title: 'Garage Tapes' })
	await app.getByTestId('pack-submit').click()
	await expect(app.getByTestId('upload-failed')).toBeVisible()
	await app.getByTestId('pack-title').fill('Attic Tapes')
	await app.getByTestId('pack-submit').click()
	await expect(shown(app, 'album-head')).toContainText('Attic Tapes')
	expect((await player.call(listMyPacks)).rows).toMatchObject([{ title: 'Attic Tapes' }])
})

test('an author is told of a rejection, and replaces the zip', async ({ openApp, server }) => {
	const [author, moderator] = [await server.player(), await server.moderator()]
	const params = await pendingPack(author, { title: 'Tapes' })
	await moderator.call(rejectPack, { params, body: { reason: 'Off sync' } })
	const app = await openApp(author)
	await expect(app.getByText('Your pack Tapes was rejected')).toBeVisible()
	await app.getByTestId('toast-action').click()
	await app.getByTestId('shared-pack-row').click()
	await app.getByTestId('edit-pack').click()
	await chooseFile(app, 'pack-archive', await packZip({ title: 'In Sync' }))
	await app.getByTestId('pack-submit').click()
	await expect(shown(app, 'reviewed-song')).toContainText('In Sync')
	await expect(shown(app, 'pack-findings')).toContainText('Rejected earlier: Off sync')
	await app.getByTestId('withdraw-pack').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await app.getByTestId('resubmit-pack').click()
	await expect(shown(app, 'pack-status')).toHaveText('Pending review')
})

test('the queue shows what was reported, warns before hiding, and the log names it', async ({
	openApp,
	server,
}) => {
	const [moderator, rude] = [
		await server.moderator(),
		await server.player({ displayName: 'Rude' }),
	]
	await giveAvatar(rude)
	await report(moderator, 'user', rude.id)
	await rude.call(updateMe, { body: { displayName: 'Polite' } })
	const [chart] = await server.charts(5)
	await TestTournament.announce(server, [chart.id], 'Spring Open')
	await report(rude, 'pack', chart.packId)
	await pendingPack(rude)

	const app = await openApp(moderator)
	await openSetting(app, 'moderation')
	await expect(app.getByTestId('open-pending-packs')).toContainText('Waiting: 1')
	await expect(app.getByTestId('reported-profile')).toContainText('Rude')
	await expect(app.getByTestId('reported-picture').locator('img')).toHaveAttribute(
		'src',
		/^data:image\/jpeg/,
	)
	await app.getByTestId('report-hide').last().click()
	await expect(app.getByTestId('confirm-dialog')).toContainText(/official pack.*Spring Open/s)
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(app.getByTestId('report')).toHaveCount(1)
	await app.getByTestId('moderation-tab-log').click()
	await expect(app.getByTestId('moderator-action')).toContainText('Test Pack')
})

test("a withdrawn pack is reported from its song's page", async ({ openApp, server }) => {
	const [author, player] = [await server.player(), await server.player()]
	const params = await publishedPack(author, await server.moderator())
	const app = await onTab('songs', openApp(player))
	await app.getByTestId('songs-tab-charts').click()
	await app.getByTestId('chart-row').click()
	await author.call(withdrawPack, { params })
	await app.getByTestId('chart-heading').click()
	await app.getByTestId('report-pack').click()
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('toast-success')).toContainText('Report sent')
})
