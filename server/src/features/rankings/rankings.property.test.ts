import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { getMe } from '@rhythm/core/contract/accounts'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import * as api from '@rhythm/core/contract/rankings'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { SECOND } from '#platform/clock'
import { befriend } from '#test/friends'
import { League, pick, PLACES } from '#test/ranking-league'
import { TestServer } from '#test/server'
import { ON_POSTGRES } from '#test/storage'
import { BOARDS } from './boards'

const LIMIT = 3
const FRIENDS = 5

// Few distinct scores make ties; near and far ones share and cross the counters' buckets.
const score = fc.oneof(
	{ weight: 4, arbitrary: fc.constantFrom(900_000, 900_000, 900_050, 905_000, 1_000_000) },
	{ weight: 1, arbitrary: fc.integer({ min: 0, max: 1_000_000 }) },
)
const kinds = {
	run: 10,
	chorus: 6,
	hidePlay: 4,
	move: 2,
	suspend: 2,
	lift: 2,
	delete: 1,
	hidePack: 2,
	publishTwins: 2,
	correct: 1,
}
const step = fc.record({
	kind: fc.oneof(
		...Object.entries(kinds).map(([kind, weight]) => ({
			weight,
			arbitrary: fc.constant(kind),
		})),
	),
	who: fc.nat(),
	what: fc.nat(),
	onPad: fc.boolean(),
	secondsAgo: fc.option(fc.integer({ min: 0, max: 3000 }), { nil: undefined, freq: 2 }),
	score,
})

function sampleSteps(seed, numRuns) {
	return fc.sample(fc.noBias(step), { seed, numRuns })
}

async function openLeague(size) {
	const server = await TestServer.start()
	onTestFinished(() => server.stop())
	server.clock.freeze()
	const league = await League.open(server, size)
	const [viewer, ...friends] = league.members.slice(0, FRIENDS).map(({ app }) => app)
	await befriend(viewer, ...friends)
	return league
}

async function take(league, { kind, who, what, onPad, score, secondsAgo }, between) {
	const { charts, members, active, naive } = league
	const member = pick(active, who)
	const mayLeave = member !== members[0] && active.length > 6
	const plays = members.flatMap((each) => each.plays)
	if (what % 5 === 0) await league.choosePrivacy(member, who >> 4)
	if (kind === 'run') {
		for (let offset = 0; offset < 2 + (what % 9); offset++) {
			await league.play(member, {
				chart: pick(charts, what + offset),
				score,
				onPad,
				secondsAgo,
			})
			between()
		}
	} else if (kind === 'chorus') {
		for (let offset = 0; offset < 3; offset++) {
			const play = { chart: pick(charts, what + offset), score, onPad }
			const late = { ...play, secondsAgo }
			await Promise.all(active.map((each, seat) => league.play(each, seat % 2 ? late : play)))
			between()
		}
	} else if (kind === 'move') await league.move(member, pick(PLACES, what))
	else if (kind === 'hidePlay' && plays.length > 0) await league.hidePlay(pick(plays, what))
	else if (kind === 'hidePack' && naive.hiddenPacks.size < 3)
		await league.hidePack(pick(charts, what).packId)
	else if (kind === 'correct') await league.correct(pick(charts, what), 1 + (who % 30))
	else if (kind === 'publishTwins') {
		const hidden = charts.filter(({ packId }) => naive.hiddenPacks.has(packId))
		const twins = [pick(charts, what), pick(charts, who), ...hidden.slice(-2)]
		await league.publish(
			twins.map((copy) => ({ ...copy, meter: 1 + (what % 30) })),
			onPad,
		)
	} else if (kind === 'suspend' && mayLeave) await league.suspend(member)
	else if (kind === 'delete' && mayLeave) await league.delete(member)
	else if (kind === 'lift') {
		const suspended = members.find(({ status }) => status === 'suspended')
		if (suspended) await league.lift(suspended)
	}
	between()
}

function livesOpenlyIn(player, country) {
	return !player.offLocalLists && player.country === country
}

function plain({ rows }) {
	return rows.map(({ rank, player, rating }) => [rank, player.id, rating])
}

