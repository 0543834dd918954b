import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

export function FriendsScreen(): ReactElement {
	const { t } = useTranslation()
	return <EmptyState icon='account-group-outline' title={t('friends.empty')} />
}
