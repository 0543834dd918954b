import type { LeaderboardRow } from '@rhythm/core/contract/plays'
import type { ReactElement } from 'react'
import { GradeBadge } from '@/components/common'
import { RankedRow, type RowFrameProps } from '@/components/Rankings/ranked-row'
import { useFormat } from '@/locales/format'

interface ScoreRowProps extends RowFrameProps {
	row: LeaderboardRow
	/** The exact time, given for the player's own row, whose day is then the phone's. */
	ownTime?: string | null
}

export function ScoreRow({ row, ownTime, ...frame }: ScoreRowProps): ReactElement {
	const format = useFormat()
	return (
		<RankedRow
			rank={row.rank}
			player={row.player}
			figure={format.number(row.score)}
			underFigure={<GradeBadge grade={row.grade} />}
			detail={ownTime ? format.date(ownTime) : format.utcDay(row.playedAt)}
			{...frame}
		/>
	)
}
