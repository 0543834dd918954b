import { randomUUID } from 'node:crypto'
import { getMe } from '@rhythm/core/contract/accounts'
import { getLeaderboard, listPlayerBests, submitPlay } from '@rhythm/core/contract/plays'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { SECOND } from '#platform/clock'
import { changeSettings } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

const server = await useServer()
const { db } = server.platform

test('a play earns a grade and XP, and its player hears of it', async () => {
	const [chart] = await server.charts(12)
	const player = await playerWithScore(server, [], 0)
	const socket = await TestSocket.open(player)
	const body = { id: randomUUID(), chartId: chart.id, score: 959_999 }
	expect(await player.game.send(submitPlay, { body })).toEqual({
		status: 201,
		body: { id: body.id, grade: 'AA' },
	})
	expect(await player.call(getMe)).toMatchObject({ xp: 95 * 12, level: 4 })
	expect(await socket.next('play.recorded')).toMatchObject({ chartId: chart.id })
})

test('repeats count once, even at the same moment, and an id fits one play', async () => {
	const [chart] = await server.charts(10)
	const [player, other] = [
		await playerWithScore(server, [], 0),
		await playerWithScore(server, [], 0),
	]
	const body = { id: randomUUID(), chartId: chart.id, score: 900_000 }
	const answers = await Promise.all(
		[1, 2, 3, 4].map(() => player.game.send(submitPlay, { body })),
	)
	expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201])
	expect((await player.game.send(submitPlay, { body: { ...body, score: 1 } })).status).toBe(409)
	expect((await other.game.send(submitPlay, { body })).body.code).toBe('play_id_taken')
	expect((await player.call(getMe)).xp).toBe(900)
})

test.each([
	['withdrawn', 201],
	['pending', 201],
	['hidden', 404],
])('a %s pack answers a new play with %i, and a repeat with 200', async (packStatus, status) => {
	const [chart] = await server.charts(10)
	const { game, playIds } = await playerWithScore(server, [chart], 900_000)
	await db.rows(sql`update packs set status = ${packStatus} where id = ${chart.packId}`)
	const send = (id) => game.send(submitPlay, { body: { id, chartId: chart.id, score: 900_000 } })
	expect((await send(randomUUID())).status).toBe(status)
	expect((await send(playIds[0])).status).toBe(200)
})

test('a bad score or an unknown chart is refused by name', async () => {
	const { game } = await playerWithScore(server, [], 0)
	const send = (score) =>
		game.send(submitPlay, { body: { id: randomUUID(), chartId: randomUUID(), score } })
	for (const score of [-1, 1_000_001, 0.5])
		expect(await send(score)).toMatchObject({ status: 400, body: { field: 'score' } })
	expect(await send(1)).toMatchObject({ status: 404, body: { message: 'No such chart.' } })
})

test('only a higher score replaces a best, and the earlier of two equal ones ranks first', async () => {
	const [chart] = await server.charts(10)
	const first = await playerWithScore(server, [chart], 900_000)
	const second = await playerWithScore(server, [chart], 900_000)
	await first.game.play(chart.id, 880_000)
	await first.game.play(chart.id, 900_000)
	const { rows, me } = await second.call(getLeaderboard, { params: chart })
	expect(rows).toMatchObject([
		{ rank: 1, playId: first.playIds[0], score: 900_000, grade: 'A' },
		{ rank: 2, playId: second.playIds[0] },
	])
	expect(me).toEqual(rows[1])
	expect(me.playedAt).toMatch(/T00:00:00.000Z$/)
})

test('a pad best outlives a higher keyboard score', async () => {
	const [chart] = await server.charts(10)
	const player = await playerWithScore(server, [chart], 800_000)
	const keyboard = await server.game(player, await server.device({ gameType: 'keyboard' }))
	await keyboard.play(chart.id, 990_000)
	const best = async (padOnly) =>
		(await player.call(getLeaderboard, { params: chart, query: { padOnly } })).me.score
	expect([await best(false), await best(true)]).toEqual([990_000, 800_000])
})

test('below the top 100, your own row still has its exact rank', async () => {
	const [chart] = await server.charts(10)
	await db.rows(sql`
		insert into bests (player_id, chart_id, play_id, arrived_at, score, points, game_type, pad_only)
		select gen_random_uuid(), ${chart.id}, gen_random_uuid(), ${server.clock.now()},
			900000 + n / 10 - 1, 0, 'pad', false
		from generate_series(0, 149) as n`)
	server.clock.advance(SECOND)
	const player = await playerWithScore(server, [chart], 900_000)
	const { rows, me } = await player.call(getLeaderboard, { params: chart })
	expect([rows.length, me.rank]).toEqual([100, 141])
})

test("a player's bests come in pages, most valuable first, unless the profile is hidden", async () => {
	const player = await playerWithScore(server, await server.charts(3, 9, 9, 6), 900_000)
	const viewer = await server.player()
	const first = await viewer.call(listPlayerBests, { params: player, query: { limit: 1 } })
	const rest = await viewer.call(listPlayerBests, {
		params: player,
		query: { cursor: first.next },
	})
	expect([...first.rows, ...rest.rows].map(({ chart }) => chart.difficulty)).toEqual([9, 9, 6, 3])
	expect(rest.next).toBeNull()
	await changeSettings(player, { profileVisibility: 'friends' })
	expect((await viewer.send(listPlayerBests, { params: player })).status).toBe(404)
})
