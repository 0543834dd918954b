import { createOfficialPack } from '@rhythm/core/contract/library'
import { readSimfile } from '@rhythm/core/simfile/simfile'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import { expect, test } from 'vitest'
import { smFile } from '#test/pack-files'
import { decodeSimfile } from './decode-simfile'
import { toSong } from './to-song'

const read = (text) => readSimfile(decodeSimfile(Buffer.from(text)).text)
const sm = (notes, header = '') => `#BPMS:0=60;${header}#NOTES:dance-single::Hard:9::\n${notes};`
const ssc = (chartTags, header = '#VERSION:0.83;') =>
	`${header}#OFFSET:-1;#BPMS:0=60;#STOPS:1=10;#NOTEDATA:;#STEPSTYPE:pump-single;#METER:4;${chartTags}#NOTES:\n00000\n,10000\n;`

/** One note, on beat 4. */
const BEAT_FOUR = '0000\n,\n1000\n'

test.each([
	['an offset', '#OFFSET:-1.5;', 5.5],
	['tempo changes out of order', '#BPMS:2=120,0=60,9=1;', 3],
	['a tempo of zero', '#BPMS:0=60,2=0;', 4],
	['a negative tempo', '#BPMS:0=60,1=-60,2=60;', 2],
	['stops before and on the note', '#STOPS:1=0.5,4=9;', 4.5],
	['stops under their old name', '#FREEZES:1=0.5;', 4.5],
	['a delay on the note', '#DELAYS:4.001=2,5=9;', 6],
	['overlapping warps', '#WARPS:1=1.5,2=1;', 2],
	['a tempo change and a stop inside a warp', '#BPMS:0=60,2=120;#WARPS:1=2;#STOPS:2=1;', 2.5],
	['a note inside a warp', '#WARPS:3=5;', 3],
])('times %s', (_, header, seconds) => {
	expect(read(sm(BEAT_FOUR, header)).lengthSec).toBeCloseTo(seconds)
})

test.each([
	["its song's timing", ssc('#BPMS:;'), 15],
	['its own timing', ssc('#OFFSET:0;#BPMS:0=120;'), 2],
	["its song's offset and tempo with its own stops", ssc('#STOPS:1=2;'), 7],
	["its song's timing in an old version", ssc('#BPMS:0=120;', '#VERSION:0.59;'), 15],
])('an .ssc chart takes %s', (_, text, seconds) => {
	expect(read(text).lengthSec).toBeCloseTo(seconds)
})

test.each([
	['a jump once', '1001\n0000', 1, 0],
	['heads and lifts, and lasts to a tail', '2000\n040L\n00L0\n3300', 3, 3],
	['no mines, fakes, keysounds or unknown symbols', '1000\nM000\n0FK0\nX?z0', 1, 0],
	['nothing in brackets', '1[12]000\n0K[1]00\nA{2x,tipsy:1.4}000\n0<4>000', 1, 0],
	['each player apart', '1000\n,\n1000\n&\n1000\n0100', 4, 4],
	['past comments and blank lines', '0000 // 1, 2; #\n\n  \n1000,0000', 1, 2],
])('counts %s', (_, notes, noteCount, lengthSec) => {
	expect(read(sm(notes))).toMatchObject({ lengthSec, charts: [{ noteCount }] })
})

test.each([
	['#DISPLAYBPM:150.5;', 151, 151],
	['#DISPLAYBPM:200:100;', 100, 200],
	['#DISPLAYBPM:*;#BPMS:0=90.4,1=-500,2=180;', 90, 180],
	['#DISPLAYBPM:;', 60, 60],
	['#BPMS:0=120,1=100000000,2=140;', 120, 140],
])('takes the BPM range from %s', (header, bpmMin, bpmMax) => {
	expect(read(sm(BEAT_FOUR, header))).toMatchObject({ bpmMin, bpmMax })
})

