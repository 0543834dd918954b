import type { Friend, ServedFriend } from '../contract/friends'

function compareText(a: string, b: string): number {
	return Number(a > b) - Number(a < b)
}

/** The server holds times as dates and the app as ISO text, which sorts in the same order. */
function newestFirst(a?: string | Date, b?: string | Date): number {
	if (!a || !b) return Number(!a) - Number(!b)
	if (typeof a === 'string' || typeof b === 'string') return compareText(String(b), String(a))
	return b.getTime() - a.getTime()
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
			: newestFirst(a.lastSeenAt, b.lastSeenAt)) ||
		compareText(a.player.displayName.toLowerCase(), b.player.displayName.toLowerCase()) ||
		compareText(a.player.id, b.player.id)
	)
}
