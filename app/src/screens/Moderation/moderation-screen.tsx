import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePendingPackCount } from '@/api/queries/library'
import { SettingsCard, TopTabs, YStack } from '@/components/common'
import { ActionLog } from '@/components/Moderation/action-log'
import { ReportQueue } from '@/components/Moderation/report-queue'
import { SuspendedList } from '@/components/Moderation/suspended-list'

const TABS = ['reports', 'suspended', 'log'] as const
const LISTS = { reports: ReportQueue, suspended: SuspendedList, log: ActionLog }

export function ModerationScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [tab, setTab] = useState<(typeof TABS)[number]>('reports')
	const waiting = usePendingPackCount()
	const List = LISTS[tab]
	return (
		<YStack testID='moderation' flex={1}>
			<TopTabs
				testID='moderation-tab'
				tabs={TABS.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
				value={tab}
				onChange={setTab}
			/>
			{tab === 'reports' && (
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
			)}
			<List />
		</YStack>
	)
}
