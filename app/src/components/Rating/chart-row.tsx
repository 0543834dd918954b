import { useNavigation } from '@react-navigation/native'
import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Cover, Row, Text, YStack } from '@/components/common'
import { chartName } from '@/utils/chart-name'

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
	const { t } = useTranslation()
	const navigation = useNavigation()
	const kind = chartName(t, chart)
	return (
		<Row
			wrap
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			subtitle={`${kind} · ${detail}`}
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
