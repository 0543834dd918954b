import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { useIsForeground } from '@/services/foreground'
import { watchReachability } from '@/services/reachability'
import { useConnectionStore, useIsReachable } from '@/stores/connection'
import { useMyId, useServer } from '@/stores/session'
import { endAbandonedSessions } from './mutations/account/sign-out'
import { queryClient } from './query-client'
import { keepCacheSaved, restoreCache } from './saved-cache'

function setReachable(reachable: boolean): void {
	useConnectionStore.setState({ reachable })
	onlineManager.setOnline(reachable)
}

// Only our server's health says whether we are online, not the browser's events.
onlineManager.setEventListener(() => undefined)
void restoreCache()

export function ServerDataProvider({ children }: PropsWithChildren): ReactElement {
	const server = useServer()
	const playerId = useMyId()
	const foreground = useIsForeground()
	const reachable = useIsReachable()

	useEffect(() => watchReachability(server, setReachable), [server])
	useEffect(() => focusManager.setFocused(foreground), [foreground])
	useEffect(() => {
		if (foreground && reachable) endAbandonedSessions()
	}, [foreground, reachable])
	// Leaving the foreground saves at once, since a phone may never run the next timer.
	useEffect(() => keepCacheSaved(playerId), [playerId, foreground])

	// The key starts every screen afresh for each player, so that no state passes between them.
	return (
		<QueryClientProvider key={playerId} client={queryClient}>
			{children}
		</QueryClientProvider>
	)
}
