import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { ArcadeBoardScreen } from './arcade-board-screen'
import { ArcadeScreen } from './arcade-screen'
import { CompeteScreen } from './compete-screen'
import { TournamentScreen } from './tournament-screen'

export const competeTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Compete: { screen: CompeteScreen, options: titled('compete.title') },
			Tournament: { screen: TournamentScreen, options: titled('compete.tournaments.title') },
			Arcade: { screen: ArcadeScreen, options: titled('compete.arcades.title') },
			ArcadeBoard: { screen: ArcadeBoardScreen, options: titled('compete.arcades.board') },
			...sharedScreens,
		},
	}),
	options: tabOptions('compete.title', 'flag', { tabBarButtonTestID: 'tab-compete' }),
}
