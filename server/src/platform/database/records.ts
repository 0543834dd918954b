import { type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

/**
 * Objects as a table for a `from` clause. `columns` gives the SQL type of each property to take, and
 * the columns are named in snake case.
 */
export function records<Item>(
	name: string,
	items: readonly Item[],
	columns: { [Key in keyof Item]?: string },
): SQL {
	const taken = Object.entries(columns) as [keyof Item & string, string][]
	const arrays = taken.map(([key, type]) => {
		const values = sql.param(items.map((item) => item[key] ?? null))
		// The subquery hides the values from the planner, which then keeps one plan for every call.
		return sql`(select ${values}::${sql.raw(type)}[])`
	})
	const names = taken.map(([key]) => toSnakeCase(key)).join()
	return sql`unnest(${sql.join(arrays, sql`, `)}) as ${sql.raw(`${name} (${names})`)}`
}
