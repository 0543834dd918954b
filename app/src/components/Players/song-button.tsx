import { useNavigation } from '@react-navigation/native'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Cover, Touchable } from '@/components/common'

interface SongButtonProps {
	testID: string
	playing: NonNullable<PlayerStatus['playing']>
}

/** The cover of the song in progress. It opens the chart's leaderboard among friends. */
export function SongButton({ testID, playing: { chart } }: SongButtonProps): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	if (!chart) return null
	return (
		<Touchable
			testID={testID}
			feedback='shrink'
			aria-label={t('friends.openLeaderboard', { title: songTitle(chart) })}
			onPress={() =>
				navigation.navigate('Leaderboard', { chartId: chart.id, scope: 'friends' })
			}
		>
			<Cover id={chart.songId} url={chart.coverUrl} />
		</Touchable>
	)
}
