import {
	approveSignInCode,
	denySignInCode,
	getSignInCode,
	listGameSessions,
	withdrawApproval,
	type SignInCode,
} from '@rhythm/core/contract/game-sign-in'
import { call } from '@/api/client'
import { ApiError, hasStatus, isTransient } from '@/api/errors'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export type Decision = 'approve' | 'deny'

interface DecidedCode {
	code: string
	decision: Decision
}

// Arcades have weak signal: give up on a silent request early, and ask again.
const CALL_OPTIONS = { timeout: 10_000 }
const RETRIES = 2
const GONE = 410
/** A running game asks for its code's outcome every second. */
const CLAIM_PATIENCE_MS = 12_000
const CLAIM_POLL_MS = 500

export function isDeadCode(error: unknown): boolean {
	return hasStatus(error, GONE)
}

/** The server still shows a used code to the player who approved or denied it. */
function readCode(code: string): Promise<SignInCode> {
	return call(getSignInCode, { params: { code } }, CALL_OPTIONS)
}

async function lookUp(code: string): Promise<SignInCode> {
	const found = await readCode(code)
	if (found.status === 'pending') return found
	throw new ApiError(GONE, { code: 'code_invalid', message: `The code is ${found.status}.` })
}

async function sendDecision({ code, decision }: DecidedCode): Promise<SignInCode> {
	const route = decision === 'approve' ? approveSignInCode : denySignInCode
	try {
		return await call(route, { params: { code } }, CALL_OPTIONS)
	} catch (error) {
		if (!isTransient(error) && !isDeadCode(error)) throw error
		// This request or an earlier one may have arrived, with only its answer lost.
		const found = await readCode(code)
		if (found.status === 'pending') throw error
		return found
	}
}

async function awaitClaim(approved: SignInCode): Promise<SignInCode> {
	const deadline = Date.now() + CLAIM_PATIENCE_MS
	let found = approved
	while (found.status === 'approved' && Date.now() < deadline) {
		await new Promise<void>((resolve) => setTimeout(resolve, CLAIM_POLL_MS))
		found = await readCode(found.code)
	}
	return found
}

/** Ends only once the code can change no more, so that what the player is told stays true. */
async function decide(input: DecidedCode): Promise<SignInCode> {
	const { code, decision } = input
	let found = await sendDecision(input)
	if (decision === 'approve') found = await awaitClaim(found)
	if (found.status === 'approved') {
		found = await call(withdrawApproval, { params: { code } }, CALL_OPTIONS)
	}
	if (decision === 'approve' && found.status === 'expired') {
		throw new ApiError(GONE, { code: 'game_silent', message: 'The game did not respond.' })
	}
	return found
}

/** A write, because each look-up spends one of the player's attempts and is never cached. */
export const lookUpCode = defineWrite({
	label: () => i18n.t('scan.title'),
	send: lookUp,
	retries: RETRIES,
})

export const decideCode = defineWrite({
	label: ({ decision }: DecidedCode) => i18n.t(`scan.${decision}`),
	send: decide,
	retries: RETRIES,
	refreshes: [listGameSessions],
	onDone({ status, device }) {
		if (status !== 'consumed') showToast('info', i18n.t('scan.denied'))
		else showToast('success', i18n.t('scan.approved', { device: device.name }))
	},
})
