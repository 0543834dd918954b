import { useEffect, useId, useState } from 'react'
import { useIsPresenceLive } from '@/api/queries/friends/sync'
import { sendFrame, useFrame } from '@/services/socket'
import { useIsInView } from '@/stores/screens'
import { reloadPlayer } from '.'

/** A socket watches one player. The screen that leaves must not undo the watch of the next. */
let watchingScreen: string | undefined

function watch(screen: string, playerId: string): void {
	watchingScreen = screen
	sendFrame({ type: 'profile.watch', playerId })
}

function unwatch(screen: string): void {
	if (watchingScreen === screen) sendFrame({ type: 'profile.watch', playerId: null })
}

/**
 * Follows a player while this screen is in front, and says whether they are online. Only frames
 * answer that, never a saved profile.
 */
export function useWatchedOnline(playerId: string): boolean {
	const screen = useId()
	const focused = useIsInView()
	const live = useIsPresenceLive()
	const [online, setOnline] = useState(false)

	useEffect(() => {
		if (!focused) return undefined
		watch(screen, playerId)
		return () => {
			unwatch(screen)
			setOnline(false)
		}
	}, [focused, screen, playerId])

	useFrame('socket.opened', () => {
		if (focused) watch(screen, playerId)
	})
	useFrame('presence.update', (frame) => {
		if (frame.playerId === playerId) setOnline(frame.online)
	})
	useFrame('profile.changed', (frame) => {
		if (frame.playerId === playerId) void reloadPlayer(playerId)
	})
	return live && online
}
