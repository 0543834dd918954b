/** Ranks up to about here are spread evenly. Below, each tenfold takes the same length. */
const EVEN_RANKS = 25
const FIRST_MARK = 30
/** Leaves the end of the strip to the mark for last place. */
const LAST_MARK_SHARE = 0.93

function stretch(rank: number): number {
	return Math.log1p((rank - 1) / EVEN_RANKS)
}

/** Where a rank lies on the strip, from 0 at the top to 1 at last place. */
export function shareOfRank(rank: number, total: number): number {
	return Math.min(stretch(rank) / stretch(total), 1)
}

/** The rank under a finger, as a round number: a finger cannot tell 41,000 from 41,273. */
export function rankAtShare(share: number, total: number): number {
	if (share >= 1) return total
	const exact = 1 + EVEN_RANKS * Math.expm1(Math.max(share, 0) * stretch(total))
	return Math.min(Math.round(Number(exact.toPrecision(2))), total)
}

/** 1, 30, 100, 300, 1,000 and so on, as far as they fit. */
export function marksOf(total: number): number[] {
	const marks = [1]
	for (let mark = FIRST_MARK; mark < total; mark *= 10) marks.push(mark, (mark * 10) / 3)
	return marks.filter((mark) => shareOfRank(mark, total) < LAST_MARK_SHARE)
}
