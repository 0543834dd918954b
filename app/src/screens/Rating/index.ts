import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { RankHistoryScreen } from './rank-history-screen'
import { RatingScreen } from './rating-screen'

export const ratingScreens = {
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
