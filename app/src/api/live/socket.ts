import { useEffect } from 'react'
import { sessionWasEnded } from '@/api/client'
import { deleteAccount } from '@/api/mutations/account'
import { refreshMatching } from '@/api/route-hooks'
import { useIsWriting } from '@/api/write'
import { useIsForeground } from '@/services/foreground'
import { recheckReachability } from '@/services/reachability'
import { keepSocketOpen, sendFrame, useFrame } from '@/services/socket'
import { useConnectionStore, useIsReachable } from '@/stores/connection'
import { useServer, useSessionStore } from '@/stores/session'

/** How long a launch waits for its socket before it fetches without one. */
const LAUNCH_PATIENCE_MS = 1000

function catchUp(): void {
	useConnectionStore.setState({ launching: false })
	void refreshMatching()
}

/** Holds the one socket while the app is in front. It skips the backoff when the server is back. */
export function useSocket(): void {
	const server = useServer()
	const token = useSessionStore((state) => state.session?.token)
	const foreground = useIsForeground()
	const reachable = useIsReachable()
	// A deletion ends the socket before it is answered, which would read as being signed out.
	const deleting = useIsWriting(deleteAccount)

	useEffect(() => {
		if (foreground) recheckReachability()
	}, [foreground])

	useEffect(() => {
		if (!token || !foreground || !reachable || deleting) return undefined
		const close = keepSocketOpen({
			server,
			token,
			onDropped: recheckReachability,
			onSessionEnded: sessionWasEnded,
		})
		return () => {
			sendFrame({ type: 'presence.away' })
			close()
		}
	}, [server, token, foreground, reachable, deleting])

	useEffect(() => {
		const patience = setTimeout(() => {
			if (useConnectionStore.getState().launching) catchUp()
		}, LAUNCH_PATIENCE_MS)
		return () => clearTimeout(patience)
	}, [])

	// Fetching after the socket opens leaves no gap between a snapshot and the frames that follow.
	useFrame('socket.opened', catchUp)
	useFrame('resync', catchUp)
}
