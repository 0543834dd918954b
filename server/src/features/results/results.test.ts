import { randomUUID } from 'node:crypto'
import { deleteMe } from '@rhythm/core/contract/accounts'
import { sendHeartbeat, signOutOfGame } from '@rhythm/core/contract/game-sign-in'
import { submitPlay } from '@rhythm/core/contract/plays'
import { getPlayerRanks } from '@rhythm/core/contract/rankings'
import * as api from '@rhythm/core/contract/results'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '#platform/clock'
import { playSessionRanks } from '#schema/results'
import { changeSettings, comeOnline, takeFrames } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { report, resolve } from '#test/reports'
import { copyOf, newHash, publishCopies } from '#test/twins'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(10, 10, 10, 10, 10, 4, 20)
const five = charts.slice(0, 5)
const [first, , , , , easy, hard] = charts

const resultOf = (client, id) => client.call(api.getPlay, { params: { id } })
const sessionOf = (player, id) => player.call(api.getPlaySession, { params: { id } })
const nowPlaying = async (player) => (await player.call(api.getNowPlaying)).playing
const ranksOf = async (player) => (await player.call(getPlayerRanks, { params: player })).rows[0]

test('a result says what the play changed, to its player and their game alone', async () => {
	const rival = await playerWithScore(server, five, 850_000)
	const me = await playerWithScore(server, five, 900_000)
	expect(await resultOf(me, me.playIds[3])).toMatchObject({
		previousBest: null,
		bestCount: 4,
		rating: { before: null, after: null },
		worldRank: { before: null, after: null },
	})
	expect(await resultOf(me.game, me.playIds[4])).toMatchObject({
		chart: { id: five[4].id, title: 'Song 5' },
		score: 900_000,
		grade: 'A',
		chartRank: 1,
		chartTotal: 2,
		rating: { before: null, after: 9 },
		worldRank: { before: null, after: 1 },
	})

	expect(await resultOf(me, await me.game.play(easy.id, 1_000_000))).toMatchObject({
		bestCount: 6,
		rating: { before: 9, after: 8.1667 },
		worldRank: { before: 1, after: 2 },
	})
	const worse = await me.game.play(first.id, 100)
	expect(await resultOf(me, worse)).toMatchObject({
		previousBest: 900_000,
		chartRank: 1,
		rating: { before: 8.1667, after: 8.1667 },
		worldRank: { before: 2, after: 2 },
	})

	for (const other of [rival, rival.game])
		expect((await other.send(api.getPlay, { params: { id: worse } })).status).toBe(404)
	expect((await rival.send(api.getPlaySession, { params: { id: worse } })).status).toBe(404)
	expect((await me.game.send(api.listOwnPlays)).status).toBe(401)
})

test('places count those who share a rating, as the ranking does', async () => {
	await playerWithScore(server, five, 500_000)
	const me = await playerWithScore(server, five, 500_000)
	await playerWithScore(server, five, 500_000)
	const before = (await ranksOf(me)).world.rank
	const { worldRank } = await resultOf(me, await me.game.play(first.id, 510_000))
	expect(worldRank).toEqual({ before, after: before - 1 })
})

test('plays are listed newest first, in pages, each with the best before it', async () => {
	const me = await playerWithScore(server, [hard], 5)
	for (const score of [700_000, 600_000, 800_000]) await me.game.play(first.id, score)
	const page = await me.call(api.listOwnPlays, { query: { limit: 2 } })
	const rest = await me.call(api.listOwnPlays, { query: { limit: 2, cursor: page.next } })
	const figures = ({ rows }) => rows.map(({ score, previousBest }) => [score, previousBest])
	expect([...figures(page), ...figures(rest), rest.next]).toEqual([
		[800_000, 700_000],
		[600_000, 700_000],
		[700_000, null],
		[5, null],
		null,
	])
	expect(figures(await me.call(api.listOwnPlays, { query: { chartId: hard.id } }))).toEqual([
		[5, null],
	])
})

test('a hidden play is gone, and the later ones add up without it', async () => {
	const me = await playerWithScore(server, five, 600_000)
	const cheat = await me.game.play(first.id, 1_000_000)
	const honest = await me.game.play(first.id, 700_000)
	const moderator = await server.moderator()
	await resolve(moderator, await report(moderator, 'play', cheat), 'hide')
	expect((await me.send(api.getPlay, { params: { id: cheat } })).status).toBe(404)
	expect(await resultOf(me, honest)).toMatchObject({
		previousBest: 600_000,
		rating: { before: 6, after: 6.2 },
	})
})

test('a break of two hours ends a session, and a new sign-in does not', async () => {
	const me = await playerWithScore(server, five, 700_000)
	await server.passTime(2 * HOUR)
	const opening = await me.game.play(first.id, 800_000)
	await server.passTime(119 * MINUTE)
	const closing = await (await server.game(me)).play(first.id, 750_000)

	const page = await me.call(api.listPlaySessions, { query: { limit: 1 } })
	const rest = await me.call(api.listPlaySessions, { query: { cursor: page.next } })
	expect([...page.rows, ...rest.rows]).toMatchObject([
		{ id: opening, playCount: 2, newBestCount: 1, rating: { before: 7, after: 7.2 } },
		{ id: me.playIds[0], playCount: 5, newBestCount: 5, rating: { before: null, after: 7 } },
	])
	expect(await sessionOf(me, closing)).toMatchObject({
		...page.rows[0],
		plays: [{ id: closing }, { id: opening }],
	})
})

