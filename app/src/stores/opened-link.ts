import { Linking } from 'react-native'
import { create } from 'zustand'

/** The link that opened the app. It waits here until someone is signed in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: null }))

/** Call once: the phone repeats the initial link to every caller. */
export function watchLinks(): void {
	void Linking.getInitialURL().then((url) => url && useOpenedLink.setState({ url }))
	Linking.addEventListener('url', ({ url }) => useOpenedLink.setState({ url }))
}
