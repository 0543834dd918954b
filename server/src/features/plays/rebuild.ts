import { type SQL, sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { type Derived, mendWrongRows } from '#platform/database/reconcile'
import { ARRIVED_AT, COUNTED_PLAYS } from '#queries/counted-plays'
import { awardsOfPlays } from './awards'
import { bestsOfPlays, xpOfPlays } from './counting-sql'
import { COUNTED_COLUMNS, countScores } from './score-counts'

/** A condition on the player id in the named column. */
type Players = (column: string) => SQL

export function derivedBests(players: Players): Derived {
	return {
		table: 'bests',
		key: ['player_id', 'pad_only', 'chart_id'],
		values: [
			'play_id',
			'arrived_at',
			'late_ms',
			'score',
			'points',
			'game_type',
			'listed',
			'country',
			'region',
		],
		part: players('player_id'),
		wanted: bestsOfPlays(players('plays.player_id')),
	}
}

export function derivedArcadeBests(players: Players): Derived {
	return {
		table: 'arcade_bests',
		key: ['player_id', 'arcade_id', 'chart_id', 'score'],
		values: ['play_id', 'arrived_at', 'difficulty', 'listed'],
		part: players('player_id'),
		wanted: sql`
			select player_id, arcade_id, chart_id, score, play_id, arrived_at, difficulty, listed from (
				select plays.player_id, arcade_id, plays.chart_id, score, plays.id as play_id,
					${ARRIVED_AT} as arrived_at, difficulty, users.status <> 'suspended' as listed,
					max(score) over (
						partition by plays.player_id, arcade_id, plays.chart_id
						order by ${ARRIVED_AT}, score, plays.id rows between unbounded preceding and 1 preceding
					) as best_before
				from ${COUNTED_PLAYS} join users on users.id = plays.player_id
				where arcade_id is not null and ${players('plays.player_id')}
			) as played where score > coalesce(best_before, -1)`,
	}
}

/** Moves the leaderboards' counters with the bests, so that ranks stay exact throughout. */
export function mendBests(tx: Tx, players: Players): Promise<number> {
	const moves = sql`
		select ${COUNTED_COLUMNS}, 1 from wrong where listed
		union all
		select ${COUNTED_COLUMNS}, -1 from bests where listed and ${players('player_id')}
			and (player_id, pad_only, chart_id) in (select player_id, pad_only, chart_id from wrong)`
	return mendWrongRows(tx, derivedBests(players), countScores(moves))
}

/** A deleted player has no profile, and so no awards. */
export function derivedAwards(players: Players): Derived {
	return {
		table: 'awards',
		key: ['player_id', 'code'],
		values: ['play_id', 'earned_at'],
		part: players('player_id'),
		wanted: sql`
			select earned.* from (${awardsOfPlays(players('plays.player_id'))}) as earned
			join profiles using (player_id)`,
	}
}

/** No row and a row with no XP mean the same. A deleted player has no profile, and so no XP. */
export function derivedXp(players: Players): Derived {
	return {
		table: 'progress',
		key: ['player_id'],
		values: ['xp'],
		part: sql`${players('player_id')} and xp <> 0`,
		wanted: sql`
			select player_id, xp from (${xpOfPlays(players('plays.player_id'))}) as earned
			join profiles using (player_id) where xp > 0`,
	}
}
