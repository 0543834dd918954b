import type { StaticScreenProps } from '@react-navigation/native'
import type { Board } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRatingBreakdown } from '@/api/queries/rankings'
import { QueryList, SectionHeader } from '@/components/common'
import { CountedRow } from '@/components/Rating/counted-row'
import { OwnerRow } from '@/components/Rating/owner-row'
import { RatingSummary } from '@/components/Rating/rating-summary'
import { useMyId } from '@/stores/session'
import { boardName } from '@/utils/board-name'

type RatingProps = StaticScreenProps<{ playerId: string; board: Board }>

export function RatingScreen({ route }: RatingProps): ReactElement {
	const { playerId, board } = route.params
	const { t } = useTranslation()
	const mine = useMyId() === playerId
	const query = useRatingBreakdown(playerId, board)
	const breakdown = query.data

	return (
		<QueryList
			testID='rating'
			picture='square'
			query={query}
			rows={breakdown?.rows}
			keyExtractor={(row) => row.playId}
			renderRow={(row) => <CountedRow row={row} padOnly={board.padOnly} mine={mine} />}
			empty={{
				icon: 'music-note-outline',
				title: t('rankings.why.empty'),
				hint: t('rankings.why.emptyHint'),
			}}
			maintainVisibleContentPosition={false}
			ListHeaderComponent={
				<>
					<OwnerRow playerId={playerId} detail={boardName(t, board)} />
					{breakdown && breakdown.rows.length > 0 && (
						<>
							<RatingSummary
								playerId={playerId}
								board={board}
								rating={breakdown.rating}
								counted={breakdown.rows.length}
							/>
							<SectionHeader
								title={t('rankings.why.counted')}
								count={breakdown.rows.length}
							/>
						</>
					)}
				</>
			}
		/>
	)
}
