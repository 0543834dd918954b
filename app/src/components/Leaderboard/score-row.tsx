import type { LeaderboardRow } from '@rhythm/core/contract/plays'
import type { ReactElement } from 'react'
import { GradeBadge } from '@/components/common'
import { RankedRow, type RowFrameProps } from '@/components/Rankings/ranked-row'
import { useFormat } from '@/locales/format'

export function ScoreRow({ row, ...frame }: RowFrameProps & { row: LeaderboardRow }): ReactElement {
	const format = useFormat()
	return (
		<RankedRow
			rank={row.rank}
			player={row.player}
			figure={format.number(row.score)}
			underFigure={<GradeBadge grade={row.grade} />}
			detail={format.utcDay(row.playedAt)}
			{...frame}
		/>
	)
}
