import { type FastPlays, findFastPlays } from '@rhythm/core/rules/fast-plays'
import { lockPlayers } from '#features/accounts/lock'
import { lockTarget } from '#features/moderation/reports'
import { lastJudgedAt, reportFastPlays } from '#features/moderation/server-reports'
import { findBeatenFriends, type ScoredPlay } from '#features/plays/beaten-scores'
import { loadNeighbours, type Neighbour, type PlacedPlay } from '#features/plays/neighbouring-plays'
import { findPassed, savePasses } from '#features/rankings/passes'
import type { Rise } from '#features/rankings/write-ratings'
import { notify } from '#notifications/notify'
import { followUp } from '#platform/follow-up'
import type { Platform } from '#platform/platform'

/** A play that has been committed, with the ratings that it raised. */
export type RecordedPlay = ScoredPlay & PlacedPlay & { rises: Rise[] }

async function tellFriends(
	{ db, clock, transact }: Platform,
	plays: readonly RecordedPlay[],
): Promise<void> {
	const rises = plays.flatMap((play) => play.rises)
	const passed = rises.length > 0 ? await findPassed(db, rises) : []
	const beaten = await findBeatenFriends(db, plays)
	if (passed.length + beaten.length === 0) return
	const now = clock.now()
	// Passes are raised first: they matter more, and a tap on a notification opens its first alert.
	await transact(async (tx) => {
		await savePasses(tx, passed, now)
		await notify(tx, beaten, now)
	})
}

function findFastPlaysAround(playId: string, neighbours: Neighbour[]): FastPlays | undefined {
	const play = neighbours.find(({ id }) => id === playId)
	return play && findFastPlays(neighbours, play)
}

async function reportImpossiblePlays(
	{ db, clock, transact }: Platform,
	plays: readonly PlacedPlay[],
): Promise<void> {
	const neighboursOf = await loadNeighbours(db, plays)
	for (const { id, playerId } of plays) {
		const neighbours = neighboursOf.get(id) ?? []
		if (!findFastPlaysAround(id, neighbours)) continue
		await transact(async (tx) => {
			if ((await lockPlayers(tx, [playerId])).get(playerId) !== 'active') return
			await lockTarget(tx, { targetType: 'user', targetId: playerId })
			// Plays that a moderator has already judged are not held against the player again.
			const judgedAt = await lastJudgedAt(tx, playerId)
			const unjudged = neighbours.filter(({ arrivedAt }) => !judgedAt || arrivedAt > judgedAt)
			const seen = findFastPlaysAround(id, unjudged)
			if (seen) await reportFastPlays(tx, playerId, seen, clock.now())
		})
	}
}

/**
 * Gives what is done after a play's commit, so that other plays do not wait on its locks meanwhile.
 * None of it can fail the play.
 */
export function createPlayFollowUp(platform: Platform): (play: RecordedPlay) => Promise<void> {
	const tell = followUp<RecordedPlay>(platform, 'tell friends of plays', (plays) =>
		tellFriends(platform, plays),
	)
	const check = followUp<PlacedPlay>(platform, 'report impossible plays', (plays) =>
		reportImpossiblePlays(platform, plays),
	)
	return async (play) => {
		await Promise.all([tell(play), platform.settings.reportsImpossiblePlays && check(play)])
	}
}
