import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import { Refusal } from '#platform/refusal'
import { smFile, zipOf } from '#test/pack-files'
import { readArchive } from './read-archive'
import * as songReader from './read-song'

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

/** A chart file whose tags are each saved in an encoding of their own. */
const mixed = (...tags) =>
	Buffer.concat([
		...tags.map(([tag, encoding]) => iconv.encode(tag, encoding)),
		Buffer.from('#BPMS:0=120;#NOTES:dance-single::Hard:9::\n1000\n;'),
	])

test.each([
	['夜空のダンス', 'shift_jis', 'CP932'],
	['ラストダンスは私に ソ', 'shift_jis', 'CP932'],
	['베토벤 바이러스', 'cp949', 'CP949'],
	['夜空之舞', 'gbk', 'GB18030'],
	['月亮代表我的心', 'big5', 'Big5'],
	['Pokémon – Señor’s', 'windows-1252', 'Windows-1252'],
])('reads the title %s in %s, and says that it guessed', async (title, saved, encoding) => {
	const pack = await read(zipOf({ 'S/a.sm': mixed([`#TITLE:${title};`, saved]) }))
	expect(pack).toMatchObject({
		songs: [{ title }],
		guessedEncodings: [{ file: 'S/a.sm', encoding, title }],
	})
})

test.each([
	['an escaped semicolon', '#TITLE:Gate\\;夜空のダンス;', 'Gate;夜空のダンス'],
	['a line break', '#TITLE:\r\n夜空のダンス;', '夜空のダンス'],
])('reads a title in a legacy encoding that goes on after %s', async (_, tag, title) => {
	const pack = await read(zipOf({ 'a.sm': mixed([tag, 'shift_jis']) }))
	expect(pack).toMatchObject({ songs: [{ title }], guessedEncodings: [{ title }] })
})

test.each([
	['a credit', ['#CREDIT:Andr\u00e9;', 'windows-1252'], 0],
	['a comment', [' // caf\u00e9\n', 'windows-1252'], 0],
	['a credit that ends in a false backslash', ['#CREDIT:表;', 'shift_jis'], 0],
	['the artist', ['#ARTIST:Björk;', 'windows-1252'], 1],
])('a legacy encoding in %s spoils no other tag', async (_, tag, guesses) => {
	const pack = await read(zipOf({ 'a.sm': mixed(['\ufeff#TITLE:夜空;', 'utf8'], tag) }))
	expect(pack.songs).toMatchObject([{ title: '夜空', bpmMax: 120 }])
	expect(pack.guessedEncodings).toHaveLength(guesses)
})

test("says so when a blank title falls back on a name in the zip's code page", async () => {
	const zip = respelled(zipOf({ 'QQQQ/a.sm': titled('') }), 'QQQQ', '\x96\xe9\x8b\xf3')
	expect((await read(zip)).guessedEncodings).toMatchObject([{ encoding: 'CP437' }])
})

test('a large file reads like a small one, but not in the thread that serves requests', async () => {
	const files = { 'A/a.sm': mixed(['#TITLE:夜空のダンス;', 'shift_jis']), 'B/b.sm': '#TITLE:B;' }
	const { songs, skipped, guessedEncodings } = await read(zipOf(files))
	const padded = Object.entries(files).map(([name, content]) => [
		name,
		Buffer.concat([Buffer.from(content), Buffer.alloc(1_000_000, '\n')]),
	])
	const readHere = vi.spyOn(songReader, 'readSong')
	onTestFinished(() => readHere.mockRestore())

	const large = await read(zipOf({ ...Object.fromEntries(padded), 'C/c.sm': titled('C') }))
	expect(large).toMatchObject({ songs: [...songs, { title: 'C' }], skipped, guessedEncodings })
	expect([skipped.length, guessedEncodings.length]).toEqual([1, 1])
	expect(readHere.mock.calls.map(([{ name }]) => name)).toEqual(['C/c.sm'])
})
