import { getMe, grantModerator, updateMe } from '@rhythm/core/contract/accounts'
import { expect, test } from 'vitest'
import { DAY } from '#platform/clock'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

const server = await useServer()

test("a change touches only what it names, and reaches the player's other devices", async () => {
	const player = await server.player()
	const socket = await TestSocket.open(player)
	await player.call(updateMe, { body: { alerts: { messages: false }, appearOffline: true } })
	await socket.next('me.changed')
	expect(await player.call(updateMe, { body: { displayName: 'Renamed' } })).toMatchObject({
		displayName: 'Renamed',
		appearOffline: true,
		alerts: { messages: false, favourites: true },
	})
})

test('a taken name refuses the whole change', async () => {
	const [player, { displayName }] = [await server.player(), await server.player()]
	const body = { displayName: displayName.toUpperCase(), country: 'HK' }
	expect((await player.send(updateMe, { body })).body.code).toBe('name_taken')
	expect(await player.call(getMe)).toMatchObject({ country: 'US', nextMoveAt: null })
})

test('the first move is free, and the next waits 30 days', async () => {
	const player = await server.player()
	const move = async (body) => (await player.send(updateMe, { body })).status
	expect(await move({ country: 'JP' })).toBe(400)
	expect(await move({ country: 'JP', region: 'JP-13' })).toBe(200)
	expect(await move({ country: 'JP', region: 'JP-13' })).toBe(200)
	server.clock.advance(29 * DAY)
	expect(await move({ region: 'JP-27' })).toBe(409)
	server.clock.advance(DAY)
	expect(await move({ region: 'JP-27' })).toBe(200)
})

test('the moderator role is granted by the operator alone, and holds at once', async () => {
	const player = await server.player()
	const body = { email: player.email.toUpperCase() }
	expect((await player.send(grantModerator, { body })).status).toBe(401)
	expect((await server.operator.call(grantModerator, { body })).displayName).toBe(
		player.displayName,
	)
	expect((await player.call(getMe)).role).toBe('moderator')
	expect(
		(await server.operator.send(grantModerator, { body: { email: 'no@example.com' } })).status,
	).toBe(404)
})
