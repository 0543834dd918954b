import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { notFound } from '#platform/refusal'
import { relationOf } from '#visibility/relations'
import type { Privacy, Relation } from '#visibility/rules'
import { LISTED_COLUMNS, type ListedRow } from './cards'

/** A player with their privacy settings and their relation to one viewer. */
export interface ViewedPlayer extends ListedRow, Privacy {
	relation: Relation
}

/** Suspended and deleted players are absent from the map. */
export async function loadViewedPlayers(
	db: Db,
	viewerId: string,
	playerIds: readonly string[],
): Promise<Map<string, ViewedPlayer>> {
	const rows = await db.rows<ViewedPlayer>(sql`
		select ${LISTED_COLUMNS},
			online_visibility as "onlineVisibility", appear_offline as "appearOffline",
			${relationOf(sql`${viewerId}`, sql`users.id`)} as relation
		from users join profiles on profiles.player_id = users.id
		where users.id = any(${idList(playerIds)}) and users.status = 'active'`)
	return new Map(rows.map((row) => [row.playerId, row]))
}

export async function requireViewedPlayer(
	db: Db,
	viewerId: string,
	playerId: string,
): Promise<ViewedPlayer> {
	const player = (await loadViewedPlayers(db, viewerId, [playerId])).get(playerId)
	if (!player) throw notFound('player')
	return player
}
