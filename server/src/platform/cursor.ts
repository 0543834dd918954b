import { type SQL, sql } from 'drizzle-orm'
import type { z } from 'zod'
import { invalidInput } from './refusal'

const USUAL_PAGE = 50
const LARGEST_PAGE = 100

export function encodeCursor(position: unknown): string {
	return Buffer.from(JSON.stringify(position)).toString('base64url')
}

/** Undefined for the first page, which has no cursor. */
export function decodeCursor<Position>(
	shape: z.ZodType<Position>,
	cursor: string | undefined,
): Position | undefined {
	if (!cursor) return undefined
	try {
		return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
	} catch {
		throw invalidInput('cursor', 'Send back a cursor that this list gave you.')
	}
}

/**
 * A `limit` clause that gives `toPage` enough rows. With a parameter in it, PostgreSQL would plan each
 * call anew. Two sizes keep the prepared statements few.
 */
export function pageLimit(limit: number): SQL {
	return sql.raw(`limit ${(limit > USUAL_PAGE ? LARGEST_PAGE : USUAL_PAGE) + 1}`)
}

/** Makes a page from a query that asked for more than `limit` rows. */
export function toPage<Row>(
	found: Row[],
	limit: number,
	positionOf: (row: Row) => unknown,
): { rows: Row[]; next: string | null } {
	const rows = found.slice(0, limit)
	const last = rows.at(-1)
	return { rows, next: found.length > limit && last ? encodeCursor(positionOf(last)) : null }
}
