import { randomUUID } from 'node:crypto'
import { getMe } from '@rhythm/core/contract/accounts'
import { listActivity } from '@rhythm/core/contract/activity'
import { correctChartDifficulty, getPack, listCharts } from '@rhythm/core/contract/library'
import { publishPack, withdrawPack } from '@rhythm/core/contract/pack-sharing'
import { getLeaderboard, listPlayerBests, submitPlay } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { listModeratorActions } from '@rhythm/core/contract/reports'
import * as tournaments from '@rhythm/core/contract/tournaments'
import { afterEach, expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { CHARTS_SETTLED_AT_ONCE } from '#features/library/unsettled-packs'
import { addPack, songOf } from '#test/library'
import { idsOf, playerWithScore } from '#test/rankings'
import { copyOf, newHash, publishCopies } from '#test/twins'
import { useServer } from '#test/use-server'
import { hidePack, runRecounts } from './hide-scores'
import { NO_FAULTS } from './rebuild-rankings'
import { settleWaitingPacks } from './settle-charts'

const server = await useServer()
const [moderator, author] = [await server.moderator(), await server.player()]
const byPlayer = { moderator, authorId: author.id }

async function share(hash, meter, options) {
	const charts = [copyOf(hash, meter, options?.chart)]
	return (await publishCopies(server, charts, { ...byPlayer, ...options }))[0]
}
const hide = ({ packId }) => server.platform.transact((tx) => hidePack(tx, packId))
const boardOf = (chart, viewer = author) => viewer.call(getLeaderboard, { params: chart })
const correct = (chart, difficulty, by = moderator) =>
	by.send(correctChartDifficulty, { params: chart, body: { difficulty } })
const send = (game, chartId, id = randomUUID()) =>
	game.send(submitPlay, { body: { id, chartId, score: 1_000_000 } })

async function xpOf(player) {
	await server.passTime(0)
	return (await player.call(getMe)).xp
}

function pendingCopy(hash, meter) {
	const pending = { official: false, status: 'pending', publishedAt: null, authorId: author.id }
	return addPack(server, pending, [songOf('Unseen', { charts: [copyOf(hash, meter)] })])
}

const findFaults = () => sweepRankings(server.operator, checkRankings)
afterEach(async () => expect(await findFaults()).toEqual(NO_FAULTS))

test('one chart in five packs has one leaderboard, one best and one place in a rating', async () => {
	const hash = newHash()
	const copies = []
	for (const meter of [12, 30, 30, 30, 30]) copies.push(await share(hash, meter))
	const player = await playerWithScore(server, copies, 900_000)
	const rival = await playerWithScore(server, [copies[3]], 950_000)

	expect(copies.map(({ difficulty }) => difficulty)).toEqual([12, 12, 12, 12, 12])
	expect((await player.call(getRankings)).me).toMatchObject({ rank: null, bestCount: 1 })
	expect(await xpOf(player)).toBe(5 * 90 * 12)
	for (const copy of copies) {
		const board = await boardOf(copy)
		expect([board.chart.id, idsOf(board)]).toEqual([copy.id, [rival.id, player.id]])
	}
})

test('another style, or no hash, makes another chart', async () => {
	const hash = newHash()
	const charts = [
		await share(hash, 5),
		await share(hash, 6, { chart: { style: 'dance-double' } }),
		await share(null, 7),
		await share(null, 8),
	]
	const player = await playerWithScore(server, charts, 900_000)
	const { rows } = await player.call(listPlayerBests, { params: player })
	expect(rows.map(({ chart }) => chart.difficulty)).toEqual([8, 7, 6, 5])
})

test('twins in one pack, or published at once, are one chart', async () => {
	const hash = newHash()
	const packs = await Promise.all(
		[1, 2, 3].map(() => publishCopies(server, [copyOf(hash, 9), copyOf(hash, 4)])),
	)
	const player = await playerWithScore(server, packs.flat(), 900_000)
	const { rows } = await player.call(listPlayerBests, { params: player })
	expect(rows).toMatchObject([{ chart: { difficulty: 9 } }])
})

test('a repeat may name any copy, but no other chart', async () => {
	const hash = newHash()
	const [first, second, other] = [
		await share(hash, 5),
		await share(hash, 5),
		await share(null, 5),
	]
	const { game, playIds } = await playerWithScore(server, [second], 1_000_000)
	const statuses = []
	for (const { id } of [second, first, other])
		statuses.push((await send(game, id, playIds[0])).status)
	expect(statuses).toEqual([200, 200, 409])
})

test("the difficulty is a moderator's, else an official copy's, else the first copy's", async () => {
	const hash = newHash()
	const [first, second] = [await share(hash, 10), await share(hash, 20)]
	const player = await playerWithScore(server, [second], 1_000_000)
	const state = async () => [await xpOf(player), (await boardOf(second)).chart.difficulty]
	expect(await state()).toEqual([1000, 10])
	const [official] = await publishCopies(server, [copyOf(hash, 15)])
	expect(await state()).toEqual([1500, 15])
	await hide(official)
	expect(await state()).toEqual([1000, 10])
	await hide(first)
	expect(await state()).toEqual([2000, 20])
	expect((await correct(first, 3)).body).toEqual({ id: first.id, difficulty: 3 })
	expect(await state()).toEqual([300, 3])
	expect(await publishCopies(server, [copyOf(hash, 25)])).toMatchObject([{ difficulty: 3 }])

	const pack = await pendingCopy(hash, 29)
	const meters = [{ chartId: pack.songs[0].charts[0].id, difficulty: 7 }]
	await moderator.call(publishPack, { params: pack, body: { meters } })
	expect(await state()).toEqual([700, 7])
})

test('a correction is logged once, and is refused for an unpublished chart or your own', async () => {
	const hash = newHash()
	const [chart, colleague] = [await share(hash, 10), await server.moderator()]
	await share(hash, 10, { authorId: colleague.id })
	const logged = async () => (await moderator.call(listModeratorActions)).rows
	const { length } = await logged()
	expect((await correct(chart, 11)).status).toBe(200)
	expect((await correct(chart, 11)).status).toBe(200)
	expect((await logged()).slice(0, -length)).toMatchObject([
		{ action: 'correct', player: { id: author.id } },
	])
	expect((await correct(chart, 30, colleague)).body.code).toBe('own_case')
	expect((await correct((await pendingCopy(hash, 5)).songs[0].charts[0], 6)).status).toBe(404)
	expect((await correct(chart, 31)).body.field).toBe('difficulty')
})

test('a copy that was never published names nothing, and changes nothing', async () => {
	const hash = newHash()
	const pack = await pendingCopy(hash, 30)
	const [unseen] = pack.songs[0].charts
	const chart = await share(hash, 10)
	const { game } = await playerWithScore(server, [], 0)
	expect(chart.difficulty).toBe(10)
	expect((await send(game, unseen.id)).status).toBe(404)
	expect((await author.send(getLeaderboard, { params: unseen })).status).toBe(404)
	expect((await game.call(listCharts, { query: { hash } })).rows).toMatchObject([
		{ id: chart.id },
	])
	expect((await author.call(getPack, { params: pack })).songs[0].charts).toEqual([unseen])
})

test('a chart takes plays until its last copy is hidden, and a new copy brings them back', async () => {
	const hash = newHash()
	const first = await share(hash, 10, { title: 'Rude', chart: { name: 'Rude' } })
	const second = await share(hash, 10, { title: 'Polite' })
	const player = await playerWithScore(server, [first], 1_000_000)
	const inFeed = async () =>
		(await player.call(listActivity, { query: { scope: 'friends' } })).rows
	await author.call(withdrawPack, { params: { id: second.packId } })
	await hide(first)

	const polite = { title: 'Polite', name: 'Hard', packId: second.packId }
	expect((await boardOf(first)).chart).toMatchObject(polite)
	expect(await inFeed()).toMatchObject([{ chart: polite }])
	expect((await send(player.game, first.id)).status).toBe(201)
	expect(await xpOf(player)).toBe(2000)

	await hide(second)
	for (const { id } of [first, second]) expect((await send(player.game, id)).status).toBe(404)
	expect([await xpOf(player), await inFeed()]).toEqual([0, []])

	const third = await share(hash, 4)
	expect(await xpOf(player)).toBe(800)
	for (const copy of [first, third]) expect((await boardOf(copy, player)).me.rank).toBe(1)
})

test('a game finds each chart that takes plays by its hash, once', async () => {
	const hash = newHash()
	const [hidden, withdrawn] = [await share(hash, 10), await share(hash, 10)]
	const double = await share(hash, 12, { chart: { style: 'dance-double' } })
	await share(hash, 12, { chart: { style: 'dance-double' } })
	await hide(hidden)
	await author.call(withdrawPack, { params: { id: withdrawn.packId } })

	const { game } = await playerWithScore(server, [], 0)
	for (const client of [game, await server.device(), author]) {
		const { rows } = await client.call(listCharts, { query: { hash: hash.toUpperCase() } })
		expect(rows.map(({ id }) => id)).toEqual([withdrawn.id, double.id])
	}
	const find = async (query) => (await game.call(listCharts, { query: { hash, ...query } })).rows
	expect(await find({ difficulty: '11-30' })).toMatchObject([{ id: double.id }])
	expect(await find({ hash: newHash() })).toEqual([])
	expect((await game.send(listCharts, { query: { hash: 'xyz' } })).body.field).toBe('hash')
})

test('a qualifier counts a play on any copy of its chart, and lists no chart twice', async () => {
	const hash = newHash()
	const [first, second, third] = [
		await share(hash, 9),
		await share(hash, 9),
		await share(hash, 9),
	]
	const create = (...charts) =>
		server.operator.send(tournaments.createTournament, {
			body: { name: 'Cup', chartIds: charts.map(({ id }) => id), startsAt: new Date() },
		})
	expect((await create(first, second)).body.field).toBe('chartIds')
	const { body: params } = await create(second)
	const player = await playerWithScore(server, [], 0)
	await server.operator.call(tournaments.advanceTournament, { params })
	await player.call(tournaments.enterTournament, { params })
	await server.operator.call(tournaments.advanceTournament, { params })
	await author.call(withdrawPack, { params: { id: second.packId } })
	await player.game.play(second.id, 700_000)
	await player.game.play(third.id, 800_000)

	const { entries } = await player.call(tournaments.getTournament, { params })
	expect(entries).toMatchObject([{ qualifierScore: 800_000 }])
	expect((await player.call(tournaments.listQualifierScores, { params })).rows).toMatchObject([
		{ chartId: second.id, score: 800_000 },
	])
})

test('a large pack is settled in batches, and a play in between is not lost', async () => {
	await server.platform.jobs.stop()
	const hashes = Array.from({ length: CHARTS_SETTLED_AT_ONCE * 2 }, newHash)
	const publish = (meter) =>
		publishCopies(
			server,
			hashes.map((hash) => copyOf(hash, meter)),
		)
	const older = await publish(10)
	await settleAll(server)
	const newer = await publish(20)
	const player = await playerWithScore(server, [older.at(-1), newer.at(-1)], 1_000_000)
	await settleAll(server)
	expect((await player.call(getMe)).xp).toBe(2000)
	expect((await player.call(listPlayerBests, { params: player })).rows).toHaveLength(1)

	await hide(older[0])
	expect((await send(player.game, older.at(-1).id)).status).toBe(201)
	expect(await findFaults()).toEqual(NO_FAULTS)
	await settleAll(server)
	expect((await player.call(getMe)).xp).toBe(6000)
})

/** Runs the jobs that the last test has stopped. */
async function settleAll({ platform }) {
	const { signal } = new AbortController()
	await settleWaitingPacks(platform, signal)
	await runRecounts(platform, signal)
}
