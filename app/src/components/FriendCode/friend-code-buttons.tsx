import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, YStack } from '@/components/common'
import { InviteButton } from './invite-button'

/** The ways to add someone without typing their name, for a screen in the Friends tab. */
export function FriendCodeButtons({ codeShown = false }: { codeShown?: boolean }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<YStack gap='$sm'>
			<Button
				writes
				testID='scan-friend-code'
				variant='filled'
				icon='qrcode-scan'
				label={t('friendCode.scan')}
				onPress={() => navigation.navigate('ScanFriend')}
			/>
			{!codeShown && (
				<Button
					testID='show-friend-code'
					icon='qrcode'
					label={t('friendCode.show')}
					onPress={() => navigation.navigate('FindPlayers')}
				/>
			)}
			<InviteButton />
		</YStack>
	)
}
