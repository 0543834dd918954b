import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useIsPresenceLive } from '@/api/queries/friends/sync'
import { sendFrame, useFrame } from '@/services/socket'
import { reloadPlayer } from '.'

/**
 * Follows a player while this screen is in front, and says whether they are online. Only frames
 * answer that, never a saved profile.
 */
export function useWatchedOnline(playerId: string): boolean {
	const focused = useIsFocused()
	const live = useIsPresenceLive()
	const [online, setOnline] = useState(false)
	const wasAway = useRef(false)

	useEffect(() => {
		if (!focused) return undefined
		sendFrame({ type: 'profile.watch', playerId })
		if (wasAway.current) void reloadPlayer(playerId)
		return () => {
			wasAway.current = true
			sendFrame({ type: 'profile.watch', playerId: null })
			setOnline(false)
		}
	}, [focused, playerId])

	useFrame('socket.opened', () => {
		if (focused) sendFrame({ type: 'profile.watch', playerId })
	})
	useFrame('presence.update', (frame) => {
		if (frame.playerId === playerId) setOnline(frame.online)
	})
	useFrame('profile.changed', (frame) => {
		if (frame.playerId === playerId) void reloadPlayer(playerId)
	})
	return live && online
}
