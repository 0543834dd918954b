import { getHealth } from '@rhythm/core/contract/server-info'
import { expect, test } from 'vitest'
import { say } from '../chat'
import { TestSocket } from '../socket'
import { audit } from './audit'
import { useRig, via } from './rig'
import { KINDS, Traffic } from './traffic'

const rig = await useRig()

test.for(['fast', 'immediate'])(
	'PostgreSQL restarts under load (%s): 503, then all works again',
	async (mode) => {
		const settings = await rig.storage('postgres')
		const [busy, other] = await Promise.all([rig.serve(settings), rig.serve(settings)])
		const traffic = await Traffic.prepare(busy)
		const listener = await TestSocket.open(via(other, traffic.players[1]))
		const heard = (type) => listener.frames.filter((frame) => frame.type === type)
		const stalled = traffic.watchStalls()
		const stop = await traffic.start(busy)
		await expect.poll(stalled).toEqual([])

		await rig.postgres.halt(mode)
		try {
			await expect
				.poll(() => KINDS.every((kind) => traffic.refusals[kind].length > 2))
				.toBe(true)
			expect(await other.guest.send(getHealth)).toMatchObject({ status: 503 })
			await expect(TestSocket.open(via(other, traffic.players[0]))).rejects.toThrow('503')
		} finally {
			await rig.postgres.resume()
		}

		await expect.poll(traffic.watchStalls()).toEqual([])
		await stop()
		expect(new Set(Object.values(traffic.refusals).flat())).toEqual(new Set(['unavailable']))

		// The socket stayed open, was told to catch up, and hears the other process again.
		await expect.poll(() => heard('resync')).not.toEqual([])
		const speaker = await TestSocket.open(via(busy, traffic.players[0]))
		const { id } = await say(speaker, traffic.conversationId, 'Back again')
		await expect.poll(() => heard('message.new').map(({ message }) => message.id)).toContain(id)
		expect(await other.end('SIGTERM')).toBe(0)
		await audit(busy, traffic)
	},
)

test('SIGTERM is obeyed while PostgreSQL is down', async () => {
	const server = await rig.serve(await rig.storage('postgres'))
	await rig.postgres.halt('immediate')
	const code = await server.end('SIGTERM').finally(() => rig.postgres.resume())
	expect(code).toBe(0)
})
