import { lockCaller } from '#features/accounts/lock'
import type { GameSession } from '#features/game-sign-in/game-sessions'
import { type NewPlay, storePlay } from '#features/plays/store-play'
import { findPassed, savePasses } from '#features/rankings/passes'
import { writeRatings } from '#features/rankings/write-ratings'
import { countQualifierPlay } from '#features/tournaments/qualifiers'
import type { Platform } from '#platform/platform'
import { markPlayed } from './game-sign-in'

/** The play, its bests, XP and ratings commit together. A repeat changes nothing. */
export async function recordPlay(
	{ db, clock, transact }: Platform,
	session: GameSession,
	play: Pick<NewPlay, 'id' | 'chartId' | 'score'>,
): Promise<{ isRepeat: boolean }> {
	const { playerId, deviceId, arcadeId, gameType } = session
	const { isRepeat, rises } = await transact(async (tx) => {
		await lockCaller(tx, playerId)
		const playedAt = clock.now()
		const onPad = gameType === 'pad'
		const outcome = await storePlay(tx, {
			...play,
			playerId,
			deviceId,
			arcadeId,
			onPad,
			playedAt,
		})
		if (outcome === 'repeat') return { isRepeat: true, rises: [] }
		await countQualifierPlay(tx, playerId, play)
		await markPlayed(tx, session, play.id, playedAt)
		return {
			isRepeat: false,
			rises: outcome === 'best' ? await writeRatings(tx, [playerId]) : [],
		}
	})

	// After the commit, so that other players' plays do not wait on the counters meanwhile.
	const passed = rises.length > 0 ? await findPassed(db, playerId, rises) : []
	if (passed.length > 0) await transact((tx) => savePasses(tx, playerId, passed, clock.now()))
	return { isRepeat }
}
