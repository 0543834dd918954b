import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { ProfileScreen } from './profile-screen'

export const profileScreens = {
	Profile: createNativeStackScreen({
		screen: ProfileScreen,
		options: titled('friends.title'),
		getId: ({ params }) => params.playerId,
	}),
}
