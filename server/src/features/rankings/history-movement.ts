import { type SQL, sql } from 'drizzle-orm'
import { dayOf, MOVEMENT_DAYS } from './history-days'

interface PastRank {
	scope: 'world' | 'country' | 'region'
	/** The alias of a row with player_id, board, country and region. */
	entry: SQL
	now: Date
}

/** An expression of one index probe. Null for a player who was not on this list 7 days ago. */
export function rankWeekAgo({ scope, entry, now }: PastRank): SQL {
	const samePlace = {
		world: sql`true`,
		country: sql`past.country = ${entry}.country`,
		region: sql`past.country = ${entry}.country and past.region = ${entry}.region`,
	}
	return sql`(
		select ${sql.raw(`${scope}_ranks`)}[past.day - ${dayOf(now) - MOVEMENT_DAYS} + 1]
		from rank_history as past
		where past.player_id = ${entry}.player_id and past.board = ${entry}.board and ${samePlace[scope]}
	)`
}
