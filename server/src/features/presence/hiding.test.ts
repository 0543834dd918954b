import { randomUUID } from 'node:crypto'
import { getPlayer } from '@rhythm/core/contract/players'
import { submitPlay } from '@rhythm/core/contract/plays'
import { describe, expect, test } from 'vitest'
import { MINUTE, SECOND } from '#platform/clock'
import { feedOf } from '#test/feed'
import { changeSettings, comeOnline, onlooker, rowOf } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
server.clock.freeze()
const [chart] = await server.charts(12)
const arcadeId = await server.arcade('Round Two')
const now = () => server.clock.now().toISOString()

describe.each([
	[{ appearOffline: true }, { appearOffline: false }],
	[{ onlineVisibility: 'nobody' }, { onlineVisibility: 'friends' }],
	[{ profileVisibility: 'nobody' }, { profileVisibility: 'everyone' }],
])('after hiding with %j', (hide, show) => {
	async function playInHiding() {
		const scene = await onlooker(server)
		await changeSettings(scene.friend, { ...hide, shareArcade: true })
		await comeOnline(scene.friend)
		const game = await server.game(scene.friend, await server.device({ arcadeId }))
		await game.play(chart.id, 900_000)
		await server.platform.bus.settled()
		return { ...scene, game }
	}

	test('a player who has left shows no last-seen time or arcade', async () => {
		const { viewer, friend, frames } = await playInHiding()
		const hidden = await rowOf(viewer, friend)
		await server.passTime(5 * MINUTE)
		await changeSettings(friend, show)
		expect(await rowOf(viewer, friend)).toEqual(hidden)
		expect(await viewer.call(getPlayer, { params: friend })).not.toHaveProperty('lastSeenAt')
		await server.passTime(60 * MINUTE)
		expect(await frames()).toEqual([])
	})

	test('a player who is still there shows as of now, without what they played', async () => {
		const { viewer, friend, game, statuses } = await playInHiding()
		await server.passTime(MINUTE)
		await changeSettings(friend, show)
		expect(await statuses()).toEqual([
			{ online: true, inApp: true, lastSeenAt: now(), playing: { gameType: 'pad' } },
		])

		// This one was made in hiding too, and only arrives afterwards.
		const late = { id: randomUUID(), chartId: chart.id, score: 910_000, secondsAgo: 30 }
		await game.call(submitPlay, { body: late })
		expect(JSON.stringify(await rowOf(viewer, friend))).not.toMatch(/lastPlay|arcade/)
		expect(await feedOf(viewer, 'friends')).toEqual([])

		server.clock.advance(SECOND)
		await game.play(chart.id, 920_000)
		expect(await rowOf(viewer, friend)).toMatchObject({
			playing: { lastPlay: { score: 920_000 } },
			arcade: { name: 'Round Two' },
		})
	})
})
