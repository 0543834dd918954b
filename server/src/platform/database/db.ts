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

/** The whole database as it was at one moment. Reading it holds up no other work. */
export interface Snapshot extends Pick<Db, 'rows'> {
	/** Writes a table in COPY's text format, which is the same on both engines. */
	copyTableOut: (table: string, file: string) => Promise<void>
}

export interface Engine {
	db: Db
	transaction: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>
	/** `scratch` is a private folder with room for a copy of the database. */
	readSnapshot: <Result>(
		scratch: string,
		work: (snapshot: Snapshot) => Promise<Result>,
	) => Promise<Result>
	close: () => Promise<void>
}

export const CASING = 'snake_case'
const dialect = new PgDialect({ casing: CASING })

export type RunQuery = (text: string, values: unknown[]) => Promise<{ rows: unknown[] }>

export function rowsFrom(run: RunQuery): Db['rows'] {
	return async <Row>(query: SQL): Promise<Row[]> => {
		const { sql: text, params } = dialect.sqlToQuery(query)
		return (await run(text, params)).rows as Row[]
	}
}

export function withRows(orm: Orm, run: RunQuery): Db {
	return Object.assign(orm, { rows: rowsFrom(run) })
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
