import type { ReportTarget, TargetType } from '@rhythm/core/contract/reports'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { findVisibleMessage } from './chat'
import { loadTitledCharts } from './charts'
import { maySeeStatus } from './rules'
import { loadSights } from './sights'

/** Null for an official pack, and for what a deleted player left. */
type AuthorId = string | null
type FindAuthor = (db: Db, viewerId: string, targetId: string) => Promise<AuthorId | undefined>

interface PlayRow {
	playerId: string
	chartId: string
	ownerDeleted: boolean
	onABoard: boolean
}

/** A best, or a score at an arcade, is public. Any other play shows only in the feed. */
const authorOfPlay: FindAuthor = async (db, viewerId, playId) => {
	const [play] = await db.rows<PlayRow>(sql`
		select player_id as "playerId", chart_id as "chartId",
			users.status = 'deleted' as "ownerDeleted",
			arcade_id is not null or exists (
				select from bests where bests.player_id = plays.player_id and play_id = plays.id
			) as "onABoard"
		from plays join users on users.id = player_id
		where plays.id = ${playId} and not hidden`)
	if (!play || (await loadTitledCharts(db, [play.chartId])).size === 0) return undefined
	if (play.ownerDeleted) return play.onABoard ? null : undefined
	const owner = (await loadSights(db, viewerId, [play.playerId])).get(play.playerId)
	return owner && (play.onABoard || maySeeStatus(owner, owner.relation))
		? play.playerId
		: undefined
}

const FIND_AUTHOR: Record<TargetType, FindAuthor> = {
	user: async (db, viewerId, playerId) =>
		(await loadSights(db, viewerId, [playerId])).get(playerId)?.playerId,
	message: async (db, viewerId, messageId) =>
		(await findVisibleMessage(db, viewerId, messageId))?.senderId,
	pack: async (db, _viewerId, packId) => {
		const [pack] = await db.rows<{ authorId: AuthorId }>(sql`
			select author_id as "authorId" from packs where id = ${packId} and status = 'published'`)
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
