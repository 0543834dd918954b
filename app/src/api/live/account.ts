import { getMe } from '@rhythm/core/contract/accounts'
import { listAwards } from '@rhythm/core/contract/awards'
import { listGameSessions } from '@rhythm/core/contract/game-sign-in'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

export function useAccountLive(): void {
	useFrame('me.changed', () => void refresh(getMe, listAwards))
	useFrame('games.changed', () => void refresh(listGameSessions))
	useFrame('play.recorded', () => void refresh(getMe, listAwards))
}
