import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OfferCard } from '@/components/common'
import { dismissPasswordOffer, usePasswordOffer } from '@/stores/password-offer'

export function PasswordOffer(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const offered = usePasswordOffer((state) => state.offered)
	if (!offered) return null
	return (
		<OfferCard
			testID='password-offer'
			title={t('home.passwordCleared')}
			hint={t('home.passwordClearedHint')}
			acceptLabel={t('home.setPassword')}
			declineLabel={t('home.notNow')}
			onAccept={() => navigation.navigate('ChangePassword')}
			onDecline={dismissPasswordOffer}
		/>
	)
}
