import { randomUUID } from 'node:crypto'
import { and, desc, eq, gt, lte, or, sql } from 'drizzle-orm'
import { attempts } from '#schema/attempts'
import { after, MINUTE } from './clock'
import type { Db } from './database/db'
import { lockKeys } from './database/lock-keys'
import { sweepRows } from './database/sweep'
import type { Platform } from './platform'
import { TooMany } from './refusal'
import { digest } from './tokens'

/** A limit kept in the database, so that it holds across processes and restarts. */
export interface AttemptLimit {
	name: string
	max: number
	window: number
	/** What was exceeded. The refusal adds how long to wait. */
	message: string
	/** `FLOOD_LIMITS=off` lifts it. */
	isFloodLimit?: boolean
}

export interface Attempt {
	limit: AttemptLimit
	subject: string
	/** Attempts at the same target count as one. */
	target?: string
}

export interface SpentAttempts {
	/** Takes them back, for work that failed through no fault of the caller. */
	refund: () => Promise<void>
}

type StoredAttempt = typeof attempts.$inferSelect

function keyOf(limit: AttemptLimit, subject: string): string {
	return digest(`${limit.name}:${subject}`)
}

function applies({ settings }: Platform, limit: AttemptLimit): boolean {
	return !limit.isFloodLimit || settings.FLOOD_LIMITS === 'on'
}

function isRow({ key, target }: StoredAttempt): ReturnType<typeof and> {
	return and(eq(attempts.key, key), eq(attempts.target, target))
}

/** A full limit has room again when the oldest of its last `max` attempts lapses. */
async function refusalBy(
	db: Db,
	limit: AttemptLimit,
	key: string,
	now: Date,
): Promise<TooMany | undefined> {
	const [oldest] = await db
		.select({ lapsesAt: attempts.lapsesAt })
		.from(attempts)
		.where(
			and(
				eq(attempts.key, key),
				gt(attempts.lapsesAt, now),
				// A later one was counted while the clock was wrong.
				lte(attempts.lapsesAt, after(now, limit.window + MINUTE)),
			),
		)
		.orderBy(desc(attempts.lapsesAt))
		.offset(limit.max - 1)
		.limit(1)
	if (!oldest) return undefined
	return new TooMany(
		'too_many_attempts',
		limit.message,
		oldest.lapsesAt.getTime() - now.getTime(),
	)
}

/** Counts all of the attempts, or none: then it gives the refusal with the longest wait. */
function trySpending(platform: Platform, wanted: Attempt[]): Promise<SpentAttempts | TooMany> {
	const now = platform.clock.now()
	const counted = wanted
		.filter(({ limit }) => applies(platform, limit))
		.map(({ limit, subject, target = randomUUID() }) => ({
			limit,
			row: {
				key: keyOf(limit, subject),
				target: digest(target),
				lapsesAt: after(now, limit.window),
			},
		}))

	return platform.transact(async (tx) => {
		await lockKeys(
			tx,
			counted.map(({ row }) => row.key),
		)
		const added: StoredAttempt[] = []
		let longest: TooMany | undefined
		for (const { limit, row } of counted) {
			const repeats = await tx.$count(attempts, and(isRow(row), gt(attempts.lapsesAt, now)))
			if (repeats > 0) continue
			const refusal = await refusalBy(tx, limit, row.key, now)
			if (refusal && refusal.retryAfter > (longest?.retryAfter ?? 0)) longest = refusal
			added.push(row)
		}
		if (longest) return longest
		if (added.length === 0) return { refund: () => Promise.resolve() }
		await tx
			.insert(attempts)
			.values(added)
			.onConflictDoUpdate({
				target: [attempts.key, attempts.target],
				set: { lapsesAt: sql`excluded.lapses_at` },
			})
		return {
			async refund() {
				await platform.db.delete(attempts).where(or(...added.map(isRow)))
			},
		}
	})
}

/** Counts an attempt by `subject`, or refuses it. Attempts at the same `target` count as one. */
export async function spendAttempt(
	platform: Platform,
	limit: AttemptLimit,
	subject: string,
	target?: string,
): Promise<void> {
	const outcome = await trySpending(platform, [{ limit, subject, target }])
	if (outcome instanceof TooMany) throw outcome
}

/** Counts the `usual` attempts, or those of the `reserve` if one of their limits is full. */
export async function spendAttemptsOrReserve(
	platform: Platform,
	{ usual, reserve }: Record<'usual' | 'reserve', Attempt[]>,
): Promise<SpentAttempts & { usedReserve: boolean }> {
	const first = await trySpending(platform, usual)
	if (!(first instanceof TooMany)) return { ...first, usedReserve: false }
	const second = await trySpending(platform, reserve)
	if (!(second instanceof TooMany)) return { ...second, usedReserve: true }
	throw first.retryAfter <= second.retryAfter ? first : second
}

/** Refuses as `spendAttempt` would, but counts nothing. */
export async function requireAttemptLeft(
	platform: Platform,
	limit: AttemptLimit,
	subject: string,
): Promise<void> {
	if (!applies(platform, limit)) return
	const refusal = await refusalBy(platform.db, limit, keyOf(limit, subject), platform.clock.now())
	if (refusal) throw refusal
}

export async function forgiveAttempts(db: Db, limit: AttemptLimit, subject: string): Promise<void> {
	await db.delete(attempts).where(eq(attempts.key, keyOf(limit, subject)))
}

export async function sweepAttempts(db: Db, now: Date): Promise<void> {
	await sweepRows(db, attempts, lte(attempts.lapsesAt, now))
}
