import {
	approveSignInCode,
	denySignInCode,
	getSignInCode,
	listGameSessions,
	type SignInCode,
} from '@rhythm/core/contract/game-sign-in'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { call } from '@/api/client'
import { ApiError, hasStatus, isTransient } from '@/api/errors'
import { refresh } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export type Decision = 'approve' | 'deny'

// Arcades have weak signal: give up on a silent request early, and ask again.
const CALL_OPTIONS = { timeout: 10_000 }
const RETRIES = 2
const GONE = 410

function retry(failures: number, error: Error): boolean {
	return failures < RETRIES && isTransient(error)
}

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

/** A mutation, because each look-up spends one of the player's attempts and is never cached. */
export function useLookUpCode(): UseMutationResult<SignInCode, Error, string> {
	return useMutation({ mutationFn: lookUp, retry, meta: { quiet: true } })
}

export function useDecideCode(code: string): UseMutationResult<SignInCode, Error, Decision> {
	return useMutation({
		mutationFn: (decision) =>
			decision === 'approve'
				? approve(code)
				: call(denySignInCode, { params: { code } }, CALL_OPTIONS),
		retry,
		onSuccess: ({ device }, decision) => {
			if (decision === 'deny') return showToast('info', i18n.t('scan.denied'))
			showToast('success', i18n.t('scan.approved', { device: device.name }))
			void refresh(listGameSessions)
		},
	})
}
