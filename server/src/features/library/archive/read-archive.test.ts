import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { Refusal } from '#platform/refusal'
import { smFile, zipOf } from '#test/pack-files'
import { readArchive } from './read-archive'

const folder = await mkdtemp(join(tmpdir(), 'archives-'))
afterAll(() => rm(folder, { recursive: true }))

async function read(zip) {
	await writeFile(join(folder, 'pack.zip'), await zip)
	return readArchive(join(folder, 'pack.zip'))
}

const titled = (title) => smFile({ title })
const titlesIn = async (zip) => (await read(zip)).songs.map(({ title }) => title)

/** Swaps bytes for others of the same length, to make names that no library would write. */
const respelled = async (zip, from, to) =>
	Buffer.from((await zip).toString('latin1').replaceAll(from, to), 'latin1')

/** Changes the first entry of the zip's index. */
async function reindexed(files, change) {
	const zip = await zipOf(files)
	change(zip.subarray(zip.indexOf('PK\x01\x02')))
	return zip
}

test.each([
	['no folders', { 'b.sm': titled('B'), 'a.ssc': titled('A') }, ['A', 'B']],
	[
		'no song folders',
		{
			'P/a.ssc': titled('A'),
			'P/a.sm': titled('Old'),
			'P/b.sm': titled('B'),
			'P/c.sm': titled('C'),
		},
		['A', 'B', 'C'],
	],
	[
		'extra levels and upper case',
		{ 'x/y/z/10/A.SM': titled('Ten'), 'x/y/z/9/A.Ssc': titled('Nine') },
		['Nine', 'Ten'],
	],
	['.sm beside .ssc', { 'S/old.sm': titled('Old'), 'S/new.ssc': titled('New') }, ['New']],
	['two of a kind in a folder', { 'S/a.sm': titled('A'), 'S/b.sm': titled('B') }, ['A', 'B']],
	['blank titles', { 'P/Folder/file.sm': titled(' '), 'Top.sm': titled('') }, ['Top', 'Folder']],
	[
		'what a Mac adds',
		{ 'S/a.sm': titled('A'), 'S/._a.ssc': 'x', '__MACOSX/S/b.sm': titled('B') },
		['A'],
	],
	['backups', { 'S/a.sm': titled('A'), 'S/a.sm.old': titled('Old'), 'S/a.ogg': 'x' }, ['A']],
	[
		'control characters and long titles',
		{ 'a.sm': titled('A\0B'), 'b.sm': titled('😀'.repeat(300)) },
		['A B', '😀'.repeat(200)],
	],
])('reads a pack with %s', async (_, files, titles) => {
	const { songs, skipped } = await read(zipOf(files))
	expect([songs.map(({ title }) => title), skipped]).toEqual([titles, []])
})

test.each([
	['backslashes', 'P\\Cafe\\a.sm', 'Cafe'],
	['a DOS code page', 'P/Caf\x82/a.sm', 'Café'],
	['a way out of the folder', '../../x/a.sm', 'x'],
	['a drive', 'C:\\Songs\\a.sm', 'Songs'],
	["a Mac's decomposed UTF-8", 'Cafe\xcc\x81/a.sm', 'Café'],
])('reads entry names with %s', async (_, name, title) => {
	const standIn = 'Q'.repeat(name.length)
	expect(await titlesIn(respelled(zipOf({ [standIn]: titled('') }), standIn, name))).toEqual([
		title,
	])
})

test('sorts charts into game types, and drops lights and empty ones', async () => {
	const chart = (type, meter, row = '1000') => `#NOTES:${type}::Easy:${meter}::${row};`
	const charts = [
		chart('Pump-single', 0),
		chart('lights-cabinet', 1),
		chart('kb7-single', 31),
		chart('dance-single', 5, '00M0'),
	]
	const { songs } = await read(zipOf({ 'a.sm': `#BPMS:0=100;${charts.join('')}` }))
	expect(songs[0]?.charts).toMatchObject([
		{ gameType: 'pad', difficulty: 1, clampedFrom: 0 },
		{ gameType: 'keyboard', difficulty: 30, clampedFrom: 31 },
	])
})

