import { type SQL, sql } from 'drizzle-orm'
import type { Derived } from '#platform/database/reconcile'
import { bestsOfPlays, xpOfPlays } from './counting-sql'

/** A condition on the player id in the named column. */
type Players = (column: string) => SQL

export function derivedBests(players: Players): Derived {
	return {
		table: 'bests',
		key: ['player_id', 'pad_only', 'chart_id'],
		values: ['play_id', 'played_at', 'score', 'points', 'game_type', 'listed'],
		part: players('player_id'),
		wanted: bestsOfPlays(players('plays.player_id')),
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
