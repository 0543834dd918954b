import { type SQL, sql } from 'drizzle-orm'
import type { Db } from './db'

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000'
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff'

export interface IdRange {
	after: string
	upTo: string
}

/** The ids of a table's next `count` rows. The last range runs on to `HIGHEST_ID`. */
export async function nextRange(
	db: Db,
	table: 'users' | 'charts',
	after: string,
	count: number,
): Promise<IdRange> {
	const [last] = await db.rows<{ id: string }>(
		sql`select id from ${sql.raw(table)} where id > ${after} order by id offset ${count - 1} limit 1`,
	)
	return { after, upTo: last?.id ?? HIGHEST_ID }
}

export function isWithin(column: string, { after, upTo }: IdRange): SQL {
	return sql`(${sql.raw(column)} > ${after} and ${sql.raw(column)} <= ${upTo})`
}
