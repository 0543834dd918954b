import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { compareFriends } from '@rhythm/core/rules/friend-order'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import type { FriendSort } from '@/stores/friend-sort'

export interface Request {
	request: 'incoming' | 'outgoing'
	player: PlayerCard
}

export interface Section {
	/** `unknown` holds every friend while statuses may be old. */
	section: 'online' | 'offline' | 'unknown' | Request['request']
	count: number
}

export type ListItem = Section | Friend | Request

interface View {
	sort: FriendSort
	name: string
	arcadeId: string | undefined
	live: boolean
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

function under(section: Section['section'], rows: (Friend | Request)[]): ListItem[] {
	return rows.length === 0 ? [] : [{ section, count: rows.length }, ...rows]
}

export function requestItems(list: Pick<FriendList, Request['request']>): ListItem[] {
	return (['incoming', 'outgoing'] as const).flatMap((request) =>
		under(
			request,
			list[request].map(({ player }) => ({ request, player })),
		),
	)
}

/** The Friends tab from top to bottom. A section with no rows is left out. */
export function listItems(list: FriendList, { sort, name, arcadeId, live }: View): ListItem[] {
	const wanted = foldNameForSearch(name)
	const matches = ({ player, arcade }: Pick<Friend, 'player' | 'arcade'>): boolean =>
		(wanted === '' || foldedName(player).includes(wanted)) &&
		(arcadeId === undefined || arcade?.id === arcadeId)
	const friends = list.friends.filter(matches)
	const online = friends.filter((friend) => friend.online)
	const others = friends.filter((friend) => !friend.online)
	return [
		...under('online', sortFriends(online, sort)),
		...under(live ? 'offline' : 'unknown', sortFriends(others, sort)),
		...requestItems({
			incoming: list.incoming.filter(matches),
			outgoing: list.outgoing.filter(matches),
		}),
	]
}
