import { randomInt } from 'node:crypto'
import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import { CODE_ALPHABET, CODE_LENGTH, isCode } from '@rhythm/core/rules/sign-in-code'
import { and, eq, gt, lte } from 'drizzle-orm'
import type { AttemptLimit } from '#platform/attempts'
import { after, before, HOUR, MINUTE } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import { Refusal } from '#platform/refusal'
import { arcades } from '#schema/arcades'
import { devices, signInCodes } from '#schema/games'
import { deviceLabel, toDeviceLabel } from './devices'

const CODE_LIFETIME = 5 * MINUTE
/** An approver on a weak signal may ask for the outcome late. */
const OUTCOME_KEPT_FOR = HOUR

export const CODE_ATTEMPTS: AttemptLimit = {
	name: 'game code',
	max: 10,
	window: 10 * MINUTE,
	message: 'Too many codes tried.',
}

type CodeStatus = SignInCode['status']

export interface StoredCode {
	shown: SignInCode
	deviceId: string
	/** Who approved or denied it. */
	deciderId: string | null
}

/** Also the answer for a code that never existed, so that guessing learns nothing. */
export function deadCode(): Refusal {
	return new Refusal(410, 'code_invalid', 'This code is no longer valid')
}

export async function createCode(
	db: Db,
	deviceId: string,
	now: Date,
): Promise<{ code: string; expiresAt: Date }> {
	const code = Array.from(
		{ length: CODE_LENGTH },
		() => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
	).join('')
	const [created] = await db
		.insert(signInCodes)
		.values({ code, deviceId, expiresAt: after(now, CODE_LIFETIME) })
		.onConflictDoNothing()
		.returning({ code: signInCodes.code, expiresAt: signInCodes.expiresAt })
	return created ?? createCode(db, deviceId, now)
}

export async function loadCode(db: Db, code: string, now: Date): Promise<StoredCode> {
	if (!isCode(code)) throw deadCode()
	const [row] = await db
		.select({ stored: signInCodes, ...deviceLabel })
		.from(signInCodes)
		.innerJoin(devices, eq(devices.id, signInCodes.deviceId))
		.leftJoin(arcades, eq(arcades.id, devices.arcadeId))
		.where(eq(signInCodes.code, code))
	if (!row) throw deadCode()
	const { status, expiresAt, deviceId, playerId } = row.stored
	const lapsed = (status === 'pending' || status === 'approved') && expiresAt <= now
	return {
		shown: { code, status: lapsed ? 'expired' : status, device: toDeviceLabel(row) },
		deviceId,
		deciderId: playerId,
	}
}

/** Of two requests that race to move a code on, one is refused. */
export async function advanceCode(
	tx: Tx,
	code: string,
	step: { from: CodeStatus; to: CodeStatus; deciderId?: string },
	now: Date,
): Promise<void> {
	const moved = await tx
		.update(signInCodes)
		.set({ status: step.to, playerId: step.deciderId })
		.where(
			and(
				eq(signInCodes.code, code),
				eq(signInCodes.status, step.from),
				gt(signInCodes.expiresAt, now),
			),
		)
		.returning({ code: signInCodes.code })
	if (moved.length === 0) throw deadCode()
}

/** Does nothing to a code that the game has claimed meanwhile. */
export async function expireApproval(db: Db, code: string): Promise<void> {
	await db
		.update(signInCodes)
		.set({ status: 'expired' })
		.where(and(eq(signInCodes.code, code), eq(signInCodes.status, 'approved')))
}

export async function dropCodesDecidedBy(tx: Tx, playerId: string): Promise<void> {
	await tx.delete(signInCodes).where(eq(signInCodes.playerId, playerId))
}

export async function sweepCodes(db: Db, now: Date): Promise<void> {
	await sweepRows(db, signInCodes, lte(signInCodes.expiresAt, before(now, OUTCOME_KEPT_FOR)))
}
