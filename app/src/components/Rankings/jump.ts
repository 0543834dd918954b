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

/** Plain digits, or groups of them such as 1,200 and 1,00,000. A decimal such as 1.5 is neither. */
const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s,.'’])(\d{2,3}\2)*\d{3})$/

/** The rank in "1200", "#1,200" or "1 200"; null for anything else. */
export function typedRank(text: string): number | null {
	const typed = text.normalize('NFKC').trim().replace(/^#\s*/, '')
	const rank = WHOLE_NUMBER.test(typed) ? Number(typed.replace(/\D/g, '')) : 0
	return rank > 0 ? rank : null
}
