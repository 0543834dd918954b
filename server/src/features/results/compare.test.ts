import { comparePlayer } from '@rhythm/core/contract/players'
import { expect, test } from 'vitest'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()

test('a comparison keeps to a board, and can list only where the other player leads', async () => {
	const charts = await server.charts(6, 7, 8, 9, 10, { gameType: 'keyboard', difficulty: 20 })
	const me = await playerWithScore(server, charts, 800_000)
	const them = await playerWithScore(server, charts.slice(0, 5), 700_000)
	await them.game.play(charts[0].id, 800_000)
	await them.game.play(charts[1].id, 900_000)
	const keyboard = await server.game(them, await server.device({ gameType: 'keyboard' }))
	for (const chart of charts.slice(4)) await keyboard.play(chart.id, 1_000_000)

	async function compare(query) {
		const answer = await me.call(comparePlayer, { params: them, query })
		return {
			difficulties: answer.rows.map(({ chart }) => chart.difficulty),
			tally: [answer.me.leads, answer.them.leads, answer.sharedCharts],
			ratings: [answer.me.rating, answer.them.rating],
			myBests: answer.me.bestCount,
		}
	}
	expect(await compare({ theyLead: true })).toEqual({
		difficulties: [20, 10, 7],
		tally: [2, 3, 6],
		ratings: [8, 8.8333],
		myBests: 6,
	})
	expect(await compare({ type: 'keyboard' })).toEqual({
		difficulties: [20],
		tally: [0, 1, 1],
		ratings: [null, null],
		myBests: 1,
	})
	expect(await compare({ type: 'pad', padOnly: true, theyLead: true })).toEqual({
		difficulties: [7],
		tally: [3, 1, 5],
		ratings: [6.4, 6],
		myBests: 5,
	})
})
