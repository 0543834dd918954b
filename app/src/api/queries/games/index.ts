import { listGameSessions, type GameSession } from '@rhythm/core/contract/game-sign-in'
import type { UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, useRouteQuery } from '@/api/route-hooks'

export function useGameSessions(): UseQueryResult<GameSession[]> {
	return useRouteQuery(listGameSessions, {}, { ...KEPT_LIVE, select: (answer) => answer.rows })
}
