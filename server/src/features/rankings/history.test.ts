import { deleteMe, getMe, updateMe } from '@rhythm/core/contract/accounts'
import { getRankHistory } from '@rhythm/core/contract/rank-history'
import { getRankings } from '@rhythm/core/contract/rankings'
import { afterEach, beforeEach, expect, test } from 'vitest'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { DAY, HOUR, MINUTE } from '#platform/clock'
import { rankHistory } from '#schema/rank-history'
import { TestClock } from '#test/clock'
import { TestServer } from '#test/server'
import { dateOf, dayOf } from './history-days'

let server, charts, firstDay

beforeEach(async () => {
	const clock = new TestClock()
	clock.freeze()
	server = await TestServer.start({ clock })
	charts = await server.charts(10, 10, 10, 10, 10)
	firstDay = dayOf(clock.now())
})
afterEach(() => server.stop())

async function rate(player, rating, gameType = 'pad') {
	const game = await server.game(player, await server.device({ gameType }))
	for (const { id } of charts) await game.play(id, rating * 100_000)
	return player
}
const rated = async (rating, place) => rate(await server.player(place), rating)
const historyOf = (player, query = {}) =>
	player.call(getRankHistory, { params: { id: player.id }, query })
const on = (day, rank, rating) => ({ day: dateOf(firstDay + day), rank, rating })
const movementOf = async (player, query = {}) =>
	(await player.call(getRankings, { query })).me.movement
async function passDays(count) {
	for (let day = 0; day < count; day++) await server.passTime(DAY)
}

test('gives each day with today live, the peak, and pad-only apart', async () => {
	const newcomer = await server.player()
	expect(await historyOf(newcomer)).toEqual({ days: [], peak: null })

	const [player, rival] = [await rated(5), await rated(6)]
	await server.passTime(0)
	await rate(player, 7, 'keyboard')
	expect(await historyOf(player)).toEqual({ days: [on(0, 1, 7)], peak: on(0, 1, 7) })

	await passDays(2)
	await rate(rival, 8)
	expect(await historyOf(player)).toEqual({
		days: [on(0, 2, 5), on(1, 1, 7), on(2, 2, 7)],
		peak: on(1, 1, 7),
	})
	expect(await historyOf(player, { padOnly: true })).toEqual({
		days: [on(0, 2, 5), on(1, 2, 5), on(2, 2, 5)],
		peak: on(0, 2, 5),
	})
})

test('each game type has a history of its own', async () => {
	const [player, rival] = [await rated(5), await rated(6)]
	const onKeys = await server.charts(...Array(5).fill({ gameType: 'keyboard', difficulty: 4 }))
	const game = await server.game(player)
	for (const { id } of onKeys) await game.play(id, 1_000_000)
	await server.passTime(0)
	await passDays(1)

	expect(await historyOf(player, { type: 'keyboard' })).toEqual({
		days: [on(0, 1, 4), on(1, 1, 4)],
		peak: on(0, 1, 4),
	})
	expect((await historyOf(player)).days).toEqual([on(0, 2, 4.5), on(1, 2, 4.5)])
	expect(await historyOf(rival, { type: 'keyboard' })).toEqual({ days: [], peak: null })
})

test("days are the reader's, and none is still to come or comes before the first play", async () => {
	const [california, tokyo] = [{ utcOffset: -480 }, { utcOffset: 540 }]
	// It is 19:00 in California on the first day, and already the next day in UTC.
	server.clock.advance(15 * HOUR)
	const player = await rated(5)
	const onlyToday = (day) => ({ days: [on(day, 1, 5)], peak: on(day, 1, 5) })
	expect(await historyOf(player, california)).toEqual(onlyToday(0))
	await server.passTime(0)
	expect(await historyOf(player, california)).toEqual(onlyToday(0))
	expect(await historyOf(player, tokyo)).toEqual(onlyToday(1))

	// The next snapshot is at 16:00 on California's second day, and at 09:00 on Tokyo's third.
	await rated(6)
	await server.passTime(21 * HOUR)
	server.clock.advance(16 * HOUR)
	expect(await historyOf(player, california)).toEqual({
		days: [on(0, 1, 5), on(1, 2, 5), on(2, 2, 5)],
		peak: on(0, 1, 5),
	})
	expect(await historyOf(player, tokyo)).toEqual({
		days: [on(1, 1, 5), on(2, 2, 5), on(3, 2, 5)],
		peak: on(1, 1, 5),
	})
})

test('snapshots go on after the clock has jumped 20 days ahead and been corrected', async () => {
	const [player, rival] = [await rated(5), await rated(6)]
	await server.passTime(0)
	await rate(player, 7)
	await server.passTime(20 * DAY)
	await server.passTime(-20 * DAY)
	expect((await historyOf(player)).peak).toEqual(on(0, 1, 7))

	await passDays(1)
	await rate(rival, 8)
	await passDays(1)
	await rate(player, 9)
	await passDays(1)
	expect(await historyOf(player)).toEqual({
		days: [on(0, 2, 5), on(1, 1, 7), on(2, 2, 7), on(3, 1, 9)],
		peak: on(1, 1, 7),
	})
})

