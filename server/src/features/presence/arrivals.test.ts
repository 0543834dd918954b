import { requestFriend } from '@rhythm/core/contract/friends'
import { expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { befriend, changeSettings, comeOnline, makeFavourite, onlooker } from '#test/friends'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'
import { markSeenInApp } from './seen'

const server = await useServer()

async function admirer() {
	const scene = await onlooker(server)
	await makeFavourite(scene.viewer, scene.friend)
	async function alerts() {
		await server.platform.bus.settled()
		await server.passTime(0)
		return (await scene.frames())
			.filter(({ type }) => type === 'friends.alert')
			.flatMap((frame) => frame.alerts.map(({ kind, player }) => [kind, player.id]))
	}
	return { ...scene, alerts }
}

test('ten reconnects give one alert, and the next comes after 30 minutes', async () => {
	const { friend, alerts } = await admirer()
	const heard = []
	for (let round = 0; round < 10; round++) {
		const phone = await comeOnline(friend)
		heard.push(...(await alerts()))
		phone.socket.terminate()
		await server.passTime(2.5 * MINUTE)
	}
	expect(heard).toEqual([['online', friend.id]])
	await server.passTime(5 * MINUTE)
	await server.game(friend)
	expect(await alerts()).toEqual([['playing', friend.id]])
})

test('favourites who arrive together make one frame, and other friends none', async () => {
	const { viewer, friend, socket } = await admirer()
	const [second, plain] = await Promise.all([server.player(), server.player()])
	await befriend(viewer, second, plain)
	await makeFavourite(viewer, second)
	await markSeenInApp(server.platform, [friend.id, second.id, plain.id])
	const { alerts } = await socket.next('friends.alert')
	expect(alerts.map(({ player }) => player.id).sort()).toEqual([friend.id, second.id].sort())
})

test('a hidden favourite sets off no alert, even on showing again', async () => {
	const { friend, alerts } = await admirer()
	await changeSettings(friend, { appearOffline: true })
	await comeOnline(friend)
	await server.game(friend)
	await server.platform.bus.settled()
	await changeSettings(friend, { appearOffline: false })
	expect(await alerts()).toEqual([])
})

test('alerts follow the switches', async () => {
	const { viewer, friend, alerts } = await admirer()
	await changeSettings(viewer, { alerts: { favourites: false, friendRequests: false } })
	await comeOnline(friend)
	await (await server.player()).call(requestFriend, { body: { playerId: viewer.id } })
	expect(await alerts()).toEqual([])
})

test('an arrival while the app was closed does not use up the 30 minutes', async () => {
	const { viewer, friend, socket } = await admirer()
	socket.socket.close()
	await expect.poll(() => server.platform.sockets.has(viewer.id)).toBe(false)
	await comeOnline(friend)
	await server.platform.bus.settled()
	await server.passTime(0)

	const reopened = await TestSocket.open(viewer)
	await server.game(friend)
	expect((await reopened.next('friends.alert')).alerts).toMatchObject([{ kind: 'playing' }])
})
