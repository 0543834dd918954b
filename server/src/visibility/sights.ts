import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { notFound } from '#platform/refusal'
import { LISTED_COLUMNS, type ListedRow } from './cards'
import { maySeeProfile, type Privacy, type Relation } from './rules'

/** A player as one viewer stands to them: all that the rules need. */
export interface Sight extends ListedRow, Privacy {
	relation: Relation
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

/** Suspended and deleted players are absent from the map. */
export async function loadSights(
	db: Db,
	viewerId: string,
	playerIds: readonly string[],
): Promise<Map<string, Sight>> {
	const rows = await db.rows<Sight>(sql`
		select ${LISTED_COLUMNS},
			online_visibility as "onlineVisibility", appear_offline as "appearOffline",
			${relationOf(sql`${viewerId}`, sql`users.id`)} as relation
		from users join profiles on profiles.player_id = users.id
		where users.id = any(${idList(playerIds)}) and users.status = 'active'`)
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
