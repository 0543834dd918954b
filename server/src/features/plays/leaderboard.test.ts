import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import { rebuildRankings } from '@rhythm/core/contract/rebuild'
import { expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { SECOND } from '#platform/clock'
import { befriend } from '#test/friends'
import { idsOf, playerWithScore } from '#test/rankings'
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

const TOKYO = { country: 'JP', region: 'JP-13' }

async function boardOf(viewer, chart, query) {
	const board = await viewer.call(getLeaderboard, { params: chart, query })
	expect(board.rows.map(({ rank }) => rank)).toEqual(board.rows.map((_, index) => index + 1))
	return { ids: idsOf(board), total: board.total, rank: board.me?.rank ?? null }
}

test('each scope has its own players, total and rank, with or without pad-only', async () => {
	const [chart] = await server.charts(10)
	const join = (score, place) => playerWithScore(server, [chart], score, place)
	const [abroad, neighbour, viewer, compatriot, islander] = [
		await join(990_000, TOKYO),
		await join(980_000),
		await join(970_000),
		await join(970_000, { region: 'US-NY' }),
		await join(1, { country: 'HK', region: '' }),
	]
	await befriend(viewer, abroad, await server.player())
	const keyboard = await server.game(compatriot, await server.device({ gameType: 'keyboard' }))
	await keyboard.play(chart.id, 1_000_000)

	for (const [query, players] of [
		[{}, [compatriot, abroad, neighbour, viewer, islander]],
		[{ scope: 'country' }, [compatriot, neighbour, viewer]],
		[{ scope: 'country', padOnly: true }, [neighbour, viewer, compatriot]],
		[{ scope: 'country', country: 'JP' }, [abroad]],
		[{ scope: 'region' }, [neighbour, viewer]],
		[{ scope: 'region', region: 'JP-13' }, [abroad]],
		[{ scope: 'region', region: 'US-TX' }, []],
		[{ scope: 'region', country: 'HK' }, [islander]],
		[{ scope: 'friends' }, [abroad, viewer]],
	]) {
		expect(await boardOf(viewer, chart, query), JSON.stringify(query)).toEqual({
			ids: players.map(({ id }) => id),
			total: players.length,
			rank: players.indexOf(viewer) + 1 || null,
		})
	}
	const query = { scope: 'region', country: 'JP' }
	expect((await viewer.send(getLeaderboard, { params: chart, query })).body.field).toBe('region')
})

test('a local board follows privacy, a move, a suspension and a deletion at once', async () => {
	const [chart, later] = await server.charts(10, 10)
	const rival = await playerWithScore(server, [chart], 900_000)
	const viewer = await playerWithScore(server, [chart], 800_000)
	const expectListed = async (isListed) => {
		const ids = isListed ? [rival.id, viewer.id] : [viewer.id]
		for (const scope of ['country', 'region'])
			expect(await boardOf(viewer, chart, { scope })).toEqual({
				ids,
				total: ids.length,
				rank: ids.length,
			})
	}
	const ownView = (on, query) => rival.call(getLeaderboard, { params: on, query })

	await expectListed(true)
	await rival.call(updateMe, { body: { profileVisibility: 'friends' } })
	await expectListed(false)
	await rival.game.play(later.id, 900_000)
	expect(await ownView(later, { scope: 'region' })).toMatchObject({
		total: 0,
		me: null,
		leftOffAsPrivate: true,
	})
	expect((await ownView(later, { scope: 'country', country: 'JP' })).leftOffAsPrivate).toBe(false)
	await rival.call(updateMe, { body: { listedLocally: true } })
	await expectListed(true)
	await rival.call(updateMe, { body: TOKYO })
	await expectListed(false)
	expect((await ownView(chart, { scope: 'region' })).me.rank).toBe(1)

	const leaver = await playerWithScore(server, [chart], 950_000)
	await leaver.call(deleteMe)
	await expectListed(false)
	const cheat = await playerWithScore(server, [chart], 1_000_000)
	await befriend(viewer, cheat)
	await transact((tx) => suspendPlayer(tx, cheat.id))
	await expectListed(false)
	expect((await boardOf(viewer, chart, { scope: 'friends' })).total).toBe(1)
})

test("a game reads the world's board and its player's row, and no other scope", async () => {
	const [chart] = await server.charts(10)
	const player = await playerWithScore(server, [chart], 900_000)
	const device = await server.device()
	expect(await boardOf(player.game, chart)).toEqual({ ids: [player.id], total: 1, rank: 1 })
	expect(await boardOf(device, chart)).toEqual({ ids: [player.id], total: 1, rank: null })
	for (const game of [player.game, device]) {
		for (const scope of ['friends', 'country', 'region'])
			expect(
				(await game.send(getLeaderboard, { params: chart, query: { scope } })).status,
			).toBe(403)
	}
})
