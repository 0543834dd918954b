import { useNavigation } from '@react-navigation/native'
import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ReactElement } from 'react'
import { ChartName, Cover, Row, Text, YStack } from '@/components/common'

interface ChartRowProps {
	testID: string
	chart: TitledChart
	padOnly: boolean
	title: string
	/** Follows the chart's type and difficulty on the second line. */
	detail: string
	figure: string
	caption: string
	onLongPress?: () => void
}

/** A chart with what it means for a rating. It opens the leaderboard of the same board. */
export function ChartRow({
	chart,
	padOnly,
	detail,
	figure,
	caption,
	...row
}: ChartRowProps): ReactElement {
	const navigation = useNavigation()
	return (
		<Row
			wrap
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			subtitle={<ChartName wrap chart={chart} detail={detail} />}
			trailing={
				<YStack alignItems='flex-end'>
					<Text variant='strong'>{figure}</Text>
					<Text variant='caption'>{caption}</Text>
				</YStack>
			}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id, padOnly })}
			{...row}
		/>
	)
}
