import { SESSION_BREAK_MS } from '@rhythm/core/rules/play-session'
import { loadRankChanges } from '#features/rankings/rank-changes'
import { findPlaySession } from '#features/results/play-sessions'
import { saveSessionRanks, sweepNextPlays } from '#features/results/session-ranks'
import { before } from '#platform/clock'
import type { Db } from '#platform/database/db'
import type { Platform } from '#platform/platform'

/** Keeps the ranks, on the lists as they now stand, of the session that holds a play of this time. */
export async function noteSessionRanks(db: Db, playerId: string, playedAt: Date): Promise<void> {
	const session = await findPlaySession(db, playerId, playedAt)
	if (!session?.ratings.after) return
	const ranks = await loadRankChanges(db, playerId, session.ratings)
	if (ranks) await saveSessionRanks(db, { playerId, endedAt: session.summary.endedAt, ranks })
}

/** Notes the ranks of each session that has closed since the last run. */
export async function closePlaySessions(
	{ transact, clock }: Platform,
	stopped: AbortSignal,
): Promise<void> {
	const closedBy = before(clock.now(), SESSION_BREAK_MS)
	for (let more = true; more && !stopped.aborted;) {
		more = await transact(async (tx) => {
			const plays = await sweepNextPlays(tx, closedBy)
			for (const { playerId, playedAt } of plays.filter((play) => play.endsSession))
				await noteSessionRanks(tx, playerId, playedAt)
			return plays.length > 0
		})
	}
}
