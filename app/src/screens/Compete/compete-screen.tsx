import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ArcadeList } from '@/components/Arcades/arcade-list'
import { TabPages } from '@/components/common'
import { TournamentList } from '@/components/Tournaments/tournament-list'

export function CompeteScreen(): ReactElement {
	const { t } = useTranslation()
	return (
		<TabPages
			testID='compete-tab'
			tabs={[
				{
					value: 'tournaments',
					label: t('compete.tabs.tournaments'),
					page: <TournamentList />,
				},
				{ value: 'arcades', label: t('compete.tabs.arcades'), page: <ArcadeList /> },
			]}
		/>
	)
}