test('skips unreadable songs by name, and falls back from a broken .ssc', async () => {
	const files = {
		'A/crc.sm': titled('A'),
		'B/b.ssc': '',
		'B/b.sm': titled('B'),
		'C/big.sm': titled('C').padEnd(8_000_001),
		'D/still.sm': smFile({ bpm: 0 }),
		'E/slow.sm': smFile({ bpm: 0.001 }),
	}
	const { songs, skipped } = await read(reindexed(files, (entry) => entry.writeUInt32LE(1, 16)))
	expect(songs.map(({ title }) => title)).toEqual(['B'])
	expect(Object.fromEntries(skipped.map(({ file, reason }) => [file, reason]))).toEqual({
		'A/crc.sm': 'damaged',
		'B/b.ssc': 'no_charts',
		'C/big.sm': 'too_large',
		'D/still.sm': 'no_tempo',
		'E/slow.sm': 'too_long',
	})
})

const song = { 'a.sm': smFile() }
const manyFiles = (count, name) =>
	Object.fromEntries(Array.from({ length: count }, (_, n) => [n + name, '']))

test.each([
	['not_a_zip', /not a zip/, async () => (await zipOf(song)).subarray(0, -30)],
	['no_playable_chart', /no \.sm or \.ssc/, () => zipOf({ 'a.dwi': 'x' })],
	['no_playable_chart', /a\.sm: .*BPMS/, () => zipOf({ 'a.sm': smFile({ bpm: 0 }) })],
	['zip_encrypted', /password/, () => reindexed(song, (entry) => entry.writeUInt16LE(1, 8))],
	['zip_encrypted', /password/, () => reindexed(song, (entry) => entry.writeUInt16LE(0x41, 8))],
	['zip_compression', /LZMA/, () => reindexed(song, (entry) => entry.writeUInt16LE(14, 10))],
	[
		'zip_too_big',
		/MB of chart files/,
		() => reindexed(song, (entry) => entry.writeUInt32LE(2e8, 24)),
	],
	[
		'zip_too_big',
		/1,000 MB/,
		() => reindexed({ 'a.wav': 'x', ...song }, (entry) => entry.writeUInt32LE(4e9, 24)),
	],
	['zip_too_big', /2,000 chart files/, () => zipOf(manyFiles(2001, '.sm'), { compress: false })],
	[
		'zip_too_big',
		/20,000 files/,
		async () => {
			const zip = await zipOf(song)
			zip.writeUInt16LE(20_001, zip.length - 12)
			return zip
		},
	],
	[
		'no_playable_chart',
		/damaged/,
		() => reindexed({ 'a.sm': Buffer.alloc(2e7) }, (entry) => entry.writeUInt32LE(100, 24)),
	],
])('refuses with %s: %s', async (code, message, makeZip) => {
	await expect(read(makeZip())).rejects.toMatchObject({
		status: 400,
		code,
		message: expect.stringMatching(message),
	})
})

test('a mangled zip gives songs or a refusal', async () => {
	const zip = await zipOf({ 'P/A/a.sm': titled('A'), 'P/B/b.ssc': titled('B'), 'P/B/b.ogg': 'x' })
	const damage = fc.array(fc.tuple(fc.nat(zip.length - 1), fc.nat(255)), {
		minLength: 1,
		maxLength: 6,
	})
	const property = fc.asyncProperty(damage, async (changes) => {
		const mangled = Buffer.from(zip)
		for (const [position, byte] of changes) mangled[position] = byte
		await titlesIn(mangled).then(
			(titles) => expect(['A', 'B', 'A,B']).toContain(titles.toSorted().join()),
			(error) => expect(error).toBeInstanceOf(Refusal),
		)
	})
	await fc.assert(property, { seed: 1, numRuns: 300 })
})
