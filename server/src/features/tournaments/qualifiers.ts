import { sql } from 'drizzle-orm'
import { type Db, list, type Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { COUNTED_PLAYS } from '#queries/counted-plays'
import type { Play } from '#schema/plays'

export const STANDING_ORDER = sql.raw('qualifier_score desc nulls last, reached, entries.id')

/** The best counted qualifier play on each chart, for the row of `entries` in the outer query. */
const BEST_PLAYS = sql`(
	select distinct on (plays.chart_id) plays.chart_id, score, qualifier_plays.revision
	from ${COUNTED_PLAYS} join qualifier_plays on play_id = plays.id
	where entry_id = entries.id order by plays.chart_id, score desc, qualifier_plays.revision)`

/** Sums each entry's best plays. A score of 0 adds nothing, so it does not move the tie-break. */
export async function scoreEntries(tx: Tx, entryIds: readonly string[]): Promise<void> {
	await tx.rows(sql`
		update entries set (qualifier_score, reached) = (
			select sum(score),
				coalesce(max(revision) filter (where score > 0), min(revision), entries.reached)
			from ${BEST_PLAYS} as best
		) where id = any(${list(entryIds)})`)
}

export function loadQualifierScores(
	db: Db,
	tournamentId: string,
	playerId: string,
): Promise<{ chartId: string; score: number }[]> {
	return db.rows(sql`
		select chosen.id as "chartId", score
		from entries join tournaments on tournaments.id = tournament_id
		join charts as chosen on chosen.id = any(chart_ids)
		join lateral ${BEST_PLAYS} as best on best.chart_id = chosen.counts_as
		where tournament_id = ${tournamentId} and player_id = ${playerId}`)
}

const PLAY_TYPES = {
	id: 'uuid',
	playerId: 'uuid',
	chartId: 'uuid',
	onPad: 'boolean',
	playedAt: 'timestamptz',
	lateMs: 'int',
}

/**
 * A play counts if it is made and arrives while the qualifiers are open. The tournament's lock puts
 * each clearly before or after their close.
 */
export async function countQualifierPlays(
	tx: Tx,
	plays: Pick<Play, keyof typeof PLAY_TYPES>[],
): Promise<void> {
	const counted = await tx.rows<{ tournamentId: string; entryId: string; playId: string }>(sql`
		select tournaments.id as "tournamentId", entries.id as "entryId", play.id as "playId"
		from ${records('play', plays, PLAY_TYPES)}
		join entries using (player_id) join tournaments on tournaments.id = tournament_id
		where status = 'qualifiers' and (on_pad or not pad_only)
			and chart_id = any(array(select counts_as from charts where charts.id = any(chart_ids)))
			and (late_ms = 0 or played_at >= qualifiers_opened_at)
		order by tournaments.id for no key update of tournaments`)
	if (counted.length === 0) return
	for (const { tournamentId, entryId, playId } of counted) {
		await tx.rows(sql`
			with revised as (
				update tournaments set revision = revision + 1 where id = ${tournamentId} returning revision
			)
			insert into qualifier_plays (entry_id, play_id, revision)
			select ${entryId}, ${playId}, revision from revised`)
	}
	await scoreEntries(
		tx,
		counted.map(({ entryId }) => entryId),
	)
}

/** Seeds the active entrants who have a score, and gives their number. */
export async function seedEntries(tx: Tx, tournamentId: string): Promise<number> {
	const seeded = await tx.rows(sql`
		update entries set seed = standing.place
		from (
			select id, row_number() over (order by ${STANDING_ORDER}) as place from entries
			where tournament_id = ${tournamentId} and active and qualifier_score is not null
		) as standing
		where entries.id = standing.id returning seed`)
	return seeded.length
}
