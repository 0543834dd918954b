import { getArcadeBoard, listArcadeBoards } from '@rhythm/core/contract/arcades'
import { getTournament, listQualifierScores } from '@rhythm/core/contract/tournaments'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

function refreshScores(): void {
	void refresh(getTournament, listQualifierScores, listArcadeBoards, getArcadeBoard)
}

export function useCompeteLive(): void {
	useFrame('play.recorded', refreshScores)
	useFrame('me.changed', refreshScores)
}
