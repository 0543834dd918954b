import { once } from 'node:events'
import {
	getMe,
	issueOneTimeCode,
	logIn,
	oneTimeSignIn,
	register,
	resetPassword,
	setPassword,
} from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import {
	approveSignInCode,
	claimSignInCode,
	createSignInCode,
	sendHeartbeat,
} from '@rhythm/core/contract/game-sign-in'
import { getServerInfo } from '@rhythm/core/contract/server-info'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { afterAll, expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { Client } from '#test/client'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const inboxes = new Map()
const fullBoxes = new Set(['bounce@example.com'])
const smtp = new SMTPServer({
	authOptional: true,
	disabledCommands: ['STARTTLS'],
	disableReverseLookup: true,
	onRcptTo: ({ address }, _, done) =>
		done(fullBoxes.has(address) ? new Error('The box is full') : undefined),
	onData: (stream, { envelope }, done) => {
		void simpleParser(stream).then(({ text }) => {
			inboxes.set(envelope.rcptTo[0].address, text)
			done()
		})
	},
})
await once(smtp.listen(0, '127.0.0.1'), 'listening')
afterAll(() => smtp.close())

const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`
const server = await useServer({ env: { SMTP_URL, LOG_LEVEL: 'silent' } })
const mailless = await useServer({ sendMail: undefined })

const otp = (body) => server.guest.send(oneTimeSignIn, { body })

async function mailedCode(email) {
	expect((await otp({ email })).status).toBe(202)
	return inboxes.get(email).match(/\b\d{8}\b/)[0]
}

test('a code for an address with no account opens one, and then is spent', async () => {
	const email = 'new@example.com'
	const code = await mailedCode(email)
	expect((await otp({ email, code })).body.code).toBe('no_account')
	const body = { email, code: `${code.slice(0, 4)} ${code.slice(4)}`, country: 'HK' }
	const { displayName } = await server.player()
	expect((await server.guest.send(register, { body: { ...body, displayName } })).status).toBe(409)
	const { user } = await server.guest.call(register, {
		body: { ...body, displayName: 'Newcomer' },
	})
	expect(user).toMatchObject({ hasPassword: false, region: '' })
	expect((await otp({ email, code })).status).toBe(401)
	expect((await otp({ email, code: await mailedCode(email) })).body.passwordCleared).toBe(false)
})

test('a code works once, for 10 minutes, with 5 tries', async () => {
	const { email } = await server.player()
	const afterWrongTries = async (count) => {
		const code = await mailedCode(email)
		const wrong = code === '00000000' ? '11111111' : '00000000'
		await Promise.all(Array.from({ length: count }, () => otp({ email, code: wrong })))
		return (await otp({ email, code })).status
	}
	expect([await afterWrongTries(4), await afterWrongTries(5)]).toEqual([200, 401])

	const raced = await mailedCode(email)
	const answers = await Promise.all([otp({ email, code: raced }), otp({ email, code: raced })])
	expect(answers.map(({ status }) => status).sort()).toEqual([200, 401])

	const code = await mailedCode(email)
	server.clock.advance(10 * MINUTE)
	expect((await otp({ email, code })).status).toBe(401)
})

test('one network gets 10 codes an hour for an address', async () => {
	const answers = await Promise.all(
		Array.from({ length: 11 }, () => otp({ email: 'busy@example.com' })),
	)
	expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(202), 429])
})

test("the address's owner takes over an account that someone else opened on it", async () => {
	const squatter = await server.player()
	const { email } = squatter
	const [socket, game, device] = [
		await TestSocket.open(squatter),
		await server.game(squatter),
		await server.device(),
	]
	const params = await device.call(createSignInCode)
	await squatter.call(approveSignInCode, { params })

	const { body } = await otp({ email, code: await mailedCode(email) })
	expect(body.passwordCleared).toBe(true)
	expect(await socket.closed).toBe(SESSION_ENDED)
	expect((await squatter.send(getMe)).status).toBe(401)
	expect((await game.send(sendHeartbeat)).status).toBe(401)
	expect((await device.send(claimSignInCode, { params })).status).toBe(410)
	expect((await server.guest.send(logIn, { body: { email, password: PASSWORD } })).status).toBe(
		401,
	)

	const owner = new Client(server.url, body.token)
	await owner.call(setPassword, { body: { password: 'mine at last' } })
	server.clock.advance(10 * MINUTE)
	const password = 'changed once more'
	expect((await owner.send(setPassword, { body: { password } })).status).toBe(403)
	await owner.call(setPassword, { body: { password, code: await mailedCode(email) } })
	expect((await server.guest.send(logIn, { body: { email, password } })).status).toBe(200)
})

test('mail that the mail server refuses is reported', async () => {
	expect(await otp({ email: 'bounce@example.com' })).toMatchObject({
		status: 503,
		body: { code: 'mail_failed' },
	})
})

test('a failed send costs no quota, and leaves the delivered code good', async () => {
	const { email } = await server.player()
	const code = await mailedCode(email)
	fullBoxes.add(email)
	for (let send = 0; send < 12; send++) expect((await otp({ email })).status).toBe(503)
	fullBoxes.delete(email)
	expect((await otp({ email, code })).status).toBe(200)
	await mailedCode(email)
})

test('a new code replaces the last one from the same network', async () => {
	const { email } = await server.player()
	const [first, second] = [await mailedCode(email), await mailedCode(email)]
	expect((await otp({ email, code: first })).status).toBe(401)
	expect((await otp({ email, code: second })).status).toBe(200)
})

test('an app can ask to be warned before the password is cleared, and the code stays good', async () => {
	const player = await server.player()
	const { email } = player
	const code = await mailedCode(email)
	expect((await otp({ email, code, askFirst: true })).body.code).toBe('would_clear_password')
	expect((await player.call(getMe)).hasPassword).toBe(true)
	expect((await otp({ email, code })).body.passwordCleared).toBe(true)
	expect((await otp({ email, code: await mailedCode(email), askFirst: true })).status).toBe(200)
})

test('a password set by code confirms the address, so no later code clears it', async () => {
	const player = await server.player()
	const { email } = player
	await player.call(setPassword, {
		body: { password: 'set by code', code: await mailedCode(email) },
	})
	const { body } = await otp({ email, code: await mailedCode(email) })
	expect(body).toMatchObject({ passwordCleared: false, user: { hasPassword: true } })
})

test('one code resets a forgotten password, and ends every session and game', async () => {
	const player = await server.player()
	const { email } = player
	const game = await server.game(player)
	const body = { email, code: await mailedCode(email), password: 'remembered now' }
	const { token } = await server.guest.call(resetPassword, { body })
	expect((await new Client(server.url, token).call(getMe)).id).toBe(player.id)
	expect((await player.send(getMe)).status).toBe(401)
	expect((await game.send(sendHeartbeat)).status).toBe(401)
	await server.guest.call(logIn, { body: { email, password: body.password } })
	expect((await server.guest.send(resetPassword, { body })).body.code).toBe('wrong_code')
})

test("the operator's code signs in without mail, and does not pass for proof of the address", async () => {
	const player = await mailless.player()
	const { email } = player
	const { code } = await mailless.operator.call(issueOneTimeCode, { body: { email } })
	const { user } = await mailless.guest.call(oneTimeSignIn, { body: { email, code } })
	expect(user).toMatchObject({ id: player.id, hasPassword: true })
	const again = await mailless.operator.call(issueOneTimeCode, { body: { email } })
	expect(again.emailConfirmed).toBe(false)
})

test('a server without mail says so', async () => {
	expect((await server.guest.call(getServerInfo)).oneTimeCodes).toBe(true)
	expect((await mailless.guest.call(getServerInfo)).oneTimeCodes).toBe(false)
	const { body } = await mailless.guest.send(oneTimeSignIn, { body: { email: 'a@example.com' } })
	expect(body.code).toBe('codes_unavailable')
})
