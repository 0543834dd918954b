import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import { removeAvatar } from '@rhythm/core/contract/avatar'
import { editPack, withdrawPack } from '@rhythm/core/contract/pack-sharing'
import { listModeratorActions } from '@rhythm/core/contract/reports'
import { expect, test } from 'vitest'
import { DAY } from '#platform/clock'
import { reports } from '#schema/moderation'
import { giveAvatar } from '#test/avatars'
import { coverPng, formOf, packZip } from '#test/pack-files'
import { publishedPack, storedFiles } from '#test/packs'
import { queuedOn, report, resolve, sendReport } from '#test/reports'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'

const server = await useServer()
const [reporter, moderator] = [await server.player(), await server.moderator()]

async function pictureStatus(url, { token }) {
	await server.platform.bus.settled()
	const headers = { authorization: `Bearer ${token}` }
	return (await fetch(server.url + url, { method: 'HEAD', headers })).status
}

const keptText = async () => JSON.stringify(await server.platform.db.select().from(reports))

test("a report keeps a player's name and picture until it is resolved", async () => {
	const player = await server.player({ displayName: 'Rude Name' })
	const avatar = await giveAvatar(player)
	const id = await report(reporter, 'user', player.id)
	expect(await queuedOn(moderator, player.id)).toMatchObject([{ editedSince: false }])
	await player.call(updateMe, { body: { displayName: 'Harmless' } })
	await player.call(removeAvatar)
	await server.passTime(2 * DAY)

	const [{ content, author, editedSince }] = await queuedOn(moderator, player.id)
	expect([content.displayName, author.displayName, editedSince]).toEqual([
		'Rude Name',
		'Harmless',
		true,
	])
	expect(await pictureStatus(content.avatarUrl, moderator)).toBe(200)
	expect(await pictureStatus(content.avatarUrl, reporter)).toBe(403)

	await resolve(moderator, id, 'hide')
	expect(await pictureStatus(content.avatarUrl, moderator)).toBe(404)
	expect(storedFiles(server)).not.toContain(avatar)
	expect(await keptText()).not.toContain('Rude Name')
	const back = await player.send(updateMe, { body: { displayName: 'Rude Name' } })
	expect(back.body.code).toBe('name_hidden')
})

test('dismissing a report leaves a picture that its player still uses', async () => {
	const player = await server.player()
	const avatar = await giveAvatar(player)
	await resolve(moderator, await report(reporter, 'user', player.id), 'dismiss')
	await server.platform.bus.settled()
	expect(storedFiles(server)).toContain(avatar)
})

test("a report keeps a pack's text and cover until its author's account is deleted", async () => {
	const files = storedFiles(server)
	const author = await server.player()
	const params = await publishedPack(author, moderator, { title: 'Rude', description: 'Ruder' })
	await report(reporter, 'pack', params.id)
	const body = formOf({ title: 'Nice', description: 'Nicer', cover: await coverPng('teal') })
	await author.call(editPack, { params, body })
	const [{ content, editedSince }] = await queuedOn(moderator, params.id)
	expect([content.title, content.description, editedSince]).toEqual(['Rude', 'Ruder', true])
	expect(await pictureStatus(content.coverUrl, moderator)).toBe(200)

	await author.call(deleteMe)
	expect(await pictureStatus(content.coverUrl, moderator)).toBe(404)
	expect(storedFiles(server)).toEqual(files)
	expect(await keptText()).not.toContain('Rude')
})

test('a withdrawn pack can be reported and hidden, and the log names it', async () => {
	const author = await server.player()
	const params = await publishedPack(author, moderator, { title: 'Farm' })
	await author.call(withdrawPack, { params })
	await resolve(moderator, await report(reporter, 'pack', params.id), 'hide')
	expect((await moderator.call(listModeratorActions)).rows[0]).toMatchObject({
		action: 'hide',
		targetId: params.id,
		content: { title: 'Farm' },
	})
	expect((await sendReport(reporter, 'pack', params.id)).status).toBe(404)
})

test('the queue says that a pack is official, or holds a chart of an unfinished tournament', async () => {
	const [chart] = await server.charts(5)
	const [author, archive] = [await server.player(), await packZip({ bpm: 201 })]
	const listed = await publishedPack(author, moderator, { archive })
	const twin = await publishedPack(author, moderator, { archive })
	await TestTournament.announce(server, [listed.songs[0]!.charts[0]!.id], 'Spring Open')
	for (const id of [chart.packId, twin.id]) await report(reporter, 'pack', id)
	expect([
		...(await queuedOn(moderator, chart.packId)),
		...(await queuedOn(moderator, twin.id)),
	]).toMatchObject([
		{ content: { official: true, tournaments: [] } },
		{ content: { official: false, tournaments: ['Spring Open'] } },
	])
})
