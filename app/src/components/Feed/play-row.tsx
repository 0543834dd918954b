import { useNavigation } from '@react-navigation/native'
import type { FeedPlay } from '@rhythm/core/contract/activity'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, ChartName, Row, RowText, ScoreFigure } from '@/components/common'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'

const MINUTE_MS = 60_000

export function PlayRow({ play }: { play: FeedPlay }): ReactElement {
	const { id, player, chart, score, grade, playedAt } = play
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const showPlayActions = usePlayActions()
	const now = useNow()
	const mine = useMyId() === player.id
	const when =
		now - Date.parse(playedAt) < MINUTE_MS ? t('feed.justNow') : format.relative(playedAt, now)
	return (
		<Row
			testID={`play-${id}`}
			highlighted={mine}
			leading={<Avatar player={player} />}
			title={player.id ? player.displayName : t('rankings.deletedPlayer')}
			subtitle={
				<>
					<RowText variant='quiet' tone='color' numberOfLines={1}>
						{songTitle(chart)}
					</RowText>
					<ChartName variant='caption' chart={chart} detail={when} />
				</>
			}
			trailing={<ScoreFigure score={score} grade={grade} />}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
			onLongPress={() => showPlayActions(id, player)}
		/>
	)
}
