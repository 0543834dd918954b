import { getOwnBest } from '@rhythm/core/contract/friends'
import { expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { changeSettings, comeOnline, makeFavourite, onlooker, rowOf } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
server.clock.freeze()
await server.platform.jobs.stop()
const charts = await server.charts(10, 10, 10, 10, 10)

test('a row that was kept from an earlier list never outlives a change', async () => {
	const { viewer, friend } = await onlooker(server)
	const game = await server.game(friend)
	server.clock.advance(10 * MINUTE)
	const changes = [
		[
			() => changeSettings(friend, { displayName: 'Renamed' }),
			{ player: { displayName: 'Renamed' } },
		],
		[() => makeFavourite(viewer, friend), { favourite: true }],
		// Late plays change the rating and nothing else, and no job runs to note the passing time.
		[() => Promise.all(charts.map(({ id }) => game.play(id, 900_000, 300))), { rating: 9 }],
		[() => comeOnline(friend), { online: true, inApp: true }],
		[() => server.clock.advance(2 * MINUTE), { online: false }],
		[() => game.play(charts[0].id, 910_000), { playing: { lastPlay: { score: 910_000 } } }],
		[() => changeSettings(friend, { appearOffline: true }), { online: false }],
	]
	for (const [change, expected] of changes) {
		expect(await rowOf(viewer, friend)).not.toMatchObject(expected)
		await change()
		expect(await rowOf(viewer, friend)).toMatchObject(expected)
	}
})

test("your own best on a chart is your highest score there, and nobody else's", async () => {
	const [player, other] = await Promise.all([server.player(), server.player()])
	const game = await server.game(player)
	for (const score of [950_000, 900_000]) await game.play(charts[0].id, score)
	const params = { chartId: charts[0].id }
	expect(await player.call(getOwnBest, { params })).toEqual({ score: 950_000 })
	expect(await other.call(getOwnBest, { params })).toEqual({ score: null })
})
