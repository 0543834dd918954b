import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { RankingRow } from '@rhythm/core/contract/rankings'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import { isRecentVisit, type ArcadeVisit } from '@/components/Players/arcade-visit'
import type { FriendSort } from '@/stores/friend-sort'

export interface Request {
	request: 'incoming' | 'outgoing'
	player: PlayerCard
}

export interface Section {
	/** `unknown` holds every friend while statuses may be old. */
	section: 'online' | 'offline' | 'unknown' | 'nearby' | Request['request']
	count: number
}

export interface ArcadeSection {
	section: 'arcade'
	arcade: ArcadeVisit
	count: number
}

export type ListItem = Section | ArcadeSection | Friend | Request | RankingRow

interface View {
	sort: FriendSort
	name: string
	live: boolean
	now: number
}

// Folding 1,000 names at every change would take longer than drawing the list.
const foldedNames = new WeakMap<PlayerCard, string>()

function foldedName(player: PlayerCard): string {
	const folded = foldedNames.get(player) ?? foldNameForSearch(player.displayName)
	foldedNames.set(player, folded)
	return folded
}

function byName(a: Friend, b: Friend): number {
	const [first, second] = [foldedName(a.player), foldedName(b.player)]
	return Number(first > second) - Number(first < second)
}

const ORDERS: Record<FriendSort, (a: Friend, b: Friend) => number> = {
	recent: compareFriends,
	name: byName,
	rank: (a, b) => (b.rating ?? -1) - (a.rating ?? -1) || byName(a, b),
}

/** Favourites come first in every order. */
export function sortFriends(friends: Friend[], sort: FriendSort): Friend[] {
	const order = ORDERS[sort]
	return [...friends].sort((a, b) => Number(b.favourite) - Number(a.favourite) || order(a, b))
}

function under(section: Section['section'], rows: (Friend | Request | RankingRow)[]): ListItem[] {
	return rows.length === 0 ? [] : [{ section, count: rows.length }, ...rows]
}

function requestsUnder(request: Request['request'], rows: { player: PlayerCard }[]): ListItem[] {
	return under(
		request,
		rows.map(({ player }) => ({ request, player })),
	)
}

export function requestItems({
	incoming,
	outgoing,
}: Pick<FriendList, Request['request']>): ListItem[] {
	return [...requestsUnder('incoming', incoming), ...requestsUnder('outgoing', outgoing)]
}

/** For a player with no friends. A suggested player keeps their row when a request is sent. */
export function starterItems({ incoming, outgoing }: FriendList, nearby: RankingRow[]): ListItem[] {
	const isIn = (rows: { player: PlayerCard }[], id: string): boolean =>
		rows.some(({ player }) => player.id === id)
	return [
		...requestsUnder('incoming', incoming),
		...under(
			'nearby',
			nearby.filter(({ player }) => !isIn(incoming, player.id)),
		),
		...requestsUnder(
			'outgoing',
			outgoing.filter(({ player }) => !isIn(nearby, player.id)),
		),
	]
}

/** After the favourites come those who are online, then whoever played there last. */
export function sortVisitors(friends: Friend[]): Friend[] {
	const playedAt = ({ arcade }: Friend): number => Date.parse(arcade?.playedAt ?? '')
	return [...friends].sort(
		(a, b) =>
			Number(b.favourite) - Number(a.favourite) ||
			Number(b.online) - Number(a.online) ||
			(a.online ? compareFriends(a, b) : playedAt(b) - playedAt(a)),
	)
}

/** One section for each arcade, the busiest first. */
function arcadeItems(visitors: Friend[], sort: FriendSort): ListItem[] {
	const groups = new Map<string, { arcade: ArcadeVisit; friends: Friend[] }>()
	for (const friend of visitors) {
		const { arcade } = friend
		if (!arcade) continue
		const group = groups.get(arcade.id) ?? { arcade, friends: [] }
		group.friends.push(friend)
		groups.set(arcade.id, group)
	}
	return [...groups.values()]
		.sort(
			(a, b) =>
				b.friends.length - a.friends.length || (a.arcade.name < b.arcade.name ? -1 : 1),
		)
		.flatMap(({ arcade, friends }): ListItem[] => [
			{ section: 'arcade', arcade, count: friends.length },
			...(sort === 'recent' ? sortVisitors(friends) : sortFriends(friends, sort)),
		])
}

/** The Friends tab from top to bottom. Each friend is in one section, and an empty one is left out. */
export function listItems(list: FriendList, { sort, name, live, now }: View): ListItem[] {
	const wanted = foldNameForSearch(name)
	const matches = ({ player }: { player: PlayerCard }): boolean =>
		wanted === '' || foldedName(player).includes(wanted)
	const isVisiting = ({ arcade }: Friend): boolean => !!arcade && isRecentVisit(arcade, now)
	const friends = list.friends.filter(matches)
	const elsewhere = friends.filter((friend) => !isVisiting(friend))
	const online = elsewhere.filter((friend) => friend.online)
	const others = elsewhere.filter((friend) => !friend.online)
	return [
		...under('online', sortFriends(online, sort)),
		...arcadeItems(friends.filter(isVisiting), sort),
		...under(live ? 'offline' : 'unknown', sortFriends(others, sort)),
		...requestItems({
			incoming: list.incoming.filter(matches),
			outgoing: list.outgoing.filter(matches),
		}),
	]
}
