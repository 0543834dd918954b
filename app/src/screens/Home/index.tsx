import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { HomeButtons } from '@/components/Home/home-buttons'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { HomeScreen } from './home-screen'

export const homeTab = {
	screen: createNativeStackNavigator({
		...TAB_STACK,
		screens: {
			Home: {
				screen: HomeScreen,
				options: titled('home.title', { headerRight: () => <HomeButtons /> }),
			},
			...sharedScreens,
		},
	}),
	options: tabOptions('home.title', 'home-variant', { tabBarButtonTestID: 'tab-home' }),
}
