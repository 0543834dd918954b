import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { StaticParamList } from '@react-navigation/native'
import { FONT_SIZE, fontFace, LINE_HEIGHT } from '@/configs/styling/fonts'
import { PALETTES } from '@/configs/styling/palettes'
import { competeTab } from '../Compete'
import { friendsTab } from '../Friends'
import { homeTab } from '../Home'
import { rankingsTab } from '../Rankings'
import { songsTab } from '../Songs'
import { TabBar } from './tab-bar'

export const Tabs = createBottomTabNavigator({
	tabBar: (props) => <TabBar {...props} />,
	screenOptions: ({ theme }) => ({
		headerShown: false,
		tabBarInactiveTintColor: PALETTES[theme.dark ? 'dark' : 'light'].muted,
		tabBarLabelPosition: 'below-icon',
		tabBarLabelStyle: {
			...fontFace(600),
			fontSize: FONT_SIZE.xxs,
			lineHeight: LINE_HEIGHT.xxs,
			flexShrink: 0,
		},
	}),
	screens: {
		HomeTab: homeTab,
		RankingsTab: rankingsTab,
		SongsTab: songsTab,
		CompeteTab: competeTab,
		FriendsTab: friendsTab,
	},
})

export type TabScreenParams = StaticParamList<typeof homeTab.screen> &
	StaticParamList<typeof rankingsTab.screen> &
	StaticParamList<typeof songsTab.screen> &
	StaticParamList<typeof competeTab.screen> &
	StaticParamList<typeof friendsTab.screen>
