import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { useServer } from '#test/use-server'

/** Opening a route to everyone takes a line here too. */
const OPEN_ROUTES = [
	'GET /health',
	'GET /media/{kind}/{name}',
	'GET /openapi.json',
	'GET /packs/{id}/download',
	'GET /server',
	'POST /auth/login',
	'POST /auth/otp',
	'POST /auth/register',
	'POST /auth/reset',
]

const registered = []
const server = await useServer({
	extend: (app) =>
		void app.addHook('onRoute', ({ method, url }) => {
			if (method !== 'HEAD') registered.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`)
		}),
})

const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
const documented = Object.entries(paths).flatMap(([path, operations]) =>
	Object.entries(operations).map(([verb, { security }]) => ({
		name: `${verb.toUpperCase()} ${path}`,
		method: verb.toUpperCase(),
		path,
		allowed: security?.flatMap(Object.keys),
	})),
)

const player = await server.player()
const TOKENS = {
	none: undefined,
	madeUp: `${player.token.slice(0, -8)}AAAAAAAA`,
	session: player.token,
	moderator: (await server.moderator()).token,
	operator: server.operator.token,
	gameKey: server.gameKey.token,
	device: (await server.device()).token,
	play: (await server.game(player)).token,
}

async function statusOf({ method, path }, token) {
	const url = server.url + path.replace(/\{\w+\}/g, randomUUID())
	const headers = token ? { authorization: `Bearer ${token}` } : {}
	const response = await fetch(url, { method, headers })
	await response.arrayBuffer()
	return response.status
}

test('every registered route is in the OpenAPI document, with its access rule', () => {
	const stated = documented.filter(({ allowed }) => allowed).map(({ name }) => name)
	expect(stated.sort()).toEqual(registered.sort())
})

test('only the listed routes are open', () => {
	const open = documented.filter(({ allowed }) => allowed?.length === 0).map(({ name }) => name)
	expect(open.sort()).toEqual(OPEN_ROUTES)
})

test("the operator's routes take the operator's token alone", () => {
	const rules = documented.filter(({ path }) => path.startsWith('/operator/'))
	expect(new Set(rules.flatMap(({ allowed }) => allowed))).toEqual(new Set(['operator']))
})

test.each(documented.filter(({ allowed }) => allowed?.length))(
	'$name refuses no token and each wrong kind',
	async (route) => {
		expect(Object.keys(TOKENS)).toEqual(expect.arrayContaining(route.allowed))
		for (const [kind, token] of Object.entries(TOKENS)) {
			const fits = kind === 'moderator' ? ['moderator', 'session'] : [kind]
			if (fits.some((fit) => route.allowed.includes(fit))) continue
			const lacksRole = kind === 'session' && route.allowed.includes('moderator')
			expect(await statusOf(route, token), kind).toBe(lacksRole ? 403 : 401)
		}
	},
)
