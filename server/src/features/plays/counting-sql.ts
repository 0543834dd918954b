import { POINTS_PER_XP } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { ARRIVED_AT, COUNTED_PLAYS } from '#queries/counted-plays'
import { mayBeOnLocalLists } from '#visibility/local-lists'

/** `pointsOf` and `xpOfPlay`, for a row of a play and its chart. */
export const POINTS = sql.raw('score * difficulty')
export const XP = sql.raw(`score / ${POINTS_PER_XP} * difficulty`)

/** Gives a play made on a pad a second row, with `pad_only` true. */
export const JOIN_BEST_KINDS = sql.raw(
	'join (values (false), (true)) as kinds (pad_only) on on_pad or not pad_only',
)

/** Gives a player's bests their `country` and `region`. Join it `using (player_id)`, as a left join. */
export const LOCAL_PLACES = sql`(
	select player_id, country, region from profiles where ${mayBeOnLocalLists()}
) as local_places`

export const REPLACE_BEST = sql.raw(`
	on conflict (player_id, pad_only, chart_id) do update
	set (play_id, arrived_at, late_ms, score, points, country, region) =
		(excluded.play_id, excluded.arrived_at, excluded.late_ms, excluded.score, excluded.points,
			excluded.country, excluded.region)`)

export const BEST_COLUMNS = sql.raw(
	'player_id, pad_only, chart_id, play_id, arrived_at, late_ms, score, points, game_type, listed, country, region',
)

/** The `BEST_COLUMNS` that follow from the `plays` rows that meet a condition. */
export function bestsOfPlays(condition: SQL): SQL {
	return sql`
		select distinct on (plays.player_id, pad_only, plays.chart_id)
			plays.player_id, pad_only, plays.chart_id, plays.id as play_id,
			${ARRIVED_AT} as arrived_at, late_ms, score,
			${POINTS} as points, charts.game_type, users.status <> 'suspended' as listed, country, region
		from ${COUNTED_PLAYS}
		join users on users.id = plays.player_id
		left join ${LOCAL_PLACES} using (player_id)
		${JOIN_BEST_KINDS}
		where ${condition}
		order by plays.player_id, pad_only, plays.chart_id, score desc, arrived_at, plays.id`
}

/** XP summed over the `plays` rows that meet a condition. Selects player_id and xp. */
export function xpOfPlays(condition: SQL): SQL {
	return sql`
		select plays.player_id, sum(${XP}) as xp
		from ${COUNTED_PLAYS} where ${condition} group by plays.player_id`
}
