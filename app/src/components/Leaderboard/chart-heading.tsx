import { useNavigation } from '@react-navigation/native'
import type { TitledChart } from '@rhythm/core/contract/chart'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { ChartName, Cover, Icon, Text, Touchable, XStack, YStack } from '@/components/common'

export function ChartHeading({ chart }: { chart: TitledChart }): ReactElement {
	const navigation = useNavigation()
	return (
		<Touchable
			testID='chart-heading'
			onPress={() => navigation.navigate('Song', { songId: chart.songId })}
		>
			<XStack gap='$md' paddingHorizontal='$lg' paddingVertical='$sm'>
				<Cover id={chart.songId} url={chart.coverUrl} size='lg' />
				<YStack flex={1} alignItems='flex-start' gap='$xxs'>
					<Text variant='title' numberOfLines={2}>
						{songTitle(chart)}
					</Text>
					{chart.artist !== '' && (
						<Text variant='quiet' numberOfLines={1}>
							{chart.artist}
						</Text>
					)}
					<ChartName wrap variant='label' chart={chart} />
				</YStack>
				<Icon name='chevron-right' tone='muted' />
			</XStack>
		</Touchable>
	)
}
