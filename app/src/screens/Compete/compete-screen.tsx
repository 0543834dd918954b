import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function CompeteScreen(): ReactElement {
	const { t } = useTranslation()
	return <EmptyState icon='flag-outline' title={t('compete.empty')} />
}
