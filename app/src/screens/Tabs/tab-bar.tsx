import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { GameDock } from '@/components/Dock/game-dock'
import { OfflineStrip } from '@/components/Shell/offline-strip'

export function TabBar(props: BottomTabBarProps): ReactElement {
	const { state, navigation } = props
	const openNowPlaying = (): void =>
		navigation.navigate('NowPlaying', { tab: state.routeNames[state.index] })
	return (
		<>
			<GameDock onOpen={openNowPlaying} />
			<OfflineStrip />
			<BottomTabBar {...props} />
		</>
	)
}
