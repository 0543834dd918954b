import { listBlocks } from '@rhythm/core/contract/friends'
import { useEffect } from 'react'
import { useBlocks, useRequestCount } from '@/api/queries/friends'
import { noteSocket, receiveFriendFrame } from '@/api/queries/friends/sync'
import { reloadPlayer } from '@/api/queries/players'
import { dropPrivateParts, watchForHiddenProfiles } from '@/api/queries/players/hidden'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

export function useFriendsLive(): void {
	// Both lists stay loaded, so that a long press anywhere knows what to offer.
	useRequestCount()
	const blocks = useBlocks().data

	useEffect(() => watchForHiddenProfiles(), [])
	useEffect(() => blocks?.rows.forEach(({ player }) => dropPrivateParts(player.id)), [blocks])

	useFrame('socket.opened', () => noteSocket(true))
	useFrame('socket.closed', () => noteSocket(false))
	useFrame('presence.update', receiveFriendFrame)
	useFrame('friendship.update', (frame) => {
		receiveFriendFrame(frame)
		void reloadPlayer(frame.playerId)
	})
	useFrame('blocks.changed', () => void refresh(listBlocks))
}
