import type { logIn } from '@rhythm/core/contract/accounts'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { loadMe } from '#features/accounts/me'
import { openSession, replaceToken } from '#features/accounts/sessions'
import {
	keepReceipt,
	type SignInReceipt,
	type SignInRequest,
} from '#features/accounts/sign-in-receipts'
import type { Tx } from '#platform/database/db'
import { unauthorized } from '#platform/refusal'

export type SignedIn = ServedAnswer<typeof logIn>

/** Opens a session for a locked or new player who has proved themselves with this request. */
export async function grantSession(
	tx: Tx,
	playerId: string,
	request: SignInRequest & { passwordCleared?: boolean },
	now: Date,
): Promise<SignedIn> {
	const { code, passwordCleared } = request
	const { sessionId, token } = await openSession(tx, playerId, now, {
		openedByCode: code !== undefined,
	})
	await keepReceipt(tx, request, { sessionId, passwordCleared: passwordCleared ?? false }, now)
	return { token, user: await loadMe(tx, playerId, now), passwordCleared }
}

/** Answers a retry as the first request was answered. Only its hash was kept, so the token is new. */
export async function grantSessionAgain(
	tx: Tx,
	{ sessionId, playerId, passwordCleared }: SignInReceipt,
	now: Date,
): Promise<SignedIn> {
	const token = await replaceToken(tx, sessionId)
	if (!token) throw unauthorized()
	return { token, user: await loadMe(tx, playerId, now), passwordCleared }
}
