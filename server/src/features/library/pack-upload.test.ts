import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { rename, rm, writeFile } from 'node:fs/promises'
import { type IncomingMessage, request } from 'node:http'
import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import {
	editPack,
	listMyPacks,
	MAX_ARCHIVE_BYTES,
	sharePack,
	withdrawPack,
} from '@rhythm/core/contract/pack-sharing'
import { eq } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import { DAY, SECOND } from '#platform/clock'
import { packs } from '#schema/library'
import { formOf, packForm, packZip, smFile, zipOf } from '#test/pack-files'
import { pendingPack, storedFiles } from '#test/packs'
import { TestServer } from '#test/server'
import { useServer } from '#test/use-server'
import { MAX_MONTHLY_BYTES, MAX_PENDING_PACKS, UPLOADS } from './upload-quota'

const server = await useServer({ env: { LOG_LEVEL: 'silent' } })
const author = await server.player()

const ARCHIVE_PART =
	'--x\r\nContent-Disposition: form-data; name="archive"; filename="a.zip"\r\n\r\n'

function openUpload(headers = {}) {
	const upload = request(`${server.url}/packs`, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${author.token}`,
			'content-type': 'multipart/form-data; boundary=x',
			...headers,
		},
	})
	upload.on('error', () => {}).flushHeaders()
	onTestFinished(() => void upload.destroy())
	return upload
}

async function answerTo(upload) {
	const [response] = (await once(upload, 'response')) as [IncomingMessage]
	return { status: response.statusCode, ...((await json(response)) as object) }
}

test('two tries of one upload share one pack, even at the same time', async () => {
	const player = await server.player()
	const before = storedFiles(server).length
	const body = await packForm({ id: randomUUID() })
	const tries = await Promise.all([1, 2].map(() => player.send(sharePack, { body })))
	expect(tries.map(({ status }) => status).sort()).toEqual([200, 201])
	expect(tries[0].body).toEqual(tries[1].body)
	expect((await player.call(listMyPacks)).rows).toMatchObject([{ id: body.get('id') }])
	expect((await author.send(sharePack, { body })).body.code).toBe('pack_id_taken')
	await server.platform.bus.settled()
	expect(storedFiles(server)).toHaveLength(before + 2)
})

test('answers with the songs, and names what it skipped', async () => {
	const archive = await zipOf({ 'P/A/a.sm': smFile({ title: 'A' }), 'P/B/b.sm': 'nonsense' })
	const pack = await pendingPack(author, { archive, description: 'One\nTwo' })
	expect(pack).toMatchObject({
		status: 'pending',
		official: false,
		description: 'One\nTwo',
		songCount: 1,
		songs: [
			{
				title: 'A',
				lengthSec: 32,
				bpmMin: 120,
				charts: [{ gameType: 'pad', noteCount: 64 }],
			},
		],
		skipped: [{ file: 'P/B/b.sm', reason: 'no_charts' }],
	})
})

test('takes the parts in any order, with no cover or description', async () => {
	const body = formOf({ archive: await packZip(), cover: Buffer.alloc(0), title: '夜の街' })
	expect((await author.send(sharePack, { body })).body).toMatchObject({
		title: '夜の街',
		description: '',
		coverUrl: null,
	})
})

test.each([
	['no title', { title: undefined }, 400, 'title'],
	['a blank title', { title: '  ' }, 400, 'title'],
	['a huge description', { description: 'x'.repeat(150_000) }, 400, 'description'],
	['no archive', { archive: undefined }, 400, 'archive'],
	['an empty archive', { archive: Buffer.alloc(0) }, 400, 'archive'],
	['text for an archive', { archive: 'pack.zip' }, 400, 'archive'],
	['a file that is no zip', { archive: Buffer.from('Rar!'.repeat(50)) }, 400, 'archive'],
	['a cover that is no picture', { cover: Buffer.from('hello') }, 400, 'cover'],
	['too large a cover', { cover: Buffer.alloc(MAX_PICTURE_BYTES + 1) }, 413, 'cover'],
	['a stray file', { extra: Buffer.from('x') }, 400, 'extra'],
])('refuses %s and leaves no file', async (_, parts, status, field) => {
	const before = storedFiles(server)
	const outcome = await author.send(sharePack, { body: await packForm(parts) })
	expect([outcome.status, outcome.body.field]).toEqual([status, field])
	expect(storedFiles(server)).toEqual(before)
})

test('refuses a body that is no form', async () => {
	expect((await author.send(sharePack, { body: { title: 'x' } })).body.message).toMatch(
		'multipart',
	)
	const withoutBoundary = openUpload({ 'content-type': 'multipart/form-data' }).end('x')
	expect(await answerTo(withoutBoundary)).toMatchObject({ status: 400, code: 'upload_broken' })
	const cutShort = openUpload().end(`${ARCHIVE_PART}PK`)
	expect(await answerTo(cutShort)).toMatchObject({ status: 400, code: 'upload_broken' })
})

test('refuses by Content-Length before a byte of the body is sent', async () => {
	const upload = openUpload({ 'content-length': MAX_ARCHIVE_BYTES * 1.05 })
	expect(await answerTo(upload)).toMatchObject({ status: 413, field: 'archive' })
})

test('refuses a stream that runs one byte over', { timeout: 60_000 }, async () => {
	const before = storedFiles(server)
	const upload = openUpload()
	const megabytes = Array(MAX_ARCHIVE_BYTES / 1e6).fill(Buffer.alloc(1e6))
	Readable.from([ARCHIVE_PART, ...megabytes, '!\r\n--x--\r\n']).pipe(upload)
	expect(await answerTo(upload)).toMatchObject({ status: 413, field: 'archive' })
	expect(storedFiles(server)).toEqual(before)
})

test('an upload that is cancelled leaves no file', async () => {
	const before = storedFiles(server)
	const upload = openUpload()
	upload.write(ARCHIVE_PART + 'x'.repeat(100_000))
	await expect
		.poll(() => storedFiles(server), { timeout: 10_000 })
		.toHaveLength(before.length + 1)
	upload.destroy()
	await expect.poll(() => storedFiles(server), { timeout: 10_000 }).toEqual(before)
})

test('a disk that takes no archive gives 507, and the cover goes too', async () => {
	await pendingPack(author)
	const before = storedFiles(server)
	const folder = `${server.platform.media.folder}/archives`
	await rename(folder, `${folder}-aside`)
	await writeFile(folder, '')
	const { status, body } = await author.send(sharePack, { body: await packForm() })
	await rm(folder)
	await rename(`${folder}-aside`, folder)
	expect([status, body.code]).toEqual([507, 'storage_failed'])
	expect(storedFiles(server)).toEqual(before)
})

test('quotas bound the packs waiting and the tries in a day', { timeout: 60_000 }, async () => {
	const limited = await TestServer.start({ env: { FLOOD_LIMITS: 'on' } })
	onTestFinished(() => limited.stop())
	const player = await limited.player()
	const share = async (parts = {}) => player.send(sharePack, { body: await packForm(parts) })

	const outcomes = await Promise.all(Array.from({ length: MAX_PENDING_PACKS + 2 }, () => share()))
	const accepted = outcomes.filter(({ status }) => status === 201)
	expect(accepted).toHaveLength(MAX_PENDING_PACKS)
	expect((await share()).body.code).toBe('pack_quota')
	expect(storedFiles(limited)).toHaveLength(MAX_PENDING_PACKS * 2)

	await player.call(withdrawPack, { params: accepted[0]!.body })
	limited.clock.advance(DAY)
	for (let tries = 0; tries < UPLOADS.max; tries++)
		expect((await share({ title: '' })).status).toBe(400)
	expect((await share()).body.code).toBe('too_many_attempts')
	limited.clock.advance(DAY)
	expect((await share()).status).toBe(201)

	const edit = ({ body: params }) =>
		player.send(editPack, { params, body: formOf({ title: 'Again' }) })
	expect((await edit(accepted[0])).body.code, 'a withdrawn pack needs room').toBe('pack_quota')
	expect((await edit(accepted[1])).status, 'a pending pack has its place').toBe(200)
})

test('the monthly quota says when the next pack will fit', { timeout: 60_000 }, async () => {
	const limited = await TestServer.start({ env: { FLOOD_LIMITS: 'on' } })
	onTestFinished(() => limited.stop())
	limited.clock.freeze()
	const player = await limited.player()
	const share = async () => player.send(sharePack, { body: await packForm() })
	for (const part of [0.1, 0.5, 0.5]) {
		const { body } = await share()
		await limited.platform.db
			.update(packs)
			.set({ archiveBytes: part * MAX_MONTHLY_BYTES })
			.where(eq(packs.id, body.id))
		limited.clock.advance(DAY)
	}

	// The first pack's lapse frees too little, so the wait is for the second's.
	const { status, body } = await share()
	expect([status, body.code, body.retryAfter]).toEqual([429, 'pack_quota', (28 * DAY) / SECOND])
	limited.clock.advance(28 * DAY - SECOND)
	expect((await share()).body.retryAfter).toBe(1)
	limited.clock.advance(SECOND)
	expect((await share()).status).toBe(201)
})
