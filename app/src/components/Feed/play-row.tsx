import { useNavigation } from '@react-navigation/native'
import type { FeedPlay } from '@rhythm/core/contract/activity'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, ChartName, Cover, Row, ScoreFigure, Text, YStack } from '@/components/common'
import { usePlayActions } from '@/components/Players/use-play-actions'
import { SPACE } from '@/configs/styling/tokens'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'

const MINUTE_MS = 60_000

function CoverAndPlayer({ play: { chart, player } }: { play: FeedPlay }): ReactElement {
	return (
		<YStack paddingRight='$md' paddingBottom='$sm'>
			<Cover id={chart.songId} url={chart.coverUrl} />
			<YStack
				position='absolute'
				right={-SPACE.xxs}
				bottom={-SPACE.xxs}
				padding='$xxs'
				borderRadius='$full'
				backgroundColor='$background'
			>
				<Avatar player={player} size='xs' />
			</YStack>
		</YStack>
	)
}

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
			leading={<CoverAndPlayer play={play} />}
			title={player.id ? player.displayName : t('rankings.deletedPlayer')}
			subtitle={
				<>
					<Text variant='quiet' color='$color' numberOfLines={1}>
						{songTitle(chart)}
					</Text>
					<ChartName variant='caption' chart={chart} detail={when} />
				</>
			}
			trailing={<ScoreFigure score={score} grade={grade} />}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
			onLongPress={() => showPlayActions(id, player)}
		/>
	)
}
