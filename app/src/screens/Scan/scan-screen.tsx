import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function ScanScreen(): ReactElement {
	const { t } = useTranslation()
	return <EmptyState icon='qrcode-scan' title={t('scan.empty')} />
}
