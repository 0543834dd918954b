import {
	getNowPlaying,
	getPlaySession,
	listOwnPlays,
	listPlaySessions,
} from '@rhythm/core/contract/results'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

function refreshResults(): void {
	void refresh(getNowPlaying, getPlaySession, listPlaySessions, listOwnPlays)
}

export function useResultsLive(): void {
	useFrame('play.recorded', refreshResults)
	useFrame('me.changed', refreshResults)
	useFrame('games.changed', () => void refresh(getNowPlaying))
	useFrame('game.song', () => void refresh(getNowPlaying))
}
