import { type Param, type SQL, sql } from 'drizzle-orm'
import { type PgDatabase, PgDialect, type PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { BusEvent } from '../event-bus'

type Orm = PgDatabase<PgQueryResultHKT>

export type Db = Orm & {
	/**
	 * Runs SQL as a prepared statement, several times cheaper than the query builder. Each distinct
	 * text is kept by each connection, so pass lists with `list` and never build text from input.
	 */
	rows: <Row>(query: SQL) => Promise<Row[]>
}

export type Tx = Db & {
	/** Publishes the event if, and after, the transaction commits. */
	announce: (event: BusEvent) => void
}

export interface Engine {
	db: Db
	transaction: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>
	close: () => Promise<void>
}

export const CASING = 'snake_case'
const dialect = new PgDialect({ casing: CASING })

export function withRows(
	orm: Orm,
	run: (text: string, values: unknown[]) => Promise<{ rows: unknown[] }>,
): Db {
	return Object.assign(orm, {
		async rows<Row>(query: SQL): Promise<Row[]> {
			const { sql: text, params } = dialect.sqlToQuery(query)
			return (await run(text, params)).rows as Row[]
		},
	})
}

/** An array as one parameter, as in `id = any(${list(ids)})`. */
export function list<Item>(items: readonly Item[]): Param<readonly Item[]> {
	return sql.param(items)
}

/** The row of a statement that always gives exactly one. */
export function only<Row>([row]: Row[]): Row {
	if (row === undefined) throw new Error('The statement gave no row')
	return row
}
