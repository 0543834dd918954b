/**
 * A break this long between two plays ends a session. Sign-ins do not: at an arcade a player signs
 * in for each turn, and at home they stay signed in for weeks.
 */
export const SESSION_BREAK_MS = 2 * 60 * 60 * 1000

/** A first score on a chart is a best too. An equal one is not. */
export function isNewBest(play: { score: number; previousBest: number | null }): boolean {
	return play.previousBest === null || play.score > play.previousBest
}
