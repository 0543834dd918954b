import { randomUUID } from 'node:crypto'
import { getMe, logIn } from '@rhythm/core/contract/accounts'
import { getLeaderboard, listPlayerBests } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { RECOUNT_BATCH } from '#features/plays/recount'
import { playerWithScore } from '#test/rankings'
import { TestServer } from '#test/server'
import { createStorage } from '#test/storage'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'
import { hidePack, hidePlay, runRecounts } from './hide-scores'
import { liftSuspension, suspendPlayer } from './suspend-player'

const server = await useServer()
const { transact } = server.platform
const charts = await server.charts(10, 10, 10, 10, 10)

test('a hidden play falls back to the next best, in score, XP and rating', async () => {
	const player = await playerWithScore(server, charts, 900_000)
	const cheat = await player.game.play(charts[0].id, 1_000_000)
	await transact((tx) => hidePlay(tx, cheat))
	expect((await player.call(getLeaderboard, { params: charts[0] })).me.playId).toBe(
		player.playIds[0],
	)
	expect((await player.call(getMe)).xp).toBe(4500)
	expect((await player.call(getRankings)).me.rating).toBe(9)
})

test('a hidden pack leaves every view at once', async () => {
	const [chart] = await server.charts(30)
	const player = await playerWithScore(server, [chart], 900_000)
	await transact((tx) => hidePack(tx, chart.packId))
	expect((await player.send(getLeaderboard, { params: chart })).status).toBe(404)
	expect((await player.call(listPlayerBests, { params: player })).rows).toEqual([])
})

test("a hidden pack's recount carries on after a restart", async () => {
	const storage = await createStorage()
	const first = await TestServer.start({ storage })
	await first.platform.jobs.stop()
	const [chart] = await first.charts(10)
	const players = RECOUNT_BATCH.players * 2 + 1
	await first.platform.db.rows(sql`
		with played as (
			insert into plays (id, player_id, chart_id, played_at, score, on_pad)
			select gen_random_uuid(), gen_random_uuid(), ${chart.id}, ${first.clock.now()}, 1, false
			from generate_series(1, ${players}::int) returning *
		)
		insert into bests (player_id, chart_id, play_id, arrived_at, score, points, game_type, pad_only)
		select player_id, chart_id, id, played_at, 1, 10, 'pad', false from played`)
	await first.platform.transact((tx) => hidePack(tx, chart.packId))
	let checks = 0
	await runRecounts(first.platform, {
		get aborted() {
			return checks++ > 0
		},
	})
	const left = async ({ platform }) => (await platform.db.rows(sql`select 1 from bests`)).length
	expect(await left(first)).toBe(players - RECOUNT_BATCH.players)
	await first.stop()

	const second = await TestServer.start({ storage })
	await second.passTime(0)
	expect(await left(second)).toBe(0)
	await second.stop()
	await storage.remove()
})

test('a suspension bars the player until it is lifted', async () => {
	const player = await playerWithScore(server, charts, 900_000)
	const body = { email: player.email, password: PASSWORD }
	await transact((tx) => suspendPlayer(tx, player.id))
	expect((await player.send(getMe)).status).toBe(401)
	expect((await server.guest.send(logIn, { body })).status).toBe(403)
	await transact((tx) => liftSuspension(tx, player.id))
	expect((await server.guest.send(logIn, { body })).status).toBe(200)
})

test.each([hidePlay, hidePack, suspendPlayer])('an unknown target is a 404: %o', async (flow) => {
	await expect(transact((tx) => flow(tx, randomUUID()))).rejects.toMatchObject({ status: 404 })
})
