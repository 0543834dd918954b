import { getMe, logOut } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/rankings'
import { expect, onTestFinished, test } from 'vitest'
import { hidePlayer } from '#flows/hide-player'
import { suspendPlayer } from '#flows/suspend-player'
import { SECOND } from '#platform/clock'
import { giveAvatar } from '#test/avatars'
import { Client } from '#test/client'
import { changeSettings } from '#test/friends'
import { idsOf, playerWithScore } from '#test/rankings'
import { TestServer } from '#test/server'
import { ON_POSTGRES } from '#test/storage'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(10, 10, 10, 10, 10)
server.clock.freeze()

/** Players in a country of their own, best first. */
async function country(code, scores, names = []) {
	const players = []
	for (const [index, score] of scores.entries()) {
		const name = names[index] && { displayName: names[index] }
		players.push(
			await playerWithScore(server, charts, score, { country: code, region: '', ...name }),
		)
		server.clock.advance(1)
	}
	return players
}

function list(viewer, query) {
	return viewer.call(api.getRankings, { query: { scope: 'country', ...query } })
}

test('the fifth best score ranks a player, at once', async () => {
	const player = await playerWithScore(server, charts.slice(1), 900_000, {
		country: 'AW',
		region: '',
	})
	expect(await list(player)).toMatchObject({
		total: 0,
		rows: [],
		me: { rank: null, rating: null, bestCount: 4 },
		next: null,
		prev: null,
	})
	await player.game.play(charts[0].id, 950_000)
	expect(await list(player)).toMatchObject({
		rows: [{ rank: 1, rating: 9.1, movement: null, player: { id: player.id, country: 'AW' } }],
		me: { rank: 1, rating: 9.1, bestCount: 5, topPercent: 100, ahead: null },
	})
})

test('your standing gives the gap, and on a foreign list only your rating', async () => {
	const [first, second] = await country('AI', [912_340, 900_000])
	expect((await list(second)).me).toMatchObject({
		rank: 2,
		ahead: { player: { id: first.id }, rating: 9.1234, gap: 0.1234 },
	})
	expect((await list(second, { country: 'jp' })).me).toMatchObject({ rank: null, rating: 9 })
	expect(idsOf(await list(second, { scope: 'region' }))).toEqual([first.id, second.id])
})

test('a tie stays with whoever got there first, through a play that leaves the rating alone', async () => {
	const [first, second] = await country('AX', [900_000, 900_000])
	const [sixth] = await server.charts(10)
	await first.game.play(sixth.id, 900_000)
	expect(idsOf(await list(second))).toEqual([first.id, second.id])
})

test('while others play, paging repeats nobody and skips nobody who stood still', async () => {
	const players = await country('BM', [950_000, 940_000, 930_000, 920_000, 910_000])
	const top = await list(players[0], { limit: 2 })
	for (const climber of [players[1], players[3]])
		for (const { id } of charts) await climber.game.play(id, 1_000_000)
	const rest = await list(players[0], { cursor: top.next })
	expect(rest.rows.map(({ rank, player }) => [rank, player.id])).toEqual([
		[4, players[2].id],
		[5, players[4].id],
	])
})

test('a rank past the end has no rows, and leads back to the last page', async () => {
	const players = await country('CW', [950_000, 940_000])
	const beyond = await list(players[0], { rank: 1_000_000 })
	expect(beyond).toMatchObject({ rows: [], next: null })
	expect(idsOf(await list(players[0], { cursor: beyond.prev, limit: 1 }))).toEqual([
		players[1].id,
	])
})

test('a cached page lasts under a second, and never contradicts your own standing', async () => {
	const [first, second, third, last] = await country('FK', [950_000, 940_000, 930_000, 500_000])
	const topRating = async (viewer) => (await list(viewer, { limit: 2 })).rows[0].rating
	expect(await topRating(last)).toBe(9.5)
	await first.game.play(charts[0].id, 960_000)
	expect(await topRating(last)).toBe(9.5)
	expect(await topRating(second)).toBe(9.52)
	await first.game.play(charts[0].id, 970_000)
	server.clock.advance(SECOND)
	expect(await topRating(last)).toBe(9.54)
	await third.game.play(charts[0].id, 990_000)
	expect(idsOf(await list(third, { limit: 2 }))).toEqual([first.id, third.id])
})

test('no cached page outlives a privacy change, a suspension or a sign-out, on any process', async () => {
	const other = ON_POSTGRES
		? await TestServer.start({ storage: server.storage, clock: server.clock })
		: server
	if (ON_POSTGRES) onTestFinished(() => other.stop())
	const [first, second, , last] = await country('FO', [950_000, 940_000, 930_000, 500_000])
	const viewer = new Client(other.url, last.token)
	const top = async () => (await list(viewer, { limit: 1 })).rows[0].player
	expect(await top()).toMatchObject({ id: first.id, country: 'FO', level: 7 })
	await changeSettings(first, { profileVisibility: 'friends', listedLocally: true })
	expect(await top()).toEqual({ id: first.id, displayName: first.displayName, avatarUrl: null })
	await changeSettings(first, { listedLocally: false })
	expect((await top()).id).toBe(second.id)
	await changeSettings(first, { listedLocally: true })
	expect((await top()).id).toBe(first.id)
	await server.platform.transact((tx) => suspendPlayer(tx, first.id))
	expect((await top()).id).toBe(second.id)

	const { next } = await list(last, { limit: 1 })
	expect((await list(viewer, { cursor: next })).rows[0].rank).toBe(2)
	await last.call(logOut)
	expect((await viewer.send(api.getRankings)).status).toBe(401)
})

