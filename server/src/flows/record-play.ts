import { levelOf } from '@rhythm/core/rules/scoring'
import { lockCallers } from '#features/accounts/lock'
import { markGamesHeard } from '#features/game-sign-in/game-activity'
import type { GameSession } from '#features/game-sign-in/game-sessions'
import { type NewPlay, storePlays } from '#features/plays/store-play'
import { markAtArcades, markSeen } from '#features/presence/seen'
import { findPassed, savePasses } from '#features/rankings/passes'
import { type Rise, writeRatings } from '#features/rankings/write-ratings'
import { countQualifierPlays } from '#features/tournaments/qualifiers'
import { batched } from '#platform/batch'
import type { Clock } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { grouped } from '#platform/grouped'
import type { Platform } from '#platform/platform'

type Submission = GameSession & Pick<NewPlay, 'id' | 'chartId' | 'score'>

export type RecordPlay = (submission: Submission) => Promise<{ isRepeat: boolean }>

function playerIdsOf(plays: { playerId: string }[]): string[] {
	return plays.map(({ playerId }) => playerId)
}

/** Takes one play from each of several players. */
async function recordTogether(
	tx: Tx,
	clock: Clock,
	submissions: Submission[],
): Promise<{ isRepeat: boolean; rises: Rise[] }[]> {
	await lockCallers(tx, playerIdsOf(submissions))
	const playedAt = clock.now()
	const stored = await storePlays(
		tx,
		submissions.map((play) => ({ ...play, onPad: play.gameType === 'pad', playedAt })),
	)
	await countQualifierPlays(tx, stored)
	await markGamesHeard(
		tx,
		stored.map((play) => ({ ...play, chartId: null, playId: play.id })),
		playedAt,
	)
	await markSeen(tx, playerIdsOf(stored), playedAt)
	await markAtArcades(tx, stored, playedAt)
	const improvers = playerIdsOf(
		stored.filter(({ isBest, xp, gainedXp }) => isBest || levelOf(xp) > levelOf(xp - gainedXp)),
	)
	const rises = improvers.length > 0 ? await writeRatings(tx, improvers) : []

	return submissions.map(({ id, playerId }) => ({
		isRepeat: !stored.some((play) => play.id === id),
		rises: rises.filter((rise) => rise.playerId === playerId),
	}))
}

/** A play, its bests, XP, awards and ratings commit together. A repeat changes nothing. */
export function createPlayRecorder({ db, clock, transact }: Platform): RecordPlay {
	const record = grouped(
		(submissions: Submission[]) => transact((tx) => recordTogether(tx, clock, submissions)),
		({ playerId, id }) => [`player ${playerId}`, id],
	)

	// After the commit, so that other players' plays do not wait on the counters meanwhile.
	const tellPassed = batched(async (risesOfEach: readonly Rise[][]) => {
		const passed = await findPassed(db, risesOfEach.flat())
		if (passed.length > 0) await transact((tx) => savePasses(tx, passed, clock.now()))
		return [...risesOfEach]
	})

	return async (submission) => {
		const { isRepeat, rises } = await record(submission)
		if (rises.length > 0) await tellPassed(rises)
		return { isRepeat }
	}
}
