import type { LegendListRef } from '@legendapp/list/react-native'
import { useIsFocused } from '@react-navigation/native'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { hashKey, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { useState, type RefObject } from 'react'
import type { RankingWindow } from '@/api/queries/rankings/join-pages'
import { useRankingWindow } from '@/api/queries/rankings/window'
import { useDrawn } from '@/hooks/use-drawn'
import { useMyId } from '@/stores/session'
import { indexOfTarget, startFor, type Target } from './jump'

export const MIDDLE = 0.5

type Summary = Pick<RankingWindow, 'total' | 'me'>

interface Position {
	listKey: string
	jump: number
	/** Where the window opened; null at the top. */
	origin: Target | null
	sought: Target | null
	/** Keeps the docked row and the strip in place while a jump loads. */
	before?: Summary
}

export interface Jumps extends Pick<Position, 'origin' | 'sought'> {
	query: UseInfiniteQueryResult<RankingWindow>
	/** Changes whenever the rows are another stretch or another list. */
	windowKey: string
	summary: Summary | undefined
	goTo: (target: Target) => void
}

/** Which stretch of a list is loaded. A jump within it scrolls; any other takes one request. */
export function useJumps(list: ListQuery, view: RefObject<LegendListRef | null>): Jumps {
	const myId = useMyId()
	const listKey = hashKey([list])
	const top: Position = { listKey, jump: 0, origin: null, sought: null }
	const [last, setLast] = useState(top)
	const position = last.listKey === listKey ? last : top
	// Forgets a jump once its list is left, so that every list opens at its top.
	if (last.sought && last.listKey !== listKey) setLast(top)

	const { jump, origin, sought, before } = position
	const start = startFor(origin, myId)
	// A new list is drawn from the cache first, and only then asked for.
	const drawn = useDrawn(listKey)
	const query = useRankingWindow(list, { start, jump, onScreen: useIsFocused() && drawn })
	const summary = query.data ?? before

	function goTo(target: Target): void {
		const rows = query.data?.rows ?? []
		const index = indexOfTarget(rows, target)
		if (rows[index]?.rank === target.rank) {
			setLast({ ...position, sought: target })
			void view.current?.scrollToIndex({ index, viewPosition: MIDDLE, animated: false })
		} else setLast({ listKey, jump: jump + 1, origin: target, sought: target, before: summary })
	}

	return { query, windowKey: `${listKey}${jump}`, origin, sought, summary, goTo }
}
