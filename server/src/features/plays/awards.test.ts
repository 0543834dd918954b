import { listAwards } from '@rhythm/core/contract/awards'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { AWARD_CODES } from '@rhythm/core/rules/awards'
import { expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { hidePack, hidePlay } from '#flows/hide-scores'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { changeSettings } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const { transact } = server.platform

/** The play that earned each award, by its code. */
async function awardsOf(player) {
	const { rows } = await player.call(listAwards, { params: player })
	return Object.fromEntries(rows.map(({ code, playId }) => [code, playId]))
}

test('each award goes once, to the first play that reaches its mark', async () => {
	const [nine, ten, twenty, ...hardest] = await server.charts(9, 10, 20, ...Array(27).fill(30))
	const player = await playerWithScore(server, [], 0)
	const expected = {}
	async function play(chart, score, ...earns) {
		const playId = await player.game.play(chart.id, score)
		for (const code of earns) expected[code] = playId
		expect(await awardsOf(player)).toEqual(expected)
	}
	await play(nine, 0, 'firstPlay')
	await play(ten, 699_999)
	await play(nine, 899_999)
	await play(nine, 130_000, 'level5') // 690 + 801 + 117 XP, and not a best
	await play(ten, 700_000, 'clear10')
	await play(nine, 900_000, 'gradeA')
	await play(twenty, 990_000, 'gradeAA', 'gradeAAA', 'clear20')
	await play(hardest[0], 999_999) // 8,068 XP
	await play(hardest[1], 1_000_000, 'ranked', 'level10', 'perfect')
	for (const chart of hardest.slice(2, 17)) await play(chart, 1_000_000)
	await play(hardest[17], 1_000_000, 'level25')
	for (const chart of hardest.slice(18, 26)) await play(chart, 0)
	await play(hardest[25], 1)
	await play(hardest[26], 0, 'fullRating')
	expect(Object.keys(expected).sort()).toEqual([...AWARD_CODES].sort())
	// The rebuild, which also gives generated players theirs, comes to the same.
	expect(await sweepRankings(server.operator, checkRankings)).toEqual(NO_FAULTS)
})

test("a hidden play's awards pass to the next play that earns them, or go", async () => {
	const [chart] = await server.charts(1)
	const player = await playerWithScore(server, [chart], 960_000)
	const honest = await player.game.play(chart.id, 910_000)
	await transact((tx) => hidePlay(tx, player.playIds[0]))
	expect(await awardsOf(player)).toEqual({ firstPlay: honest, gradeA: honest })
	const better = await player.game.play(chart.id, 950_000)
	expect((await awardsOf(player)).gradeAA).toBe(better)

	await transact((tx) => hidePack(tx, chart.packId))
	expect(await awardsOf(player)).toEqual({})
})

test('awards come latest first with the day alone, to those who may see the profile', async () => {
	const [chart] = await server.charts(1)
	const player = await playerWithScore(server, [chart], 1)
	await player.game.play(chart.id, 950_000)
	const viewer = await server.player()
	const earnedAt = expect.stringMatching(/T00:00:00.000Z$/)
	expect((await viewer.call(listAwards, { params: player })).rows).toMatchObject([
		{ code: 'gradeAA', earnedAt, score: 950_000, chart: { id: chart.id } },
		{ code: 'gradeA', earnedAt },
		{ code: 'firstPlay', earnedAt, score: 1 },
	])
	await changeSettings(player, { profileVisibility: 'friends' })
	expect((await viewer.send(listAwards, { params: player })).status).toBe(404)
})
