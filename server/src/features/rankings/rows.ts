import type { RankingRow, Scope } from '@rhythm/core/contract/rankings'
import { MAX_RATING_STEPS, ratingOfSteps } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { type ListedRow, toListed } from '#queries/cards'
import type { Position } from './cursors'
import { rankWeekAgo } from './history-movement'

export interface Entry extends ListedRow, Position {
	oldRank: number | null
}

/** `entry` names a row of `ratings`. */
export function oldRankIn(scope: Scope, entry: string, now: Date): SQL {
	return scope === 'friends' ? sql`null::int` : rankWeekAgo(scope, entry, now)
}

/** Selects the `Entry` for the row of `ratings` named `found`. */
export function entryOfFound(scope: Scope, now: Date): SQL {
	return sql`
		select found.shortfall, found.reached_at as "reachedAt", found.player_id as "playerId",
			found.display_name as "displayName", found.avatar_key as "avatarKey", found.country,
			found.region, found.profile_visibility as "profileVisibility", found.level,
			${oldRankIn(scope, 'found', now)} as "oldRank"`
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
