import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/arcades'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { hidePlay } from '#flows/hide-scores'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { DAY, HOUR, SECOND } from '#platform/clock'
import { befriend } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const { transact } = server.platform
// Every test starts and ends at noon UTC.
server.clock.freeze()
const viewer = await server.player()
const charts = await server.charts(5, 12, 12, 30)
const chartId = charts[0].id

async function visitor(arcadeId) {
	const [player, machine] = [await server.player(), await server.device({ arcadeId })]
	async function play(score, chart = chartId) {
		server.clock.advance(1)
		return (await server.game(player, machine)).play(chart, score)
	}
	return Object.assign(player, { play })
}

const read = (id, reader = viewer) => reader.call(api.getArcadeBoard, { params: { id, chartId } })
const boardOf = async (id, reader) =>
	(await read(id, reader)).rows.map(({ player, score }) => [player.id, score])
const recordsOf = async (id, reader = viewer) =>
	(await reader.call(api.listArcadeBoards, { params: { id } })).rows.map(({ score }) => score)

test("boards hold each player's best made at that arcade, hardest chart first", async () => {
	const id = await server.arcade()
	const [first, second] = [await visitor(id), await visitor(id)]
	for (const chart of charts) await first.play(800_000, chart.id)
	for (const score of [850_000, 900_000, 100_000]) await second.play(score)
	await (await server.game(first)).play(chartId, 1_000_000)
	await (await visitor(await server.arcade())).play(1_000_000)
	server.clock.advance(DAY)

	expect(await boardOf(id)).toEqual([
		[second.id, 900_000],
		[first.id, 800_000],
	])
	const page = (cursor) =>
		viewer.call(api.listArcadeBoards, { params: { id }, query: { limit: 2, cursor } })
	const start = await page()
	const records = [...start.rows, ...(await page(start.next)).rows]
	expect(records.map(({ chart, score }) => [chart.difficulty, score])).toEqual([
		[30, 800_000],
		[12, 800_000],
		[12, 800_000],
		[5, 900_000],
	])
})

test('others see a score once the cut-off after it is 6 hours old, and the older best until then', async () => {
	const id = await server.arcade()
	const player = await visitor(id)
	await player.play(10)
	expect([await boardOf(id), await recordsOf(id)]).toEqual([[], []])
	server.clock.advance(18 * HOUR - SECOND)
	expect(await boardOf(id)).toEqual([])
	server.clock.advance(SECOND)
	expect(await boardOf(id)).toEqual([[player.id, 10]])

	await player.play(20)
	server.clock.advance(17 * HOUR)
	await player.play(30)
	server.clock.advance(2 * HOUR)
	await player.play(40)
	expect([await boardOf(id), await recordsOf(id)]).toEqual([[[player.id, 10]], [10]])
	expect([await boardOf(id, player), await recordsOf(id, player)]).toEqual([
		[[player.id, 40]],
		[40],
	])
	server.clock.advance(11 * HOUR)
	expect(await boardOf(id)).toEqual([[player.id, 30]])
	expect(await sweepRankings(server.operator, checkRankings)).toEqual(NO_FAULTS)
})

test('a private player is on a board only for themselves, until they choose local lists', async () => {
	const id = await server.arcade()
	const player = await visitor(id)
	await player.play(7)
	await player.call(updateMe, { body: { profileVisibility: 'friends' } })
	await befriend(player, viewer)
	server.clock.advance(DAY)
	expect([await boardOf(id), await recordsOf(id)]).toEqual([[], []])
	expect((await read(id, player)).me).toMatchObject({ rank: 1, score: 7 })

	await player.call(updateMe, { body: { listedLocally: true } })
	expect(await boardOf(id)).toEqual([[player.id, 7]])
})

test('your own best has its place at once, below the top 50 too', async () => {
	const id = await server.arcade()
	const crowd = await Promise.all(Array.from({ length: 52 }, () => visitor(id)))
	await Promise.all(crowd.map((player, index) => player.play(100 + index)))
	await crowd[0].play(500)
	server.clock.advance(DAY)
	const newcomer = await visitor(id)
	expect((await read(id, newcomer)).me).toBeNull()

	await newcomer.play(101)
	const { rows, me } = await read(id, newcomer)
	expect([rows.length, me.rank, me.score]).toEqual([50, 53, 101])
})

test('a board follows a hidden play, a suspension and a deletion', async () => {
	const id = await server.arcade()
	const [banned, leaver] = [await visitor(id), await visitor(id)]
	await leaver.play(5)
	const cheat = await banned.play(1_000_000)
	await banned.play(6)
	server.clock.advance(DAY)
	await leaver.call(deleteMe)
	await transact((tx) => suspendPlayer(tx, banned.id))
	await transact((tx) => hidePlay(tx, cheat))
	expect(await boardOf(id)).toEqual([])
	await transact((tx) => liftSuspension(tx, banned.id))
	expect(await boardOf(id)).toEqual([[banned.id, 6]])
})
