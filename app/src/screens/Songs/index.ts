import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { SongsScreen } from './songs-screen'

export const songsTab = {
	screen: createNativeStackNavigator({
		screenOptions: TAB_STACK,
		screens: {
			Songs: { screen: SongsScreen, options: titled('songs.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('songs.title', 'music-box-multiple', { tabBarButtonTestID: 'tab-songs' }),
}
