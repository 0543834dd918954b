import type { FeedScope } from '@rhythm/core/contract/activity'
import { PLAYS_PER_FRAME } from '@rhythm/core/contract/feed-frames'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import { PLAY_AUDIENCE, PLAY_STANDS, reaches } from '#visibility/activity'
import type { Relation } from '#visibility/rules'
import { JOIN_PLAY_DETAILS, NEWEST_FIRST, PLAY_COLUMNS, type PlayRow, toFeedPlay } from './rows'

interface FreshRow extends PlayRow {
	audience: number
	/** Of the watchers alone, as a player may have 1,000. */
	friendIds: string[]
	blockedIds: string[]
}

interface FreshPlay {
	/** 0 for the newest. */
	age: number
	json: string
	audience: number
	/** The watchers who are not strangers to its player. */
	relations: Map<string, Relation>
}

/** One statement, so that plays, settings, friendships and blocks are all of one moment. */
async function loadFresh(db: Db, playIds: string[], watcherIds: string[]): Promise<FreshPlay[]> {
	const rows = await db.rows<FreshRow>(sql`
		with watchers as materialized (select unnest(${idList(watcherIds)}) as id)
		select ${PLAY_COLUMNS}, ${PLAY_AUDIENCE} as audience,
			array(
				select other_id::text from friendships f
				where f.player_id = plays.player_id and status = 'accepted'
					and (other_id in (table watchers)) is true
			) as "friendIds",
			array(
				select blocked_id::text from blocks where blocker_id = plays.player_id
				union all select blocker_id::text from blocks where blocked_id = plays.player_id
			) as "blockedIds"
		from plays ${JOIN_PLAY_DETAILS}
		where plays.id = any(${idList(playIds)}) and ${PLAY_STANDS} ${NEWEST_FIRST}`)
	return rows.map((row, age) => ({
		age,
		json: JSON.stringify(toFeedPlay(row)),
		audience: row.audience,
		relations: new Map<string, Relation>([
			[row.playerId, 'self'],
			...row.friendIds.map((id) => [id, 'friend'] as const),
			...row.blockedIds.map((id) => [id, 'blocked'] as const),
		]),
	}))
}

/** Gives the function that picks one viewer's frame. Only plays that they may see take up room. */
function pickerOf(fresh: FreshPlay[]): (viewerId: string, scope: FeedScope) => FreshPlay[] {
	const open = fresh.filter(({ audience }) => reaches(audience, 'stranger'))
	const close = new Map<string, FreshPlay[]>()
	for (const play of fresh) {
		for (const [viewerId, relation] of play.relations) {
			const theirs = close.get(viewerId) ?? []
			if (reaches(play.audience, relation) && theirs.length < PLAYS_PER_FRAME)
				close.set(viewerId, [...theirs, play])
		}
	}
	return (viewerId, scope) => {
		const picked = [...(close.get(viewerId) ?? [])]
		for (const play of scope === 'everyone' ? open : []) {
			if (picked.length === PLAYS_PER_FRAME) break
			if (!play.relations.has(viewerId)) picked.push(play)
		}
		return picked.sort((a, b) => a.age - b.age)
	}
}

/** Gathers new plays for the sockets on this process that show the feed. */
export class LiveFeed {
	private readonly watchers = new Map<Connection, FeedScope>()
	private waiting: string[] = []

	constructor(private readonly platform: Platform) {}

	watch(connection: Connection, scope: FeedScope): void {
		const { socket } = connection
		// A frame can wait its turn until after its socket has closed.
		if (socket.readyState !== socket.OPEN) return
		this.watchers.set(connection, scope)
		connection.send({ type: 'feed.watching', scope })
	}

	stop(connection: Connection): void {
		this.watchers.delete(connection)
	}

	note(playId: string): void {
		if (this.watchers.size > 0) this.waiting.push(playId)
	}

	/** Run it on a fixed beat: one that plays set off would give away the time of hidden ones. */
	async flush(): Promise<void> {
		const { db, sockets } = this.platform
		const playIds = this.waiting
		this.waiting = []
		if (playIds.length === 0) return
		const connections = [...this.watchers.keys()]
		const viewerIds = connections.map(({ playerId }) => playerId)
		const pick = pickerOf(await loadFresh(db, playIds, viewerIds))
		await sockets.paced(connections, (connection) => {
			const scope = this.watchers.get(connection)
			const rows = scope ? pick(connection.playerId, scope).map(({ json }) => json) : []
			if (rows.length > 0)
				connection.sendJson(
					`{"type":"feed.plays","scope":"${scope}","rows":[${rows.join()}]}`,
				)
		})
	}
}
