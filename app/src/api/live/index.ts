import { useAccountLive } from './account'
import { useAlerts } from './alerts'
import { useCompeteLive } from './compete'
import { useChatLive } from './chat'
import { useFriendsLive } from './friends'
import { useRankingsLive } from './rankings'
import { useSocket } from './socket'

/** Mounted once while signed in. Each topic adds one line: its hook of `useFrame` listeners. */
export function Live(): null {
	useSocket()
	useAccountLive()
	useAlerts()
	useCompeteLive()
	useChatLive()
	useFriendsLive()
	useRankingsLive()
	return null
}
