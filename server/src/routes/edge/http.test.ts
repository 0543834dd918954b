import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { logIn, oneTimeSignIn } from '@rhythm/core/contract/accounts'
import { createSignInCode, getSignInCode, registerDevice } from '@rhythm/core/contract/game-sign-in'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const logLines = []
const server = await useServer({
	env: { LOG_LEVEL: 'debug', FLOOD_LIMITS: 'on' },
	logTo: { write: (line) => logLines.push(line) },
})

async function post(path, body, headers = { 'content-type': 'application/json' }) {
	const response = await fetch(server.url + path, { method: 'POST', body, headers })
	return [response.status, (await response.json()).message]
}

test.each([
	['malformed JSON', '/auth/register', '{"email":', 400, 'not valid JSON'],
	['a poisoned prototype', '/auth/register', '{"__proto__":{}}', 400, 'not valid JSON'],
	['no body', '/auth/register', '', 400, 'expected object'],
	['an array', '/auth/register', '[]', 400, 'expected object'],
	['a wrong type', '/auth/register', '{"email":7}', 400, 'email: '],
	[
		'oversized JSON',
		'/auth/register',
		JSON.stringify({ email: 'x'.repeat(100_000) }),
		413,
		'too large',
	],
	['a broken escape', '/signin-codes/%E0%A4%A/approve', '', 400, 'not a valid url'],
	['an unknown route', '/nowhere', '', 404, 'No such route'],
])('%s is refused with its cause', async (_, path, body, status, cause) => {
	expect(await post(path, body)).toEqual([status, expect.stringContaining(cause)])
})

test('half a body to an address that cannot be read does not keep its connection', async () => {
	const socket = connect(Number(new URL(server.url).port), '127.0.0.1')
	socket.setTimeout(5000, () => socket.destroy(new Error('It is still open')))
	socket.write('POST /packs/%E0%A4%A HTTP/1.1\r\nHost: x\r\nContent-Length: 5000\r\n\r\n{"a":')
	expect(await text(socket)).toMatch(/^HTTP\/1.1 400/)
})

test('a text that is too long is told its limit', async () => {
	const body = { name: 'x'.repeat(61), gameType: 'pad', locationType: 'home' }
	expect((await server.gameKey.send(registerDevice, { body })).body.message).toBe(
		'name: This is too long. Use at most 60 characters.',
	)
})

test('JSON is read with a byte-order mark or under another label, and an empty body is none', async () => {
	const { email } = await server.player()
	const body = JSON.stringify({ email, password: PASSWORD })
	expect((await post('/auth/login', `\uFEFF${body}`))[0]).toBe(200)
	expect(
		(
			await post('/auth/login', body, { 'content-type': 'application/x-www-form-urlencoded' })
		)[0],
	).toBe(200)
	const headers = {
		'content-type': 'application/json',
		authorization: `bearer ${(await server.device()).token}`,
	}
	expect((await post('/signin-codes', undefined, headers))[0]).toBe(201)
})

test('a flood from one caller is refused, and others are still served', async () => {
	const [flooder, neighbour] = [await server.device(), await server.device()]
	const answers = await Promise.all(
		Array.from({ length: 61 }, () => flooder.send(createSignInCode)),
	)
	expect(answers.filter(({ status }) => status === 429).map(({ body }) => body.code)).toEqual([
		'too_many_requests',
	])
	expect(answers.find(({ status }) => status === 429).body.retryAfter).toBeLessThanOrEqual(60)
	expect((await neighbour.send(createSignInCode)).status).toBe(201)
})

test('OpenAPI comes from the schemas that validate', async () => {
	const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
	const { requestBody, responses, security } = paths['/devices'].post
	expect(requestBody.content['application/json'].schema.required).toEqual([
		'name',
		'gameType',
		'locationType',
	])
	expect(Object.keys(responses)).toEqual(['201', 'default'])
	expect(security).toEqual([{ gameKey: [] }, { operator: [] }])
	expect(paths['/signin-codes/{code}'].get.parameters).toMatchObject([
		{ in: 'path', name: 'code' },
	])
})

test('the log holds no token, password, code or address, even when a query fails', async () => {
	const [player, device] = [await server.player(), await server.device()]
	const params = await device.call(createSignInCode)
	await player.call(getSignInCode, { params })
	const socket = await TestSocket.open(player)
	await server.guest.call(oneTimeSignIn, { body: { email: player.email } })
	await fetch(`${server.url}/nowhere?token=${player.token}`)

	await server.platform.db.execute(
		sql`alter table users rename column email_confirmed to mislaid`,
	)
	const failed = await server.guest.send(logIn, {
		body: { email: player.email, password: PASSWORD },
	})
	await server.platform.db.execute(
		sql`alter table users rename column mislaid to email_confirmed`,
	)
	socket.socket.close()

	expect(failed).toEqual({
		status: 500,
		body: { code: 'server_error', message: 'Something went wrong on the server.' },
	})
	const log = JSON.stringify(logLines.map((line) => JSON.parse(line)))
	expect(log).toContain('/signin-codes/:code')
	expect(log).toContain('email_confirmed')
	const secrets = [
		player.token,
		device.token,
		PASSWORD,
		params.code,
		server.codeSentTo(player.email),
		player.email,
	]
	for (const secret of secrets) expect(log).not.toContain(secret)
})
