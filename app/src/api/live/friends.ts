import { listBlocks } from '@rhythm/core/contract/friends'
import { useBlocks, useRequestCount } from '@/api/queries/friends'
import { noteSocket, receiveFriendFrame } from '@/api/queries/friends/sync'
import { reloadPlayer } from '@/api/queries/players'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

export function useFriendsLive(): void {
	// Both lists stay loaded, so that a long press anywhere knows what to offer.
	useRequestCount()
	useBlocks()

	useFrame('socket.opened', () => noteSocket(true))
	useFrame('socket.closed', () => noteSocket(false))
	useFrame('presence.update', receiveFriendFrame)
	useFrame('friendship.update', (frame) => {
		receiveFriendFrame(frame)
		void reloadPlayer(frame.playerId)
	})
	useFrame('blocks.changed', () => void refresh(listBlocks))
}
