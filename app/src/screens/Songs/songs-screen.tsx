import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TopTabs } from '@/components/common'
import { ChartFinder } from '@/components/Songs/chart-finder'
import { PackBrowser } from '@/components/Songs/pack-browser'

const TABS = ['packs', 'charts'] as const

export function SongsScreen(): ReactElement {
	const { t } = useTranslation()
	const [tab, setTab] = useState<(typeof TABS)[number]>('packs')
	return (
		<>
			<TopTabs
				testID='songs-tab'
				tabs={TABS.map((value) => ({ value, label: t(`songs.tabs.${value}`) }))}
				value={tab}
				onChange={setTab}
			/>
			{tab === 'packs' ? <PackBrowser /> : <ChartFinder />}
		</>
	)
}
