import { useNavigation } from '@react-navigation/native'
import type { PackDetail } from '@rhythm/core/contract/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/common'
import { openReport } from '@/components/Reports/report-sheet'
import { useMyId } from '@/stores/session'

export function PackActions({ pack }: { pack: PackDetail }): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const myId = useMyId()
	if (pack.author?.id === myId) {
		return (
			<Button
				testID='manage-pack'
				icon='cog-outline'
				label={t('songs.mine.manage')}
				onPress={() => navigation.navigate('PackReview', { packId: pack.id })}
			/>
		)
	}
	if (pack.status !== 'published') return null
	return (
		<Button
			writes
			testID='report-pack'
			compact
			variant='plain'
			tone='muted'
			icon='flag-outline'
			label={t('reports.title.pack')}
			onPress={() => openReport({ targetType: 'pack', targetId: pack.id })}
		/>
	)
}
