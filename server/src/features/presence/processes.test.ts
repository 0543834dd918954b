import { logOut } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { Client } from '#test/client'
import { changeSettings, comeOnline, makeFavourite, onlooker, rowOf } from '#test/friends'
import { TestServer } from '#test/server'
import { createStorage, ON_POSTGRES } from '#test/storage'

const via = (server, player) =>
	Object.assign(new Client(server.url, player.token), { id: player.id })

test('"Appear offline" holds across a restart', async () => {
	const storage = await createStorage()
	const first = await TestServer.start({ storage })
	const { viewer, friend } = await onlooker(first)
	await changeSettings(friend, { appearOffline: true })
	await first.stop()

	const second = await TestServer.start({ storage })
	onTestFinished(() => second.stop().then(storage.remove))
	await comeOnline(via(second, friend))
	expect(await rowOf(via(second, viewer), friend)).toMatchObject({ online: false })
})

// The embedded engine serves one process.
if (ON_POSTGRES) {
	async function twoServers() {
		const here = await TestServer.start()
		const there = await TestServer.start({ storage: here.storage, clock: here.clock })
		let stopped
		const stopThere = () => (stopped ??= there.stop())
		onTestFinished(() => stopThere().then(() => here.stop()))
		const scene = await onlooker(here)
		return { ...scene, here, there, stopThere, friend: via(there, scene.friend) }
	}

	test("two processes deliver each other's events", async () => {
		const { viewer, friend, socket, there } = await twoServers()
		await comeOnline(friend)
		expect(await socket.next('presence.update')).toMatchObject({ online: true })
		await changeSettings(friend, { appearOffline: true })
		expect(await socket.next('presence.update')).toMatchObject({ online: false })
		await friend.call(blockPlayer, { body: { playerId: viewer.id } })
		expect((await socket.next('friendship.update')).change).toEqual({ state: 'none' })
		await via(there, viewer).call(logOut)
		expect(await socket.closed).toBe(SESSION_ENDED)
	})

	test('a viewer with a phone on each process gets one alert on each', async () => {
		const { viewer, friend, socket, here, there } = await twoServers()
		await makeFavourite(viewer, friend)
		const sockets = [socket, await comeOnline(via(there, viewer))]
		await comeOnline(friend)
		for (const each of sockets) await each.next('friends.alert')
		await Promise.all([here.passTime(3 * MINUTE), there.passTime(0)])
		for (const each of sockets) {
			await each.next('presence.update', ({ online }) => !online)
			expect(each.frames.filter(({ type }) => type === 'friends.alert')).toHaveLength(1)
		}
	})

	test('a process that is gone leaves no ghost online', async () => {
		const { friend, socket, here, stopThere } = await twoServers()
		await comeOnline(friend)
		await socket.next('presence.update')
		await stopThere()
		await here.passTime(2 * MINUTE)
		expect(await socket.next('presence.update')).toMatchObject({
			playerId: friend.id,
			online: false,
		})
	})

	test('after LISTEN drops, apps resync, ended sessions close and events flow again', async () => {
		const { friend, socket, here, there } = await twoServers()
		const leaver = await here.player()
		const leaverSocket = await comeOnline(leaver)
		await here.platform.db.rows(sql`delete from sessions where player_id = ${leaver.id}`)
		await here.platform.db.rows(sql`
			select pg_terminate_backend(pid) from pg_stat_activity
			where application_name = 'rhythm-events' and datname = current_database()`)

		await socket.next('resync')
		expect(await leaverSocket.closed).toBe(SESSION_ENDED)
		await there.game(friend)
		expect(await socket.next('presence.update')).toMatchObject({ playing: { gameType: 'pad' } })
	})
}
