import { setTimeout as sleep } from 'node:timers/promises'
import { ONLINE_WINDOW_MS, PING_INTERVAL_MS } from '@rhythm/core/rules/presence'
import { listFriends } from '@rhythm/core/contract/friends'
import { test } from 'vitest'
import { befriend } from '../friends'
import { TestSocket } from '../socket'
import { audit } from './audit'
import { useRig, via } from './rig'
import { Traffic } from './traffic'

const KILLS_PER_ENGINE = 20
const rig = await useRig()

// A start after a kill waits for the embedded lock to go stale, so several folders share the kills.
const lanes = Object.entries({ embedded: 4, postgres: 1 }).flatMap(([engine, count]) =>
	Array.from({ length: count }, (_, lane) => ({ engine, lane, kills: KILLS_PER_ENGINE / count })),
)

test.concurrent.for(lanes)(
	'$kills kills in the middle of writes lose and break nothing ($engine $lane)',
	async ({ engine, lane, kills }, { expect }) => {
		const settings = await rig.storage(engine)
		let server = await rig.serve(settings)
		const traffic = await Traffic.prepare(server)
		for (let kill = 0; kill < kills; kill++) {
			const stalled = traffic.watchStalls()
			const stop = await traffic.start(server)
			await expect.poll(stalled).toEqual([])
			await sleep((lane * kills + kill) * 11)
			await server.end('SIGKILL')
			await stop()
			expect(server.errors).toEqual([])
			server = await rig.serve(settings)
		}
		expect(Object.values(traffic.refusals).flat()).toEqual([])
		await audit(server, traffic)
	},
)

test.concurrent('killing one of two processes leaves no ghost online', async ({ expect }) => {
	const settings = await rig.storage('postgres')
	const [survivor, doomed] = await Promise.all([rig.serve(settings), rig.serve(settings)])
	const [viewer, ghost, stayer] = await Promise.all([1, 2, 3].map(() => survivor.player()))
	await befriend(viewer, ghost, stayer)
	const watching = await TestSocket.open(viewer)
	const toldOf = ({ id }) =>
		watching.frames.findLast(
			({ type, playerId }) => type === 'presence.update' && playerId === id,
		)?.online
	await TestSocket.open(via(doomed, stayer))
	await TestSocket.open(via(doomed, ghost))
	await expect.poll(() => [toldOf(ghost), toldOf(stayer)]).toEqual([true, true])

	await doomed.end('SIGKILL')
	await sleep(PING_INTERVAL_MS)
	await TestSocket.open(stayer)
	await expect.poll(() => toldOf(ghost), { timeout: ONLINE_WINDOW_MS }).toBe(false)

	const { friends } = await viewer.call(listFriends)
	expect(friends.filter(({ online }) => online).map(({ player }) => player.id)).toEqual([
		stayer.id,
	])
	expect(toldOf(stayer)).toBe(true)
})
