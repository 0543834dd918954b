import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { RankingsScreen } from './rankings-screen'

export const rankingsTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Rankings: { screen: RankingsScreen, options: titled('rankings.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('rankings.title', 'trophy', { tabBarButtonTestID: 'tab-rankings' }),
}
