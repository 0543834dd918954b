import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { toFriend } from '#visibility/friend-row'
import { parseSubject } from '#visibility/subject'
import { readSubjects, type SubjectRow } from '#visibility/subjects'

const GROUPS = ['favourites', 'others', 'incoming', 'outgoing'] as const
type Ties = Record<(typeof GROUPS)[number], string[]>

/** Ids come joined by commas, which is far quicker to read than a row or an array item each. */
async function loadTiesOf(db: Db, viewerIds: readonly string[]): Promise<Ties[]> {
	const rows = await db.rows<Record<keyof Ties, string | null>>(sql`
		select ties.* from unnest(${idList(viewerIds)}) with ordinality as viewer (id, position),
		lateral (
			select
				string_agg(other_id::text, ',') filter (where status = 'accepted' and favourite) as favourites,
				string_agg(other_id::text, ',') filter (where status = 'accepted' and not favourite) as others,
				string_agg(other_id::text, ',' order by created_at desc, other_id)
					filter (where status = 'incoming') as incoming,
				string_agg(other_id::text, ',' order by created_at desc, other_id)
					filter (where status = 'outgoing') as outgoing
			from friendships where player_id = viewer.id
		) ties
		order by position`)
	return rows.map(
		(row) =>
			Object.fromEntries(
				GROUPS.map((group) => [group, row[group]?.split(',') ?? []]),
			) as Ties,
	)
}

interface Row {
	friend: Friend
	json: string
}

function toRow(friend: Friend): Row {
	return { friend, json: JSON.stringify(friend) }
}

function asFavourite({ friend }: Row): Row {
	return toRow({ ...friend, favourite: true })
}

function asRequests(rows: Row[]): string {
	const requests: FriendList['incoming'] = rows.map(({ friend: { player } }) => ({ player }))
	return JSON.stringify(requests)
}

/**
 * Makes friend lists as JSON, several at once. Every friend sees the same of a player, so one who is
 * in several lists is read once. A row is serialised again only when what has just been read differs
 * from what it was made of: that spares the work and never the reading, so no row can be stale.
 */
export class FriendLists {
	private readonly made = new LRUCache<string, Row & { facts: string }>({ max: 20_000 })

	constructor(private readonly db: Db) {}

	async load(viewerIds: readonly string[], now: Date): Promise<string[]> {
		const allTies = await loadTiesOf(this.db, viewerIds)
		const everyone = new Set<string>()
		for (const ids of allTies.flatMap((ties) => Object.values(ties)))
			for (const id of ids) everyone.add(id)
		const rows = new Map<string, Row>()
		for (const read of await readSubjects(this.db, [...everyone], now))
			rows.set(read.playerId, this.rowOf(read))
		const rowsOf = (ids: string[]): Row[] =>
			ids.map((id) => rows.get(id)).filter((row) => row !== undefined)

		return allTies.map(({ favourites, others, incoming, outgoing }) => {
			const friends = [...rowsOf(favourites).map(asFavourite), ...rowsOf(others)]
				.sort((a, b) => compareFriends(a.friend, b.friend))
				.map(({ json }) => json)
			return `{"friends":[${friends.join()}],"incoming":${asRequests(rowsOf(incoming))},"outgoing":${asRequests(rowsOf(outgoing))}}`
		})
	}

	private rowOf({ playerId, facts }: SubjectRow): Row {
		const known = this.made.get(playerId)
		if (known?.facts === facts) return known
		const row = { ...toRow(toFriend(parseSubject(playerId, facts), false)), facts }
		this.made.set(playerId, row)
		return row
	}
}