test("a private player counts in nobody's local ranks of a week ago", async () => {
	const [hidden, player] = [await rated(6), await rated(5)]
	await hidden.call(updateMe, { body: { profileVisibility: 'nobody' } })
	await server.passTime(0)
	await passDays(7)
	await hidden.call(updateMe, { body: { listedLocally: true } })
	const movements = (player) =>
		Promise.all(['world', 'country', 'region'].map((scope) => movementOf(player, { scope })))
	expect(await movements(player)).toEqual([0, -1, -1])
	expect(await movements(hidden)).toEqual([0, null, null])
})

test('movement is against 7 days ago, for the world, country and region of every board', async () => {
	const player = await rated(1)
	const neighbour = await rated(2)
	await rated(3, { region: 'US-NY' })
	await rated(4, { country: 'JP', region: 'JP-13' })
	await server.passTime(0)
	await rate(player, 9)
	await passDays(6)
	expect(await movementOf(player)).toBeNull()

	await passDays(1)
	for (const type of ['all', 'pad']) {
		for (const padOnly of [false, true]) {
			for (const [scope, gained] of Object.entries({ world: 3, country: 2, region: 1 })) {
				const { me, rows } = await player.call(getRankings, {
					query: { type, padOnly, scope },
				})
				expect(me.movement).toBe(gained)
				expect(rows.map((row) => row.movement)).toEqual([gained, ...Array(gained).fill(-1)])
			}
		}
	}
	// From midnight, and not only once the day's snapshot is done.
	server.clock.advance(DAY)
	expect([await movementOf(player), await movementOf(neighbour)]).toEqual([0, 0])
	await server.passTime(0)
	expect([await movementOf(player), await movementOf(neighbour)]).toEqual([0, 0])
})

test('a player who moves is new only to the lists that they join', async () => {
	const [local, emigrant] = [await rated(5), await rated(4)]
	await passDays(8)
	await local.call(updateMe, { body: { country: 'US', region: 'US-NY' } })
	await emigrant.call(updateMe, { body: { country: 'JP', region: 'JP-13' } })
	const movements = (player) =>
		Promise.all(['world', 'country', 'region'].map((scope) => movementOf(player, { scope })))

	for (const days of [0, 1, 6]) {
		await passDays(days)
		expect(await movements(local)).toEqual([0, 0, null])
		expect(await movements(emigrant)).toEqual([0, null, null])
	}
	await passDays(1)
	expect(await movements(emigrant)).toEqual([0, 0, 0])
})

test('missed days repeat the last snapshot, and unranked days are left out', async () => {
	const [player, rival] = [await rated(5), await rated(6)]
	const { transact } = server.platform
	await server.passTime(0)
	await transact((tx) => suspendPlayer(tx, rival.id))
	await server.passTime(3 * DAY)
	await transact((tx) => liftSuspension(tx, rival.id))
	await server.passTime(2 * DAY)

	expect((await historyOf(player)).days.map(({ rank }) => rank)).toEqual([2, 2, 2, 1, 1, 2])
	const { days } = await player.call(getRankHistory, { params: { id: rival.id } })
	expect(days).toEqual([on(0, 1, 6), on(5, 1, 6)])
})

test('keeps 90 days and an older peak in one row for each board', async () => {
	const player = await rated(5)
	await server.passTime(0)
	await rated(6)
	for (const pause of [DAY, MINUTE, 200 * DAY, 200 * DAY, DAY]) {
		await server.passTime(pause)
		// A session ends after a year unused.
		await player.call(getMe)
	}

	const { days, peak } = await historyOf(player)
	expect(days).toEqual(Array.from({ length: 90 }, (_, index) => on(313 + index, 2, 5)))
	expect(peak).toEqual(on(0, 1, 5))
	expect(await historyOf(player, { type: 'pad', padOnly: true })).toEqual({ days, peak })
	const rows = await server.platform.db.select().from(rankHistory).orderBy(rankHistory.board)
	expect(
		rows
			.filter((row) => row.playerId === player.id)
			.map((row) => [row.worldRanks.length, row.countryRanks.length]),
	).toEqual([
		[91, 8],
		[91, 8],
		[91, 8],
		[91, 8],
	])
})

test('follows the visibility of the profile, and goes with the account', async () => {
	const [player, stranger] = [await rated(5), await server.player()]
	await server.passTime(0)
	const statusFor = async (viewer) =>
		(await viewer.send(getRankHistory, { params: { id: player.id } })).status
	expect(await statusFor(stranger)).toBe(200)

	await player.call(updateMe, { body: { profileVisibility: 'friends' } })
	expect([await statusFor(stranger), await statusFor(player)]).toEqual([404, 200])

	expect(await server.platform.db.$count(rankHistory)).toBe(4)
	await player.call(deleteMe)
	expect(await server.platform.db.$count(rankHistory)).toBe(0)
})
