import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core'

/** Milliseconds, as in a Date, so that a time survives the trip through a cursor. */
export function moment(): PgTimestampBuilderInitial<''> {
	return timestamp({ withTimezone: true, precision: 3 })
}

/** Text in code-point order, the same on every server, so that an index serves a prefix search. */
export const sortKey = customType<{ data: string }>({ dataType: () => 'text collate "C"' })
