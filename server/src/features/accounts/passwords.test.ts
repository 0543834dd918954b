import { getMe, logIn, logOut, register, setPassword } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { sessions, users } from '#schema/accounts'
import { Client } from '#test/client'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'
import { findUserByEmail } from './users'

const server = await useServer()
server.clock.freeze()

const tryLogIn = (email, password = PASSWORD) =>
	server.guest.send(logIn, { body: { email, password } })
const secondPhone = async ({ email }) => new Client(server.url, (await tryLogIn(email)).body.token)

test('a new account is level 1, visible to everyone, and signs in however the address is typed', async () => {
	await server.player({
		email: ' Ana@Example.com ',
		displayName: ' Ana  B ',
		country: 'jp',
		region: 'jp-13',
	})
	expect((await tryLogIn('ANA@example.com ')).body.user).toMatchObject({
		email: 'ana@example.com',
		displayName: 'Ana B',
		country: 'JP',
		region: 'JP-13',
		role: 'player',
		level: 1,
		xp: 0,
		profileVisibility: 'everyone',
		onlineVisibility: 'everyone',
	})
})

test.each([
	[{ displayName: 'ＴＡＫＥＮ' }, 409, 'displayName', 'taken'],
	[{ email: 'TAKEN@example.com' }, 409, 'email', 'already has an account'],
	[{ displayName: 'ab' }, 400, 'displayName', '3 to 20'],
	[{ displayName: 'a\u200Bbc' }, 400, 'displayName', 'invisible'],
	[{ displayName: 'deleted PLAYER' }, 400, 'displayName', 'reserved'],
	[{ email: 'a@b.c\r\nBcc: x@y.z' }, 400, 'email', 'e-mail address'],
	[{ email: 'dana@gmail' }, 400, 'email', 'e-mail address'],
	[{ email: 'TAKEN@example.com', displayName: 'Taken' }, 409, 'displayName', 'taken'],
	[{ password: 'short' }, 400, 'password', '8 to 200'],
	[{ password: undefined }, 400, 'password', 'password or a one-time code'],
	[{ country: 'ZZ' }, 400, 'country', 'Choose a country'],
	[{ region: 'JP-13' }, 400, 'region', 'region of that country'],
])(
	'registering with %j names the cause and keeps nothing',
	async (change, status, field, cause) => {
		const valid = { password: PASSWORD, country: 'US', region: 'US-CA' }
		await server.guest.send(register, {
			body: { ...valid, email: 'taken@example.com', displayName: 'Taken' },
		})
		const body = { ...valid, email: 'free@example.com', displayName: 'Free', ...change }
		expect(await server.guest.send(register, { body })).toMatchObject({
			status,
			body: { field, message: expect.stringContaining(cause) },
		})
		expect(await findUserByEmail(server.platform.db, 'free@example.com')).toBeUndefined()
	},
)

test('passwords and tokens are stored only as hashes', async () => {
	const player = await server.player()
	const stored = JSON.stringify(
		await Promise.all(
			[users, sessions].map((table) => server.platform.db.select().from(table)),
		),
	)
	expect(stored).toContain('$argon2id$')
	expect(stored).not.toContain(PASSWORD)
	expect(stored).not.toContain(player.token)
})

test('a wrong password and an unknown address answer alike, up to the limit and past it', async () => {
	const { email } = await server.player()
	const guessMany = async (address) => {
		const answers = await Promise.all(
			Array.from({ length: 12 }, () => tryLogIn(address, 'wrong guess')),
		)
		return answers.sort((a, b) => a.status - b.status)
	}
	const answers = await guessMany(email)
	expect(answers.map(({ status }) => status)).toEqual([...Array(10).fill(401), 429, 429])
	expect(await guessMany('nobody@example.com')).toEqual(answers)
	expect((await tryLogIn(email)).status).toBe(429)
	server.clock.advance(15 * MINUTE)
	expect((await tryLogIn(email)).status).toBe(200)
})

test('signing out ends that session and its socket, and no other', async () => {
	const player = await server.player()
	const other = await secondPhone(player)
	const socket = await TestSocket.open(player)
	await player.call(logOut)
	expect(await socket.closed).toBe(SESSION_ENDED)
	await expect(TestSocket.open(player)).rejects.toThrow('401')
	expect([(await player.send(getMe)).status, (await other.send(getMe)).status]).toEqual([
		401, 200,
	])
})

test('changing the password needs the old one and ends the other sessions and the games', async () => {
	const player = await server.player()
	const other = await secondPhone(player)
	const game = await server.game(player)
	const password = 'a new passphrase'
	for (const oldPassword of [undefined, 'not the old one']) {
		expect((await player.send(setPassword, { body: { password, oldPassword } })).status).toBe(
			403,
		)
	}
	await player.call(setPassword, { body: { password, oldPassword: PASSWORD } })
	expect([(await player.send(getMe)).status, (await other.send(getMe)).status]).toEqual([
		200, 401,
	])
	expect((await game.send(sendHeartbeat)).status).toBe(401)
	expect((await tryLogIn(player.email)).status).toBe(401)
	expect((await tryLogIn(player.email, password)).status).toBe(200)
})
