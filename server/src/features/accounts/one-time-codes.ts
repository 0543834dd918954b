import { randomInt } from 'node:crypto'
import { ONE_TIME_CODE_LIFETIME_MS } from '@rhythm/core/contract/accounts'
import { and, eq, gt, lte, type SQL } from 'drizzle-orm'
import { after } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { lockKeys } from '#platform/database/lock-keys'
import { sweepRows } from '#platform/database/sweep'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { digest } from '#platform/tokens'
import { oneTimeCodes } from '#schema/accounts'

type StoredCode = typeof oneTimeCodes.$inferSelect
export type CodeKind = StoredCode['kind']

const TRIES_PER_NETWORK = 5

/**
 * The network that asked for a code has its own tries, so nobody elsewhere can use them up. All
 * other networks share `spareTries`, which let a phone change from Wi-Fi to mobile data. The odds of
 * guessing, in docs/privacy.md, follow from these figures.
 */
const KINDS: Record<CodeKind, { digits: number; spareTries?: number }> = {
	mailed: { digits: 8, spareTries: 5 },
	issued: { digits: 8, spareTries: 100 },
	// Too long to guess, so wrong tries need not end it.
	long: { digits: 16 },
}

export interface CodeGuess {
	email: string
	code: string
	network: string
}

export function wrongCode(status: 401 | 403, field = 'code'): Refusal {
	return new Refusal(status, 'wrong_code', 'That code is wrong or has expired.', field)
}

function hashFor(email: string, secret: string): string {
	return digest(`${email} ${secret}`)
}

function ofAddress(email: string, ...conditions: SQL[]): SQL | undefined {
	return and(eq(oneTimeCodes.emailHash, digest(email)), ...conditions)
}

function lockCodesOf(tx: Tx, email: string): Promise<void> {
	return lockKeys(tx, [`one-time codes ${email}`])
}

export function randomCode(kind: CodeKind): string {
	return Array.from({ length: KINDS[kind].digits }, () => randomInt(10)).join('')
}

/** It replaces the code that the same network asked for earlier, and no other. Gives its expiry. */
export async function storeCode(
	{ transact, clock }: Platform,
	{
		email,
		code,
		kind,
		network,
	}: Omit<CodeGuess, 'network'> & { kind: CodeKind; network?: string },
): Promise<Date> {
	const row = {
		emailHash: digest(email),
		codeHash: hashFor(email, code),
		kind,
		askedFrom: network && hashFor(email, network),
		expiresAt: after(clock.now(), ONE_TIME_CODE_LIFETIME_MS),
	}
	await transact(async (tx) => {
		await lockCodesOf(tx, email)
		if (row.askedFrom) {
			const replaced = ofAddress(email, eq(oneTimeCodes.askedFrom, row.askedFrom))
			await tx.delete(oneTimeCodes).where(replaced)
		}
		await tx.insert(oneTimeCodes).values(row)
	})
	return row.expiresAt
}

export async function hasLongCodeUntil(db: Db, email: string, until: Date): Promise<boolean> {
	const lasting = ofAddress(
		email,
		eq(oneTimeCodes.kind, 'long'),
		gt(oneTimeCodes.expiresAt, until),
	)
	return (await db.$count(oneTimeCodes, lasting)) > 0
}

function hasTryLeft({ kind, askedFrom, triedFrom }: StoredCode, from: string): boolean {
	if (triedFrom.filter((other) => other === from).length >= TRIES_PER_NETWORK) return false
	const spareTriesUsed = triedFrom.filter((other) => other !== askedFrom).length
	return from === askedFrom || spareTriesUsed < (KINDS[kind].spareTries ?? Infinity)
}

/** It has a transaction of its own, so that a wrong try is counted when the caller's rolls back. */
export function isRightCode(
	{ transact, clock }: Platform,
	{ email, code, network }: CodeGuess,
): Promise<boolean> {
	const from = hashFor(email, network)
	return transact(async (tx) => {
		await lockCodesOf(tx, email)
		const live = await tx
			.select()
			.from(oneTimeCodes)
			.where(ofAddress(email, gt(oneTimeCodes.expiresAt, clock.now())))
		const open = live.filter((stored) => hasTryLeft(stored, from))
		if (open.some(({ codeHash }) => codeHash === hashFor(email, code))) return true
		for (const { codeHash, triedFrom } of open.filter(({ kind }) => KINDS[kind].spareTries)) {
			await tx
				.update(oneTimeCodes)
				.set({ triedFrom: [...triedFrom, from] })
				.where(ofAddress(email, eq(oneTimeCodes.codeHash, codeHash)))
		}
		return false
	})
}

/** Undefined if another request used the code first. Only a mailed code proves the address. */
export async function spendCode(
	tx: Tx,
	{ email, code }: CodeGuess,
): Promise<{ provesAddress: boolean } | undefined> {
	const [spent] = await tx
		.delete(oneTimeCodes)
		.where(ofAddress(email, eq(oneTimeCodes.codeHash, hashFor(email, code))))
		.returning({ kind: oneTimeCodes.kind })
	return spent && { provesAddress: spent.kind !== 'issued' }
}

export async function dropCodesOf(tx: Tx, email: string): Promise<void> {
	await tx.delete(oneTimeCodes).where(ofAddress(email))
}

export async function sweepOneTimeCodes(db: Db, now: Date): Promise<void> {
	await sweepRows(db, oneTimeCodes, lte(oneTimeCodes.expiresAt, now))
}
