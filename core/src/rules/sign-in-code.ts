export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const CODE_LENGTH = 8

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)
// A pattern, because React Native's URL class misreads custom schemes.
const SIGN_IN_URI = /^rhythmgame:\/\/signin\/?\?(?:[^#]*&)?c=([^&#]*)/i

/** Forgives case, spaces, dashes and the full-width letters of a Japanese keyboard. */
export function tidyCode(typed: string): string {
	return typed
		.normalize('NFKC')
		.replace(/[\s\p{Pd}\u2212\u30FC]/gu, '')
		.toUpperCase()
}

export function isCode(text: string): boolean {
	return CODE.test(text)
}

export function signInUri(code: string): string {
	return `rhythmgame://signin?c=${code}`
}

/** The code in a scanned QR payload or a link, or null if it is not a game sign-in. */
export function codeInUri(payload: string): string | null {
	const code = tidyCode(SIGN_IN_URI.exec(payload.trim())?.[1] ?? '')
	return isCode(code) ? code : null
}
