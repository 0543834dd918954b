import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function SongsScreen(): ReactElement {
	const { t } = useTranslation()
	return <EmptyState icon='music-box-multiple-outline' title={t('songs.empty')} />
}
