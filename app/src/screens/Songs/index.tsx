import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { SongsButtons } from '@/components/Songs/songs-buttons'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { MyPacksScreen } from './my-packs-screen'
import { SharePackScreen } from './share-pack-screen'
import { SongsScreen } from './songs-screen'

const WITH_SHARE = { headerRight: (): ReactElement => <SongsButtons /> }

export const songsTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Songs: { screen: SongsScreen, options: titled('songs.title', WITH_SHARE) },
			MyPacks: { screen: MyPacksScreen, options: titled('songs.mine.title', WITH_SHARE) },
			SharePack: { screen: SharePackScreen, options: titled('songs.share.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('songs.title', 'music-box-multiple', { tabBarButtonTestID: 'tab-songs' }),
}
