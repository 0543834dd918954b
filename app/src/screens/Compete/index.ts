import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { CompeteScreen } from './compete-screen'
import { TournamentScreen } from './tournament-screen'

export const competeTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Compete: { screen: CompeteScreen, options: titled('compete.title') },
			Tournament: { screen: TournamentScreen, options: titled('compete.tournaments.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('compete.title', 'flag', { tabBarButtonTestID: 'tab-compete' }),
}
