import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import http from 'node:http'
import https from 'node:https'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { afterAll, expect, test, vi } from 'vitest'
import { newFolder, removeScratch } from '#test/backups'
import { say, startChat } from '#test/chat'
import { Client } from '#test/client'
import { ping } from '#test/friends'
import { startNginx } from '#test/nginx'
import { packForm, smFile, zipOf } from '#test/pack-files'
import { TestServer } from '#test/server'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

afterAll(removeScratch)

// nginx connects from 127.0.0.1, so the client takes another loopback address.
const CLIENT = '127.0.0.2'

const named = (name) => ({
	env: { TRUST_PROXY: '127.0.0.1' },
	extend: (app) => {
		app.addHook('onRequest', async (request, reply) => {
			reply.headers({ 'x-server': name, 'x-client': request.ip })
		})
	},
})
const first = await useServer(named('first'))
const second = await TestServer.start({ ...named('second'), storage: first.storage })
let secondStopped
const stopSecond = () => (secondStopped ??= second.stop())
const folder = await newFolder()
const nginx = await startNginx(folder, [first.url, second.url])
afterAll(() => nginx.stop().then(stopSecond))

async function ask(url, { token, body, headers, ...options } = {}) {
	const request = (url.startsWith('https') ? https : http).request(url, {
		ca: nginx.ca,
		localAddress: CLIENT,
		headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
		...options,
	})
	const [response] = await once(request.end(body), 'response')
	return { status: response.statusCode, headers: response.headers, body: await buffer(response) }
}

async function connect({ token }) {
	const socket = await TestSocket.open(new Client(nginx.url, token), { ca: nginx.ca })
	await ping(socket)
	return socket
}

test('a message crosses from a socket on one server to a socket on the other', async () => {
	const [ada, bo] = [await first.player(), await first.player()]
	const [adas, bos] = [await connect(ada), await connect(bo)]
	expect([first, second].map(({ platform }) => platform.sockets.all().length)).toEqual([1, 1])

	await say(adas, await startChat(ada, bo), 'Across')
	expect(JSON.stringify(await bos.next('message.new'))).toContain('Across')
	for (const { socket } of [adas, bos]) socket.close()
})

test('an upload of several megabytes to one server is served by both', async () => {
	const { token } = await first.player()
	const sent = await zipOf({
		'Pack/Song/song.sm': smFile(),
		'Pack/Song/song.ogg': randomBytes(5e6),
	})
	const upload = new Response(await packForm({ archive: sent }))
	const shared = await ask(`${nginx.url}/packs`, {
		token,
		method: 'POST',
		headers: Object.fromEntries(upload.headers),
		body: Buffer.from(await upload.arrayBuffer()),
	})
	expect(shared.status).toBe(201)

	const download = () =>
		ask(`${nginx.url}/packs/${JSON.parse(shared.body).id}/archive`, { token })
	const copies = [await download(), await download()]
	expect(copies.map(({ headers }) => headers['x-server']).sort()).toEqual(['first', 'second'])
	for (const { body } of copies) expect(body.equals(sent)).toBe(true)
})

test("the client's address is taken from the proxy, and from nobody else", async () => {
	const headers = { 'x-forwarded-for': '203.0.113.9' }
	const proxied = await ask(`${nginx.url}/health`, { headers })
	expect(proxied.headers['x-client']).toBe(CLIENT)
	expect(proxied.headers['strict-transport-security']).toContain('max-age')
	expect((await ask(`${first.url}/health`, { headers })).headers['x-client']).toBe(CLIENT)
})

test("the operator's routes answer only the proxy's own machine", async () => {
	const backup = (localAddress) =>
		ask(`${nginx.url}/operator/backup`, {
			method: 'POST',
			token: first.operator.token,
			localAddress,
		})
	expect((await backup(CLIENT)).status).toBe(403)
	expect((await backup('127.0.0.1')).status).toBe(200)
})

test('with a server down the other answers, and no log has a token or a code', async () => {
	const player = await first.player()
	await stopSecond()
	for (let turn = 0; turn < 2; turn++) {
		const socket = await connect(player)
		socket.socket.close()
		await socket.closed
	}
	const code = 'K7PX2M9Q'
	expect((await ask(`${nginx.url}/signin-codes/${code}`, { token: player.token })).status).toBe(
		410,
	)

	const read = (log) => readFile(join(folder, `rhythm-${log}.log`), 'utf8')
	await vi.waitFor(async () => {
		expect(await read('access')).toMatch(/GET \/ws 101 .* 502, 101/)
		expect(await read('access')).toContain('GET /signin-codes/- 410')
	})
	const logs = (await read('access')) + (await read('error'))
	for (const secret of [player.token, code]) expect(logs).not.toContain(secret)
})
