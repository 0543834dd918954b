import type { listActivity } from '@rhythm/core/contract/activity'
import { id, instant } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { latestCredible } from '#platform/clock'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { audienceOf, PLAY_STANDS, playReaches, reachesSql } from '#visibility/activity'
import { JOIN_PLAY_DETAILS, NEWEST_FIRST, PLAY_COLUMNS, type PlayRow, toFeedPlay } from './rows'

/** The cursor holds the time as well as the id, or a made-up cursor could reveal a hidden play's time. */
const cursorShape = z.tuple([instant, id])

const READ_COLUMNS = sql.raw('id, player_id, chart_id, score, played_at')

interface PageRequest {
	viewerId: string
	/** The condition that a play comes after the cursor and has not been hidden by a moderator. */
	candidate: SQL
	limit: SQL
}

function everyonesPlays({ viewerId, candidate, limit }: PageRequest): SQL {
	return sql`
		select ${READ_COLUMNS} from plays
		where ${candidate} and ${playReaches(viewerId)} ${NEWEST_FIRST} ${limit}`
}

/**
 * A page of n plays can come only from the n friends who played last, so one probe for each friend
 * picks those, and only they are read further. Friends are never blocked.
 */
function friendsPlays({ viewerId, candidate, limit }: PageRequest): SQL {
	// The subquery hides the id from PostgreSQL's planner, which then keeps one plan for all viewers.
	const viewer = sql`(select ${viewerId}::uuid)`
	const shown = (audience: SQL): SQL =>
		sql`(${reachesSql(audience, 'friend')}
			or circle.player_id = ${viewerId} and ${reachesSql(audience, 'self')})`
	const theirPlays = sql`
		from plays
		where plays.player_id = circle.player_id and ${candidate} and ${shown(sql`plays.audience`)}
		${NEWEST_FIRST}`
	// `offset 0` makes the sort come first, so privacy is looked up only for the friends that the page needs.
	return sql`
		select plays.* from (
			select player_id from (
				select player_id, played_at, id from (
					select other_id as player_id from friendships
					where player_id = ${viewer} and status = 'accepted'
					union all select ${viewerId}::uuid
				) as circle, lateral (select played_at, id ${theirPlays} limit 1) as plays
				${NEWEST_FIRST} offset 0
			) as circle
			where ${shown(audienceOf(sql`circle.player_id`))} order by played_at desc, id desc ${limit}
		) as circle, lateral (select ${READ_COLUMNS} ${theirPlays} ${limit}) as plays
		${NEWEST_FIRST} ${limit}`
}

/** Plays that the viewer may not see are left out before the page is cut, so they leave no trace. */
export async function loadFeed(
	db: Db,
	viewerId: string,
	{ scope, cursor, limit }: ParsedInput<typeof listActivity>['query'],
	now: Date,
): Promise<ServedAnswer<typeof listActivity>> {
	const last = decodeCursor(cursorShape, cursor)
	// A play dated in the future was made while the clock was wrong, and would otherwise stay on top.
	const position = last
		? sql`(played_at, plays.id) < (${last[0]}, ${last[1]})`
		: sql`played_at <= ${latestCredible(now)}`
	const page = (scope === 'friends' ? friendsPlays : everyonesPlays)({
		viewerId,
		candidate: sql`${PLAY_STANDS} and ${position}`,
		limit: pageLimit(limit),
	})
	const found = await db.rows<PlayRow>(
		sql`select ${PLAY_COLUMNS} from (${page}) as plays ${JOIN_PLAY_DETAILS} ${NEWEST_FIRST}`,
	)
	const { rows, next } = toPage(found, limit, (play) => [play.playedAt, play.playId])
	return { rows: rows.map(toFeedPlay), next }
}
