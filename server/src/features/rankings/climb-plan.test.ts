import { randomUUID } from 'node:crypto'
import { updateMe } from '@rhythm/core/contract/accounts'
import { getClimb } from '@rhythm/core/contract/climb'
import { getRankings } from '@rhythm/core/contract/rankings'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { HOUR } from '#platform/clock'
import { befriend } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { copyOf, newHash, publishCopies } from '#test/twins'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(...Array.from({ length: 40 }, (_, index) => 8 + (index % 5)))
const five = charts.slice(0, 5)

const livingIn = (country, score, played = five) =>
	playerWithScore(server, played, score, { country, region: '' })

test('played on the server, every plan passes its target with the last play and not before', async () => {
	const lengths = new Set()
	const climbs = fc.record({
		count: fc.constantFrom(5, 7, 28, 33),
		score: fc.integer({ min: 300_000, max: 940_000 }),
		lead: fc.oneof(fc.integer({ min: 0, max: 2000 }), fc.integer({ min: 2000, max: 25_000 })),
		scope: fc.constantFrom('world', 'country', 'region', 'friends'),
		type: fc.constantFrom('all', 'pad'),
		padOnly: fc.boolean(),
		byRank: fc.boolean(),
	})
	await fc.assert(
		fc.asyncProperty(climbs, async ({ count, score, lead, byRank, ...list }) => {
			const rival = await playerWithScore(server, charts.slice(0, count), score + lead)
			const me = await playerWithScore(server, charts.slice(0, count), score)
			await befriend(me, rival)
			const ask = (target) => me.call(getClimb, { query: { ...list, ...target } })
			const { rank } = (await ask({ playerId: rival.id })).target
			const target = byRank ? { rank } : { playerId: rival.id }
			const { plan } = await ask(target)
			lengths.add(plan.length)

			for (const step of plan) {
				const { me: standing } = await me.call(getRankings, {
					query: { ...list, limit: 1 },
				})
				expect(standing.rank).toBeGreaterThan(rank)
				await me.game.play(step.chart.id, step.score)
			}
			expect((await me.call(getRankings, { query: list })).me.rank).toBeLessThanOrEqual(rank)
			expect(await ask(target)).toMatchObject({ reached: true, plan: [] })
		}),
		{ seed: 1, numRuns: 12, endOnFailure: true },
	)
	expect(lengths.size).toBeGreaterThan(3)
}, 120_000)

test('five F grades, just behind: a little more on a chart already played is enough', async () => {
	await livingIn('AW', 400_030)
	const me = await livingIn('AW', 400_000)
	const { target, plan, rows } = await me.call(getClimb, { query: { scope: 'country' } })
	expect(target).toMatchObject({ rank: 1, gap: 0.0003 })
	expect(plan).toMatchObject([
		{ chart: { difficulty: 12 }, currentScore: 400_000, score: 400_146 },
	])
	expect(rows).toHaveLength(5)
})

test('a copy of a chart in another pack is not a second chart to play', async () => {
	const hashes = Array.from({ length: 6 }, newHash)
	const copies = () => hashes.map((hash) => copyOf(hash, 25, { gameType: 'touch' }))
	const originals = await publishCopies(server, copies())
	await publishCopies(server, copies())
	await livingIn('MS', 740_000, originals.slice(0, 5))
	const me = await livingIn('MS', 700_000, originals.slice(0, 5))
	const { plan } = await me.call(getClimb, { query: { scope: 'country' } })
	expect(plan.length).toBeGreaterThanOrEqual(5)
	expect(new Set(plan.map(({ chart }) => chart.hash)).size).toBe(plan.length)
})

test('a hard keyboard chart does not put hard pad charts within reach', async () => {
	const [keyboard] = await publishCopies(server, [
		copyOf(newHash(), 22, { gameType: 'keyboard' }),
	])
	await server.charts(22)
	const played = [...five, keyboard]
	await livingIn('TC', 730_000, played)
	const me = await livingIn('TC', 700_000, played)
	const { plan, rows } = await me.call(getClimb, { query: { scope: 'country' } })
	const padCharts = [...plan, ...rows].filter(({ chart }) => chart.gameType === 'pad')
	expect(Math.max(...padCharts.map(({ chart }) => chart.difficulty))).toBe(12)
})

test('with `since`, a played step is done and the plan is the rest', async () => {
	const rival = await livingIn('AI', 550_000)
	const me = await livingIn('AI', 500_000)
	server.clock.advance(1000)
	const query = { scope: 'country', playerId: rival.id, since: server.clock.now().toISOString() }
	const [first, ...rest] = (await me.call(getClimb, { query })).plan
	await me.game.play(first.chart.id, first.score)
	expect(await me.call(getClimb, { query })).toMatchObject({
		done: [{ chart: first.chart, score: first.score }],
		plan: rest.map(({ chart }) => ({ chart })),
	})
	server.clock.advance(13 * HOUR)
	expect((await me.call(getClimb, { query })).done).toEqual([])
})

test('a target out of reach is named, with no plan', async () => {
	await livingIn('AX', 950_000)
	const me = await livingIn('AX', 500_000)
	expect(await me.call(getClimb, { query: { scope: 'country', rank: 1 } })).toMatchObject({
		target: { rank: 1, rating: 9.5, gap: 4.5 },
		reached: false,
		plan: [],
	})
})

test('a rank that you hold, one past the end and a player behind you are all reached', async () => {
	const me = await livingIn('BM', 900_000)
	const slower = await livingIn('BM', 800_000)
	for (const target of [{ rank: 1 }, { rank: 500 }, { playerId: slower.id }]) {
		const climb = await me.call(getClimb, { query: { scope: 'country', ...target } })
		expect(climb).toMatchObject({ reached: true, plan: [] })
	}
})

test('on a list that you are not on there is no plan, and nothing is reached', async () => {
	await livingIn('CW', 500_100)
	const me = await livingIn('GI', 500_000)
	const query = { scope: 'country', country: 'CW', rank: 1 }
	expect(await me.call(getClimb, { query })).toMatchObject({
		me: { rank: null, rating: 5 },
		reached: false,
		plan: [],
	})
})

test('a player who is not on the list looks the same as one who does not exist', async () => {
	const me = await livingIn('FO', 500_000)
	const [neighbour, abroad] = [await livingIn('FO', 510_000), await livingIn('JE', 510_000)]
	await neighbour.call(updateMe, { body: { profileVisibility: 'nobody' } })
	const unranked = await server.player({ country: 'FO', region: '' })
	for (const scope of ['country', 'region', 'friends']) {
		const ask = (playerId) => me.call(getClimb, { query: { scope, playerId } })
		const nobody = await ask(randomUUID())
		expect(nobody).toMatchObject({ target: null, reached: false, plan: [] })
		for (const { id } of [neighbour, abroad, unranked]) expect(await ask(id)).toEqual(nobody)
	}
})

test("a plan follows from the target's rating, whatever they played", async () => {
	const me = await livingIn('GG', 700_000)
	const rivals = [
		await livingIn('GG', 730_000),
		await livingIn('GG', 730_000, charts.slice(5, 10)),
	]
	const [one, other] = await Promise.all(
		rivals.map(({ id }) => me.call(getClimb, { query: { playerId: id } })),
	)
	expect(one.plan).not.toEqual([])
	expect({ ...one, target: null }).toEqual({ ...other, target: null })
})

test('a player and a rank together are refused', async () => {
	const me = await server.player()
	expect(await me.send(getClimb, { query: { playerId: me.id, rank: 1 } })).toMatchObject({
		status: 400,
		body: { field: 'rank' },
	})
})
