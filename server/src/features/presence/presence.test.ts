import { endGameSession, listGameSessions, sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { acceptFriend, listFriends, requestFriend } from '@rhythm/core/contract/friends'
import { getPlayer } from '@rhythm/core/contract/players'
import { describe, expect, test } from 'vitest'
import { HOUR, MINUTE, SECOND } from '#platform/clock'
import { befriend, changeSettings, comeOnline, onlooker, ping, rowOf } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
server.clock.freeze()
const [chart] = await server.charts(12)
const named = expect.objectContaining({ id: chart.id, difficulty: 12, title: 'Song 1' })
const now = () => server.clock.now().toISOString()

describe('in the app', () => {
	test('a friend whose network dies silently goes offline at the two-minute mark', async () => {
		const { viewer, friend, statuses } = await onlooker(server)
		await comeOnline(friend)
		const lastSeenAt = now()
		expect(await statuses()).toEqual([{ online: true, inApp: true, lastSeenAt }])
		await server.passTime(2 * MINUTE - 1)
		expect(await statuses()).toEqual([])
		await server.passTime(1)
		expect(await statuses()).toEqual([{ online: false, lastSeenAt }])
		expect(await rowOf(viewer, friend)).toMatchObject({ online: false, lastSeenAt })
	})

	test('pings, closed sockets and more devices send nothing, and make one row', async () => {
		const { viewer, friend, statuses } = await onlooker(server)
		const phone = await comeOnline(friend)
		await statuses()
		for (let minute = 0; minute < 4; minute++) {
			await server.passTime(MINUTE)
			await ping(phone)
			const tablet = await comeOnline(friend)
			tablet.socket.terminate()
		}
		expect(await statuses()).toEqual([])
		expect((await viewer.call(listFriends)).friends).toMatchObject([
			{ online: true, lastSeenAt: now() },
		])
	})

	test('a friend who returns before the sweep noticed is announced again', async () => {
		const { friend, statuses } = await onlooker(server)
		const phone = await comeOnline(friend)
		await statuses()
		server.clock.advance(3 * MINUTE)
		await ping(phone)
		expect((await statuses()).at(-1)).toEqual({ online: true, inApp: true, lastSeenAt: now() })
	})

	test('a friend accepted while online is filed under Online, in list and profile alike', async () => {
		const [ann, bo] = await Promise.all([server.player(), server.player()])
		const [socket] = await Promise.all([comeOnline(ann), comeOnline(bo)])
		await ann.call(requestFriend, { body: { playerId: bo.id } })
		await bo.call(acceptFriend, { params: { playerId: ann.id } })

		const status = { online: true, lastSeenAt: now() }
		const { change } = await socket.next(
			'friendship.update',
			({ change }) => change.state === 'friend',
		)
		expect(change).toEqual({ state: 'friend', friend: await rowOf(ann, bo) })
		expect(change.friend).toMatchObject(status)
		expect(await socket.next('presence.update')).toMatchObject({ playerId: bo.id, ...status })
		expect(await ann.call(getPlayer, { params: bo })).toMatchObject(status)
	})

	test('players in a game lead, and the friend who has just left is first among the offline', async () => {
		const names = ['Viewer', 'Aa never', 'Bb early', 'Cc late', 'Dd phone', 'Ee game']
		const [viewer, ...friends] = await Promise.all(
			names.map((displayName) => server.player({ displayName })),
		)
		const [, early, late, phone, gamer] = friends
		await befriend(viewer, ...friends)
		await comeOnline(early)
		await server.passTime(MINUTE)
		await comeOnline(late)
		await server.passTime(2 * MINUTE)
		await comeOnline(phone)
		await server.game(gamer)
		const listed = (await viewer.call(listFriends)).friends.map(
			({ player }) => player.displayName,
		)
		expect(listed).toEqual(names.slice(1).reverse())
	})

	test('a new name reaches friends, and a change of alerts does not', async () => {
		const { friend, frames } = await onlooker(server)
		await changeSettings(friend, { alerts: { messages: false } })
		expect(await frames()).toEqual([])
		await changeSettings(friend, { displayName: 'New Name' })
		expect(await frames()).toMatchObject([
			{ change: { friend: { player: { displayName: 'New Name' } } } },
		])
	})
})

describe('in a game', () => {
	test('friends follow it song by song, with the phone in its bag', async () => {
		const { friend, statuses } = await onlooker(server)
		const playing = async () => (await statuses()).map((status) => status.playing)
		const game = await server.game(friend, await server.device({ gameType: 'keyboard' }))
		expect(await statuses()).toEqual([
			{ online: true, lastSeenAt: now(), playing: { gameType: 'keyboard' } },
		])

		await game.call(sendHeartbeat, { body: { chartId: chart.id } })
		expect(await playing()).toEqual([{ gameType: 'keyboard', chart: named }])
		await server.passTime(90 * SECOND)
		await game.call(sendHeartbeat, { body: { chartId: chart.id } })
		expect(await playing()).toEqual([])

		await game.play(chart.id, 960_000)
		const lastPlay = { chart: named, score: 960_000, grade: 'AA' }
		expect(await playing()).toEqual([{ gameType: 'keyboard', lastPlay }])

		const { rows } = await friend.call(listGameSessions)
		await friend.call(endGameSession, { params: rows[0] })
		expect(await statuses()).toEqual([{ online: true, lastSeenAt: now() }])
	})

	test('a silent game stops showing while the phone keeps the player online', async () => {
		const { friend, statuses } = await onlooker(server)
		const game = await server.game(friend)
		await game.play(chart.id, 900_000)
		await server.passTime(MINUTE)
		await comeOnline(friend)
		const lastSeenAt = now()
		await statuses()
		await server.passTime(MINUTE)
		expect(await statuses()).toEqual([{ online: true, inApp: true, lastSeenAt }])
		await game.call(sendHeartbeat)
		expect(await statuses()).toEqual([
			{ online: true, inApp: true, lastSeenAt: now(), playing: { gameType: 'pad' } },
		])
	})

	test('"in the app" lasts while the app is in front, or two minutes if it goes silent', async () => {
		const { friend, statuses } = await onlooker(server)
		const inApp = async () => (await statuses()).map((status) => [status.online, status.inApp])
		const game = await server.game(friend)
		expect(await inApp()).toEqual([[true, undefined]])
		const phone = await comeOnline(friend)
		expect(await inApp()).toEqual([[true, true]])

		phone.send({ type: 'presence.away' })
		phone.send({ type: 'profile.watch', playerId: friend.id })
		await phone.next('presence.update')
		expect(await inApp()).toEqual([[true, undefined]])
		await ping(phone)
		expect(await inApp()).toEqual([[true, true]])

		await server.passTime(MINUTE)
		await game.call(sendHeartbeat)
		await server.passTime(MINUTE)
		expect(await inApp()).toEqual([[true, undefined]])
	})

	test('the arcade shows once shared, for an hour, online or not', async () => {
		const { viewer, friend, statuses } = await onlooker(server)
		const arcadeId = await server.arcade('Round Two')
		const game = await server.game(friend, await server.device({ arcadeId }))
		await game.play(chart.id, 900_000)
		const arcade = { id: arcadeId, name: 'Round Two', playedAt: now() }
		const offline = { online: false, lastSeenAt: now() }
		await server.passTime(12 * MINUTE)
		expect(JSON.stringify([await statuses(), await rowOf(viewer, friend)])).not.toContain(
			'Round Two',
		)

		await changeSettings(friend, { shareArcade: true })
		expect(await statuses()).toEqual([{ ...offline, arcade }])
		expect(await rowOf(viewer, friend)).toMatchObject({ arcade })
		await server.passTime(HOUR - 12 * MINUTE)
		expect(await statuses()).toEqual([offline])
	})
})
