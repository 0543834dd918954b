import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { toFriend, parsePresence, readPresences, type PresenceRow } from '#queries/presence'

const GROUPS = ['favourites', 'others', 'incoming', 'outgoing'] as const
type Ties = Record<(typeof GROUPS)[number], string | null>

/** Ids come joined by commas, which is far quicker to read than a row or an array item each. */
function loadTiesOf(db: Db, viewerIds: readonly string[]): Promise<Ties[]> {
	return db.rows(sql`
		select relations.* from unnest(${idList(viewerIds)}) with ordinality as viewer (id, position),
		lateral (
			select
				string_agg(other_id::text, ',') filter (where status = 'accepted' and favourite) as favourites,
				string_agg(other_id::text, ',') filter (where status = 'accepted' and not favourite) as others,
				string_agg(other_id::text, ',' order by created_at desc, other_id)
					filter (where status = 'incoming') as incoming,
				string_agg(other_id::text, ',' order by created_at desc, other_id)
					filter (where status = 'outgoing') as outgoing
			from friendships where player_id = viewer.id
		) relations
		order by position`)
}

interface Row {
	friend: Friend
	/** Its JSON after a comma. Joining bytes takes a tenth of the time of joining and encoding text. */
	bytes: Buffer
}

function toRow(friend: Friend): Row {
	return { friend, bytes: Buffer.from(`,${JSON.stringify(friend)}`) }
}

/** Stays empty for a suspended player. */
interface Slot {
	row: Row | undefined
}

function rowsIn(slots: Slot[]): Row[] {
	return slots.map(({ row }) => row).filter((row) => row !== undefined)
}

function asFavourite({ friend }: Row): Row {
	return toRow({ ...friend, favourite: true })
}

function asRequests(rows: Row[]): FriendList['incoming'] {
	return rows.map(({ friend: { player } }) => ({ player }))
}

function listJson(friends: Row[], incoming: Row[], outgoing: Row[]): Buffer {
	const requests = JSON.stringify({
		incoming: asRequests(incoming),
		outgoing: asRequests(outgoing),
	})
	return Buffer.concat([
		Buffer.from('{"friends":['),
		...friends.map(({ bytes }, index) => (index > 0 ? bytes : bytes.subarray(1))),
		Buffer.from(`],${requests.slice(1)}`),
	])
}

/**
 * Makes friend lists as JSON, several at once. Every friend sees the same of a player, so one who is
 * in several lists is read once. A row is serialised again only when what has just been read differs
 * from what it was made of: that spares the work and never the reading, so no row can be stale.
 */
export class FriendLists {
	private readonly made = new LRUCache<string, Row & { facts: string }>({ max: 20_000 })

	constructor(private readonly db: Db) {}

	async load(viewerIds: readonly string[], now: Date): Promise<Buffer[]> {
		// Each id is looked up once, as that is most of the work.
		const slots = new Map<string, Slot>()
		const slotOf = (id: string): Slot => {
			let slot = slots.get(id)
			if (!slot) slots.set(id, (slot = { row: undefined }))
			return slot
		}
		const lists = (await loadTiesOf(this.db, viewerIds)).map((relations) =>
			GROUPS.map((group) => relations[group]?.split(',').map(slotOf) ?? []),
		)
		for (const read of await readPresences(this.db, [...slots.keys()], now))
			slotOf(read.playerId).row = this.rowOf(read)

		return lists.map((groups) => {
			const [favourites = [], others = [], incoming = [], outgoing = []] = groups.map(rowsIn)
			const friends = favourites.map(asFavourite).concat(others)
			friends.sort((a, b) => compareFriends(a.friend, b.friend))
			return listJson(friends, incoming, outgoing)
		})
	}

	private rowOf({ playerId, facts }: PresenceRow): Row {
		const known = this.made.get(playerId)
		if (known?.facts === facts) return known
		const row = { ...toRow(toFriend(parsePresence(playerId, facts), false)), facts }
		this.made.set(playerId, row)
		return row
	}
}
