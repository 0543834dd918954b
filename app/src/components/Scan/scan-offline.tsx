import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function ScanOffline({ hint }: { hint: string }): ReactElement {
	const { t } = useTranslation()
	return (
		<EmptyState
			testID='offline-state'
			icon='cloud-off-outline'
			tone='warning'
			title={t('common.offlineTitle')}
			hint={hint}
		/>
	)
}
