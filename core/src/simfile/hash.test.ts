import { createHash } from 'node:crypto'
import { expect, onTestFinished, test, vi } from 'vitest'
import * as hash from './hash'
import { readSimfile } from './simfile'

const hashOf = (notes, bpms = '0=120') =>
	readSimfile(`#BPMS:${bpms};#NOTES:dance-single::Hard:9::\n${notes};`).charts[0]?.hash
const sha1 = (text) => createHash('sha1').update(text).digest('hex').slice(0, 16)

test.each([
	['rows and commas, a line each', '1000\n0100\n,\n0010', '1000\n0100\n,\n0010'],
	['no comments, blanks or CRs', ' 1000 // a, b\r\n\r\n\t0100\r, // 2\n', '1000\n0100\n,'],
	['a measure halved twice', '1000\n0000\n0000\n0000\n,\n0000\n0000', '1000\n,\n0000'],
	['a measure halved to three rows', '1000\n0000\n0000\n0000\n0001\n0000', '1000\n0000\n0001'],
	['a mine on an odd row', '1000\n00M0', '1000\n00M0'],
	['an empty measure', '1000,,0100', '1000\n,\n,\n0100'],
])('hashes %s', (_, notes, hashed) => {
	expect(hashOf(notes)).toBe(sha1(`${hashed}0.000=120.000`))
})

test('hashes tempos in file order, rounded half up to three decimals', () => {
	expect(hashOf('1000', '8.0625=-90,\n0=133.33333,')).toBe(
		sha1('10008.063=-90.000,0.000=133.333'),
	)
})

test("an .ssc chart's own tempos replace its song's, and nothing else in the file counts", () => {
	const chart = (tags) => `#NOTEDATA:;#STEPSTYPE:Dance-Single;${tags}#NOTES:\n1000\n;`
	const { charts } = readSimfile(
		`#TITLE:Other;#OFFSET:3;#BPMS:0=120;${chart('#DIFFICULTY:Easy;#METER:2;')}${chart('#BPMS:0=180;')}`,
	)
	expect(charts).toMatchObject([
		{ hash: hashOf('1000'), style: 'dance-single', name: 'Easy' },
		{ hash: hashOf('1000', '0=180') },
	])
})

test("a song's tempos are worked out once, however many charts share them", () => {
	const plainBpms = vi.spyOn(hash, 'plainBpms')
	onTestFinished(() => plainBpms.mockRestore())
	const { charts } = readSimfile(
		`#BPMS:0=120;${'#NOTES:dance-single::Hard:9::1000;'.repeat(200)}`,
	)
	expect(plainBpms).toHaveBeenCalledOnce()
	expect(charts.at(-1)?.hash).toBe(hashOf('1000'))
})
