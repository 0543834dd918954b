import { randomUUID } from 'node:crypto'
import {
	deleteMe,
	getMe,
	logIn,
	logOut,
	oneTimeSignIn,
	register,
	resetPassword,
	setPassword,
} from '@rhythm/core/contract/accounts'
import { expect, test } from 'vitest'
import { DAY, HOUR } from '#platform/clock'
import { Client } from '#test/client'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const server = await useServer()
const { guest } = server

async function mailedCode(email) {
	await guest.call(oneTimeSignIn, { body: { email } })
	return server.codeSentTo(email)
}

function newcomer() {
	const tag = randomUUID().slice(0, 8)
	return { email: `${tag}@example.com`, displayName: tag, country: 'HK' }
}

async function withCode({ email, ...rest }) {
	return { ...rest, email, code: await mailedCode(email) }
}

const someEmail = async () => (await server.player()).email
const phoneWith = ({ token }) => new Client(server.url, token)

test.each([
	['creating an account by password', register, () => ({ ...newcomer(), password: PASSWORD })],
	['creating an account by code', register, () => withCode(newcomer())],
	['signing in by code', oneTimeSignIn, async () => withCode({ email: await someEmail() })],
	[
		'resetting a password',
		resetPassword,
		async () => withCode({ email: await someEmail(), password: 'remembered now' }),
	],
])('%s can be retried for an hour, by that request alone', async (_, route, makeBody) => {
	const body = { ...(await makeBody()), requestId: randomUUID() }
	const lost = await guest.call(route, { body })
	const otherProof = body.code ? { code: '00000000' } : { password: 'another password' }
	for (const change of [{ requestId: undefined }, { requestId: randomUUID() }, otherProof]) {
		const { status } = await guest.send(route, { body: { ...body, ...change } })
		expect([401, 409]).toContain(status)
	}

	const retried = await guest.call(route, { body })
	expect(retried.passwordCleared ?? false).toBe(lost.passwordCleared ?? false)
	expect(await phoneWith(retried).call(getMe)).toEqual(lost.user)
	expect((await phoneWith(lost).send(getMe)).status).toBe(401)
	server.clock.advance(HOUR)
	expect([401, 409]).toContain((await guest.send(route, { body })).status)
})

test('a retry does not bring back a session that has ended', async () => {
	const body = await withCode({ email: await someEmail(), requestId: randomUUID() })
	await phoneWith(await guest.call(oneTimeSignIn, { body })).call(logOut)
	expect((await guest.send(oneTimeSignIn, { body })).body.code).toBe('wrong_code')
})

test.each(['oldPassword', 'code'])('a change of password by %s can be retried', async (proof) => {
	const player = await server.player()
	const given = proof === 'code' ? await mailedCode(player.email) : PASSWORD
	const body = { password: 'a new passphrase', [proof]: given }
	await player.call(setPassword, { body })
	await player.call(setPassword, { body })

	const another = { ...body, password: 'yet another one' }
	expect((await player.send(setPassword, { body: another })).status).toBe(403)
	await guest.call(logIn, { body: { email: player.email, password: body.password } })
})

test("for a week, a deleted account's token is told that, and an ended session's is not", async () => {
	const player = await server.player()
	const body = { email: player.email, password: PASSWORD }
	const signedOut = phoneWith(await guest.call(logIn, { body }))
	await signedOut.call(logOut)
	await player.call(deleteMe)

	expect(await player.send(deleteMe)).toMatchObject({
		status: 401,
		body: { code: 'account_deleted' },
	})
	expect((await player.send(getMe)).body.code).toBe('account_deleted')
	expect((await signedOut.send(deleteMe)).body.code).toBe('unauthorized')
	await server.passTime(7 * DAY)
	expect((await player.send(getMe)).body.code).toBe('unauthorized')
})
