import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { moment } from './columns'

/** Both `key` and `target` are hashes. */
export const attempts = pgTable(
	'attempts',
	{ key: text().notNull(), target: text().notNull(), lapsesAt: moment().notNull() },
	(table) => [primaryKey({ columns: [table.key, table.target] })],
)
