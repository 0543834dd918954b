import type { LegendListRef } from '@legendapp/list/react-native'
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import type { RankingWindow } from '@/api/queries/rankings/join-pages'
import { useMyId } from '@/stores/session'
import type { Jumps } from './use-jumps'

/**
 * After the player has gone to their row, the list goes with it when a new rank takes it off the
 * screen. If they have scrolled away from it, the list stays where it is.
 */
export function useFollowOwnRow(
	shown: RankingWindow | undefined,
	{ sought, goTo }: Jumps,
	view: RefObject<LegendListRef | null>,
): void {
	const playerId = useMyId()
	const last = useRef<{ rank: number | null; neighbourIds: string[] }>(undefined)

	const onRows = useEffectEvent(({ rows, me: { rank } }: RankingWindow) => {
		const before = last.current
		const ids = rows.map(({ player }) => player.id)
		const at = ids.indexOf(playerId)
		last.current = { rank, neighbourIds: at < 0 ? [] : ids.slice(Math.max(at - 1, 0), at + 2) }
		if (sought?.playerId !== playerId || !before || !rank || rank === before.rank) return

		const { start = 0, end = 0 } = view.current?.getState() ?? {}
		const onScreen = ids.slice(start, end + 1)
		const wasInView = before.neighbourIds.some((id) => onScreen.includes(id))
		if (wasInView && !onScreen.includes(playerId)) goTo({ rank, playerId })
	})
	useEffect(() => {
		if (shown) onRows(shown)
	}, [shown])
}
