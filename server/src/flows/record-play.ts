import type { submitPlay } from '@rhythm/core/contract/plays'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { LIVE_SECONDS_AGO } from '@rhythm/core/rules/late-plays'
import { levelOf, xpOfPlay } from '@rhythm/core/rules/scoring'
import { lockCallers } from '#features/accounts/lock'
import { admitLatePlays, markGamesHeard } from '#features/game-sign-in/game-activity'
import type { GameSession } from '#features/game-sign-in/game-sessions'
import { type Effects, type NewPlay, storePlays } from '#features/plays/store-play'
import { markAtArcades, markSeen } from '#features/presence/seen'
import { writeRatings } from '#features/rankings/write-ratings'
import { countQualifierPlays } from '#features/tournaments/qualifiers'
import { before, type Clock, SECOND } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { grouped } from '#platform/grouped'
import type { Platform } from '#platform/platform'
import { createPlayFollowUp, type RecordedPlay } from './follow-up-plays'

type Submission = GameSession & ParsedInput<typeof submitPlay>['body']
type Received = Submission & { receivedAt: Date }
type DatedPlay = Submission & NewPlay

export type RecordPlay = (submission: Submission) => Promise<{ isRepeat: boolean }>

function playerIdsOf(plays: { playerId: string }[]): string[] {
	return plays.map(({ playerId }) => playerId)
}

function isLate({ secondsAgo }: Submission): boolean {
	return secondsAgo !== undefined
}

/** A late play is dated from its request, so that a wait for its turn does not make it later. */
function toDatedPlay(play: Received, arrivedAt: Date): DatedPlay {
	const { secondsAgo = 0, receivedAt, gameType } = play
	const playedAt = isLate(play) ? before(receivedAt, secondsAgo * SECOND) : arrivedAt
	return {
		...play,
		playedAt,
		lateMs: arrivedAt.getTime() - playedAt.getTime(),
		isLive: secondsAgo <= LIVE_SECONDS_AGO,
		onPad: gameType === 'pad',
	}
}

/** Refuses a play that its token may not deliver, and shows the players of live ones as online. */
async function markActivity(tx: Tx, plays: DatedPlay[], now: Date): Promise<void> {
	const stillSignedIn = await admitLatePlays(tx, plays.filter(isLate), now)
	const live = plays.filter(({ isLive }) => isLive)
	const heard = live
		.filter((play) => !isLate(play) || stillSignedIn.has(play.gameSessionId))
		.map((play) => ({ ...play, chartId: null, playId: play.id }))
	await markGamesHeard(tx, heard, now)
	await markSeen(tx, playerIdsOf(live), now)
	await markAtArcades(tx, live, now)
}

function raisesLevel({ xp, score, difficulty }: Effects): boolean {
	return levelOf(xp) > levelOf(xp - xpOfPlay(score, difficulty))
}

/** Takes one play from each of several players. Gives nothing for a repeat. */
async function recordTogether(
	tx: Tx,
	clock: Clock,
	submissions: Received[],
): Promise<(RecordedPlay | undefined)[]> {
	await lockCallers(tx, playerIdsOf(submissions))
	const now = clock.now()
	const stored = await storePlays(
		tx,
		submissions.map((play) => toDatedPlay(play, now)),
	)
	await countQualifierPlays(tx, stored)
	await markActivity(tx, stored, now)
	const improvers = playerIdsOf(stored.filter((play) => play.isBest || raisesLevel(play)))
	const rises = improvers.length > 0 ? await writeRatings(tx, improvers) : []

	return submissions.map(({ id, playerId }) => {
		const play = stored.find((each) => each.id === id)
		return play && { ...play, rises: rises.filter((rise) => rise.playerId === playerId) }
	})
}

/** A play, its bests, XP, awards and ratings commit together. A repeat changes nothing. */
export function createPlayRecorder(platform: Platform): RecordPlay {
	const { clock, transact } = platform
	const record = grouped(
		(submissions: Received[]) => transact((tx) => recordTogether(tx, clock, submissions)),
		({ playerId, id }) => [`player ${playerId}`, id],
	)
	const followUp = createPlayFollowUp(platform)

	return async (submission) => {
		const recorded = await record({ ...submission, receivedAt: clock.now() })
		if (recorded) await followUp(recorded)
		return { isRepeat: !recorded }
	}
}
