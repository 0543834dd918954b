import { deleteMe, getMe } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/pack-sharing'
import { describe, expect, test } from 'vitest'
import { requestRoute } from '#cli/api-client'
import { hidePack } from '#flows/hide-scores'
import { SECOND } from '#platform/clock'
import { coverPng, formOf, packZip } from '#test/pack-files'
import { pendingPack, publishedPack, storedFiles } from '#test/packs'
import { useServer } from '#test/use-server'

const server = await useServer()
const [author, stranger, moderator] = await Promise.all([
	server.player(),
	server.player(),
	server.moderator(),
])
const device = await server.device()

const edit = (params, parts, player = author) =>
	player.send(api.editPack, { params, body: formOf(parts) })
const download = async (client, params) => {
	const response = await requestRoute(client, api.downloadPack, { params })
	return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) }
}
const coverStatus = async ({ coverUrl }, { token } = server.guest) =>
	(
		await fetch(server.url + coverUrl, {
			method: 'HEAD',
			headers: { authorization: `Bearer ${token}` },
		})
	).status

describe('a pending pack', async () => {
	const archive = await packZip({ meters: [3, 99] })
	const params = await pendingPack(author, { archive })

	test('shows each meter beside its notes per second', async () => {
		const { songs, author: card } = await moderator.call(api.getPackReview, { params })
		expect(card?.id).toBe(author.id)
		expect(songs[0]?.charts).toMatchObject([
			{
				style: 'dance-single',
				name: 'Hard',
				difficulty: 3,
				clampedFrom: null,
				notesPerSecond: 2,
			},
			{ difficulty: 30, clampedFrom: 99 },
		])
	})

	test('is unknown to other players and to games', async () => {
		for (const route of [api.getPackReview, api.withdrawPack, api.downloadPack])
			expect((await stranger.send(route, { params })).status).toBe(404)
		expect((await edit(params, { title: 'Mine' }, stranger)).status).toBe(404)
		expect((await download(device, params)).status).toBe(404)
		expect((await stranger.call(api.listMyPacks)).rows).toEqual([])
		expect((await download(moderator, params)).bytes).toEqual(archive)
	})

	test('is decided by moderators alone', async () => {
		for (const route of [api.publishPack, api.rejectPack, api.listPendingPacks])
			expect((await author.send(route, { params })).status).toBe(403)
	})

	test('is published once, and a game can then download it', async () => {
		expect((await moderator.call(api.publishPack, { params })).status).toBe('published')
		expect((await moderator.send(api.publishPack, { params })).body.code).toBe(
			'pack_not_pending',
		)
		expect(await download(device, params)).toEqual({ status: 200, bytes: archive })
		expect((await download(server.guest, params)).status).toBe(401)
		expect((await stranger.send(api.withdrawPack, { params })).status).toBe(403)
	})
})

test('an edit goes back to review, where only the version seen can be published', async () => {
	const params = await publishedPack(author, moderator)
	const { body: seen } = await edit(params, { title: ' Second ', cover: await coverPng('teal') })
	expect(seen).toMatchObject({
		status: 'pending',
		title: 'Second',
		description: params.description,
	})
	expect([await coverStatus(params), await coverStatus(seen, author)]).toEqual([404, 200])
	expect((await download(device, params)).status).toBe(404)

	const { body: latest } = await edit(params, { description: 'Swapped in' })
	expect(latest).toMatchObject({ title: 'Second', coverUrl: seen.coverUrl })
	for (const route of [api.publishPack, api.rejectPack]) {
		const body = { version: seen.version, reason: 'No' }
		expect((await moderator.send(route, { params, body })).body.code).toBe('pack_changed')
	}
	const published = await moderator.call(api.publishPack, {
		params,
		body: { version: latest.version },
	})
	expect(published.status).toBe('published')
})

test('only its author and the moderators get the cover of an unpublished pack', async () => {
	const params = await publishedPack(author, moderator)
	expect(await coverStatus(params)).toBe(200)
	const { body: edited } = await edit(params, { title: 'Same cover' })
	const withdrawn = await author.call(api.withdrawPack, { params: await pendingPack(author) })
	expect(await coverStatus(params)).toBe(404)
	for (const pack of [edited, withdrawn]) {
		const askers = [author, moderator, stranger, device, server.guest]
		const statuses = await Promise.all(askers.map((asker) => coverStatus(pack, asker)))
		expect(statuses).toEqual([200, 200, 404, 401, 401])
	}
	await server.platform.transact((tx) => hidePack(tx, params.id))
	expect(await coverStatus(edited, moderator)).toBe(404)
})

