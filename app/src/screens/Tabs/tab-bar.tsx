import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { OfflineStrip } from '@/components/Shell/offline-strip'

export function TabBar(props: BottomTabBarProps): ReactElement {
	return (
		<>
			<OfflineStrip />
			<BottomTabBar {...props} />
		</>
	)
}
