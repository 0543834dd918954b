import { execFileSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { listMyPacks, sharePack } from '@rhythm/core/contract/pack-sharing'
import { expect, test } from 'vitest'
import { packForm, smFile, zipOf } from '../pack-files'
import { pendingPack } from '../packs'
import { audit } from './audit'
import { useRig } from './rig'
import { Traffic } from './traffic'

const rig = await useRig()

/** The system then fails each write past this place in any file, as a full disk would. */
function limitFiles({ child }, bytes) {
	execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}`])
}

test('a write that fails in the middle of an upload is refused, and leaves nothing', async () => {
	const settings = await rig.storage('postgres')
	const server = await rig.serve(settings)
	limitFiles(server, 1e6)
	const author = await server.player()
	const files = { 'Song/song.sm': smFile(), 'Song/song.ogg': Buffer.alloc(5e6) }
	const body = await packForm({ archive: await zipOf(files, { compress: false }) })

	expect(await author.send(sharePack, { body })).toMatchObject({
		status: 507,
		body: { code: 'storage_failed' },
	})
	const left = readdirSync(join(settings.DATA_DIR, 'media'), { recursive: true })
	expect(left.sort()).toEqual(['archives', 'covers'])

	const { id } = await pendingPack(author)
	expect((await author.call(listMyPacks)).rows).toMatchObject([{ id }])
})

test('when the embedded database cannot write, the server says so and exits, losing nothing', async () => {
	const settings = await rig.storage('embedded')
	const server = await rig.serve(settings)
	const traffic = await Traffic.prepare(server)
	const stalled = traffic.watchStalls()
	const stop = await traffic.start(server)
	await expect.poll(stalled).toEqual([])

	limitFiles(server, 0)
	await expect.poll(() => server.child.exitCode).toBe(1)
	await stop()
	expect(server.output.join('')).toContain('Check that its disk has room')
	await audit(await rig.serve(settings), traffic)
})
