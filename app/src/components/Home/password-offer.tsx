import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, Text, XStack, YStack } from '@/components/common'
import { dismissPasswordOffer, usePasswordOffer } from '@/stores/password-offer'

export function PasswordOffer(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const offered = usePasswordOffer((state) => state.offered)
	if (!offered) return null
	return (
		<Card testID='password-offer' borderColor='$primary'>
			<YStack gap='$xs'>
				<Text variant='strong'>{t('home.passwordCleared')}</Text>
				<Text variant='quiet'>{t('home.passwordClearedHint')}</Text>
			</YStack>
			<XStack gap='$sm'>
				<Button
					compact
					grow
					testID='password-offer-accept'
					label={t('home.setPassword')}
					onPress={() => navigation.navigate('ChangePassword')}
				/>
				<Button
					compact
					grow
					testID='password-offer-decline'
					variant='plain'
					tone='muted'
					label={t('home.notNow')}
					onPress={dismissPasswordOffer}
				/>
			</XStack>
		</Card>
	)
}
