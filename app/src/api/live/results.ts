import { getOwnBest } from '@rhythm/core/contract/friends'
import { getSong } from '@rhythm/core/contract/library'
import { comparePlayer } from '@rhythm/core/contract/players'
import { getLeaderboard, listPlayerBests } from '@rhythm/core/contract/plays'
import {
	getNowPlaying,
	getPlaySession,
	listOwnPlays,
	listPlaySessions,
} from '@rhythm/core/contract/results'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

/** These show the player's own scores. A play changes them, and so can a moderator or a setting. */
function refreshResults(): void {
	void refresh(
		getNowPlaying,
		getPlaySession,
		listPlaySessions,
		listOwnPlays,
		listPlayerBests,
		getLeaderboard,
		getOwnBest,
		getSong,
		comparePlayer,
	)
}

export function useResultsLive(): void {
	useFrame('play.recorded', refreshResults)
	useFrame('me.changed', refreshResults)
	useFrame('games.changed', () => void refresh(getNowPlaying))
	useFrame('game.song', () => void refresh(getNowPlaying))
}
