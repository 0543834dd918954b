import { getMe, logIn, oneTimeSignIn, setEmail } from '@rhythm/core/contract/accounts'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { users } from '#schema/accounts'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const server = await useServer()
const mailless = await useServer({ sendMail: undefined, env: { FLOOD_LIMITS: 'on' } })

async function mailedCode(email) {
	await server.guest.call(oneTimeSignIn, { body: { email } })
	return server.codeSentTo(email)
}

const logInStatus = async (email, { guest } = server) =>
	(await guest.send(logIn, { body: { email, password: PASSWORD } })).status

test('a stored address with no whole domain signs in, and is corrected with proof of both', async () => {
	const player = await server.player()
	await server.platform.db
		.update(users)
		.set({ email: 'dana@gmail' })
		.where(eq(users.id, player.id))
	expect(await logInStatus('dana@gmail')).toBe(200)

	const newEmail = 'dana@example.com'
	const body = { newEmail, newEmailCode: await mailedCode(newEmail), oldPassword: PASSWORD }
	for (const [fault, status, field] of [
		[{ oldPassword: undefined }, 403, undefined],
		[{ oldPassword: 'not the password' }, 403, 'oldPassword'],
		[{ newEmailCode: undefined }, 400, 'newEmailCode'],
		[{ newEmailCode: '00000000' }, 403, 'newEmailCode'],
		[{ newEmail: 'dana@yahoo' }, 400, 'newEmail'],
	]) {
		const refused = await player.send(setEmail, { body: { ...body, ...fault } })
		expect([refused.status, refused.body.field]).toEqual([status, field])
	}
	expect((await player.call(setEmail, { body })).email).toBe(newEmail)
	expect([await logInStatus('dana@gmail'), await logInStatus(newEmail)]).toEqual([401, 200])
	expect(server.sentMail.filter(({ to }) => to === 'dana@gmail')).toEqual([])

	const code = await mailedCode(newEmail)
	const signedIn = await server.guest.call(oneTimeSignIn, { body: { email: newEmail, code } })
	expect(signedIn.passwordCleared).toBe(false)
})

test('a confirmed address is told of the change, and a retry changes nothing more', async () => {
	const email = 'before@example.com'
	const player = await server.player({
		email,
		password: undefined,
		code: await mailedCode(email),
	})
	const newEmail = 'after@example.com'
	const body = {
		newEmail,
		newEmailCode: await mailedCode(newEmail),
		code: await mailedCode(email),
	}
	await player.call(setEmail, { body })
	expect((await player.call(setEmail, { body })).email).toBe(newEmail)
	expect(server.sentMail.filter(({ subject }) => subject.includes('changed'))).toMatchObject([
		{ to: email },
	])
})

test("another account's address is refused", async () => {
	const [player, { email: newEmail }] = [await server.player(), await server.player()]
	const body = { newEmail, newEmailCode: await mailedCode(newEmail), oldPassword: PASSWORD }
	expect((await player.send(setEmail, { body })).body).toMatchObject({
		code: 'email_taken',
		field: 'newEmail',
	})
	expect((await player.call(getMe)).email).toBe(player.email)
})

test('without mail the password is proof enough, and a taken address counts as a guess', async () => {
	const [player, ...others] = await Promise.all(
		Array.from({ length: 12 }, () => mailless.player()),
	)
	const change = async (newEmail) =>
		(await player.send(setEmail, { body: { newEmail, oldPassword: PASSWORD } })).status
	expect(await change('moved@example.com')).toBe(200)
	expect(await logInStatus('moved@example.com', mailless)).toBe(200)

	const statuses = []
	for (const { email } of others) statuses.push(await change(email))
	expect(statuses).toEqual([...Array(10).fill(409), 429])
})
