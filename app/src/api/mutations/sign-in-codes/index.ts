import {
	approveSignInCode,
	denySignInCode,
	getSignInCode,
	listGameSessions,
	type SignInCode,
} from '@rhythm/core/contract/game-sign-in'
import { call } from '@/api/client'
import { ApiError, hasStatus, isTransient } from '@/api/errors'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export type Decision = 'approve' | 'deny'

// Arcades have weak signal: give up on a silent request early, and ask again.
const CALL_OPTIONS = { timeout: 10_000 }
const RETRIES = 2
const GONE = 410

export function isDeadCode(error: unknown): boolean {
	return hasStatus(error, GONE)
}

async function lookUp(code: string): Promise<SignInCode> {
	const found = await call(getSignInCode, { params: { code } }, CALL_OPTIONS)
	if (found.status === 'pending') return found
	// The server still shows a used code to the player who approved it.
	throw new ApiError(GONE, { code: 'code_invalid', message: `The code is ${found.status}.` })
}

async function approve(code: string): Promise<SignInCode> {
	try {
		return await call(approveSignInCode, { params: { code } }, CALL_OPTIONS)
	} catch (error) {
		if (!isTransient(error) && !isDeadCode(error)) throw error
		// This request or an earlier one may have arrived, with only its answer lost.
		const outcome = await call(getSignInCode, { params: { code } }, CALL_OPTIONS)
		if (outcome.status === 'approved' || outcome.status === 'consumed') return outcome
		throw error
	}
}

/** A write, because each look-up spends one of the player's attempts and is never cached. */
export const lookUpCode = defineWrite({
	label: () => i18n.t('scan.title'),
	send: lookUp,
	retries: RETRIES,
})

export const decideCode = defineWrite({
	label: ({ decision }: { code: string; decision: Decision }) => i18n.t(`scan.${decision}`),
	send: ({ code, decision }) =>
		decision === 'approve'
			? approve(code)
			: call(denySignInCode, { params: { code } }, CALL_OPTIONS),
	retries: RETRIES,
	refreshes: [listGameSessions],
	onDone({ device }, { decision }) {
		if (decision === 'deny') showToast('info', i18n.t('scan.denied'))
		else showToast('success', i18n.t('scan.approved', { device: device.name }))
	},
})
