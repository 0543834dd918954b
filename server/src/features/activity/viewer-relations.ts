import { type SQL, sql } from 'drizzle-orm'
import { idList } from '#platform/database/id-list'
import type { Relation } from '#visibility/rules'

export interface RelationsRow {
	playerId: string
	friendIds: string[]
	blockedIds: string[]
}

/** Defines `viewers` for `relationColumns`: the players who have a feed open. */
export function withViewers(viewerIds: string[]): SQL {
	return sql`with viewers as materialized (select unnest(${idList(viewerIds)}) as id)`
}

/** Selects `friendIds` and `blockedIds`. A player may have 1,000 friends, so only viewers are given. */
export function relationColumns(player: SQL): SQL {
	return sql`
		array(
			select other_id::text from friendships
			where friendships.player_id = ${player} and status = 'accepted'
				and (other_id in (table viewers)) is true
		) as "friendIds",
		array(
			select blocked_id::text from blocks where blocker_id = ${player}
			union all select blocker_id::text from blocks where blocked_id = ${player}
		) as "blockedIds"`
}

/** The relation of each viewer who is not a stranger to the player. */
export function toRelations({
	playerId,
	friendIds,
	blockedIds,
}: RelationsRow): Map<string, Relation> {
	return new Map<string, Relation>([
		[playerId, 'self'],
		...friendIds.map((id) => [id, 'friend'] as const),
		...blockedIds.map((id) => [id, 'blocked'] as const),
	])
}
