import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { BestScoresScreen } from './best-scores-screen'
import { CompareScreen } from './compare-screen'
import { ProfileScreen } from './profile-screen'

export const profileScreens = {
	Profile: createNativeStackScreen({
		screen: ProfileScreen,
		options: titled('players.profile'),
		getId: ({ params }) => params.playerId,
	}),
	BestScores: createNativeStackScreen({
		screen: BestScoresScreen,
		options: titled('players.bests'),
		getId: ({ params }) => params.playerId,
	}),
	Compare: createNativeStackScreen({
		screen: CompareScreen,
		options: titled('players.compare.title'),
		getId: ({ params }) => params.playerId,
	}),
}
