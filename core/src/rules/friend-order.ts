import type { Friend } from '../contract/friends'

function compareText(a: string, b: string): number {
	if (a === b) return 0
	return a < b ? -1 : 1
}

/**
 * The friend list's order. Online friends go by name rather than by time, or each ping would
 * shuffle them.
 */
export function compareFriends(a: Friend, b: Friend): number {
	return (
		Number(b.online) - Number(a.online) ||
		Number(b.favourite) - Number(a.favourite) ||
		(a.online
			? Number(b.playing !== undefined) - Number(a.playing !== undefined)
			: compareText(b.lastSeenAt ?? '', a.lastSeenAt ?? '')) ||
		compareText(a.player.displayName.toLowerCase(), b.player.displayName.toLowerCase()) ||
		compareText(a.player.id, b.player.id)
	)
}
