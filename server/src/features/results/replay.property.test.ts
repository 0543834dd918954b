import { randomUUID } from 'node:crypto'
import { submitPlay } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { getPlay, listOwnPlays } from '@rhythm/core/contract/results'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { HOUR } from '#platform/clock'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(...Array.from({ length: 40 }, (_, index) => 1 + (index % 12)))

const play = fc.record({
	chart: fc.constantFrom(...charts),
	score: fc.constantFrom(0, 500_000, 500_001, 750_000, 999_999, 1_000_000),
	secondsAgo: fc.constantFrom(0, 0, 0, 90, 40_000),
})

test('long afterwards, each result still gives the figures that the ranking gave at the time', async () => {
	let fullRatings = 0
	const evening = fc.array(play, { minLength: 80, maxLength: 80 })
	const property = fc.asyncProperty(evening, async (plays) => {
		const me = await server.player()
		const game = await server.game(me)
		server.clock.advance(12 * HOUR)
		const bests = new Map<string, number>()
		const seen = []
		let before = null
		for (const { chart, score, secondsAgo } of plays) {
			const id = randomUUID()
			await game.call(submitPlay, { body: { id, chartId: chart.id, score, secondsAgo } })
			const { rating: after, bestCount } = (await me.call(getRankings)).me
			const previousBest = bests.get(chart.id) ?? null
			seen.push({ id, previousBest, bestCount, rating: { before, after } })
			bests.set(chart.id, Math.max(score, previousBest ?? 0))
			before = after
		}
		if (bests.size > 30) fullRatings++

		const { rows } = await me.call(listOwnPlays, { query: { limit: 100 } })
		for (const figures of seen) {
			expect(await me.call(getPlay, { params: figures })).toMatchObject(figures)
			expect(rows.find(({ id }) => id === figures.id)?.previousBest).toBe(
				figures.previousBest,
			)
		}
	})
	await fc.assert(property, { seed: 14, numRuns: 2, endOnFailure: true })
	expect(fullRatings).toBeGreaterThan(0)
}, 120_000)
