import { type SQL, sql } from 'drizzle-orm'
import { DAY, HOUR } from '#platform/clock'
import { mayBeOnLocalLists } from './local-lists'

const LEAST_AGE = 6 * HOUR

/** The last midnight UTC that is 6 hours old, so that a board never tells who is there or when they were. */
export function boardCutOff(now: Date): Date {
	return new Date(Math.floor((now.getTime() - LEAST_AGE) / DAY) * DAY)
}

/** Whether a viewer may know of a row of `arcade_bests`, which the query calls `row`. */
export function arcadeScoreShownTo(viewerId: string, cutOff: Date, row: 'best' | 'better'): SQL {
	const best = sql.raw(row)
	return sql`(${best}.player_id = ${viewerId} or (${best}.arrived_at < ${cutOff} and (
		select ${mayBeOnLocalLists()} from profiles where profiles.player_id = ${best}.player_id)))`
}
