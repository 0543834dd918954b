import { type SQL, sql } from 'drizzle-orm'

/**
 * Uuids for `id = any(…)` in a hot statement. Shown an array, PostgreSQL plans again for each call,
 * which can take longer than the query; behind a subquery, it keeps one plan.
 */
export function idList(ids: readonly string[]): SQL {
	return sql`(select ${`{${ids.join()}}`}::uuid[])::uuid[]`
}
