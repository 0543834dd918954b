import { frameToServer, SOCKET_PATH } from '@rhythm/core/contract/frames'
import fc from 'fast-check'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { Client } from '#test/client'
import { furnish } from '#test/malformed/furnish'
import { goodInput, placesIn, shapeOf, spoiltInput } from '#test/malformed/inputs'
import { garbled, requestOf } from '#test/malformed/requests'
import { ALL_ROUTES, inputShapeOf, samplesFor } from '#test/malformed/routes'
import { badValue, FORGED_CURSORS } from '#test/malformed/values'
import { ServeProcess } from '#test/serve-process'
import { TestSocket } from '#test/socket'
import { createStorage } from '#test/storage'

const seed = Number(process.env.FUZZ_SEED ?? 2)
const RUNS_PER_PLACE = Number(process.env.FUZZ_RUNS ?? 8)

const storage = await createStorage()
const server = await ServeProcess.start(storage.env)
afterAll(async () => {
	await server.end('SIGKILL')
	await storage.remove()
})

let furnished
const refurnish = async () => void (furnished = await furnish(server))

/** Gives the refusal's code, if it is refused. */
async function send(route, { target, headers, body }) {
	const response = await fetch(server.url + target, {
		method: route.method,
		headers: { ...headers, authorization: `Bearer ${furnished.tokens[route.access[0]]}` },
		body,
	})
	const answer = await response.text()
	expect(response.status, `${target} ${body?.toString().slice(0, 500)}`).toBeLessThan(500)
	return response.ok ? undefined : /"code":"(\w+)"/.exec(answer)?.[1]
}

/** Tells whether any request got past the token, the schema and the look-up. */
async function sendMalformed(route) {
	const shape = inputShapeOf(route)
	const places = placesIn(shape).filter(({ path }) => path.length > 1).length
	const toRequest = (parts) => requestOf(route, parts)
	const good = goodInput(shape, samplesFor(route, furnished.samples)).map(toRequest)
	const spoilt =
		places > 0 ? spoiltInput(shape, samplesFor(route, furnished.samples)).map(toRequest) : good
	const codes = []
	const check = (requests, numRuns) =>
		fc.assert(
			fc.asyncProperty(
				requests,
				async (request) => void codes.push(await send(route, request)),
			),
			{ seed, numRuns, endOnFailure: true },
		)

	await check(spoilt, 1 + places * RUNS_PER_PLACE)
	await check(good.chain(garbled), RUNS_PER_PLACE * (route.form ? 4 : 0.5))
	await check(good, 1 + places)
	return codes.some((code) => !['unauthorized', 'invalid_input', 'not_found'].includes(code))
}

test('every route that the server has is tried', async () => {
	const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
	const served = Object.entries(paths)
		.filter(([path]) => ![SOCKET_PATH, '/openapi.json'].includes(path))
		.flatMap(([path, verbs]) =>
			Object.keys(verbs).map(
				(verb) => `${verb.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
			),
		)
	expect(ALL_ROUTES.map(({ name }) => name)).toEqual(expect.arrayContaining(served))
})

describe.each(['GET', 'PATCH', 'PUT', 'POST', 'DELETE'])(
	'malformed input to %s routes',
	(method) => {
		beforeAll(refurnish)
		test.each(ALL_ROUTES.filter(({ route }) => route.method === method))(
			'$name',
			async ({ route }) => {
				if (await sendMalformed(route)) return
				// An earlier route ended the token, or removed what this one acts on.
				await refurnish()
				expect(await sendMalformed(route), 'It needs a sample in furnish.ts').toBe(true)
			},
		)
	},
)

describe('forged cursors', () => {
	beforeAll(refurnish)
	const paged = ALL_ROUTES.filter(
		({ route }) => route.query && shapeOf(route.query).properties.cursor,
	)
	test.each(paged)('$name', async ({ route }) => {
		const inputs = goodInput(inputShapeOf(route), samplesFor(route, furnished.samples))
		const [{ params }] = fc.sample(inputs, { seed, numRuns: 1 })
		const codes = await Promise.all(
			FORGED_CURSORS.map((cursor) =>
				send(route, requestOf(route, { params, query: { cursor } })),
			),
		)
		expect(codes).toContain('invalid_input')
	})
})

describe('malformed frames', () => {
	beforeAll(refurnish)
	const frames = frameToServer.options.map((frame) => [frame.shape.type.value, shapeOf(frame)])
	test.each(frames)('%s', async (_, shape) => {
		const socket = await TestSocket.open(new Client(server.url, furnished.tokens.session))
		const json = fc
			.oneof({ weight: 8, arbitrary: spoiltInput(shape, furnished.samples) }, badValue())
			.map((frame) => JSON.stringify(frame) ?? '')
		const sent = fc.oneof({ weight: 8, arbitrary: json }, fc.string(), fc.uint8Array())
		for (const frame of fc.sample(sent, { seed, numRuns: 25 * RUNS_PER_PLACE }))
			socket.socket.send(frame)

		// Frames are answered in order, so this one's refusal comes last.
		socket.send({ type: 'unknown', clientId: 'last' })
		await expect
			.poll(() => socket.frames.some(({ clientId }) => clientId === 'last'), {
				timeout: 50_000,
			})
			.toBe(true)
		socket.socket.close()
		expect(socket.frames.filter(({ code }) => code === 'server_error')).toEqual([])
	})
})

test('none of it made an event listener or a job fail', async () => {
	expect(await server.end('SIGTERM')).toBe(0)
	expect(server.errors).toEqual([])
})
