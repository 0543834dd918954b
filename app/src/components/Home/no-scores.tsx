import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAwards } from '@/api/queries/awards'
import { EmptyState } from '@/components/common'

/** Any play that counts earns an award, so a player without one has no score. */
export function NoScores({ playerId }: { playerId: string }): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	if (useAwards(playerId).data?.length !== 0) return null
	return (
		<EmptyState
			testID='no-scores'
			icon='music-note-outline'
			title={t('home.noScores')}
			hint={t('home.noScoresHint')}
			action={{
				testID: 'home-scan',
				icon: 'qrcode-scan',
				label: t('home.scanToPlay'),
				writes: true,
				onPress: () => navigation.navigate('Scan'),
			}}
		/>
	)
}
