import { useNavigation } from '@react-navigation/native'
import type { Tournament } from '@rhythm/core/contract/tournaments'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { ChartName, Cover, Text, Touchable, XStack, YStack } from '@/components/common'

/** As wide as its title, since an entrant has to find that song in the game. */
export function ChartCard({ chart }: { chart: Tournament['charts'][number] }): ReactElement {
	const navigation = useNavigation()
	return (
		<Touchable
			testID={`tournament-chart-${chart.id}`}
			feedback='shrink'
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		>
			<XStack
				maxWidth='$dialog'
				gap='$md'
				padding='$sm'
				paddingRight='$md'
				borderRadius='$md'
				backgroundColor='$surface'
			>
				<Cover id={chart.songId} url={chart.coverUrl} />
				<YStack flexShrink={1}>
					<Text variant='strong'>{songTitle(chart)}</Text>
					<ChartName wrap chart={chart} />
				</YStack>
			</XStack>
		</Touchable>
	)
}
