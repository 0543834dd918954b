import type { listFriends } from '@rhythm/core/contract/friends'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { sql } from 'drizzle-orm'
import { batched } from '#platform/batch'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { Json } from '#platform/json'
import type { Platform } from '#platform/platform'
import { type FriendRow, FriendRows, toFriendRow } from './friend-rows'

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

function toList(ids: ListIds, rows: ReadonlyMap<string, FriendRow>): Json<FriendList> {
	const rowsOf = (part: string[] | null): FriendRow[] =>
		(part ?? []).map((id) => rows.get(id)).filter((row) => row !== undefined)
	const requestsOf = (part: string[] | null): FriendList['incoming'] =>
		rowsOf(part).map(({ value: { player } }) => ({ player }))
	const friends = rowsOf(ids.favourites)
		.map(({ value }) => toFriendRow({ ...value, favourite: true }))
		.concat(rowsOf(ids.others))
		.sort((a, b) => compareFriends(a.value, b.value))
	return Json.object<FriendList>({
		friends: Json.array(friends.map(({ json }) => json)),
		incoming: requestsOf(ids.incoming),
		outgoing: requestsOf(ids.outgoing),
	})
}

/** Lists that are asked for together share one read of the players that they have in common. */
export function createFriendListReader({
	db,
	clock,
}: Platform): (viewerId: string) => Promise<Json<FriendList>> {
	const friendRows = new FriendRows(db)
	return batched(async (viewerIds: readonly string[]) => {
		const lists = await loadListIds(db, viewerIds)
		const playerIds = new Set<string>()
		for (const part of lists.flatMap((ids) => Object.values(ids)))
			part?.forEach((id) => playerIds.add(id))
		const rows = await friendRows.load([...playerIds], clock.now())
		return lists.map((ids) => toList(ids, rows))
	})
}
