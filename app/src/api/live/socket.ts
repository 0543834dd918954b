import { useEffect } from 'react'
import { sessionWasEnded } from '@/api/client'
import { useIsDeletingAccount } from '@/api/mutations/account'
import { refreshMatching } from '@/api/route-hooks'
import { useIsForeground } from '@/services/foreground'
import { recheckReachability } from '@/services/reachability'
import { keepSocketOpen, useFrame } from '@/services/socket'
import { useIsReachable } from '@/stores/connection'
import { useServer, useSessionStore } from '@/stores/session'

/** Holds the one socket while the app is in front. It skips the backoff when the server is back. */
export function useSocket(): void {
	const server = useServer()
	const token = useSessionStore((state) => state.session?.token)
	const foreground = useIsForeground()
	const reachable = useIsReachable()
	// A deletion ends the socket before it is answered, which would read as being signed out.
	const deleting = useIsDeletingAccount()

	useEffect(() => {
		if (foreground) recheckReachability()
	}, [foreground])

	useEffect(() => {
		if (!token || !foreground || !reachable || deleting) return undefined
		return keepSocketOpen({
			server,
			token,
			onDropped: recheckReachability,
			onSessionEnded: sessionWasEnded,
		})
	}, [server, token, foreground, reachable, deleting])

	// Fetching after the socket opens leaves no gap between a snapshot and the frames that follow.
	useFrame('socket.opened', () => void refreshMatching())
	useFrame('resync', () => void refreshMatching())
}
