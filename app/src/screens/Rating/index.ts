import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { ClimbScreen } from './climb-screen'
import { RankHistoryScreen } from './rank-history-screen'
import { RatingScreen } from './rating-screen'

export const ratingScreens = {
	Climb: createNativeStackScreen({ screen: ClimbScreen, options: titled('climb.title') }),
	Rating: createNativeStackScreen({
		screen: RatingScreen,
		options: titled('rankings.why.title'),
		getId: ({ params }) => params.playerId,
	}),
	RankHistory: createNativeStackScreen({
		screen: RankHistoryScreen,
		options: titled('rankings.history.title'),
		getId: ({ params }) => params.playerId,
	}),
}
