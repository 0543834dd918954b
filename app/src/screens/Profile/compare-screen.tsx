import type { StaticScreenProps } from '@react-navigation/native'
import { BOARD_TYPES } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasStatus } from '@/api/errors'
import { useComparison, type CompareFilter } from '@/api/queries/players'
import { useWatchedOnline } from '@/api/queries/players/watch'
import { EmptyState, QueryList, TabSwipe, YStack } from '@/components/common'
import { CompareFilters } from '@/components/Compare/compare-filters'
import { ComparedRow } from '@/components/Compare/compared-row'
import { HeadToHead } from '@/components/Compare/head-to-head'

type CompareProps = StaticScreenProps<{ playerId: string }>

export function CompareScreen({ route }: CompareProps): ReactElement {
	const { t } = useTranslation()
	const { playerId } = route.params
	const [filter, setFilter] = useState<CompareFilter>({
		type: 'all',
		padOnly: false,
		theyLead: false,
	})
	const query = useComparison(playerId, filter)
	const online = useWatchedOnline(playerId)
	const comparison = query.data
	if (hasStatus(query.error, 404)) {
		return (
			<EmptyState
				icon='lock-outline'
				title={t('players.private')}
				hint={t('players.compare.hiddenHint')}
			/>
		)
	}
	const leadsNowhere = filter.theyLead && comparison !== undefined && comparison.sharedCharts > 0
	return (
		<YStack flex={1}>
			<CompareFilters
				filter={filter}
				onChange={(change) => setFilter({ ...filter, ...change })}
			/>
			<TabSwipe
				values={BOARD_TYPES}
				value={filter.type}
				onChange={(type) => setFilter({ ...filter, type })}
			>
				<QueryList
					testID='compare'
					query={query}
					rows={comparison?.rows}
					keyExtractor={({ chart }) => chart.id}
					renderRow={(row) => <ComparedRow row={row} />}
					picture='square'
					// Or the list would scroll past the head when that comes back after a change of filter.
					maintainVisibleContentPosition={false}
					empty={{
						icon: 'compare-horizontal',
						title: t(leadsNowhere ? 'results.compare.noLead' : 'players.compare.none'),
						hint: t(
							leadsNowhere
								? 'results.compare.noLeadHint'
								: 'players.compare.noneHint',
						),
					}}
					ListHeaderComponent={
						comparison && <HeadToHead comparison={comparison} online={online} />
					}
				/>
			</TabSwipe>
		</YStack>
	)
}
