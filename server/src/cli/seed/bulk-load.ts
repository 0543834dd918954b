import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { Tx } from '#platform/database/db'

/** One statement with one parameter, however many rows. The first row decides the columns. */
export async function insertAll<Table extends PgTable>(
	tx: Tx,
	table: Table,
	rows: readonly Table['$inferInsert'][],
): Promise<void> {
	const [first] = rows
	if (!first) return
	const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in first)
	const each = (write: (key: string, type: string) => string): SQL =>
		sql.raw(columns.map(([key, column]) => write(key, column.getSQLType())).join(', '))
	await tx.rows(sql`
		insert into ${table} (${each((key) => `"${toSnakeCase(key)}"`)})
		select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
			as given (${each((key, type) => `"${key}" ${type}`)})`)
}

/**
 * Runs a load without the foreign keys and the indexes that no key needs, then puts them back:
 * building and checking each once is many times faster than doing so for every row.
 */
export async function withoutIndexes<Result>(tx: Tx, load: () => Promise<Result>): Promise<Result> {
	const removable = await tx.rows<{ remove: string; restore: string }>(sql`
		select format('drop index %s', indexrelid::regclass) as remove,
			pg_get_indexdef(indexrelid) as restore
		from pg_index join pg_class on pg_class.oid = indrelid
		where relnamespace = 'public'::regnamespace and not indisunique
		union all
		select format('alter table %s drop constraint %I', conrelid::regclass, conname),
			format('alter table %s add constraint %I %s', conrelid::regclass, conname,
				pg_get_constraintdef(oid))
		from pg_constraint where connamespace = 'public'::regnamespace and contype = 'f'`)
	for (const { remove } of removable) await tx.execute(remove)
	const result = await load()
	for (const { restore } of removable) await tx.execute(restore)
	return result
}
