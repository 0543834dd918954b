import { id, instant } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import type { createTournament, listTournaments } from '@rhythm/core/contract/tournaments'
import { eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import { tournaments } from '#schema/tournaments'

type Page = ServedAnswer<typeof listTournaments>

const position = z.tuple([z.int32(), instant, id])

export const SUMMARY = {
	id: tournaments.id,
	name: tournaments.name,
	status: tournaments.status,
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
	const found = await db.rows<Page['rows'][number] & { prominence: number }>(sql`
		select id, name, status, starts_at as "startsAt", entrant_count as "entrantCount", prominence,
			exists (
				select from entries where tournament_id = tournaments.id and player_id = ${viewerId}
			) as entered
		from tournaments
		where ${last ? sql`(prominence, starts_at, id) < (${last[0]}, ${last[1]}, ${last[2]})` : sql`true`}
		order by prominence desc, starts_at desc, id desc limit ${limit + 1}`)
	const { rows, next } = toPage(found, limit, (row) => [row.prominence, row.startsAt, row.id])
	return { rows: rows.map(({ prominence: _, ...row }) => row), next }
}
