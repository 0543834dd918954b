import { useNavigation } from '@react-navigation/native'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, GradeBadge, Icon, Touchable, XStack } from '@/components/common'

interface SongButtonProps {
	testID: string
	playing: NonNullable<PlayerStatus['playing']>
}

/** The difficulty of the song in progress, or the last one's grade. It opens that leaderboard. */
export function SongButton({ testID, playing }: SongButtonProps): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const finished = playing.chart ? undefined : playing.lastPlay
	const chart = playing.chart ?? finished?.chart
	if (!chart) return null
	const label = t('friends.openLeaderboard', { title: chart.title })
	return (
		<Touchable
			testID={testID}
			feedback='shrink'
			aria-label={
				finished ? `${t('common.grade', { grade: finished.grade })}, ${label}` : label
			}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		>
			<XStack minHeight='$touch' minWidth='$touch'>
				{finished ? (
					<GradeBadge grade={finished.grade} />
				) : (
					<Chip icon='music-note' tone='success' label={String(chart.difficulty)} />
				)}
				<Icon name='chevron-right' size='sm' tone='muted' />
			</XStack>
		</Touchable>
	)
}
