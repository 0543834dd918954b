import { useAccountLive } from './account'
import { useChatLive } from './chat'
import { useCompeteLive } from './compete'
import { useFeedLive } from './feed'
import { useFriendsLive } from './friends'
import { usePacksLive } from './packs'
import { useRankingsLive } from './rankings'
import { useResultsLive } from './results'
import { useSocket } from './socket'

/** Mounted once while signed in. Each topic adds one line: its hook of `useFrame` listeners. */
export function Live(): null {
	useSocket()
	useAccountLive()
	useChatLive()
	useCompeteLive()
	useFeedLive()
	useFriendsLive()
	usePacksLive()
	useRankingsLive()
	useResultsLive()
	return null
}