async function expectList(viewer, list, expected, dice) {
	const get = async (query) => {
		const page = await viewer.app.call(api.getRankings, {
			query: { ...list, limit: LIMIT, ...query },
		})
		const rank = expected.find(([, id]) => id === viewer.id)?.[0] ?? null
		expect([page.total, page.me.rank]).toEqual([expected.length, rank])
		expect(page.me.ahead?.player.id).toBe(rank ? expected[rank - 2]?.[1] : undefined)
		return page
	}
	let page = await get()
	const forwards = plain(page)
	while (page.next) forwards.push(...plain((page = await get({ cursor: page.next }))))
	expect(forwards).toEqual(expected)

	const backwards = plain(page)
	while (page.prev) backwards.unshift(...plain((page = await get({ cursor: page.prev }))))
	expect(backwards).toEqual(expected)

	const rank = 1 + (dice % (expected.length + 1))
	expect(plain(await get({ rank }))).toEqual(expected.slice(rank - 1, rank - 1 + LIMIT))

	const around = await get({ around: 'me' })
	const start = Math.max(0, Math.min((around.me.rank ?? 0) - 2, expected.length - LIMIT))
	expect(plain(around)).toEqual(expected.slice(start, start + LIMIT))

	const found = await viewer.app.call(api.searchRankings, { query: { ...list, name: 'player' } })
	expect(plain(found)).toEqual(expected)
}

async function expectRankings({ naive, members, active, server }, dice) {
	server.clock.advance(SECOND)
	const viewer = pick(active, dice)
	const { country, region } = pick(PLACES, dice)
	for (const board of BOARDS) {
		const world = naive.list(board, () => true)
		const inCountry = naive.list(board, (player) => livesOpenlyIn(player, country))
		const inRegion = naive.list(
			board,
			(each) => livesOpenlyIn(each, country) && each.region === region,
		)
		const friends = naive.list(board, (player) => members.indexOf(player) < FRIENDS)
		await expectList(viewer, board, world, dice)
		await expectList(viewer, { ...board, scope: 'country', country }, inCountry, dice)
		await expectList(viewer, { ...board, scope: 'region', country, region }, inRegion, dice)
		await expectList(members[0], { ...board, scope: 'friends' }, friends, dice)

		const places = await viewer.app.call(api.listRankingPlaces, { query: board })
		expect(places.rows.find(({ code }) => code === country)?.players ?? 0).toBe(
			inCountry.length,
		)
		const { me } = await viewer.app.call(api.getRankings, { query: board })
		const params = { id: viewer.id }
		const breakdown = await viewer.app.call(api.getRatingBreakdown, { params, query: board })
		const bestCount = naive.bests(viewer, board).length
		expect(me).toMatchObject({ bestCount, rating: breakdown.rating })
		expect(breakdown.bestCount).toBe(bestCount)
		const ranks = (await viewer.app.call(api.getPlayerRanks, { params })).rows.find(
			({ type, padOnly }) => type === board.type && padOnly === board.padOnly,
		)
		expect(ranks?.world).toEqual(
			me.rank ? { rank: me.rank, total: world.length, movement: me.movement } : undefined,
		)
	}
	for (const member of active) expect((await member.app.call(getMe)).xp).toBe(naive.xp(member))
}

async function expectLeaderboards({ naive, members, charts }) {
	for (const [index, copy] of charts.entries()) {
		const read = (query) => members[0].app.send(getLeaderboard, { params: copy, query })
		if (!naive.difficultyOf(copy)) {
			expect((await read()).status).toBe(404)
			continue
		}
		const { country, region } = pick(PLACES, index)
		const isHere = (player) => player.status === 'active' && livesOpenlyIn(player, country)
		const scopes = {
			world: () => true,
			country: isHere,
			region: (player) => isHere(player) && player.region === region,
			friends: (player) => player.status === 'active' && members.indexOf(player) < FRIENDS,
		}
		for (const [scope, isMember] of Object.entries(scopes)) {
			for (const padOnly of [false, true]) {
				const { body } = await read({ scope, country, region, padOnly })
				const expected = naive.leaderboard(copy, padOnly, isMember)
				expect(body.rows.map(({ player, playId }) => [player.id, playId])).toEqual(expected)
				expect([body.chart.difficulty, body.total, body.me?.rank ?? 0]).toEqual([
					naive.difficultyOf(copy),
					expected.length,
					expected.findIndex(([id]) => id === members[0].id) + 1,
				])
			}
		}
	}
}