test('a late play joins the session that it was played in, and is judged as it arrives', async () => {
	const me = await playerWithScore(server, five, 700_000)
	await server.passTime(5 * HOUR)
	await (await server.game(me)).play(first.id, 900_000)
	const body = { id: randomUUID(), chartId: first.id, score: 800_000, secondsAgo: 4 * 3600 }
	await me.game.call(submitPlay, { body })
	expect((await sessionOf(me, me.playIds[0])).plays[0]).toMatchObject({
		id: body.id,
		previousBest: 900_000,
	})
	// The later session's rise arrived in between, and is not this one's.
	expect((await me.call(api.listPlaySessions)).rows.map(({ rating }) => rating)).toEqual([
		{ before: 7, after: 7.4 },
		{ before: null, after: 7 },
	])
})

test('a closed session keeps its ranks as the lists move on, until the account is deleted', async () => {
	const place = { country: 'JP', region: 'JP-13' }
	await playerWithScore(server, five, 310_000, place)
	await playerWithScore(server, five, 320_000, { ...place, region: 'JP-27' })
	const me = await playerWithScore(server, five, 300_000, place)
	await server.passTime(3 * HOUR)
	const before = (await ranksOf(me)).world.rank
	const id = await me.game.play(first.id, 450_000)
	const ranks = {
		world: { before, after: before - 2 },
		country: { before: 3, after: 1 },
		region: { before: 2, after: 1 },
	}
	expect((await sessionOf(me, id)).ranks).toEqual(ranks)

	await server.passTime(30 * HOUR)
	await playerWithScore(server, five, 990_000, place)
	expect((await sessionOf(me, id)).ranks).toEqual(ranks)

	await me.call(deleteMe)
	const kept = server.platform.db.select().from(playSessionRanks)
	expect(await kept.where(eq(playSessionRanks.playerId, me.id))).toEqual([])
})

test('a private player has no country or region rank in a session', async () => {
	const me = await playerWithScore(server, five, 400_000)
	await changeSettings(me, { profileVisibility: 'friends' })
	expect((await sessionOf(me, me.playIds[0])).ranks).toMatchObject({
		country: null,
		region: null,
	})
})

test('now playing follows the game from its sign-in to its sign-out', async () => {
	const me = await server.player()
	expect(await nowPlaying(me)).toBeNull()
	const game = await server.game(me)
	expect(await nowPlaying(me)).toMatchObject({ chart: null, result: null, sessionId: null })

	const socket = await comeOnline(me)
	await game.call(sendHeartbeat, { body: { chartId: hard.id } })
	expect(await takeFrames(server, socket)).toContainEqual({ type: 'game.song' })
	expect((await nowPlaying(me)).chart.id).toBe(hard.id)
	const id = await game.play(hard.id, 1)
	expect(await nowPlaying(me)).toMatchObject({ chart: null, result: { id }, sessionId: id })

	await game.call(signOutOfGame)
	expect(await nowPlaying(me)).toBeNull()
	await server.game(me)
	expect(await nowPlaying(me)).toMatchObject({ result: null, sessionId: id })
	socket.socket.close()
})

test('now playing is the game that was used last, and none that is switched off', async () => {
	const me = await server.player()
	const sofa = await server.game(me, await server.device({ name: 'Sofa' }))
	await server.game(me, await server.device({ name: 'Desk' }))
	expect((await nowPlaying(me)).game.device.name).toBe('Desk')
	await sofa.play(first.id, 1)
	expect((await nowPlaying(me)).game.device.name).toBe('Sofa')

	await sofa.call(sendHeartbeat, { body: { chartId: first.id } })
	await server.passTime(3 * MINUTE)
	expect((await nowPlaying(me)).chart).toBeNull()
	await server.passTime(2 * HOUR)
	expect(await nowPlaying(me)).toBeNull()
})

test('attempts at a chart are found by the id of any copy, and share one best', async () => {
	const hash = newHash()
	const [[one], [twin]] = [
		await publishCopies(server, [copyOf(hash, 9)]),
		await publishCopies(server, [copyOf(hash, 9)]),
	]
	const me = await playerWithScore(server, [one], 700_000)
	await me.game.play(twin.id, 710_000)
	for (const { id: chartId } of [one, twin]) {
		const { rows } = await me.call(api.listOwnPlays, { query: { chartId } })
		expect(rows.map(({ previousBest }) => previousBest)).toEqual([700_000, null])
	}
})

test('a play as late as can be has a result, against a best from weeks before', async () => {
	const me = await playerWithScore(server, five, 700_000)
	server.clock.advance(20 * DAY)
	const body = { id: randomUUID(), chartId: first.id, score: 800_000, secondsAgo: 7 * 24 * 3600 }
	await me.game.call(submitPlay, { body })
	expect(await resultOf(me, body.id)).toMatchObject({
		previousBest: 700_000,
		rating: { before: 7, after: 7.2 },
	})
})
