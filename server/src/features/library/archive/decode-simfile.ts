import { isUtf8 } from 'node:buffer'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import { decodeText, detectEncoding } from '#platform/decode-text'

/** Enough of a file for the detector to tell UTF-16, which takes it seconds on a whole large one. */
const OPENING_BYTES = 64
const MAX_GUESSED_BYTES = 2000
const MAX_NAME_BYTES = 400
const MAX_GUESSES = 12
const MAX_FOREIGN_PIECES = 50_000

/** A tag or a line that is not all ASCII. No encoding uses `;` or a line break inside a character. */
const FOREIGN_PIECE = /(?<![^;\r\n])[^;\r\n\x80-\xff]*[\x80-\xff][^;\r\n]*/g
const NAME_TAG = /#(?:TITLE|SUBTITLE|ARTIST)(?:TRANSLIT)?:/i
/** Text that ends inside a name's tag, which goes on after a line break or an escaped `;`. */
const OPEN_NAME_TAG = new RegExp(String.raw`${NAME_TAG.source}(?:\\;|[^;#])*$`, 'i')
/** The second byte of a Shift-JIS character may be a backslash, which would escape the tag's end. */
const FALSE_ESCAPE = /(?<=[\x80-\xff])\\/g

export interface DecodedSimfile {
	text: string
	/** The encodings that were guessed for the song's title, subtitle and artist. */
	guesses: string[]
}

/** Where in this piece of `text` a name begins, or -1 if it holds none. */
function startOfName(text: string, piece: string, offset: number): number {
	if (piece.includes('#')) return piece.search(NAME_TAG)
	return OPEN_NAME_TAG.test(text.slice(Math.max(0, offset - MAX_NAME_BYTES), offset)) ? 0 : -1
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
	const undecoded = bytes.toString('latin1')
	const text = undecoded.replace(FOREIGN_PIECE, (piece, offset: number) => {
		if (++pieces > MAX_FOREIGN_PIECES) throw new Unreadable('too_large')
		const pieceBytes = Buffer.from(piece, 'latin1')
		if (isUtf8(pieceBytes)) return pieceBytes.toString()
		const start = startOfName(undecoded, piece, offset)
		if (start < 0) return piece.replace(FALSE_ESCAPE, '')
		const tag = pieceBytes.subarray(start, start + MAX_GUESSED_BYTES)
		const encoding = detectEncoding(tag)
		if (guesses.push(encoding) > MAX_GUESSES) throw new Unreadable('too_large')
		return piece.slice(0, start) + decodeText(tag, encoding)
	})
	return { text, guesses: [...new Set(guesses)] }
}
