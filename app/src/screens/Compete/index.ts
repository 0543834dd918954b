import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { TAB_STACK, tabOptions, titled } from '../options'
import { sharedScreens } from '../shared'
import { CompeteScreen } from './compete-screen'

export const competeTab = {
	screen: createNativeStackNavigator({
		screenOptions: TAB_STACK,
		screens: {
			Compete: { screen: CompeteScreen, options: titled('compete.title') },
			...sharedScreens,
		},
	}),
	options: tabOptions('compete.title', 'flag', { tabBarButtonTestID: 'tab-compete' }),
}
