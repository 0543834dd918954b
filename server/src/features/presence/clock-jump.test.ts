import { expect, test } from 'vitest'
import { DAY, MINUTE } from '#platform/clock'
import { feedOf } from '#test/feed'
import { changeSettings, comeOnline, onlooker, rowOf } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
server.clock.freeze()
const [chart] = await server.charts(12)
const arcadeId = await server.arcade()

test.each([
	['still online', 0],
	['offline by then', 3 * MINUTE],
])('a clock that was 20 days ahead leaves no trace of a player who was %s', async (_, wait) => {
	const { viewer, friend, statuses } = await onlooker(server)
	const untouched = await rowOf(viewer, friend)
	await changeSettings(friend, { shareArcade: true })
	await server.passTime(20 * DAY)
	await comeOnline(friend)
	await (await server.game(friend, await server.device({ arcadeId }))).play(chart.id, 900_000)
	await server.passTime(wait)
	expect(await feedOf(viewer, 'friends')).toHaveLength(1)

	server.clock.advance(-20 * DAY)
	expect(await rowOf(viewer, friend)).toEqual(untouched)
	await server.passTime(0)
	expect((await statuses()).at(-1)).toEqual({ online: false })
	const newest = await (await server.game(viewer)).play(chart.id, 800_000)
	expect(await feedOf(viewer, 'friends')).toEqual([newest])
	expect((await feedOf(viewer, 'everyone'))[0]).toBe(newest)

	await comeOnline(friend)
	const lastSeenAt = server.clock.now().toISOString()
	expect(await statuses()).toEqual([{ online: true, inApp: true, lastSeenAt }])
	await server.passTime(2 * MINUTE)
	expect(await statuses()).toEqual([{ online: false, lastSeenAt }])
})
