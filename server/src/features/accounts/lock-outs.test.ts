import {
	issueOneTimeCode,
	logIn,
	oneTimeSignIn,
	register,
	resetPassword,
	setPassword,
} from '@rhythm/core/contract/accounts'
import { describe, expect, test } from 'vitest'
import { requestRoute } from '#cli/api-client'
import { MINUTE } from '#platform/clock'
import { Client } from '#test/client'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const server = await useServer({ env: { FLOOD_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' } })
server.clock.freeze()

const WRONG_CODE = '00000000'
const PLACE = { country: 'US', region: 'US-CA' }

let networks = 0
const newNetwork = () => server.guest.from(`10.1.${++networks >> 8}.${networks & 255}`)

async function repeat(count, send) {
	const statuses = []
	for (let index = 0; index < count; index++) statuses.push((await send(index)).status)
	return statuses
}

const otp = (network, body) => network.send(oneTimeSignIn, { body })
const tryPassword = (network, email, password) => network.send(logIn, { body: { email, password } })

async function askForCode(network, email) {
	expect((await otp(network, { email })).status).toBe(202)
	return server.codeSentTo(email)
}

async function pester(email, network = newNetwork()) {
	expect((await repeat(11, () => otp(network, { email }))).at(-1)).toBe(429)
	await repeat(5, () => otp(network, { email, code: WRONG_CODE }))
}

describe('a one-time code', () => {
	test('works for its owner, whatever someone elsewhere does before and after', async () => {
		const { email } = await server.player()
		const home = newNetwork()
		await pester(email)
		const code = await askForCode(home, email)
		await pester(email)
		expect((await otp(home, { email, code })).status).toBe(200)
	})

	test('may be entered on another network, until other networks have had 5 tries between them', async () => {
		const { email } = await server.player()
		const afterStrayTries = async (count) => {
			const code = await askForCode(newNetwork(), email)
			await repeat(count, () => otp(newNetwork(), { email, code: WRONG_CODE }))
			return (await otp(newNetwork(), { email, code })).status
		}
		expect([await afterStrayTries(4), await afterStrayTries(5)]).toEqual([200, 401])
	})

	test('is long after 100 in a day, and then neither mail nor wrong tries pile up', async () => {
		const { email } = await server.player()
		for (let network = 0; network < 12; network++) await pester(email)
		const mailed = server.sentMail.filter(({ to }) => to === email)
		const lengths = mailed.map(({ text }) => /\d+/.exec(text)[0].length)
		expect(lengths).toEqual([...Array(100).fill(8), 16])

		const home = newNetwork()
		const first = await askForCode(home, email)
		server.clock.advance(5 * MINUTE)
		const second = await askForCode(home, email)
		expect(second).not.toBe(first)
		await pester(email)
		expect((await otp(home, { email, code: second })).status).toBe(200)
	})

	test("from the operator outlasts a stranger's wrong tries", async () => {
		const { email } = await server.player()
		const { code } = await server.operator.call(issueOneTimeCode, { body: { email } })
		const stranger = newNetwork()
		await repeat(20, () => otp(stranger, { email, code: WRONG_CODE }))
		expect((await otp(stranger, { email, code })).status).toBe(401)
		expect((await otp(newNetwork(), { email, code })).status).toBe(200)
	})

	test('is limited for a whole IPv6 network', async () => {
		const ask = (host) =>
			otp(server.guest.from(`fd00:1::${host + 1}`), { email: 'six@example.com' })
		expect(await repeat(11, ask)).toEqual([...Array(10).fill(202), 429])
	})
})

describe('a password', () => {
	const password = 'remembered now'
	const RESETS = {
		'in one step': (home, email, code) =>
			home.call(resetPassword, { body: { email, code, password } }),
		'after signing in by code': async (home, email, code) => {
			const { token } = await home.call(oneTimeSignIn, { body: { email, code } })
			await new Client(server.url, token).call(setPassword, { body: { password } })
		},
	}

	test.each(Object.keys(RESETS))('that is reset %s is free of the lock', async (way) => {
		const { email } = await server.player()
		const arcade = newNetwork()
		expect((await repeat(11, () => tryPassword(arcade, email, 'forgotten'))).at(-1)).toBe(429)
		const home = newNetwork()
		await RESETS[way](home, email, await askForCode(home, email))
		expect((await tryPassword(arcade, email, password)).status).toBe(200)
	})

	test('still lets its owner in after 100 wrong guesses, while each guesser is down to 3', async () => {
		const { email } = await server.player()
		const guessers = Array.from({ length: 10 }, newNetwork)
		await Promise.all(
			guessers.map((from) => repeat(10, () => tryPassword(from, email, 'guess'))),
		)
		const another = newNetwork()
		expect(await repeat(4, () => tryPassword(another, email, 'guess'))).toEqual([
			401, 401, 401, 429,
		])
		expect((await tryPassword(newNetwork(), email, PASSWORD)).status).toBe(200)
	})
})

test('a limit gives its real wait, after which it lets the caller in', async () => {
	const [home, body] = [newNetwork(), { email: 'patient@example.com' }]
	await otp(home, body)
	server.clock.advance(18 * MINUTE)
	await repeat(9, () => otp(home, body))
	const response = await requestRoute(home, oneTimeSignIn, { body })
	expect(response.headers.get('retry-after')).toBe(String(42 * 60))
	expect(await response.json()).toMatchObject({
		retryAfter: 42 * 60,
		message: expect.stringContaining('Try again in 42 minutes.'),
	})
	server.clock.advance(42 * MINUTE - 1)
	expect((await otp(home, body)).body.retryAfter).toBe(1)
	server.clock.advance(1)
	expect((await otp(home, body)).status).toBe(202)
})

test.each(['code', 'password'])(
	'fifty players at one school join and sign in by %s',
	async (proof) => {
		const school = newNetwork()
		const { displayName: taken } = await server.player()
		const join = async (seat) => {
			const email = `${proof}${seat}@example.com`
			const prove = async () =>
				proof === 'code'
					? { code: await askForCode(school, email) }
					: { password: PASSWORD }
			const body = { email, ...PLACE, ...(await prove()) }
			if (seat % 3 === 0) {
				const refused = await school.send(register, {
					body: { ...body, displayName: taken },
				})
				expect(refused.body.code).toBe('name_taken')
			}
			await school.call(register, { body: { ...body, displayName: `${proof} ${seat}` } })
			const route = proof === 'code' ? oneTimeSignIn : logIn
			return (await school.send(route, { body: { email, ...(await prove()) } })).status
		}
		const statuses = await Promise.all(Array.from({ length: 50 }, (_, seat) => join(seat)))
		expect(statuses).toEqual(Array(50).fill(200))
	},
)

test('testing addresses through sign-up is limited, for that network alone', async () => {
	const players = await Promise.all(Array.from({ length: 11 }, () => server.player()))
	const signUp = (network, email, displayName = 'Prober') =>
		network.send(register, { body: { email, displayName, password: PASSWORD, ...PLACE } })
	const prober = newNetwork()
	const { email, displayName } = players[0]
	expect(await signUp(prober, email, displayName)).toEqual(
		await signUp(prober, 'free@example.com', displayName),
	)

	const statuses = await repeat(11, (index) => signUp(prober, players[index].email))
	expect(statuses).toEqual([...Array(10).fill(409), 429])
	expect(await signUp(prober, 'free@example.com')).toEqual(
		await signUp(prober, players[10].email),
	)
	expect((await tryPassword(prober, email, PASSWORD)).status).toBe(200)
	expect((await signUp(newNetwork(), 'free@example.com')).status).toBe(201)
})
