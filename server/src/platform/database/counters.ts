import { type SQL, sql } from 'drizzle-orm'
import { type Db, only, type Tx } from './db'
import type { Derived } from './reconcile'

/** A part of a table that keeps a count of `players` for each key. A missing row means none. */
export type CounterPart = Omit<Derived, 'values'>

/** Adds the rows of `changes`, which selects the key and then players. */
export function addToCounters(
	{ table, key }: Pick<CounterPart, 'table' | 'key'>,
	changes: SQL,
): SQL {
	return sql`${sql.raw(`insert into ${table} (${key.join()}, players)`)} ${changes} ${sql.raw(
		`on conflict (${key.join()}) do update set players = ${table}.players + excluded.players`,
	)}`
}

/** What each wrong counter lacks, in key order. */
function errorsOf({ table, key, part, wanted }: CounterPart): SQL {
	const columns = sql.raw(key.join())
	return sql`
		select ${columns}, coalesce(wanted.players, 0) - coalesce(stored.players, 0) as players
		from (${wanted}) as wanted
		full join (select * from ${sql.raw(table)} where ${part}) as stored using (${columns})
		where coalesce(wanted.players, 0) <> coalesce(stored.players, 0)
		order by ${columns}`
}

export async function countWrongCounters(db: Db, counters: CounterPart): Promise<number> {
	const errors = sql`select count(*)::int from (${errorsOf(counters)}) as errors`
	return only(await db.rows<{ count: number }>(errors)).count
}

/**
 * A play changes a row and its counters together, so it leaves each counter's error as it was.
 * Adding the errors is therefore right without stopping play, as long as it happens only once.
 */
export async function mendCounters(tx: Tx, counters: CounterPart): Promise<number> {
	await tx.rows(sql`select pg_advisory_xact_lock(hashtext('mend counters'))`)
	const mended = sql`
		with mended as (${addToCounters(counters, errorsOf(counters))} returning 1)
		select count(*)::int from mended`
	return only(await tx.rows<{ count: number }>(mended)).count
}
