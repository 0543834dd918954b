import { createCipheriv, createDecipheriv } from 'node:crypto'
import { invalidInput } from '#platform/refusal'

/** A place in a list's order, which stays put when its player moves on. */
export interface Position {
	shortfall: number
	reachedAt: string
	playerId: string
}

export interface Cursor extends Position {
	side: 'before' | 'after'
}

// AES key wrap (RFC 3394) is authenticated, and gives the same page the same cursors.
const CIPHER = 'id-aes128-wrap'
const IV = Buffer.alloc(8, 0xa6)

/** A cursor is encrypted because it holds the time of a play, which the viewer may not see. */
export function sealCursor(
	key: Buffer,
	side: Cursor['side'],
	{ shortfall, reachedAt, playerId }: Position,
): string {
	const bytes = Buffer.alloc(32)
	bytes.writeInt32BE(Number(side === 'after'), 0)
	bytes.writeInt32BE(shortfall, 4)
	bytes.writeDoubleBE(Date.parse(reachedAt), 8)
	bytes.write(playerId.replaceAll('-', ''), 16, 'hex')
	return createCipheriv(CIPHER, key, IV).update(bytes).toString('base64url')
}

export function openCursor(key: Buffer, sealed: string): Cursor {
	try {
		const bytes = createDecipheriv(CIPHER, key, IV).update(sealed, 'base64url')
		return {
			side: bytes.readInt32BE(0) ? 'after' : 'before',
			shortfall: bytes.readInt32BE(4),
			reachedAt: new Date(bytes.readDoubleBE(8)).toISOString(),
			playerId: bytes.toString('hex', 16),
		}
	} catch {
		throw invalidInput('cursor', 'Send back a cursor that this list gave you.')
	}
}
