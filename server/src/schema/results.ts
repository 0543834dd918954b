import type { RankChanges } from '@rhythm/core/contract/results'
import { boolean, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { moment } from './columns'

/**
 * A closed session's ranks. All else about a session is worked out from its plays, but a rank depends
 * on everyone else's rating at the time.
 */
export const playSessionRanks = pgTable(
	'play_session_ranks',
	{
		playerId: uuid().notNull(),
		/** The time of the session's last play. */
		endedAt: moment().notNull(),
		ranks: jsonb().$type<RankChanges>().notNull(),
	},
	({ playerId, endedAt }) => [primaryKey({ columns: [playerId, endedAt] })],
)

/** One row: the last play that has been checked for the end of a session. */
export const playSessionSweep = pgTable('play_session_sweep', {
	id: boolean().primaryKey().default(true),
	playedAt: moment().notNull(),
	playId: uuid().notNull(),
})
