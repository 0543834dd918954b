import { BOARD_TYPES, type BoardType } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TopTabs } from '@/components/common'

interface GameTypeTabsProps {
	testID: string
	value: BoardType
	onChange: (type: BoardType) => void
}

export function GameTypeTabs(props: GameTypeTabsProps): ReactElement {
	const { t } = useTranslation()
	// The first says "All charts", which shows that the others are kinds of chart too.
	const tabs = BOARD_TYPES.map((value) => ({
		value,
		label: t(value === 'all' ? 'rankings.allCharts' : `common.gameType.${value}`),
	}))
	return <TopTabs tabs={tabs} {...props} />
}
