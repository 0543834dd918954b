import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function RankingsScreen(): ReactElement {
	const { t } = useTranslation()
	return <EmptyState icon='trophy-outline' title={t('rankings.empty')} />
}
