import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasStatus } from '@/api/errors'
import { useComparison } from '@/api/queries/players'
import { useWatchedOnline } from '@/api/queries/players/watch'
import { EmptyState, QueryList } from '@/components/common'
import { ComparedRow } from '@/components/Compare/compared-row'
import { HeadToHead } from '@/components/Compare/head-to-head'

type CompareProps = StaticScreenProps<{ playerId: string }>

export function CompareScreen({ route }: CompareProps): ReactElement {
	const { t } = useTranslation()
	const { playerId } = route.params
	const query = useComparison(playerId)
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
	return (
		<QueryList
			testID='compare'
			query={query}
			rows={comparison?.rows}
			keyExtractor={({ chart }) => chart.id}
			renderRow={(row) => <ComparedRow row={row} />}
			picture='square'
			empty={{
				icon: 'compare-horizontal',
				title: t('players.compare.none'),
				hint: t('players.compare.noneHint'),
			}}
			ListHeaderComponent={
				comparison && <HeadToHead comparison={comparison} online={online} />
			}
		/>
	)
}
