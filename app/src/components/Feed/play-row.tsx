import { useNavigation } from '@react-navigation/native'
import type { FeedPlay } from '@rhythm/core/contract/activity'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Row, RowText, ScoreFigure } from '@/components/common'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { chartName } from '@/utils/chart-name'

const MINUTE_MS = 60_000

export function PlayRow({ play }: { play: FeedPlay }): ReactElement {
	const { id, player, chart, score, grade, playedAt } = play
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const showPlayActions = usePlayActions()
	const now = useNow()
	const mine = useMyId() === player.id
	const kind = chartName(t, chart)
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
						{chart.title}
					</RowText>
					<RowText variant='caption' numberOfLines={1}>
						{`${kind} · ${when}`}
					</RowText>
				</>
			}
			trailing={<ScoreFigure score={score} grade={grade} />}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
			onLongPress={() => showPlayActions(id, player)}
		/>
	)
}
