import type { listFriends, ServedFriend } from '@rhythm/core/contract/friends'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { Json } from '#platform/json'
import { loadPresences, toFriend } from '#queries/presence'

type FriendList = ServedAnswer<typeof listFriends>

/** The ids of the players in each part of one viewer's list. Requests come newest first. */
type ListIds = Record<'favourites' | 'others' | 'incoming' | 'outgoing', string[] | null>

function loadListIds(db: Db, viewerIds: readonly string[]): Promise<ListIds[]> {
	return db.rows(sql`
		select ids.* from unnest(${idList(viewerIds)}) with ordinality as viewer (id, position),
		lateral (
			select
				json_agg(other_id) filter (where status = 'accepted' and favourite) as favourites,
				json_agg(other_id) filter (where status = 'accepted' and not favourite) as others,
				json_agg(other_id order by created_at desc, other_id)
					filter (where status = 'incoming') as incoming,
				json_agg(other_id order by created_at desc, other_id)
					filter (where status = 'outgoing') as outgoing
			from friendships where player_id = viewer.id
		) as ids
		order by position`)
}

interface Row {
	friend: ServedFriend
	json: Json<ServedFriend>
}

function toRow(friend: ServedFriend): Row {
	return { friend, json: Json.of(friend) }
}

/**
 * Makes the lists of several viewers at once. All friends see the same of a player, so one who is in
 * several of the lists is read and serialised once. Nothing is kept for the next call.
 */
export async function loadFriendLists(
	db: Db,
	viewerIds: readonly string[],
	now: Date,
): Promise<Json<FriendList>[]> {
	const lists = await loadListIds(db, viewerIds)
	const playerIds = new Set<string>()
	for (const list of lists)
		for (const ids of Object.values(list)) ids?.forEach((id) => playerIds.add(id))

	const rows = new Map<string, Row>()
	for (const [id, presence] of await loadPresences(db, [...playerIds], now))
		rows.set(id, toRow(toFriend(presence, false)))
	// A suspended player has no row.
	const rowsOf = (ids: string[] | null): Row[] =>
		(ids ?? []).map((id) => rows.get(id)).filter((row) => row !== undefined)
	const requestsOf = (ids: string[] | null): FriendList['incoming'] =>
		rowsOf(ids).map(({ friend: { player } }) => ({ player }))

	return lists.map(({ favourites, others, incoming, outgoing }) => {
		const friends = rowsOf(favourites)
			.map(({ friend }) => toRow({ ...friend, favourite: true }))
			.concat(rowsOf(others))
			.sort((a, b) => compareFriends(a.friend, b.friend))
		return Json.object<FriendList>({
			friends: Json.array(friends.map(({ json }) => json)),
			incoming: requestsOf(incoming),
			outgoing: requestsOf(outgoing),
		})
	})
}
