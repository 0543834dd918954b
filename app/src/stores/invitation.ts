import type { Invitation } from '@rhythm/core/rules/invitation'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceStorage } from '@/services/storage'

/** Waits until someone is signed in. It is saved, since the phone may end the app while they read their mail. */
export const useInvitation = create<{ invitation: Invitation | null }>()(
	persist((): { invitation: Invitation | null } => ({ invitation: null }), {
		name: 'invitation',
		storage: createJSONStorage(() => deviceStorage),
	}),
)

export function dropInvitation(): void {
	useInvitation.setState({ invitation: null })
}
