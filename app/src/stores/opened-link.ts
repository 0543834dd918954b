import { invitationIn } from '@rhythm/core/rules/invitation'
import { Linking } from 'react-native'
import { create } from 'zustand'
import { useInvitation } from './invitation'

/** The game's link that opened the app. It waits here until someone is signed in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: null }))

function takeLink(url: string): void {
	const invitation = invitationIn(url)
	if (invitation) useInvitation.setState({ invitation })
	else useOpenedLink.setState({ url })
}

/** Call once each time that the phone starts the app: it repeats the link to every caller. */
export function takeInitialLink(): void {
	void Linking.getInitialURL().then((url) => url && takeLink(url))
}

export function watchLinks(): void {
	Linking.addEventListener('url', ({ url }) => takeLink(url))
}
