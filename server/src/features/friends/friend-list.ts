import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import { toFriend } from '#visibility/friend-row'
import { loadSubjects, type Subject } from '#visibility/subjects'

const GROUPS = ['favourites', 'others', 'incoming', 'outgoing'] as const
type Ties = Record<(typeof GROUPS)[number], string[]>

/** Ids come joined by commas, which is far quicker to read than a row or an array item each. */
async function loadTiesOf(db: Db, viewerIds: readonly string[]): Promise<Ties[]> {
	const rows = await db.rows<Record<keyof Ties, string | null>>(sql`
		select ties.* from unnest(${list(viewerIds)}::uuid[]) with ordinality as viewer (id, position),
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

/**
 * The lists of several viewers, as JSON. Every friend sees the same of a player, so one who is in
 * several of these lists is read and serialised once.
 */
export async function loadFriendLists(
	db: Db,
	viewerIds: readonly string[],
	now: Date,
): Promise<string[]> {
	const allTies = await loadTiesOf(db, viewerIds)
	const everyone = new Set<string>()
	for (const ties of allTies)
		for (const group of GROUPS) for (const id of ties[group]) everyone.add(id)
	const subjects = await loadSubjects(db, [...everyone], now)

	function rowMaker(favourite: boolean): (subject: Subject) => { friend: Friend; json: string } {
		const made = new Map<Subject, { friend: Friend; json: string }>()
		return (subject) => {
			let row = made.get(subject)
			if (!row) {
				const friend = toFriend(subject, favourite)
				made.set(subject, (row = { friend, json: JSON.stringify(friend) }))
			}
			return row
		}
	}
	const [favouriteRow, otherRow] = [rowMaker(true), rowMaker(false)]
	const active = (ids: string[]): Subject[] =>
		ids.map((id) => subjects.get(id)).filter((subject) => subject !== undefined)
	const requests = (ids: string[]): string =>
		JSON.stringify(
			active(ids).map(({ player }) => ({ player })) satisfies FriendList['incoming'],
		)

	return allTies.map(({ favourites, others, incoming, outgoing }) => {
		const friends = [...active(favourites).map(favouriteRow), ...active(others).map(otherRow)]
			.sort((a, b) => compareFriends(a.friend, b.friend))
			.map(({ json }) => json)
		return `{"friends":[${friends.join()}],"incoming":${requests(incoming)},"outgoing":${requests(outgoing)}}`
	})
}
