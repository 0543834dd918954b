import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePendingPackCount } from '@/api/queries/library'
import { SettingsCard, TabPages, YStack } from '@/components/common'
import { ActionLog } from '@/components/Moderation/action-log'
import { ReportQueue } from '@/components/Moderation/report-queue'
import { SuspendedList } from '@/components/Moderation/suspended-list'

function Reports(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const waiting = usePendingPackCount()
	return (
		<>
			<YStack paddingHorizontal='$lg' paddingTop='$md'>
				<SettingsCard
					testID='open-pending-packs'
					icon='folder-music-outline'
					title={t('moderation.reviewPacks')}
					subtitle={
						waiting === undefined
							? undefined
							: t('moderation.waiting', { total: waiting })
					}
					onPress={() => navigation.navigate('PendingPacks')}
				/>
			</YStack>
			<ReportQueue />
		</>
	)
}

export function ModerationScreen(): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack testID='moderation' flex={1}>
			<TabPages
				testID='moderation-tab'
				tabs={[
					{ value: 'reports', label: t('moderation.tabs.reports'), page: <Reports /> },
					{
						value: 'suspended',
						label: t('moderation.tabs.suspended'),
						page: <SuspendedList />,
					},
					{ value: 'log', label: t('moderation.tabs.log'), page: <ActionLog /> },
				]}
			/>
		</YStack>
	)
}
