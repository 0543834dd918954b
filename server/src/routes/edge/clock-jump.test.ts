import { getMe } from '@rhythm/core/contract/accounts'
import { getSignInCode } from '@rhythm/core/contract/game-sign-in'
import { expect, onTestFinished, test, vi } from 'vitest'
import { DAY, SECOND } from '#platform/clock'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

const server = await useServer({ env: { FLOOD_LIMITS: 'on' } })

test('a socket within its rate stays open after the clock is set back', async () => {
	const socket = await TestSocket.open(await server.player())
	for (const step of [20 * DAY, -20 * DAY, 10 * SECOND]) {
		server.clock.advance(step)
		for (let sent = 0; sent < 60; sent++) socket.send({ type: 'profile.watch', playerId: null })
		socket.send({ type: 'presence.ping', echo: true })
		await socket.next('presence.pong')
	}
	expect(socket.socket.readyState).toBe(socket.socket.OPEN)
})

test('attempts that were counted 20 days ahead lock nobody out', async () => {
	const player = await server.player()
	const lookUp = async (last) =>
		(await player.send(getSignInCode, { params: { code: `AAAAAAA${last}` } })).status
	server.clock.advance(20 * DAY)
	for (const last of 'ABCDEFGHJK') await lookUp(last)
	expect(await lookUp('L')).toBe(429)
	server.clock.advance(-20 * DAY)
	expect(await lookUp('L')).toBe(410)
})

test("a caller's rate is not counted in a window that began 20 days ahead", async () => {
	const player = await server.player()
	async function secondsLeft() {
		const headers = { authorization: `Bearer ${player.token}` }
		return Number(
			(await fetch(server.url + getMe.path, { headers })).headers.get('x-ratelimit-reset'),
		)
	}
	vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 20 * DAY })
	onTestFinished(() => vi.useRealTimers())
	await secondsLeft()
	vi.useRealTimers()
	expect(await secondsLeft()).toBe(60)
})
