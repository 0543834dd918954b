import type { ReportTarget, TargetType } from '@rhythm/core/contract/reports'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { IS_LIVE } from '#queries/charts'
import { findVisibleMessage } from '#queries/messages'
import { loadViewedPlayers } from '#queries/viewed-players'
import { PLAY_STANDS, playReaches } from '#visibility/activity'

/** Null for an official pack, and for what a deleted player left. */
type AuthorId = string | null
type FindAuthor = (db: Db, viewerId: string, targetId: string) => Promise<AuthorId | undefined>

/** A best is public, and any other play shows only in the feed. Where it was made must not matter. */
const authorOfPlay: FindAuthor = async (db, viewerId, playId) => {
	const [play] = await db.rows<{ authorId: AuthorId }>(sql`
		select case when users.status = 'active' then users.id end as "authorId"
		from plays join users on users.id = plays.player_id
		where plays.id = ${playId} and ${PLAY_STANDS} and users.status <> 'suspended' and (
			exists (select from bests where bests.player_id = users.id and play_id = plays.id)
			or ${playReaches(viewerId)})`)
	return play?.authorId
}

const FIND_AUTHOR: Record<TargetType, FindAuthor> = {
	user: async (db, viewerId, playerId) =>
		(await loadViewedPlayers(db, viewerId, [playerId])).get(playerId)?.playerId,
	message: async (db, viewerId, messageId) =>
		(await findVisibleMessage(db, viewerId, messageId))?.senderId,
	// A pack's charts count for as long as it is live, so its author cannot escape by withdrawing it.
	pack: async (db, _viewerId, packId) => {
		const [pack] = await db.rows<{ authorId: AuthorId }>(sql`
			select author_id as "authorId" from packs where id = ${packId} and ${IS_LIVE}`)
		return pack?.authorId
	},
	play: authorOfPlay,
}

/** Whose content it is. What the viewer may not see answers like what does not exist. */
export async function requireVisibleTarget(
	db: Db,
	viewerId: string,
	{ targetType, targetId }: ReportTarget,
): Promise<AuthorId> {
	const authorId = await FIND_AUTHOR[targetType](db, viewerId, targetId)
	if (authorId === undefined) throw notFound(targetType)
	return authorId
}
