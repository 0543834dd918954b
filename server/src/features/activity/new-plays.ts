import type { FeedScope } from '@rhythm/core/contract/activity'
import { PLAYS_PER_FRAME } from '@rhythm/core/contract/feed-frames'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { Json } from '#platform/json'
import { PLAY_AUDIENCE, PLAY_STANDS, reaches } from '#visibility/activity'
import type { Relation } from '#visibility/rules'
import {
	JOIN_PLAY_DETAILS,
	NEWEST_FIRST,
	PLAY_COLUMNS,
	type PlayRow,
	type ServedPlay,
	toFeedPlay,
} from './rows'
import { relationColumns, type RelationsRow, toRelations, withViewers } from './viewer-relations'

interface NewPlay {
	/** 0 for the newest. */
	age: number
	/** Serialised once, however many feeds show it. */
	json: Json<ServedPlay>
	audience: number
	relations: Map<string, Relation>
}

/** One statement, so that plays, settings, friendships and blocks are all of the same moment. */
async function readPlays(db: Db, playIds: string[], viewerIds: string[]): Promise<NewPlay[]> {
	const rows = await db.rows<PlayRow & RelationsRow & { audience: number }>(sql`
		${withViewers(viewerIds)}
		select ${PLAY_COLUMNS}, ${PLAY_AUDIENCE} as audience, ${relationColumns(sql`plays.player_id`)}
		from plays ${JOIN_PLAY_DETAILS}
		where plays.id = any(${idList(playIds)}) and ${PLAY_STANDS} ${NEWEST_FIRST}`)
	return rows.map((row, age) => ({
		age,
		json: Json.of(toFeedPlay(row)),
		audience: row.audience,
		relations: toRelations(row),
	}))
}

/**
 * Gives a function that picks the rows of one viewer's frame: their own and their friends' plays
 * first, then strangers'. A play that they may not see takes no room in it.
 */
export async function loadNewPlays(
	db: Db,
	playIds: string[],
	viewerIds: string[],
): Promise<(viewerId: string, scope: FeedScope) => Json<ServedPlay>[]> {
	const plays = playIds.length > 0 ? await readPlays(db, playIds, viewerIds) : []
	const publicPlays = plays.filter(({ audience }) => reaches(audience, 'stranger'))
	const friendsPlays = new Map<string, NewPlay[]>()
	for (const play of plays) {
		for (const [viewerId, relation] of play.relations) {
			const theirs = friendsPlays.get(viewerId) ?? []
			if (reaches(play.audience, relation) && theirs.length < PLAYS_PER_FRAME)
				friendsPlays.set(viewerId, [...theirs, play])
		}
	}
	return (viewerId, scope) => {
		const picked = [...(friendsPlays.get(viewerId) ?? [])]
		for (const play of scope === 'everyone' ? publicPlays : []) {
			if (picked.length === PLAYS_PER_FRAME) break
			if (!play.relations.has(viewerId)) picked.push(play)
		}
		return picked.sort((a, b) => a.age - b.age).map(({ json }) => json)
	}
}