test('a rejection needs a reason, which the author sees until they edit', async () => {
	const params = await pendingPack(author)
	expect((await moderator.send(api.rejectPack, { params, body: { reason: ' ' } })).status).toBe(
		400,
	)
	await moderator.call(api.rejectPack, { params, body: { reason: 'Off sync' } })
	expect(
		(await author.call(api.listMyPacks)).rows.find(({ id }) => id === params.id),
	).toMatchObject({ status: 'rejected', rejectionReason: 'Off sync' })
	expect((await edit(params, { title: 'In sync' })).body).toMatchObject({
		status: 'pending',
		rejectionReason: null,
	})
})

test('nothing that its author does brings back a hidden pack', async () => {
	const params = await publishedPack(author, moderator)
	await server.platform.transact((tx) => hidePack(tx, params.id))
	expect((await edit(params, { title: 'Again' })).body.code).toBe('pack_hidden')
	expect((await author.send(api.withdrawPack, { params })).body.code).toBe('pack_hidden')
	expect((await moderator.send(api.publishPack, { params })).status).toBe(409)
	expect(await author.call(api.getPackReview, { params })).toMatchObject({
		status: 'hidden',
		coverUrl: null,
	})
	expect(await coverStatus(params)).toBe(404)
	for (const client of [author, device]) expect((await download(client, params)).status).toBe(404)
})

test('a withdrawn pack still takes plays, and a corrected meter recounts them', async () => {
	// Its own tempo keeps the chart from being a twin of the other tests' charts.
	const params = await publishedPack(author, moderator, { archive: await packZip({ bpm: 133 }) })
	const chartId = params.songs[0]!.charts[0]!.id
	const player = await server.player()
	const game = await server.game(player)
	await author.call(api.withdrawPack, { params })
	await game.play(chartId, 1_000_000)
	expect((await player.call(getMe)).xp).toBe(800)

	await author.call(api.resubmitPack, { params })
	await moderator.call(api.publishPack, {
		params,
		body: { meters: [{ chartId, difficulty: 2 }] },
	})
	await server.passTime(SECOND)
	expect((await player.call(getMe)).xp).toBe(200)
})

test("a correction to another pack's chart changes nothing", async () => {
	const [params, other] = [await pendingPack(author), await pendingPack(author)]
	const meters = [params, other].map(({ songs }) => ({
		chartId: songs[0]!.charts[0]!.id,
		difficulty: 1,
	}))
	expect((await moderator.send(api.publishPack, { params, body: { meters } })).body.field).toBe(
		'meters',
	)
	for (const pack of [params, other])
		expect(await author.call(api.getPackReview, { params: pack })).toEqual(pack)
})

test('the queue pages oldest first, and my packs newest first', async () => {
	const player = await server.player()
	const ids: string[] = []
	while (ids.length < 3) {
		server.clock.advance(SECOND)
		ids.push((await pendingPack(player)).id)
	}
	const walk = async (client, route, cursor = undefined) => {
		const { rows, next } = await client.call(route, { query: { limit: 2, cursor } })
		return [...rows.map(({ id }) => id), ...(next ? await walk(client, route, next) : [])]
	}
	expect((await walk(moderator, api.listPendingPacks)).slice(-3)).toEqual(ids)
	expect(await walk(player, api.listMyPacks)).toEqual(ids.toReversed())
})

test('deleting an account withdraws its packs and removes their files', async () => {
	const before = storedFiles(server)
	const leaver = await server.player()
	const params = await publishedPack(leaver, moderator)
	expect(storedFiles(server)).toHaveLength(before.length + 2)
	await leaver.call(deleteMe)
	await server.platform.bus.settled()
	expect(storedFiles(server)).toEqual(before)
	expect(await moderator.call(api.getPackReview, { params })).toMatchObject({
		status: 'withdrawn',
		author: null,
		coverUrl: null,
	})
})
