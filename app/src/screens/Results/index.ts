import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { NowPlayingScreen } from './now-playing-screen'
import { PlaySessionScreen } from './play-session-screen'
import { PlaySessionsScreen } from './play-sessions-screen'

/** It rises from the dock and covers the tabs. */
export const nowPlayingScreens = {
	NowPlaying: createNativeStackScreen({
		screen: NowPlayingScreen,
		options: titled('results.session.current', {
			headerShown: false,
			animation: 'slide_from_bottom',
		}),
	}),
}

export const sessionScreens = {
	PlaySessions: { screen: PlaySessionsScreen, options: titled('results.session.all') },
	PlaySession: createNativeStackScreen({
		screen: PlaySessionScreen,
		options: titled('results.session.title'),
		getId: ({ params }) => params.id,
	}),
}
