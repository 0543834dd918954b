import { invitationLink } from '@rhythm/core/rules/invitation'
import { useMyId, useServer } from '@/stores/session'

/** What the friend code holds and the invitation sends. Any camera can open it. */
export function useOwnLink(): string {
	return invitationLink({ server: useServer(), playerId: useMyId() })
}
