import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { FriendsScreen } from './friends-screen'

export const friendsTab = {
	screen: createNativeStackNavigator({
		screenOptions: TAB_STACK,
		screens: {
			Friends: { screen: FriendsScreen, options: titled('friends.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('friends.title', 'account-group', { tabBarButtonTestID: 'tab-friends' }),
}
