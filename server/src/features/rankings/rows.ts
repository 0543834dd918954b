import type { RankingRow, Scope } from '@rhythm/core/contract/rankings'
import { MAX_RATING_STEPS, ratingOfSteps } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { LISTED_COLUMNS, type ListedRow, toListed } from '#visibility/cards'
import type { Position } from './cursors'
import { rankWeekAgo } from './history-movement'

export interface Entry extends ListedRow, Position {
	oldRank: number | null
}

/** `entry` names a row with player_id, board, country and region. */
export function oldRankIn(scope: Scope, entry: SQL, now: Date): SQL {
	return scope === 'friends' ? sql`null::int` : rankWeekAgo({ scope, entry, now })
}

/** Selects the `Entry` for the position in the row named `found`. */
export function entryOfFound(scope: Scope, now: Date): SQL {
	return sql`
		select found.shortfall, found.reached_at as "reachedAt", ${LISTED_COLUMNS},
			${oldRankIn(scope, sql`member`, now)} as "oldRank"
		from profiles,
			lateral (select found.player_id, ask.board, profiles.country, profiles.region) as member
		where profiles.player_id = found.player_id limit 1`
}

export function ratingOfShortfall(shortfall: number): number {
	return ratingOfSteps(MAX_RATING_STEPS - shortfall)
}

export function movementOf(oldRank: number | null, rank: number | null): number | null {
	return oldRank === null || rank === null ? null : oldRank - rank
}

export function toRankingRow(entry: Entry, rank: number): RankingRow {
	return {
		rank,
		player: toListed(entry),
		rating: ratingOfShortfall(entry.shortfall),
		movement: movementOf(entry.oldRank, rank),
	}
}
