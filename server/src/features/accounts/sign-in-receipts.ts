import { and, eq, gt, lte } from 'drizzle-orm'
import { after, HOUR } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import { digest } from '#platform/tokens'
import { sessions, signInReceipts } from '#schema/accounts'

const KEPT_FOR = HOUR

/** What a retry repeats. The code is part of it, so that the id alone opens nothing. */
export interface SignInRequest {
	requestId?: string
	email: string
	code?: string
}

export interface SignInReceipt {
	sessionId: string
	playerId: string
	passwordCleared: boolean
}

function hashOf({ requestId, email, code = '' }: SignInRequest): string {
	return digest(`${requestId} ${email} ${code}`)
}

export async function keepReceipt(
	tx: Tx,
	request: SignInRequest,
	{ sessionId, passwordCleared }: Omit<SignInReceipt, 'playerId'>,
	now: Date,
): Promise<void> {
	if (!request.requestId) return
	const requestHash = hashOf(request)
	await tx
		.insert(signInReceipts)
		.values({ sessionId, requestHash, passwordCleared, expiresAt: after(now, KEPT_FOR) })
		.onConflictDoNothing()
}

export async function findReceipt(
	db: Db,
	request: SignInRequest,
	now: Date,
): Promise<SignInReceipt | undefined> {
	if (!request.requestId) return undefined
	const { sessionId, passwordCleared, requestHash, expiresAt } = signInReceipts
	const [receipt] = await db
		.select({ sessionId, passwordCleared, playerId: sessions.playerId })
		.from(signInReceipts)
		.innerJoin(sessions, eq(sessions.id, sessionId))
		.where(and(eq(requestHash, hashOf(request)), gt(expiresAt, now)))
	return receipt
}

export async function sweepReceipts(db: Db, now: Date): Promise<void> {
	await sweepRows(db, signInReceipts, lte(signInReceipts.expiresAt, now))
}
