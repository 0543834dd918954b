import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { FriendsButtons } from '@/components/Friends/friends-buttons'
import { FriendsTabButton } from '@/components/Friends/friends-tab-button'
import { FriendsTabIcon } from '@/components/Friends/friends-tab-icon'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { FindPlayersScreen } from './find-players-screen'
import { FriendsScreen } from './friends-screen'
import { RequestsScreen } from './requests-screen'

export const friendsTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Friends: {
				screen: FriendsScreen,
				options: titled('friends.title', { headerRight: () => <FriendsButtons /> }),
			},
			FindPlayers: { screen: FindPlayersScreen, options: titled('friends.find.title') },
			FriendRequests: {
				screen: RequestsScreen,
				options: titled('friends.sections.incoming'),
			},
			...sharedScreens,
		},
	}),
	options: tabOptions('friends.title', 'account-group', {
		tabBarButtonTestID: 'tab-friends',
		tabBarButton: (props) => <FriendsTabButton {...props} />,
		tabBarIcon: ({ focused }) => <FriendsTabIcon focused={focused} />,
	}),
}