/** Fails if the seed no longer gives the cases that the test is for. */
function expectVariety({ naive, members }) {
	const plays = members.flatMap((member) => member.plays)
	const inHiddenPack = plays.filter(({ chart }) => naive.hiddenPacks.has(chart.packId))
	const hasPlayedTwins = (member) =>
		member.plays.some((a) =>
			member.plays.some((b) => a.chart.hash === b.chart.hash && a.chart !== b.chart),
		)
	expect({
		late: plays.some(({ secondsAgo }) => secondsAgo > 120),
		twins: members.some(hasPlayedTwins),
		keptByATwin: inHiddenPack.some(({ chart }) => naive.difficultyOf(chart)),
		withNoLiveCopy: inHiddenPack.some(({ chart }) => !naive.difficultyOf(chart)),
	}).toEqual({ late: true, twins: true, keptByATwin: true, withNoLiveCopy: true })
}

test('every board, scope and way of paging equals a naive recomputation', async () => {
	const league = await openLeague(10)
	const steps = sampleSteps(7, 90)
	expect(new Set(steps.map(({ kind }) => kind)).size).toBe(Object.keys(kinds).length)
	for (const [index, each] of steps.entries()) {
		await take(league, each, () => {
			league.naive.rate()
			league.server.clock.advance(1)
		})
		if (index % 30 === 9 || index === steps.length - 1) await expectRankings(league, index)
	}
	expect(league.active.some(({ offLocalLists }) => offLocalLists)).toBe(true)
	await expectLeaderboards(league)
	expectVariety(league)
	for (const board of BOARDS)
		expect(league.naive.list(board, () => true).length).toBeGreaterThan(LIMIT)
}, 180_000)

/** Sends a play and hangs up, before or while the server works on it. */
async function dropPlay(game, body, delay) {
	const headers = { authorization: `Bearer ${game.token}`, 'content-type': 'application/json' }
	const sent = request(`${game.url}/plays`, { method: 'POST', headers }).on('error', () => {})
	sent.end(JSON.stringify(body))
	await new Promise((resolve) => setTimeout(resolve, delay))
	sent.destroy()
}

if (ON_POSTGRES) {
	test('concurrent writers and dropped requests leave the same rankings', async () => {
		const league = await openLeague(16)
		const steady = league.members.slice(0, 8)
		// The clock stands still, so the order of ties does not depend on who won a race.
		const writers = league.members.map(async (member, seat) => {
			for (const { kind, what, onPad, score, secondsAgo } of sampleSteps(seat, 40)) {
				const play = { chart: pick(league.charts, what), score, onPad, secondsAgo }
				const id = randomUUID()
				const body = { id, chartId: play.chart.id, score }
				if (steady.includes(member) && what % 2)
					await dropPlay(onPad ? member.pad : member.keyboard, body, what % 7)
				await Promise.all([
					league.play(member, play, id),
					what % 7 === 0 && league.choosePrivacy(member, what >> 4),
					kind === 'move' && league.move(member, pick(PLACES, what)),
					kind === 'hidePlay' &&
						member.plays[0] &&
						league.hidePlay(pick(member.plays, what)),
					kind === 'hidePack' &&
						seat < 3 &&
						league.hidePack(league.charts[seat * 6].packId),
				])
			}
		})
		const leavers = league.members.slice(8, 14).map(async (member, index) => {
			await expect.poll(() => member.plays.length, { timeout: 60_000 }).toBeGreaterThan(15)
			await (index % 3 ? league.suspend(member) : league.delete(member))
			if (index % 3 === 1) await league.lift(member)
		})
		await Promise.all([...writers, ...leavers])
		expect(league.naive.hiddenPacks.size).toBeGreaterThan(0)
		league.naive.rate()
		for (const dice of [0, 2, 3]) await expectRankings(league, dice)
	}, 180_000)
}
