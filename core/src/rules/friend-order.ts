import type { Friend, ServedFriend } from '../contract/friends'

/** Times compare in order both as ISO text and as dates. */
function compare<Value extends string | Date>(a: Value, b: Value): number {
	return Number(a > b) - Number(a < b)
}

/**
 * The friend list's order. Online friends go by name rather than by time, or each ping would
 * shuffle them.
 */
export function compareFriends<Row extends Friend | ServedFriend>(a: Row, b: Row): number {
	return (
		Number(b.online) - Number(a.online) ||
		Number(b.favourite) - Number(a.favourite) ||
		(a.online
			? Number(b.playing !== undefined) - Number(a.playing !== undefined)
			: compare(b.lastSeenAt ?? '', a.lastSeenAt ?? '')) ||
		compare(a.player.displayName.toLowerCase(), b.player.displayName.toLowerCase()) ||
		compare(a.player.id, b.player.id)
	)
}
