import { once } from 'node:events'
import { Agent, request } from 'node:http'
import { connect } from 'node:net'
import { json } from 'node:stream/consumers'
import { listMyPacks } from '@rhythm/core/contract/pack-sharing'
import { getHealth } from '@rhythm/core/contract/server-info'
import { test } from 'vitest'
import { packForm } from '../pack-files'
import { TestSocket } from '../socket'
import { useRig, via } from './rig'

const GOING_AWAY = 1001
const rig = await useRig()

/** Sends half of an upload, on a connection that is kept open afterwards, as a proxy's is. */
async function beginUpload({ url, token }) {
	const form = new Response(await packForm())
	const body = Buffer.from(await form.arrayBuffer())
	const upload = request(`${url}/packs`, {
		method: 'POST',
		agent: new Agent({ keepAlive: true }),
		headers: {
			authorization: `Bearer ${token}`,
			'content-type': form.headers.get('content-type'),
			expect: '100-continue',
		},
	})
	await once(upload, 'continue')
	upload.write(body.subarray(0, 500))
	return { answered: once(upload, 'response'), finish: () => upload.end(body.subarray(500)) }
}

const listeningIn = ({ log }) =>
	log.filter(({ msg }) => msg.includes('listening')).map(({ pid }) => pid)
const cutOff = ({ log }) => log.some(({ msg }) => msg.includes('cut off'))

test.concurrent.for([
	{ engine: 'embedded', workers: 1 },
	{ engine: 'postgres', workers: 2 },
])(
	'SIGTERM drains, closes sockets and exits 0 ($engine, $workers)',
	async ({ engine, workers }, { expect }) => {
		const settings = await rig.storage(engine)
		const server = await rig.serve({ ...settings, WORKERS: String(workers) })
		await expect.poll(() => listeningIn(server)).toHaveLength(workers)
		const player = await server.player()
		const sockets = [await TestSocket.open(player), await TestSocket.open(player)]
		const upload = await beginUpload(player)

		const exited = server.end('SIGTERM')
		for (const { closed } of sockets) expect(await closed).toBe(GOING_AWAY)
		upload.finish()
		const [response] = await upload.answered
		const { id } = await json(response)
		expect(response.statusCode).toBe(201)
		expect(await exited).toBe(0)
		expect(cutOff(server)).toBe(false)
		expect(server.errors).toEqual([])

		const restarted = via(await rig.serve(settings), player)
		expect((await restarted.call(listMyPacks)).rows).toMatchObject([{ id }])
	},
)

test.concurrent('clients that have gone silent cannot keep it from exiting', async ({ expect }) => {
	const server = await rig.serve(await rig.storage('postgres'))
	const player = await server.player()
	const idle = connect(Number(server.env.PORT), '127.0.0.1').resume()
	const { socket } = await TestSocket.open(player)
	socket.pause()
	const upload = await beginUpload(player)

	const [code] = await Promise.all([
		server.end('SIGTERM'),
		expect(upload.answered).rejects.toThrow(),
		once(idle, 'close'),
	])
	socket.terminate()
	expect(code).toBe(0)
	expect(cutOff(server)).toBe(true)
})

test.concurrent('a killed worker is replaced', async ({ expect }) => {
	const server = await rig.serve({ ...(await rig.storage('postgres')), WORKERS: '2' })
	await expect.poll(() => listeningIn(server)).toHaveLength(2)
	process.kill(listeningIn(server)[0], 'SIGKILL')
	await expect.poll(() => listeningIn(server)).toHaveLength(3)
	expect(await server.guest.call(getHealth)).toEqual({ status: 'ok' })
	expect(await server.end('SIGTERM')).toBe(0)
})
