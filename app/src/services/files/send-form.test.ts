import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { listMyPacks, sharePack } from '@rhythm/core/contract/pack-sharing'
import { coverPng, packZip } from '../../../../server/test/pack-files'
import { World, type Player } from '../../../../server/test/world'
import { uriOf } from '../../../jest/stand-ins/pickers'
import { uplink } from '../../../jest/stand-ins/uploader'
import { sendForm } from './send-form'
import type { FormRequest } from './types'

const { SERVER_URL, OPERATOR_TOKEN, GAME_KEY } = process.env as Record<string, string>
const world = new World(SERVER_URL, { OPERATOR_TOKEN, GAME_KEY })

const folder = mkdtempSync(join(tmpdir(), 'send-form-'))
const cache = mkdtempSync(join(folder, 'cache-'))
uplink.cacheFolder = cache
afterAll(() => rmSync(folder, { recursive: true }))

function picked(name: string, content: Buffer) {
	writeFileSync(join(folder, name), content)
	return { name, size: content.length, uri: uriOf(join(folder, name)) }
}

async function packRequest({ token }: Player): Promise<FormRequest> {
	return {
		method: 'POST',
		url: SERVER_URL + sharePack.path,
		headers: { Authorization: `Bearer ${token}` },
		parts: [
			['title', '夜の Tapes'],
			['description', 'Two songs.'],
			['cover', picked('my cover.png', await coverPng())],
			['archive', picked('100% "夜".zip', await packZip({}, { title: 'Second' }))],
		],
	}
}

test('a form arrives whole and leaves no file', async () => {
	const onProgress = jest.fn()
	const { status, text } = await sendForm({
		...(await packRequest(await world.player())),
		onProgress,
	})

	expect(JSON.parse(text)).toMatchObject({ title: '夜の Tapes', songCount: 2 })
	expect(status).toBe(201)
	expect(onProgress).toHaveBeenLastCalledWith(1)
	expect(readdirSync(cache)).toEqual([])
})

test('a form cancelled at once is not sent', async () => {
	const player = await world.player()
	const stop = new AbortController()
	const sending = sendForm({ ...(await packRequest(player)), signal: stop.signal })
	stop.abort()

	await expect(sending).rejects.toThrow(/cancell?ed/)
	expect((await player.call(listMyPacks)).rows).toEqual([])
	expect(readdirSync(cache)).toEqual([])
})

test('a form that is cut off fails, stores nothing and leaves no file', async () => {
	const player = await world.player()
	uplink.cut = 'midway'
	await expect(sendForm(await packRequest(player))).rejects.toThrow('connection was lost')
	expect((await player.call(listMyPacks)).rows).toEqual([])
	expect(readdirSync(cache)).toEqual([])
})
