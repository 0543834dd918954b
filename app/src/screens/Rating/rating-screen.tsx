import type { StaticScreenProps } from '@react-navigation/native'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRatingBreakdown } from '@/api/queries/rankings'
import { QueryList, SectionHeader } from '@/components/common'
import { CountedRow } from '@/components/Rating/counted-row'
import { HowToClimb } from '@/components/Rating/how-to-climb'
import { RatingSummary } from '@/components/Rating/rating-summary'
import { useMyId } from '@/stores/session'

/** `list` gives the board, and the ranking in which you would climb. */
type RatingProps = StaticScreenProps<{ playerId: string; list: ListQuery }>

export function RatingScreen({ route }: RatingProps): ReactElement {
	const { playerId, list } = route.params
	const { t } = useTranslation()
	const mine = useMyId() === playerId
	const board = { type: list.type, padOnly: list.padOnly }
	const query = useRatingBreakdown(playerId, board)
	const breakdown = query.data

	return (
		<QueryList
			testID='rating'
			picture='square'
			query={query}
			rows={breakdown?.rows}
			keyExtractor={(row) => row.playId}
			renderRow={(row) => <CountedRow row={row} padOnly={board.padOnly} />}
			empty={{
				icon: 'music-note-outline',
				title: t('rankings.why.empty'),
				hint: t('rankings.why.emptyHint'),
			}}
			maintainVisibleContentPosition={false}
			ListHeaderComponent={
				breakdown?.rows.length ? (
					<>
						<RatingSummary
							board={board}
							rating={breakdown.rating}
							counted={breakdown.rows.length}
						/>
						{mine && breakdown.rating !== null && <HowToClimb list={list} />}
						<SectionHeader
							title={t('rankings.why.counted')}
							count={breakdown.rows.length}
						/>
					</>
				) : null
			}
		/>
	)
}
