import { isUtf8 } from 'node:buffer'
import iconv from 'iconv-lite'

/** A text file as editors save one, without its BOM. A charset guesser would stall on a large one. */
export function decodeText(bytes: Buffer): string {
	const isUtf16 = /^(fffe|feff)/.test(bytes.toString('hex', 0, 2))
	return iconv.decode(bytes, isUtf16 ? 'utf16' : isUtf8(bytes) ? 'utf8' : 'windows-1252')
}
