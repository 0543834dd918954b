import { useState, type ReactElement, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { TabView } from 'react-native-tab-view'
import { InViewContext, useIsInView } from '@/stores/screens'
import { SkeletonRows } from './query-state'
import { YStack } from './stacks'
import { TopTabs } from './top-tabs'

/** A browser would let the Tab key reach a page that is off the screen. */
const OUT_OF_REACH = Platform.OS === 'web' ? { inert: true } : {}

interface TabPagesProps {
	/** Each tab gets `<testID>-<value>`. */
	testID: string
	tabs: readonly { value: string; label: string; page: ReactNode }[]
}

/** Top tabs over pages that swipe. A page is mounted when first shown, and then keeps its place. */
export function TabPages({ testID, tabs }: TabPagesProps): ReactElement {
	const [index, setIndex] = useState(0)
	const inView = useIsInView()
	const chosen = tabs[index]?.value ?? ''
	const routes = tabs.map(({ value, page }) => ({ key: value, page }))
	return (
		<TabView
			lazy
			navigationState={{ index, routes }}
			onIndexChange={setIndex}
			renderTabBar={({ jumpTo }) => (
				<TopTabs testID={testID} tabs={tabs} value={chosen} onChange={jumpTo} />
			)}
			renderLazyPlaceholder={() => <SkeletonRows />}
			renderScene={({ route: { key, page } }) => (
				<YStack flex={1} {...(key !== chosen && OUT_OF_REACH)}>
					<InViewContext value={inView && key === chosen}>{page}</InViewContext>
				</YStack>
			)}
		/>
	)
}
