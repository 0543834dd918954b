import { getArcadeBoard, listArcadeBoards } from '@rhythm/core/contract/arcades'
import { getTournament } from '@rhythm/core/contract/tournaments'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

function refreshScores(): void {
	void refresh(getTournament, listArcadeBoards, getArcadeBoard)
}

export function useCompeteLive(): void {
	useFrame('play.recorded', refreshScores)
	useFrame('me.changed', refreshScores)
	// An arcade's board names a player whose profile is for friends only while they are a friend.
	useFrame('friendship.update', () => void refresh(listArcadeBoards, getArcadeBoard))
}
