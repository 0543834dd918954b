import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { create } from 'zustand'
import type { RankingWindow } from '@/api/queries/rankings/join-pages'
import { useRankingWindow, type Fetching } from '@/api/queries/rankings/window'
import { useMyId } from '@/stores/session'
import { listKey } from '@/utils/list-key'
import { indexOfTarget, startFor, type Target } from './jump'

export const MIDDLE = 0.5

type Summary = Pick<RankingWindow, 'total' | 'me'>

interface Position {
	/** Counts the windows that have been opened on the list. */
	jump: number
	/** Where the window opened; null at the top. */
	origin: Target | null
	sought: Target | null
	/** Keeps the docked row and the strip in place while a jump loads. */
	before?: Summary
}

export interface Jumps extends Omit<Position, 'before'> {
	query: UseInfiniteQueryResult<RankingWindow>
	summary: Summary | undefined
	goTo: (target: Target) => void
}

const TOP: Position = { jump: 0, origin: null, sought: null }

/** By list. It is shared, since the screen's docked row and the list itself both make jumps. */
const usePositions = create<Partial<Record<string, Position>>>(() => ({}))

export function forgetPosition(key: string): void {
	usePositions.setState({ [key]: undefined })
}

/** Which stretch of a list is loaded. A jump within it only scrolls; any other takes one request. */
export function useJumps(list: ListQuery, fetching: Fetching): Jumps {
	const key = listKey(list)
	const position = usePositions((positions) => positions[key] ?? TOP)
	const { jump, origin, sought, before } = position
	const query = useRankingWindow(list, { start: startFor(origin, useMyId()), jump, ...fetching })
	const summary = query.data ?? before

	function goTo(target: Target): void {
		const rows = query.data?.rows ?? []
		const isLoaded = rows[indexOfTarget(rows, target)]?.rank === target.rank
		const opened = isLoaded ? position : { jump: jump + 1, origin: target, before: summary }
		usePositions.setState({ [key]: { ...opened, sought: target } })
	}

	return { query, jump, origin, sought, summary, goTo }
}
