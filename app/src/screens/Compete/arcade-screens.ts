import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { ArcadeBoardScreen } from './arcade-board-screen'
import { ArcadeScreen } from './arcade-screen'

export const arcadeScreens = {
	Arcade: createNativeStackScreen({
		screen: ArcadeScreen,
		options: titled('compete.arcades.title'),
		getId: ({ params }) => params.arcadeId,
	}),
	ArcadeBoard: { screen: ArcadeBoardScreen, options: titled('compete.arcades.board') },
}
