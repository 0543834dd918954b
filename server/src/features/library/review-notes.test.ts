import { listAlerts } from '@rhythm/core/contract/alerts'
import * as api from '@rhythm/core/contract/pack-sharing'
import { endSuspension, listModeratorActions } from '@rhythm/core/contract/reports'
import { expect, test } from 'vitest'
import { packZip } from '#test/pack-files'
import { pendingPack, publishedPack } from '#test/packs'
import { report, resolve } from '#test/reports'
import { useServer } from '#test/use-server'

const server = await useServer()
const [author, moderator, colleague] = [
	await server.player(),
	await server.moderator(),
	await server.moderator(),
]
const notesOn = (params) => moderator.call(api.getReviewNotes, { params })

test('says where a chart is already published, and when its old plays would come back', async () => {
	const first = await publishedPack(author, moderator, {
		title: 'First',
		archive: await packZip({ bpm: 171, meters: [9] }),
	})
	const { id: chartId, hash } = first.songs[0]!.charts[0]!
	const archive = await packZip({ bpm: 171, meters: [20] }, { bpm: 172 })
	await pendingPack(author, { archive })
	const second = await pendingPack(author, { archive })
	const twin = { hash, style: 'dance-single', difficulty: 9 }
	expect((await notesOn(second)).twins).toEqual([
		{
			...twin,
			keepsDifficulty: true,
			packs: [{ id: first.id, title: 'First' }],
			bringsBackPlays: false,
		},
	])

	await (await server.game(author)).play(chartId, 900_000)
	await resolve(moderator, await report(colleague, 'pack', first.id), 'hide')
	expect((await notesOn(second)).twins).toEqual([
		{ ...twin, keepsDifficulty: false, packs: [], bringsBackPlays: true },
	])
	expect((await author.send(api.getReviewNotes, { params: second })).status).toBe(403)
})

test("tells a moderator that their own pack is another's to decide", async () => {
	const params = await pendingPack(moderator)
	expect((await notesOn(params)).blockedBy).toBe('own_case')
	expect((await colleague.call(api.getReviewNotes, { params })).blockedBy).toBeNull()
})

test("a suspended author's pack waits, uncounted, until the suspension is lifted", async () => {
	const suspect = await server.player()
	const params = await pendingPack(suspect)
	const { total } = await moderator.call(api.listPendingPacks, { query: { limit: 1 } })
	await resolve(moderator, await report(author, 'user', suspect.id), 'suspend')

	const queue = await moderator.call(api.listPendingPacks)
	expect([queue.total, queue.rows.length]).toEqual([total - 1, total - 1])
	expect((await notesOn(params)).blockedBy).toBe('author_suspended')
	expect((await moderator.send(api.publishPack, { params })).body.code).toBe('author_suspended')

	await moderator.call(endSuspension, { params: { playerId: suspect.id } })
	expect((await moderator.call(api.publishPack, { params })).status).toBe('published')
})

test.each([
	['published', api.publishPack],
	['rejected', api.rejectPack],
])(
	'a pack is %s once however often that is sent, and its author is told',
	async (outcome, route) => {
		const player = await server.player()
		const params = await pendingPack(player, { title: 'Told' })
		const input = { params, body: { version: params.version, reason: 'No' } }
		const tries = await Promise.all([1, 2].map(() => moderator.send(route, input)))
		expect(tries.map(({ body }) => body.status)).toEqual([outcome, outcome])
		expect((await colleague.send(route, input)).body.code).toBe('pack_not_pending')

		const log = await moderator.call(listModeratorActions)
		expect(log.rows.filter(({ targetId }) => targetId === params.id)).toMatchObject([
			{ content: { title: 'Told' } },
		])
		expect((await player.call(listAlerts)).rows).toMatchObject([
			{ alert: { kind: 'packReviewed', packId: params.id, title: 'Told', outcome } },
		])
	},
)
