import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ArcadeList } from '@/components/Arcades/arcade-list'
import { TopTabs } from '@/components/common'
import { TournamentList } from '@/components/Tournaments/tournament-list'

const TABS = ['tournaments', 'arcades'] as const

export function CompeteScreen(): ReactElement {
	const { t } = useTranslation()
	const [tab, setTab] = useState<(typeof TABS)[number]>('tournaments')
	const tabs = TABS.map((value) => ({ value, label: t(`compete.tabs.${value}`) }))
	return (
		<>
			<TopTabs testID='compete-tab' tabs={tabs} value={tab} onChange={setTab} />
			{tab === 'tournaments' ? <TournamentList /> : <ArcadeList />}
		</>
	)
}
