import type { RankingRow } from '@rhythm/core/contract/rankings'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { RankingWindow } from '@/api/queries/rankings/join-pages'

/** Counted from the first row on screen. Both are less than a jump leaves on that side. */
const ROWS_ABOVE = 12
const ROWS_BELOW = 28

/**
 * Loads the page beyond whichever end the screen is near. Call the result with the first row on
 * screen. The list's own edge events fire once, and would be lost during a refresh.
 */
export function useEdgePaging(
	query: UseInfiniteQueryResult<RankingWindow>,
): (firstShown: RankingRow) => void {
	const firstShownId = useRef<string>(undefined)
	const { data, fetchStatus, isError } = query

	function loadNearEdge(): void {
		if (!data || fetchStatus !== 'idle' || isError) return
		const index = data.rows.findIndex((row) => row.player.id === firstShownId.current)
		// A jump past the end of a list that has shrunk gives no rows, only a way back.
		if (index < 0 && data.rows.length > 0) return
		const once = { cancelRefetch: false }
		if (index < ROWS_ABOVE && query.hasPreviousPage) void query.fetchPreviousPage(once)
		else if (data.rows.length - index < ROWS_BELOW && query.hasNextPage) {
			void query.fetchNextPage(once)
		}
	}

	const onSettled = useEffectEvent(loadNearEdge)
	useEffect(() => onSettled(), [data, fetchStatus])

	return (firstShown) => {
		firstShownId.current = firstShown.player.id
		loadNearEdge()
	}
}
