import { type SQL, sql } from 'drizzle-orm'
import { type Db, only } from './db'

/** A part of a table whose rows follow from other tables. */
export interface Derived {
	table: string
	key: string[]
	values: string[]
	/** Picks the stored rows of this part. */
	part: SQL
	/** Selects the key and values that the part should hold. */
	wanted: SQL
}

function names(columns: string[], prefix = ''): SQL {
	return sql.raw(columns.map((column) => prefix + column).join(', '))
}

/** Defines `wrong`: the wanted row of each key that differs, or `surplus` where none is wanted. */
function comparison({ table, key, values, part, wanted }: Derived): SQL {
	return sql`wrong as (
		select ${names(key)}, ${names(values, 'wanted.')}, ${names(key.slice(0, 1), 'wanted.')} is null as surplus
		from (${wanted}) as wanted
		full join (select * from ${sql.raw(table)} where ${part}) as stored using (${names(key)})
		where (${names(values, 'wanted.')}) is distinct from (${names(values, 'stored.')})
	)`
}

/** Counts the rows that are wrong, missing or surplus, in one view of the database. */
export async function countWrongRows(db: Db, derived: Derived): Promise<number> {
	return countOf(db, comparison(derived))
}

/** Mends them too. `alongside` is a write in the same statement, which may read `wrong`. */
export async function mendWrongRows(db: Db, derived: Derived, alongside?: SQL): Promise<number> {
	const { key, values } = derived
	const table = sql.raw(derived.table)
	const columns = names([...key, ...values])
	return countOf(
		db,
		sql`${comparison(derived)},
		removed as (
			delete from ${table} where (${names(key)}) in (select ${names(key)} from wrong where surplus)
		),
		written as (
			insert into ${table} (${columns}) select ${columns} from wrong where not surplus
			on conflict (${names(key)}) do update set (${names(values)}) = row(${names(values, 'excluded.')})
		) ${alongside && sql`, also as (${alongside})`}`,
	)
}

/** For a part that has no rows yet, and so nothing to compare. */
export async function addWantedRows(
	db: Db,
	{ table, key, values, wanted }: Derived,
): Promise<void> {
	const columns = names([...key, ...values])
	await db.rows(
		sql`insert into ${sql.raw(table)} (${columns}) select ${columns} from (${wanted}) as wanted`,
	)
}

async function countOf(db: Db, steps: SQL): Promise<number> {
	return only(
		await db.rows<{ count: number }>(sql`with ${steps} select count(*)::int from wrong`),
	).count
}
