import type { Friend } from '@rhythm/core/contract/friends'
import { isRecentVisit } from '@/components/Players/status-lines'

export interface ArcadeCount {
	id: string
	name: string
	count: number
}

/** The arcades where friends have played within the hour, busiest first. */
export function countByArcade(friends: Friend[], now: number): ArcadeCount[] {
	const counts = new Map<string, ArcadeCount>()
	for (const { arcade } of friends) {
		if (!arcade || !isRecentVisit(arcade, now)) continue
		const { id, name } = arcade
		counts.set(id, { id, name, count: (counts.get(id)?.count ?? 0) + 1 })
	}
	return [...counts.values()].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1))
}
