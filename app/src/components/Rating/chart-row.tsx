import { useNavigation } from '@react-navigation/native'
import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ReactElement, ReactNode } from 'react'
import { ChartName, Cover, Row, YStack } from '@/components/common'

interface ChartRowProps {
	testID: string
	chart: TitledChart
	padOnly: boolean
	title: string
	/** Follows the chart's type and difficulty on the second line. */
	detail: string
	/** Before the cover: a step's number, or its tick. */
	badge?: ReactNode
	trailing?: ReactNode
	onLongPress?: () => void
}

/** A chart with what it means for a rating. It opens the leaderboard of the same board. */
export function ChartRow({ chart, padOnly, detail, badge, ...row }: ChartRowProps): ReactElement {
	const navigation = useNavigation()
	return (
		<Row
			wrap
			leading={
				<>
					{badge && (
						<YStack minWidth='$badge' alignItems='center'>
							{badge}
						</YStack>
					)}
					<Cover id={chart.songId} url={chart.coverUrl} />
				</>
			}
			subtitle={<ChartName wrap chart={chart} detail={detail} />}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id, padOnly })}
			{...row}
		/>
	)
}
