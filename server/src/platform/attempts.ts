import { randomUUID } from 'node:crypto'
import { eq, lte, sql } from 'drizzle-orm'
import { attempts } from '#schema/attempts'
import { after } from './clock'
import { type Db, only } from './database/db'
import { sweepRows } from './database/sweep'
import type { Platform } from './platform'
import { Refusal } from './refusal'
import { digest } from './tokens'

/** A limit kept in the database, so that it holds across processes and restarts. */
export interface AttemptLimit {
	name: string
	max: number
	window: number
	message: string
}

function keyOf(limit: AttemptLimit, subject: string): string {
	return digest(`${limit.name}:${subject}`)
}

/** Counts an attempt by `subject`, or refuses it. Attempts at the same `target` count as one. */
export async function spendAttempt(
	{ transact, clock }: Platform,
	limit: AttemptLimit,
	subject: string,
	target: string = randomUUID(),
): Promise<void> {
	const now = clock.now()
	const attempt = {
		key: keyOf(limit, subject),
		target: digest(target),
		lapsesAt: after(now, limit.window),
	}
	await transact(async (tx) => {
		await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${attempt.key}, 0))`)
		const { spent, repeated } = only(
			await tx.rows<{ spent: number; repeated: boolean | null }>(sql`
				select count(*)::int as spent, bool_or(target = ${attempt.target}) as repeated
				from attempts where key = ${attempt.key} and lapses_at > ${now}`),
		)
		if (repeated) return
		if (spent >= limit.max) throw new Refusal(429, 'too_many_attempts', limit.message)
		await tx
			.insert(attempts)
			.values(attempt)
			.onConflictDoUpdate({ target: [attempts.key, attempts.target], set: attempt })
	})
}

export async function forgiveAttempts(db: Db, limit: AttemptLimit, subject: string): Promise<void> {
	await db.delete(attempts).where(eq(attempts.key, keyOf(limit, subject)))
}

export async function sweepAttempts(db: Db, now: Date): Promise<void> {
	await sweepRows(db, attempts, lte(attempts.lapsesAt, now))
}
