import { sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { LISTED_COLUMNS, type ListedRow } from './cards'
import { maySeeProfile, type Privacy, type Relation } from './rules'

/** A player as one viewer stands to them: all that the rules need. */
export interface Sight extends ListedRow, Privacy {
	relation: Relation
}

/** Suspended and deleted players are absent from the map. */
export async function loadSights(
	db: Db,
	viewerId: string,
	playerIds: readonly string[],
): Promise<Map<string, Sight>> {
	const rows = await db.rows<Sight>(sql`
		select ${LISTED_COLUMNS},
			online_visibility as "onlineVisibility", appear_offline as "appearOffline",
			case
				when users.id = ${viewerId} then 'self'
				when exists (
					select from blocks
					where (blocker_id, blocked_id) in ((users.id, ${viewerId}), (${viewerId}, users.id))
				) then 'blocked'
				when exists (
					select from friendships f
					where f.player_id = ${viewerId} and f.other_id = users.id and f.status = 'accepted'
				) then 'friend'
				else 'stranger'
			end as relation
		from users join profiles on profiles.player_id = users.id
		where users.id = any(${list(playerIds)}) and users.status = 'active'`)
	return new Map(rows.map((row) => [row.playerId, row]))
}

export async function requireSight(db: Db, viewerId: string, playerId: string): Promise<Sight> {
	const sight = (await loadSights(db, viewerId, [playerId])).get(playerId)
	if (!sight) throw notFound('player')
	return sight
}

/** For routes that give a part of a profile: a hidden one answers like an unknown one. */
export async function requireVisibleProfile(
	db: Db,
	viewerId: string,
	playerId: string,
): Promise<Sight> {
	const sight = await requireSight(db, viewerId, playerId)
	if (!maySeeProfile(sight, sight.relation)) throw notFound('player')
	return sight
}
