import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { relationOf } from './relations'
import { maySeeProfile, type Privacy, type Relation } from './rules'

/** For routes that give a part of a profile: a hidden one answers like an unknown one. */
export async function requireVisibleProfile(
	db: Db,
	viewerId: string,
	playerId: string,
): Promise<void> {
	const [player] = await db.rows<Pick<Privacy, 'profileVisibility'> & { relation: Relation }>(sql`
		select profile_visibility as "profileVisibility",
			${relationOf(sql`${viewerId}`, sql`users.id`)} as relation
		from users join profiles on profiles.player_id = users.id
		where users.id = ${playerId} and users.status = 'active'`)
	if (!player || !maySeeProfile(player, player.relation)) throw notFound('player')
}
