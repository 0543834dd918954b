import iconv from 'iconv-lite'
import { detect } from 'jschardet'

/** Given every encoding there is, the detector takes short Western titles for something else. */
const ENCODINGS = ['utf-8', 'utf-16', 'cp1252', 'cp932', 'cp949', 'gb18030', 'big5hkscs']

export function detectEncoding(bytes: Buffer): string {
	return detect(bytes, { detectEncodings: ENCODINGS }).encoding ?? 'Windows-1252'
}

/** Text as editors save it, without its BOM. */
export function decodeText(bytes: Buffer, encoding = detectEncoding(bytes)): string {
	return iconv.decode(bytes, encoding)
}
