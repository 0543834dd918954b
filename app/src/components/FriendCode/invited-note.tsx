import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, Text } from '@/components/common'
import { useInvitation } from '@/stores/invitation'

/** Says why Create account has opened, and lets someone who has an account sign in. */
export function InvitedNote(): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const invited = useInvitation((state) => state.invitation !== null)
	if (!invited) return null
	return (
		<Card testID='invited-note'>
			<Text>{t('friendCode.invited')}</Text>
			<Button
				compact
				testID='invited-sign-in'
				label={t('friendCode.haveAccount')}
				onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
			/>
		</Card>
	)
}
