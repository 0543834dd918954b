import type { RankingRow } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/locales/format'
import { Movement } from './movement'
import { RankedRow, type RowFrameProps } from './ranked-row'

export function RatingRow({ row, ...props }: RowFrameProps & { row: RankingRow }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { level, region = '' } = row.player
	const facts = [
		level !== undefined && t('rankings.level', { level }),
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
