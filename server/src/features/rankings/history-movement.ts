import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { dayOf, MOVEMENT_DAYS } from './history-days'
import type { PlaceScope } from './list-sql'

const SCOPES: PlaceScope[] = ['world', 'country', 'region']

/** Reads the `rank_history` row named `past`, for the `ratings` row named `entry`. */
function pastRank(scope: PlaceScope, entry: string, today: number): SQL {
	const samePlace = {
		world: 'true',
		country: `past.country = ${entry}.country`,
		region: `past.country = ${entry}.country and past.region = ${entry}.region`,
	}
	return sql`case when ${sql.raw(samePlace[scope])}
		then ${sql.raw(`past.${scope}_ranks`)}[past.day - ${today - MOVEMENT_DAYS} + 1] end`
}

/** For the `ratings` row named `entry`. Null if the player was not on this list 7 days ago. */
export function rankWeekAgo(scope: PlaceScope, entry: string, now: Date): SQL {
	const row = sql.raw(entry)
	return sql`case when ${row}.noted_day = ${dayOf(now)} then ${sql.raw(`${entry}.${scope}_week_ago`)} else (
		select ${pastRank(scope, entry, dayOf(now))} from rank_history as past
		where past.player_id = ${row}.player_id and past.board = ${row}.board
	) end`
}

/** Players whose history on a board has just been brought up to a day. */
export interface Recorded {
	day: number
	board: number
	playerIds: string[]
}

/**
 * Notes in `ratings` what the history gives for that day, which spares a page one look-up a row. That
 * is all that it does, so a row that a play has locked can be left out, and a restart may lose some.
 */
export async function noteRanksWeekAgo(db: Db, { day, board, playerIds }: Recorded): Promise<void> {
	const columns = sql.raw(SCOPES.map((scope) => `${scope}_week_ago`).join())
	const ranks = SCOPES.map((scope) => pastRank(scope, 'ratings', day))
	await db.rows(sql`
		update ratings set noted_day = ${day}, (${columns}) = (
			select ${sql.join(ranks, sql`, `)} from rank_history as past
			where past.player_id = ratings.player_id and past.board = ratings.board
		)
		where ctid = any(array(
			select ctid from ratings where player_id = any(${idList(playerIds)}) and board = ${board}
			for no key update skip locked))`)
}
