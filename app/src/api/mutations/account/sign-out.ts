import { logOut } from '@rhythm/core/contract/accounts'
import { statusAs } from '@/api/client'
import { endSession, useSessionStore } from '@/stores/session'

/** Ended now, or unknown to the server already. */
const OVER = [204, 401]

async function endOnServer(token: string): Promise<void> {
	if (!OVER.includes(await statusAs(token, logOut))) return
	useSessionStore.setState(({ abandoned }) => ({
		abandoned: abandoned.filter((other) => other !== token),
	}))
}

/** Any that the server does not answer for are kept for the next call. */
export function endAbandonedSessions(): void {
	void Promise.allSettled(useSessionStore.getState().abandoned.map(endOnServer))
}

/** Works offline too: the phone forgets the player now, and tells the server when it can. */
export function signOut(): void {
	const { session, abandoned } = useSessionStore.getState()
	if (!session) return
	useSessionStore.setState({ abandoned: [...abandoned, session.token] })
	endSession()
	endAbandonedSessions()
}
