import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TabPages } from '@/components/common'
import { ChartFinder } from '@/components/Songs/chart-finder'
import { PackBrowser } from '@/components/Songs/pack-browser'

export function SongsScreen(): ReactElement {
	const { t } = useTranslation()
	return (
		<TabPages
			testID='songs-tab'
			tabs={[
				{ value: 'packs', label: t('songs.tabs.packs'), page: <PackBrowser /> },
				{ value: 'charts', label: t('songs.tabs.charts'), page: <ChartFinder /> },
			]}
		/>
	)
}
