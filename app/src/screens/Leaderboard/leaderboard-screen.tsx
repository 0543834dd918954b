import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

type LeaderboardProps = StaticScreenProps<{ chartId: string; padOnly?: boolean }>

export function LeaderboardScreen({ route }: LeaderboardProps): ReactElement {
	const { t } = useTranslation()
	return (
		<EmptyState key={route.params.chartId} icon='trophy-outline' title={t('rankings.empty')} />
	)
}
