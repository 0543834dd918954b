import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { DEFAULT_SERVER } from '@/configs/default-server'
import { accountStorage, deviceStorage } from '@/services/storage'

interface Session {
	token: string
	playerId: string
}

interface SessionState {
	/** An origin with no trailing slash, or empty until one is chosen. */
	server: string
	session: Session | null
	/** Tokens that were signed out here, and that the server has yet to end. */
	abandoned: string[]
}

export const useSessionStore = create<SessionState>()(
	persist((): SessionState => ({ server: DEFAULT_SERVER, session: null, abandoned: [] }), {
		name: 'session',
		storage: createJSONStorage(() => deviceStorage),
	}),
)

export function useServer(): string {
	return useSessionStore((state) => state.server)
}

export function useIsSignedIn(): boolean {
	return useSessionStore((state) => state.session !== null)
}

export function useIsSignedOut(): boolean {
	return !useIsSignedIn()
}

/** Empty while signed out. */
export function useMyId(): string {
	return useSessionStore((state) => state.session?.playerId ?? '')
}

export function startSession(session: Session): void {
	useSessionStore.setState({ session })
}

/** Forgets the player on this phone. Telling the server is the caller's part. */
export function endSession(): void {
	useSessionStore.setState({ session: null })
	accountStorage.clear()
}

/** A token is never sent to a server that did not issue it. */
export function setServer(server: string): void {
	endSession()
	useSessionStore.setState({ server, abandoned: [] })
}

export function onSessionEnd(forget: () => void): void {
	useSessionStore.subscribe((state, before) => {
		if (before.session && !state.session) forget()
	})
}
