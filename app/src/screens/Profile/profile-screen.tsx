import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/common'

type ProfileProps = StaticScreenProps<{ playerId: string }>

export function ProfileScreen({ route }: ProfileProps): ReactElement {
	const { t } = useTranslation()
	return (
		<EmptyState key={route.params.playerId} icon='account-outline' title={t('home.noScores')} />
	)
}
