import { hash, randomBytes, timingSafeEqual } from 'node:crypto'

/** The prefix says which table to look in, so a check is one query. */
export const TOKEN_PREFIXES = { session: 'rs_', device: 'rd_', play: 'rp_' } as const

export function randomSecret(): string {
	return randomBytes(32).toString('base64url')
}

export function digest(secret: string): string {
	return hash('sha256', secret, 'base64url')
}

export function mintToken(kind: keyof typeof TOKEN_PREFIXES): { token: string; tokenHash: string } {
	const token = TOKEN_PREFIXES[kind] + randomSecret()
	return { token, tokenHash: digest(token) }
}

export function isSameSecret(given: string, expected: string): boolean {
	return timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)))
}
