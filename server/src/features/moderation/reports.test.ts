import { randomUUID } from 'node:crypto'
import { deleteMe } from '@rhythm/core/contract/accounts'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { createReport, listReports } from '@rhythm/core/contract/reports'
import { expect, test } from 'vitest'
import { say, startChat, talker } from '#test/chat'
import { changeSettings } from '#test/friends'
import { pendingPack, publishedPack } from '#test/packs'
import { queuedOn, report, resolve, sendReport } from '#test/reports'
import { useServer } from '#test/use-server'

const server = await useServer()
const moderator = await server.moderator()
const [chart] = await server.charts(12)

test('a player has one open report on a target, however fast they tap', async () => {
	const [reporter, target] = [await server.player(), await server.player()]
	const tries = await Promise.all([1, 2, 3].map(() => sendReport(reporter, 'user', target.id)))
	expect(tries.map(({ status }) => status).sort()).toEqual([201, 409, 409])

	const [open] = await queuedOn(moderator, target.id)
	await resolve(moderator, open.id, 'dismiss')
	expect((await sendReport(reporter, 'user', target.id.toUpperCase())).status).toBe(201)
})

test('a report whose answer was lost is filed once, even if it was resolved meanwhile', async () => {
	const [reporter, { id: targetId }] = [await server.player(), await server.player()]
	const body = { id: randomUUID(), targetType: 'user', targetId, reason: 'spam' } as const
	await reporter.call(createReport, { body })
	expect((await reporter.call(createReport, { body })).id).toBe(body.id)
	await resolve(moderator, body.id, 'suspend')
	expect((await reporter.call(createReport, { body })).id).toBe(body.id)
	expect(await queuedOn(moderator, targetId)).toEqual([])
})

test('the queue shows the content of each kind, with its author and the reporter', async () => {
	const [author, reporter] = [await talker(server), await talker(server)]
	const message = await say(author.socket, await startChat(author, reporter), '<b>Buy</b> gold')
	const pack = await publishedPack(author, moderator)
	const playId = await (await server.game(author)).play(chart.id, 991_000)
	const contents = {
		[author.id]: { type: 'user' },
		[message.id]: { type: 'message', text: '<b>Buy</b> gold' },
		[pack.id]: { type: 'pack', title: 'Shared Pack' },
		[playId]: { type: 'play', score: 991_000, grade: 'AAA', chart: { id: chart.id } },
	}
	for (const [targetId, content] of Object.entries(contents)) {
		const id = await report(reporter, content.type, targetId, '  Look at this ')
		expect(await queuedOn(moderator, targetId)).toMatchObject([
			{
				id,
				content,
				note: 'Look at this',
				author: { id: author.id },
				reporter: { id: reporter.id },
			},
		])
	}
})

test('what the reporter may not see answers like what does not exist', async () => {
	const [author, partner, reporter] = [
		await talker(server),
		await talker(server),
		await talker(server),
	]
	const toOther = await say(author.socket, await startChat(author, partner), 'Private')
	const acrossBlock = await say(author.socket, await startChat(author, reporter), 'Old')
	await reporter.call(blockPlayer, { body: { playerId: author.id } })
	const game = await server.game(author)
	const best = await game.play(chart.id, 900_000)
	const onlyInFeed = await game.play(chart.id, 100)

	for (const [type, id] of [
		['message', toOther.id],
		['message', acrossBlock.id],
		['pack', (await pendingPack(author)).id],
		['play', onlyInFeed],
		['user', best],
	]) {
		const refusal = await sendReport(reporter, type, id)
		expect(refusal.status, type).toBe(404)
		expect(refusal).toEqual(await sendReport(reporter, type, randomUUID()))
	}
	expect((await sendReport(partner, 'play', onlyInFeed)).status).toBe(201)
	await changeSettings(author, { profileVisibility: 'nobody' })
	expect((await sendReport(reporter, 'play', best)).status).toBe(201)
	expect((await sendReport(reporter, 'user', author.id)).status).toBe(201)
})

test('a note holds 500 characters as a person counts them, and bad input names its field', async () => {
	const [reporter, target] = [await server.player(), await server.player()]
	const valid = { targetType: 'user', targetId: target.id, reason: 'abuse' }
	for (const [field, value] of [
		['note', 'x'.repeat(501)],
		['reason', 'boring'],
		['targetType', 'arcade'],
		['targetId', 'nobody'],
		['targetId', reporter.id],
	]) {
		expect(
			await reporter.send(createReport, { body: { ...valid, [field]: value } }),
		).toMatchObject({ status: 400, body: { field } })
	}
	expect((await sendReport(reporter, 'user', target.id, '👨‍👩‍👧'.repeat(500))).status).toBe(201)
})

test('the queue pages oldest first, even while it is being worked', async () => {
	const [reporter, target] = [await server.player(), await server.player()]
	const newest = await report(reporter, 'user', target.id)
	const all = (await moderator.call(listReports)).rows
	expect(all.at(-1).id).toBe(newest)

	const first = await moderator.call(listReports, { query: { limit: 1 } })
	await resolve(moderator, first.rows[0].id, 'dismiss')
	const rest = await moderator.call(listReports, { query: { cursor: first.next } })
	expect([...first.rows, ...rest.rows]).toEqual(all)
	expect((await moderator.send(listReports, { query: { cursor: 'x' } })).status).toBe(400)
})

test('a play that is on no board can be reported by just those whose feed shows it', async () => {
	const [author, reporter] = [await server.player(), await server.player()]
	const game = await server.game(author)
	await game.play(chart.id, 900_000)
	const inTheOpen = await game.play(chart.id, 200)
	await changeSettings(author, { appearOffline: true })
	const inHiding = await game.play(chart.id, 100)
	await changeSettings(author, { appearOffline: false })
	expect((await sendReport(reporter, 'play', inHiding)).status).toBe(404)

	await author.call(deleteMe)
	expect((await sendReport(reporter, 'play', inHiding)).status).toBe(404)
	await report(reporter, 'play', inTheOpen)
	expect(await queuedOn(moderator, inTheOpen)).toMatchObject([{ author: null }])
})