test('rows follow a new name, picture and level, and a moderator who hides them', async () => {
	const [player, viewer] = await country('JE', [950_000, 500_000])
	async function shown() {
		const { id, displayName, avatarUrl, country, region, level } = await player.call(getMe)
		for (const query of [{}, { type: 'pad', padOnly: true }, { around: 'me' }]) {
			const { rows, me } = await list(viewer, query)
			expect(rows[0].player).toEqual({ id, displayName, avatarUrl, country, region, level })
			expect(me.ahead.player).toEqual({ id, displayName, avatarUrl })
		}
		return { displayName, avatarUrl, level }
	}
	expect(await shown()).toMatchObject({ avatarUrl: null, level: 7 })
	await changeSettings(player, { displayName: 'Rock "Ape"' })
	await giveAvatar(player)
	expect(await shown()).toMatchObject({
		displayName: 'Rock "Ape"',
		avatarUrl: expect.any(String),
	})
	// Not a best score, so no rating changes.
	await player.game.play(charts[0].id, 900_000)
	server.clock.advance(SECOND)
	expect((await shown()).level).toBe(8)
	await server.platform.transact((tx) => hidePlayer(tx, player.id))
	expect(await shown()).toMatchObject({
		displayName: expect.stringMatching(/^Player /),
		avatarUrl: null,
	})
})

test('search ignores case and accents, stays in its list, and takes wildcards as text', async () => {
	const names = ['DJ Zoë', 'Zoetrope', 'zoe', 'Someone 100%']
	const [viewer] = await country('GI', [950_000, 940_000, 930_000, 920_000], names)
	await country('GG', [900_000], ['Zoe abroad'])
	const find = async (name) =>
		(await viewer.call(api.searchRankings, { query: { scope: 'country', name } })).rows.map(
			({ rank }) => rank,
		)
	expect(await find(' ZOÉ ')).toEqual([3, 2, 1])
	expect(await find('00%')).toEqual([4])
	expect([await find('%'), await find('z_e'), await find('_')]).toEqual([[], [], []])
})

test('regions are counted, and a region alone names its country', async () => {
	const viewer = await playerWithScore(server, charts, 900_000, {
		country: 'CA',
		region: 'CA-QC',
	})
	const { rows } = await viewer.call(api.listRankingPlaces, { query: { country: 'CA' } })
	expect(rows).toEqual([{ code: 'CA-QC', players: 1 }])
	const stranger = await server.player()
	expect(idsOf(await list(stranger, { scope: 'region', region: 'ca-qc' }))).toEqual([viewer.id])
})

test.each([
	[{ scope: 'region', country: 'JP' }, 'region'],
	[{ scope: 'region', country: 'JP', region: 'US-CA' }, 'region'],
	[{ scope: 'region', region: '\0' }, 'region'],
	[{ scope: 'country', country: 'ZZ' }, 'country'],
	[{ cursor: 'made-up' }, 'cursor'],
	[{ cursor: 'A'.repeat(54) }, 'cursor'],
	[{ rank: 2, around: 'me' }, 'cursor'],
	[{ rank: 0 }, 'rank'],
	[{ limit: 101 }, 'limit'],
])('%j is refused by name', async (query, field) => {
	const answer = await (await server.player()).send(api.getRankings, { query })
	expect(answer).toMatchObject({ status: 400, body: { field } })
})

test('the breakdown gives the 30 scores that count and where they were made', async () => {
	const many = await server.charts(...Array.from({ length: 30 }, (_, index) => index + 1))
	const player = await playerWithScore(server, many, 500_000)
	const cabinet = await server.game(
		player,
		await server.device({ arcadeId: await server.arcade() }),
	)
	await cabinet.play(charts[0].id, 975_000)
	const viewer = await server.player()
	const { rows, rating, bestCount } = await viewer.call(api.getRatingBreakdown, {
		params: player,
	})
	expect([rows.length, bestCount, rating]).toEqual([30, 31, 8.0583])
	expect((await player.call(api.getRankings)).me.rating).toBe(rating)
	expect([rows[0].value, rows.at(-1).value]).toEqual([15, 1])
	expect(rows.filter(({ locationType }) => locationType === 'arcade')).toMatchObject([
		{ value: 9.75 },
	])

	await changeSettings(player, { profileVisibility: 'nobody' })
	for (const route of [api.getRatingBreakdown, api.getPlayerRanks])
		expect((await viewer.send(route, { params: player })).status).toBe(404)
})
