import { useNavigation } from '@react-navigation/native'
import type { PackDetail } from '@rhythm/core/contract/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/common'
import { openReport } from '@/components/Reports/report-sheet'
import { useMyId } from '@/stores/session'
import { DownloadButton } from './download-button'

export function ReportPackButton({ packId }: { packId: string }): ReactElement {
	const { t } = useTranslation()
	return (
		<Button
			writes
			testID='report-pack'
			compact
			variant='plain'
			tone='muted'
			icon='flag-outline'
			label={t('reports.title.pack')}
			onPress={() => openReport({ targetType: 'pack', targetId: packId })}
		/>
	)
}

export function PackActions({ pack }: { pack: PackDetail }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isMine = useMyId() === pack.author?.id
	const isPublished = pack.status === 'published'
	return (
		<>
			{isPublished && pack.hasZip && <DownloadButton packId={pack.id} />}
			{isMine && (
				<Button
					testID='manage-pack'
					icon='cog-outline'
					label={t('songs.mine.manage')}
					onPress={() => navigation.navigate('PackReview', { packId: pack.id })}
				/>
			)}
			{isPublished && !isMine && <ReportPackButton packId={pack.id} />}
		</>
	)
}