test.each([
	['#title: Re\\:Mix \\\\ \\; ;', 'Re:Mix \\ ;'],
	['#TITLE:#1 with a: colon;', '#1 with a: colon'],
	['#TITLE:No semicolon\r\n  #ARTIST:x;', 'No semicolon'],
	['stray: text; #TITLE:Kept; // #TITLE:Not this;\n', 'Kept'],
])('reads the title in %j', (header, title) => {
	expect(read(sm(BEAT_FOUR, header)).title).toBe(title)
})

test.each([
	["its song's", '', 100, 100],
	['its own tempos', '#BPMS:0=180,2=90;', 90, 180],
	['its own displayed range', '#BPMS:0=180;#DISPLAYBPM:170:175;', 170, 175],
	["its song's, with only stops of its own", '#STOPS:1=2;', 100, 100],
	['its own, less a warp', '#BPMS:0=180,1=100000000,2=180;', 180, 180],
])("a chart's BPM range is %s", (_, tags, bpmMin, bpmMax) => {
	expect(read(ssc(tags, '#DISPLAYBPM:100;'))).toMatchObject({
		bpmMax: 100,
		charts: [{ bpmMin, bpmMax }],
	})
})

test('edits that would share a name are told apart', () => {
	const edit = (meter, description) =>
		`#NOTES:dance-single:${description}:Edit:${meter}::\n1000\n;`
	const edits = [edit(5, 'Left'), edit(5, 'Right'), edit(6, 'Alone'), edit(7, 'A'), edit(7, 'A')]
	const { charts } = toSong(read(`#BPMS:0=60;${edits.join('')}`), [])
	expect(charts.map(({ variant }) => variant)).toEqual(['Left', 'Right', null, '#1', '#2'])
})

const TEXT = smFile({ title: 'Déjà vu – Señor’s' })

test.each([
	['a BOM', Buffer.from(`\ufeff${TEXT}`)],
	['CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
	['CR', Buffer.from(TEXT.replaceAll('\n', '\r'))],
	['Windows-1252', iconv.encode(TEXT, 'windows-1252')],
	['UTF-16', iconv.encode(TEXT, 'utf16')],
	['no semicolons', Buffer.from(TEXT.replaceAll(';', ''))],
])('a file with %s reads like a clean one', (_, bytes) => {
	expect(readSimfile(decodeSimfile(bytes).text)).toEqual({
		...read(TEXT),
		title: 'Déjà vu – Señor’s',
	})
})

test.each([':', '#NOTEDATA:;', '\n#', '1=1,'])('a flood of %j is refused', (unit) => {
	expect(() => read(`#BPMS:0=60;#STOPS:${unit.repeat(400_000)}`)).toThrow(Unreadable)
})

test('a flood of measures is refused', () => {
	expect(() => read(sm(`1000${','.repeat(200_000)}`))).toThrow(Unreadable)
})

test('mangled input gives a song that the library can hold, or a clear refusal', () => {
	const samples = [
		smFile({ measures: 2, meters: [1, 40] }),
		ssc('#BPMS:0=90,2=-90;#WARPS:1=2;#DELAYS:3=1;'),
	]
	const insert = fc.oneof(
		fc.constantFrom(
			...'#:;,&=\\[{\n\0-.',
			'//',
			'1e308',
			'1e-320',
			'Infinity',
			'9'.repeat(400),
			'#NOTEDATA:;',
			'#NOTES:',
			'#DISPLAYBPM:',
			'#OFFSET:',
		),
		fc.string({ unit: 'binary', maxLength: 8 }),
	)
	const splices = fc.array(fc.tuple(fc.nat(250), fc.nat(6), insert), {
		minLength: 1,
		maxLength: 8,
	})
	const outcomes = { read: 0, refused: 0 }
	const property = fc.property(fc.constantFrom(...samples), splices, (sample, changes) => {
		const text = changes.reduce(
			(all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
			sample,
		)
		try {
			createOfficialPack.body.parse({ title: 'Pack', songs: [toSong(read(text), [])] })
			outcomes.read++
		} catch (error) {
			if (!(error instanceof Unreadable)) throw error
			outcomes.refused++
		}
	})
	fc.assert(property, { seed: 1, numRuns: 5000 })
	expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(500)
})
