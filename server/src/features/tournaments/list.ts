import { id, instant } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import type { createTournament, listTournaments } from '@rhythm/core/contract/tournaments'
import { and, desc, eq, exists, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import { entries, tournaments } from '#schema/tournaments'

type Page = ServedAnswer<typeof listTournaments>

const position = z.tuple([z.int32(), instant, id])

export const SUMMARY = {
	id: tournaments.id,
	name: tournaments.name,
	status: tournaments.status,
	padOnly: tournaments.padOnly,
	startsAt: tournaments.startsAt,
	entrantCount: tournaments.entrantCount,
}

export async function loadSummary(
	db: Db,
	tournamentId: string,
): Promise<ServedAnswer<typeof createTournament>> {
	return only(await db.select(SUMMARY).from(tournaments).where(eq(tournaments.id, tournamentId)))
}

/** The viewer is null for the operator. */
export async function loadTournaments(
	db: Db,
	viewerId: string | null,
	{ cursor, limit }: ParsedInput<typeof listTournaments>['query'],
): Promise<Page> {
	const last = decodeCursor(position, cursor)
	const entered = viewerId
		? exists(
				db
					.select()
					.from(entries)
					.where(
						and(
							eq(entries.tournamentId, tournaments.id),
							eq(entries.playerId, viewerId),
						),
					),
			)
		: sql`false`
	const found = await db
		.select({
			...SUMMARY,
			prominence: tournaments.prominence,
			entered: entered.mapWith(Boolean),
		})
		.from(tournaments)
		.where(last && sql`(prominence, starts_at, id) < (${last[0]}, ${last[1]}, ${last[2]})`)
		.orderBy(desc(tournaments.prominence), desc(tournaments.startsAt), desc(tournaments.id))
		.limit(limit + 1)
	const { rows, next } = toPage(found, limit, (row) => [row.prominence, row.startsAt, row.id])
	return { rows: rows.map(({ prominence: _, ...row }) => row), next }
}
