import { getClimb } from '@rhythm/core/contract/climb'
import { getRankings } from '@rhythm/core/contract/rankings'
import { expect, test } from 'vitest'
import { hidePlay } from '#flows/hide-scores'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(...Array.from({ length: 36 }, (_, index) => 8 + (index % 5)))
const [hardest] = await server.charts(20)

async function rivals(country, played, lead) {
	const details = { country, region: '' }
	await playerWithScore(server, played, 900_000 + lead, details)
	return playerWithScore(server, played, 900_000, details)
}

test.each([
	['with few scores', 'AW', 6, 1500],
	['with more than 30', 'AI', 33, 1500],
	['from a tie', 'AX', 5, 0],
])(
	'%s, each suggestion passes the next player and one point less does not',
	async (_, country, count, lead) => {
		const player = await rivals(country, charts.slice(0, count), lead)
		const query = { scope: 'country' }
		const rank = async () => (await player.call(getRankings, { query })).me.rank
		const { rows } = await player.call(getClimb, { query })
		expect(rows).toHaveLength(5)
		for (const { chart, score } of rows) {
			const plays = [await player.game.play(chart.id, score - 1)]
			expect(await rank()).toBe(2)
			plays.push(await player.game.play(chart.id, score))
			expect(await rank()).toBe(1)
			for (const id of plays) await server.platform.transact((tx) => hidePlay(tx, id))
		}
	},
)

test('on pad-only, reach is judged by pad plays alone', async () => {
	const player = await rivals('BM', charts.slice(0, 5), 90_000)
	const climb = () => player.call(getClimb, { query: { scope: 'country', padOnly: true } })
	const keyboard = await server.game(player, await server.device({ gameType: 'keyboard' }))
	await keyboard.play(hardest.id, 950_000)
	expect(await climb()).toMatchObject({ ahead: { gap: 0.9 }, rows: [] })
	await player.game.play(hardest.id, 600_000)
	expect((await climb()).rows).toMatchObject([
		{ chart: { id: hardest.id }, currentScore: 600_000 },
	])
})

test('the leader and the unranked get no suggestions', async () => {
	const leader = await playerWithScore(server, charts.slice(0, 5), 900_000, {
		country: 'CW',
		region: '',
	})
	for (const player of [leader, await server.player()])
		expect(await player.call(getClimb, { query: { scope: 'country' } })).toMatchObject({
			ahead: null,
			target: null,
			plan: [],
			rows: [],
		})
})
