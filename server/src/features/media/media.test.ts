import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sharePack } from '@rhythm/core/contract/pack-sharing'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { DAY, HOUR } from '#platform/clock'
import { coverPng, packForm } from '#test/pack-files'
import { pendingPack, publishedPack, storedFiles } from '#test/packs'
import { useServer } from '#test/use-server'

const server = await useServer()
const author = await server.player()

const blank = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: 'white' } })

test('a cover is served upright and resized, without its metadata', async () => {
	const cover = await blank(200, 200)
		.composite([{ input: await coverPng('black'), gravity: 'northwest' }])
		.withMetadata({ orientation: 3 })
		.withExifMerge({ IFD0: { Artist: 'A real name' } })
		.jpeg()
		.toBuffer()
	const response = await fetch(
		server.url + (await publishedPack(author, await server.moderator(), { cover })).coverUrl,
	)
	expect(response.headers.get('content-type')).toBe('image/jpeg')
	const served = sharp(await response.arrayBuffer())
	const { width, height, exif } = await served.metadata()
	expect([width, height, exif]).toEqual([720, 720, undefined])
	const pixels = await served.raw().toBuffer()
	expect([pixels[0], pixels.at(-1)]).toEqual([255, 0])
})

test.each([
	[
		'not_a_picture',
		() => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
	],
	['not_a_picture', async () => (await blank(900, 900).jpeg().toBuffer()).subarray(0, 900)],
	[
		'picture_too_large',
		async () => {
			const jpeg = await blank(8, 8).jpeg().toBuffer()
			const sizeAt = jpeg.indexOf('ffc0', 0, 'hex') + 5
			return jpeg.fill('7000', sizeAt, sizeAt + 4, 'hex')
		},
	],
])('a bad cover is refused as %s', async (code, makeCover) => {
	const body = await packForm({ cover: await makeCover() })
	expect((await author.send(sharePack, { body })).body).toMatchObject({ code, field: 'cover' })
})

test('serves no archive and no file that nothing names', async () => {
	await pendingPack(author)
	await writeFile(join(server.platform.media.folder, 'covers/stray.jpg'), 'x')
	const archive = storedFiles(server).find((name) => name.endsWith('.zip'))
	for (const path of [
		archive,
		`covers/..%2F${encodeURIComponent(archive!)}`,
		'covers/stray.jpg',
		'covers/%00.jpg',
	])
		expect((await fetch(`${server.url}/media/${path}`)).status).toBe(404)
})

test('sweeps only stray files, and only once no upload can own them', async () => {
	await pendingPack(author)
	await writeFile(join(server.platform.media.folder, 'archives/stray.zip'), 'x')
	const before = storedFiles(server)
	await server.passTime(HOUR)
	expect(storedFiles(server)).toEqual(before)
	await server.passTime(2 * DAY)
	expect(storedFiles(server)).toEqual(before.filter((name) => !name.includes('stray')))
})

test('OpenAPI gives a download its own media type', async () => {
	const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
	expect(paths['/packs/{id}/archive'].get.responses[200].content).toHaveProperty([
		'application/zip',
	])
})
