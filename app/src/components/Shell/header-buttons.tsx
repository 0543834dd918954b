import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions } from 'react-native'
import { Button, IconButton, XStack } from '@/components/common'
import { useIsReachable } from '@/stores/connection'

/** In points of text at its normal size. */
const ROOM_FOR_WORD = 320

interface HeaderButtonsProps {
	/** Scan loses its word, as it does in large type, since the title needs the room. */
	tight?: boolean
}

/** The right of every header: a screen's own buttons, then Scan. */
export function HeaderButtons({
	tight = false,
	children,
}: PropsWithChildren<HeaderButtonsProps>): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { width, fontScale } = useWindowDimensions()
	const reachable = useIsReachable()
	const label = t('common.scanLabel')
	const scan = {
		disabled: !reachable,
		testID: 'open-scan',
		icon: 'qrcode-scan',
		onPress: () => navigation.navigate('Scan'),
	} as const
	// A phone's native header has margins of its own.
	return (
		<XStack paddingRight={Platform.OS === 'web' ? '$xs' : '$none'}>
			{children}
			{tight || width / fontScale < ROOM_FOR_WORD ? (
				<IconButton {...scan} label={label} />
			) : (
				<Button
					{...scan}
					compact
					variant='plain'
					label={t('common.scan')}
					aria-label={label}
				/>
			)}
		</XStack>
	)
}
