import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Text, YStack } from '@/components/common'
import { QrCode } from './qr-code'
import { useOwnLink } from './use-own-link'

/** The player's own code, for the person beside them to scan. It needs no connection. */
export function FriendCode(): ReactElement {
	const { t } = useTranslation()
	const link = useOwnLink()
	const name = useMe().data?.displayName
	return (
		<YStack alignItems='center' gap='$sm'>
			<YStack width='70%' maxWidth='$dialog' aspectRatio={1}>
				<YStack
					accessible
					testID='friend-code'
					role='img'
					aria-label={t('friendCode.yours')}
					flex={1}
				>
					<QrCode text={link} />
				</YStack>
			</YStack>
			<Text variant='title' textAlign='center'>
				{name}
			</Text>
			<Text variant='quiet' textAlign='center' maxWidth='$dialog'>
				{t('friendCode.hint')}
			</Text>
		</YStack>
	)
}
