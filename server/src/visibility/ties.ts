import { sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import type { friendships } from '#schema/friends'
import type { Relation } from './rules'
import { relationOf } from './sights'

/** One viewer looking at one player. */
export interface Sighting {
	viewerId: string
	playerId: string
}

export interface Tie extends Sighting {
	relation: Relation
	/** From the viewer's side. */
	status: typeof friendships.$inferSelect.status | null
	favourite: boolean
}

/** How each viewer stands to each player, in the order given. */
export async function loadTies(db: Db, sightings: readonly Sighting[]): Promise<Tie[]> {
	if (sightings.length === 0) return []
	return db.rows(sql`
		select viewer as "viewerId", player as "playerId", tie.status,
			coalesce(tie.favourite, false) as favourite,
			${relationOf(sql`viewer`, sql`player`)} as relation
		from unnest(
			${list(sightings.map(({ viewerId }) => viewerId))}::uuid[],
			${list(sightings.map(({ playerId }) => playerId))}::uuid[]
		) with ordinality as sighting (viewer, player, position)
		left join friendships tie on tie.player_id = viewer and tie.other_id = player
		order by position`)
}
