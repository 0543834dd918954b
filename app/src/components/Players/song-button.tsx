import { useNavigation } from '@react-navigation/native'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Chip, GradeBadge, Icon, Touchable } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'

const styles = StyleSheet.create({
	button: {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: SIZE.touch,
		minWidth: SIZE.touch,
	},
})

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
			style={styles.button}
			aria-label={
				finished ? `${t('common.grade', { grade: finished.grade })}, ${label}` : label
			}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		>
			{finished ? (
				<GradeBadge grade={finished.grade} />
			) : (
				<Chip icon='music-note' tone='success' label={String(chart.difficulty)} />
			)}
			<Icon name='chevron-right' size='sm' tone='muted' />
		</Touchable>
	)
}
