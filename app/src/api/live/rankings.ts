import { getRankings } from '@rhythm/core/contract/rankings'
import { refreshRankings } from '@/api/queries/rankings'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

export function useRankingsLive(): void {
	useFrame('play.recorded', refreshRankings)
	useFrame('me.changed', refreshRankings)
	useFrame('friendship.update', () => void refresh(getRankings))
	useFrame('ranking.passed', refreshRankings)
}
