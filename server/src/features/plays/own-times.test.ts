import { listAwards } from '@rhythm/core/contract/awards'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import { expect, test } from 'vitest'
import { befriend } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()

test("a player is told their own play's time, and a friend only its day", async () => {
	server.clock.freeze()
	const time = server.clock.now().toISOString()
	const [chart] = await server.charts(10)
	const [player, friend] = [
		await playerWithScore(server, [chart], 900_000),
		await server.player(),
	]
	await befriend(player, friend)

	for (const scope of ['world', 'region', 'friends']) {
		const input = { params: chart, query: { scope } }
		expect((await player.call(getLeaderboard, input)).myPlayedAt).toBe(time)
		const seen = await friend.call(getLeaderboard, input)
		expect(seen.rows).toHaveLength(1)
		expect(JSON.stringify(seen)).not.toContain(time)
	}
	const earnedAt = async (viewer) =>
		(await viewer.call(listAwards, { params: player })).rows[0].earnedAt
	expect(await earnedAt(player)).toBe(time)
	expect(await earnedAt(friend)).toBe(`${time.slice(0, 10)}T00:00:00.000Z`)
})
