import { POINTS_PER_XP } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'

const COUNTED_PLAYS = sql.raw(`
	plays join charts on charts.id = plays.chart_id and not plays.hidden
	join songs on songs.id = charts.song_id
	join packs on packs.id = songs.pack_id and packs.status <> 'hidden'`)

export const BEST_COLUMNS = sql.raw(
	'player_id, pad_only, chart_id, play_id, played_at, score, points, game_type, listed',
)

/** The `BEST_COLUMNS` that follow from the `plays` rows that meet a condition. */
export function bestsOfPlays(condition: SQL): SQL {
	return sql`
		select distinct on (plays.player_id, pad_only, plays.chart_id)
			plays.player_id, pad_only, plays.chart_id, plays.id as play_id, played_at, score,
			score * difficulty as points, charts.game_type, users.status <> 'suspended' as listed
		from ${COUNTED_PLAYS}
		join users on users.id = plays.player_id
		join (values (false), (true)) as kinds (pad_only) on on_pad or not pad_only
		where ${condition}
		order by plays.player_id, pad_only, plays.chart_id, score desc, played_at, plays.id`
}

/** `xpOfPlay` summed over the `plays` rows that meet a condition. Selects player_id and xp. */
export function xpOfPlays(condition: SQL): SQL {
	return sql`
		select plays.player_id, sum(score / ${sql.raw(`${POINTS_PER_XP}`)} * difficulty) as xp
		from ${COUNTED_PLAYS} where ${condition} group by plays.player_id`
}
