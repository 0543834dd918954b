import { type SQL, sql } from 'drizzle-orm'
import { list } from './db'

// Lists for `= any(…)` in a hot statement. Shown an array, PostgreSQL plans again for each call,
// which can take longer than the query; behind a subquery, it keeps one plan.

export function idList(ids: readonly string[]): SQL {
	return sql`(select ${`{${ids.join()}}`}::uuid[])::uuid[]`
}

export function textList(texts: readonly string[]): SQL {
	return sql`(select ${list(texts)}::text[])::text[]`
}
