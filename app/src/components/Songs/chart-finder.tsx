import { useNavigation } from '@react-navigation/native'
import type { FoundChart } from '@rhythm/core/contract/library'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCharts } from '@/api/queries/library'
import {
	ChartName,
	Cover,
	Divider,
	QueryList,
	Row,
	Text,
	XStack,
	YStack,
} from '@/components/common'
import {
	clearChartFilters,
	setGameType,
	setSource,
	useChartFilters,
	type Range,
} from '@/stores/chart-filters'
import { GameTypeFilter, SourceFilter } from './choice-filter'
import { Meter } from './meter'
import { RangeFilter } from './range-filter'
import { joinFacts, useSongFacts } from './use-song-facts'

function toQuery(range: Range | undefined): string | undefined {
	return range && `${range.min}-${range.max}`
}

function FoundChartRow({ chart }: { chart: FoundChart }): ReactElement {
	const navigation = useNavigation()
	const facts = useSongFacts()
	return (
		<Row
			testID='chart-row'
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			title={songTitle(chart)}
			subtitle={
				<>
					<ChartName chart={chart} />
					<Text variant='caption' numberOfLines={1}>
						{joinFacts(facts.timing(chart), chart.artist)}
					</Text>
				</>
			}
			trailing={<Meter chart={chart} />}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		/>
	)
}

export function ChartFinder(): ReactElement {
	const { t } = useTranslation()
	const { difficulty, length, bpm, source, gameType } = useChartFilters()
	const filters = {
		difficulty: toQuery(difficulty),
		length: toQuery(length),
		bpm: toQuery(bpm),
		source,
		gameType,
	}
	const query = useCharts(filters)
	const widen = {
		hint: t('songs.noChartsHint'),
		action: {
			testID: 'clear-filters',
			label: t('songs.filters.clearAll'),
			onPress: clearChartFilters,
		},
	}
	return (
		<>
			<XStack alignItems='flex-start' paddingHorizontal='$sm'>
				<YStack width='55%'>
					<RangeFilter kind='difficulty' />
					<RangeFilter kind='bpm' />
					<GameTypeFilter value={gameType} onChange={setGameType} />
				</YStack>
				<YStack width='45%'>
					<RangeFilter kind='length' />
					<SourceFilter value={source} onChange={setSource} />
				</YStack>
			</XStack>
			<Divider />
			<QueryList
				// Other filters give another list, which starts at its top.
				key={JSON.stringify(filters)}
				testID='chart-list'
				picture='square'
				query={query}
				rows={query.data}
				keyExtractor={(chart) => chart.id}
				renderRow={(chart) => <FoundChartRow chart={chart} />}
				empty={{
					icon: 'music-note-off-outline',
					title: t('songs.noCharts'),
					...(Object.values(filters).some(Boolean) && widen),
				}}
			/>
		</>
	)
}
