import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import { rebuildRankings } from '@rhythm/core/contract/rebuild'
import { expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { SECOND } from '#platform/clock'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const { db, transact } = server.platform

test('below the top 100, your rank stays exact through every change to the scores above', async () => {
	const [chart] = await server.charts(10)
	// 120 scores from 500,000 up, the first few in one bucket.
	await db.execute(`
		with made as (
			insert into users (created_at, status) select now(), 'deleted' from generate_series(1, 120)
			returning id
		)
		insert into plays (id, player_id, chart_id, played_at, score, on_pad)
		select id, id, '${chart.id}', '2020-01-01', 499750 + 250 * row_number() over (), false from made`)
	await sweepRankings(server.operator, rebuildRankings)
	const viewer = await playerWithScore(server, [chart], 500_250)
	const rank = async (padOnly = false) =>
		(await viewer.call(getLeaderboard, { params: chart, query: { padOnly } })).me.rank
	expect([await rank(), await rank(true)]).toEqual([120, 1])

	const rival = await playerWithScore(server, [chart], 499_999)
	expect(await rank()).toBe(120)
	const passing = [await rival.game.play(chart.id, 501_000), await rival.game.play(chart.id, 1e6)]
	expect([await rank(), await rank(true)]).toEqual([121, 2])
	for (const playId of passing) await transact((tx) => hidePlay(tx, playId))
	expect(await rank()).toBe(120)

	await rival.game.play(chart.id, 600_000)
	await transact((tx) => suspendPlayer(tx, rival.id))
	expect(await rank()).toBe(120)
	await transact((tx) => liftSuspension(tx, rival.id))
	expect(await rank()).toBe(121)
	await (await playerWithScore(server, [chart], 700_000)).call(deleteMe)
	expect(await rank()).toBe(122)
})

test('a top 100 that was just read shows each change at once, and a new level within a second', async () => {
	const [chart, other] = await server.charts(10, 30)
	const viewer = await server.player()
	const top = async () => (await viewer.call(getLeaderboard, { params: chart })).rows
	expect([await top(), await top()]).toEqual([[], []])
	const rival = await playerWithScore(server, [chart], 5)
	expect(await top()).toMatchObject([{ score: 5, player: { country: 'US', level: 1 } }])
	await rival.game.play(chart.id, 6)
	expect(await top()).toMatchObject([{ score: 6 }])

	await rival.game.play(other.id, 1_000_000)
	server.clock.advance(SECOND)
	expect(await top()).toMatchObject([{ player: { level: 6 } }])
	await rival.call(updateMe, { body: { country: 'JP', region: 'JP-13' } })
	expect(await top()).toMatchObject([{ player: { country: 'JP' } }])
	await rival.call(updateMe, { body: { profileVisibility: 'friends' } })
	expect((await top())[0].player).not.toHaveProperty('country')
	await rival.call(deleteMe)
	expect(await top()).toMatchObject([{ player: { id: null } }])
})
