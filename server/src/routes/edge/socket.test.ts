import { once } from 'node:events'
import { logOut } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED, SOCKET_PATH } from '@rhythm/core/contract/frames'
import { requestFriend } from '@rhythm/core/contract/friends'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { SECOND } from '#platform/clock'
import { Client } from '#test/client'
import { comeOnline, ping } from '#test/friends'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

let duringHandshake
const server = await useServer({
	env: { FLOOD_LIMITS: 'on' },
	extend(app) {
		app.addHook('preHandler', async ({ routeOptions }) => {
			if (routeOptions.url === SOCKET_PATH) await duringHandshake?.()
		})
	},
})
server.clock.freeze()
const { sockets, bus, db } = server.platform

test('a socket needs a session', async () => {
	await expect(TestSocket.open(new Client(server.url, 'nonsense'))).rejects.toThrow('401')
})

test('signing out closes the socket', async () => {
	const player = await server.player()
	const socket = await comeOnline(player)
	await player.call(logOut)
	expect(await socket.closed).toBe(SESSION_ENDED)
})

test('a session that ends during the handshake does not keep its socket', async () => {
	const player = await server.player()
	duringHandshake = async () => {
		duringHandshake = undefined
		await player.call(logOut)
		await bus.settled()
	}
	expect(await (await TestSocket.open(player)).closed).toBe(SESSION_ENDED)
})

test('a bad frame gets an error and an oversized one closes the socket', async () => {
	const socket = await comeOnline(await server.player())
	socket.socket.send('{')
	expect((await socket.next('error')).message).toContain('not valid JSON')
	socket.send({ type: 'profile.watch', playerId: 'nobody' })
	expect((await socket.next('error')).message).toContain('playerId')
	socket.socket.send('x'.repeat(64_001))
	expect(await socket.closed).toBe(1009)
})

test('more than 100 frames in 10 seconds close the socket', async () => {
	const socket = await TestSocket.open(await server.player())
	const sendHundred = () => {
		for (let sent = 1; sent < 100; sent++)
			socket.send({ type: 'profile.watch', playerId: null })
		return ping(socket)
	}
	await sendHundred()
	server.clock.advance(10 * SECOND)
	await sendHundred()
	socket.send({ type: 'presence.ping' })
	expect(await socket.closed).toBe(1008)
})

test("a player's 11th socket closes their oldest", async () => {
	const player = await server.player()
	const opened = []
	while (opened.length < 11) opened.push(await comeOnline(player))
	expect(await opened[0].closed).toBe(1008)
	expect(sockets.of(player.id)).toHaveLength(10)
})

test('a socket that does not answer a probe is dropped at the next', async () => {
	const player = await server.player()
	const dead = await TestSocket.open(player, { autoPong: false })
	const alive = await comeOnline(player)
	await Promise.all([once(alive.socket, 'ping'), sockets.probe()])
	await ping(alive)
	await sockets.probe()
	expect(await dead.closed).toBe(1006)
	await ping(alive)
})

test('a socket that stops reading is dropped', async () => {
	const player = await server.player()
	const socket = await comeOnline(player)
	socket.socket.pause()
	const frame = { type: 'error', code: 'filler', message: 'x'.repeat(100_000) }
	for (let sent = 0; sent < 300; sent++) sockets.send(player.id, frame)
	await expect.poll(() => sockets.has(player.id)).toBe(false)
	socket.socket.terminate()
})

test('waiting requests are bounded on both sides', async () => {
	const [ann, bo] = await Promise.all([server.player(), server.player()])
	await db.rows(sql`
		with added as (
			insert into users (created_at) select ${server.clock.now()} from generate_series(1, 400)
			returning id, created_at)
		insert into friendships (player_id, other_id, status, created_at)
		select ${ann.id}, id, case when row_number() over () <= 200 then 'incoming' else 'outgoing' end, created_at
		from added`)
	const ask = async (asker, { id }) =>
		(await asker.send(requestFriend, { body: { playerId: id } })).body.code
	expect(await ask(ann, bo)).toBe('too_many_requests_sent')
	expect(await ask(bo, ann)).toBe('not_available')
})
