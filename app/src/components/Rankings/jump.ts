import type { RankingRow } from '@rhythm/core/contract/rankings'
import { PAGE_ROWS, type PageStart } from '@/api/queries/rankings/window'

/** A place in a list. With a player, it follows them if they have just moved. */
export interface Target {
	rank: number
	playerId?: string
}

/** Starts the page above the target, so that one request fills the screen on both sides. */
export function startFor(target: Target | null, myId: string): PageStart {
	if (!target) return {}
	const rank = target.rank - PAGE_ROWS / 2
	if (rank <= 1) return {}
	return target.playerId === myId ? { around: 'me' } : { rank }
}

/** -1 where the rows do not hold the target. */
export function indexOfTarget(rows: readonly RankingRow[], { rank, playerId }: Target): number {
	const index = rows.findIndex((row) => row.player.id === playerId)
	return index >= 0 ? index : rows.findIndex((row) => row.rank === rank)
}

/** The rank in "1200", "#1,200" or "1 200"; null for anything else. */
export function typedRank(text: string): number | null {
	const digits = text.normalize('NFKC').replace(/^\s*#|[\s,.']/g, '')
	return /^\d+$/.test(digits) ? Math.max(Number(digits), 1) : null
}
