import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { LeaderboardScreen } from './leaderboard-screen'

export const leaderboardScreens = {
	Leaderboard: createNativeStackScreen({
		screen: LeaderboardScreen,
		options: titled('rankings.leaderboard.title'),
		getId: ({ params }) => params.chartId,
	}),
}
