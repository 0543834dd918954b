import { type SQL, sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import type { friendships } from '#schema/friends'
import type { Relation } from './rules'

/** One viewer looking at one player. */
export interface ViewerAndPlayer {
	viewerId: string
	playerId: string
}

export interface Relationship extends ViewerAndPlayer {
	relation: Relation
	/** The friendship or request between them, from the viewer's side. */
	status: typeof friendships.$inferSelect.status | null
	favourite: boolean
}

/** An expression that gives the `Relation` of two ids. */
export function relationOf(viewer: SQL, player: SQL): SQL {
	return sql`case
		when ${player} = ${viewer} then 'self'
		when exists (
			select from blocks
			where (blocker_id, blocked_id) in ((${player}, ${viewer}), (${viewer}, ${player}))
		) then 'blocked'
		when exists (
			select from friendships f
			where f.player_id = ${viewer} and f.other_id = ${player} and f.status = 'accepted'
		) then 'friend'
		else 'stranger'
	end`
}

/** How each viewer stands to each player, in the order given. */
export async function loadRelationships(
	db: Db,
	pairs: readonly ViewerAndPlayer[],
): Promise<Relationship[]> {
	if (pairs.length === 0) return []
	return db.rows(sql`
		select viewer as "viewerId", player as "playerId", friendship.status,
			coalesce(friendship.favourite, false) as favourite,
			${relationOf(sql`viewer`, sql`player`)} as relation
		from unnest(
			${list(pairs.map(({ viewerId }) => viewerId))}::uuid[],
			${list(pairs.map(({ playerId }) => playerId))}::uuid[]
		) with ordinality as pair (viewer, player, position)
		left join friendships friendship on friendship.player_id = viewer and friendship.other_id = player
		order by position`)
}
