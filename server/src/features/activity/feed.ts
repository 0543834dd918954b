import type { listActivity } from '@rhythm/core/contract/activity'
import { id, instant } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { audienceOf, PLAY_STANDS, playReaches, reachesSql } from '#visibility/activity'
import { JOIN_PLAY_DETAILS, NEWEST_FIRST, PLAY_COLUMNS, type PlayRow, toFeedPlay } from './rows'

/** The time travels in the cursor. Looked up by id, it could be asked of a hidden play. */
const position = z.tuple([instant, id])

const READ_COLUMNS = sql.raw('id, player_id, chart_id, score, played_at')

interface Stretch {
	viewerId: string
	/** The condition that a play lies past the cursor and stands. */
	candidate: SQL
	limit: SQL
}

function everyonesPlays({ viewerId, candidate, limit }: Stretch): SQL {
	return sql`
		select ${READ_COLUMNS} from plays
		where ${candidate} and ${playReaches(viewerId)} ${NEWEST_FIRST} ${limit}`
}

/**
 * A page of n plays can come only from the n friends who played last, so one probe for each friend
 * picks those, and only they are read further. Friends are never blocked.
 */
function friendsPlays({ viewerId, candidate, limit }: Stretch): SQL {
	// Told how many friends this viewer has, PostgreSQL would plan each call anew.
	const viewer = sql`(select ${viewerId}::uuid)`
	const shown = (audience: SQL): SQL =>
		sql`(${reachesSql(audience, 'friend')}
			or circle.player_id = ${viewerId} and ${reachesSql(audience, 'self')})`
	const theirPlays = sql`
		from plays
		where plays.player_id = circle.player_id and ${candidate} and ${shown(sql`plays.audience`)}
		${NEWEST_FIRST}`
	// `offset 0` has privacy looked up after the sort, for no more friends than the page takes.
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
): Promise<ServedAnswer<typeof listActivity>> {
	const last = decodeCursor(position, cursor)
	const page = (scope === 'friends' ? friendsPlays : everyonesPlays)({
		viewerId,
		candidate: sql`${PLAY_STANDS} ${last && sql`and (played_at, plays.id) < (${last[0]}, ${last[1]})`}`,
		limit: pageLimit(limit),
	})
	const found = await db.rows<PlayRow>(
		sql`select ${PLAY_COLUMNS} from (${page}) as plays ${JOIN_PLAY_DETAILS} ${NEWEST_FIRST}`,
	)
	const { rows, next } = toPage(found, limit, (play) => [play.playedAt, play.playId])
	return { rows: rows.map(toFeedPlay), next }
}
