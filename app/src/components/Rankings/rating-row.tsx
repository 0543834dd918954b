import type { RankingRow } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/locales/format'
import { Movement } from './movement'
import { RankedRow, type RowFrameProps } from './ranked-row'

/** With less, a line that holds the flag and the rating would cut the level short. */
const ROOM_FOR_LEVEL = 135

export function RatingRow({ row, ...props }: RowFrameProps & { row: RankingRow }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { level, region = '' } = row.player
	const fitsLevel = props.layout.figureBeside || props.layout.nameRoom >= ROOM_FOR_LEVEL
	const facts = [
		level !== undefined && fitsLevel && t('rankings.level', { level }),
		props.layout.figureBeside && format.region(region),
	]
	return (
		<RankedRow
			rank={row.rank}
			player={row.player}
			figure={format.rating(row.rating)}
			underRank={row.movement ? <Movement places={row.movement} /> : null}
			detail={facts.filter(Boolean).join(' · ')}
			{...props}
		/>
	)
}
