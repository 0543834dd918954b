import type { ListQuery, RankingRow } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRankingSearch } from '@/api/queries/rankings'
import { EmptyState, QueryState } from '@/components/common'
import { RatingRow } from './rating-row'
import { useRowLayout } from './use-row-layout'

interface FoundPlayersProps {
	list: ListQuery
	name: string
	/** A number is most likely a rank, so finding no such name is no news. */
	quiet: boolean
	onChoose: (row: RankingRow) => void
}

export function FoundPlayers({
	list,
	name,
	quiet,
	onChoose,
}: FoundPlayersProps): ReactElement | null {
	const { t } = useTranslation()
	const query = useRankingSearch(list, name)
	const rows = query.data
	const layout = useRowLayout(Math.max(1, ...(rows ?? []).map((row) => row.rank)))

	if (quiet && !rows?.length) return null
	if (!rows) return <QueryState query={query} />
	if (rows.length === 0) {
		return (
			<EmptyState
				icon='account-search-outline'
				title={t('rankings.find.none')}
				hint={t('rankings.find.noneHint')}
			/>
		)
	}
	return (
		<>
			{rows.map((row) => (
				<RatingRow
					key={row.player.id}
					testID='found-row'
					row={row}
					layout={layout}
					onPress={() => onChoose(row)}
				/>
			))}
		</>
	)
}
