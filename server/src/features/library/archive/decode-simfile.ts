import { isUtf8 } from 'node:buffer'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import { decodeText, detectEncoding } from '#platform/decode-text'

/** Enough of a file for the detector to tell UTF-16, which takes it seconds on a whole large one. */
const OPENING_BYTES = 64
const MAX_GUESSED_BYTES = 2000
const MAX_GUESSES = 12
const MAX_FOREIGN_PIECES = 50_000

/** A tag or a line that is not all ASCII. No encoding uses `;` or a line break inside a character. */
const FOREIGN_PIECE = /(?<![^;\r\n])[^;\r\n\x80-\xff]*[\x80-\xff][^;\r\n]*/g
const NAME_TAG = /#(?:TITLE|SUBTITLE|ARTIST)(?:TRANSLIT)?:/i
/** The second byte of a Shift-JIS character may be a backslash, which would escape the tag's end. */
const FALSE_ESCAPE = /(?<=[\x80-\xff])\\/g

export interface DecodedSimfile {
	text: string
	/** The encodings that were guessed for the song's title, subtitle and artist. */
	guesses: string[]
}

/**
 * Old chart files were edited in several programs, so their tags need not share an encoding. Each
 * is decoded by itself, and only those that name the song are worth a guess.
 */
export function decodeSimfile(bytes: Buffer): DecodedSimfile {
	if (isUtf8(bytes)) return { text: decodeText(bytes, 'utf-8'), guesses: [] }
	if (detectEncoding(bytes.subarray(0, OPENING_BYTES)) === 'UTF-16')
		return { text: decodeText(bytes, 'utf-16'), guesses: [] }

	const guesses: string[] = []
	let pieces = 0
	const text = bytes.toString('latin1').replace(FOREIGN_PIECE, (piece) => {
		if (++pieces > MAX_FOREIGN_PIECES) throw new Unreadable('too_large')
		const pieceBytes = Buffer.from(piece, 'latin1')
		if (isUtf8(pieceBytes)) return pieceBytes.toString()
		const start = piece.search(NAME_TAG)
		if (start < 0) return piece.replace(FALSE_ESCAPE, '')
		const tag = pieceBytes.subarray(start, start + MAX_GUESSED_BYTES)
		const encoding = detectEncoding(tag)
		if (guesses.push(encoding) > MAX_GUESSES) throw new Unreadable('too_large')
		return piece.slice(0, start) + decodeText(tag, encoding)
	})
	return { text, guesses: [...new Set(guesses)] }
}
