import { sha1 } from '@noble/hashes/legacy.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

const HASH_DIGITS = 16
const EMPTY_ROW = /^0+$/

/** Drops every second row for as long as those are all empty, which moves no note. */
function shortestMeasure(rows: string[]): string[] {
	const canHalve =
		rows.length > 0 &&
		rows.length % 2 === 0 &&
		rows.every((row, index) => index % 2 === 0 || EMPTY_ROW.test(row))
	return canHalve ? shortestMeasure(rows.filter((_, index) => index % 2 === 0)) : rows
}

function plainNotes(notes: string): string {
	return notes
		.replace(/[^\S\r\n]+/g, '')
		.split(',')
		.map((measure) => shortestMeasure(measure.match(/[^\r\n]+/g) ?? []).join('\n'))
		.flatMap((measure, index) => (index === 0 ? [measure] : [',', measure]))
		.filter((lines) => lines !== '')
		.join('\n')
}

function threeDecimals(value: number): string {
	return (Math.floor(value * 1000 + 0.5) / 1000).toFixed(3)
}

/** The text of a `#BPMS` tag, as the hash takes it. */
export function plainBpms(bpms: string): string {
	return bpms
		.split(',')
		.map((pair) => pair.split('=', 2).map(parseFloat))
		.filter((pair) => pair.length === 2 && pair.every(Number.isFinite))
		.map((pair) => pair.map(threeDecimals).join('='))
		.join(',')
}

/**
 * The hash by which StepMania players' tools know a chart (GrooveStats version 3). It takes the text
 * of the chart's notes without comments, ignoring how they are laid out, and its `plainBpms`.
 */
export function chartHash(notes: string, bpms: string): string {
	const digest = sha1(utf8ToBytes(plainNotes(notes) + bpms))
	return bytesToHex(digest).slice(0, HASH_DIGITS)
}
