import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button, XStack } from '@/components/common'

/** The right of every header: a screen's own buttons, then Scan. */
export function HeaderButtons({ children }: PropsWithChildren): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	// A phone's native header has margins of its own.
	return (
		<XStack paddingRight={Platform.OS === 'web' ? '$xs' : '$none'}>
			{children}
			<Button
				compact
				writes
				testID='open-scan'
				variant='plain'
				icon='qrcode-scan'
				label={t('common.scan')}
				aria-label={t('common.scanLabel')}
				onPress={() => navigation.navigate('Scan')}
			/>
		</XStack>
	)
}
