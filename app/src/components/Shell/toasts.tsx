import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { Button, Icon, Text, XStack, YStack, type IconName } from '@/components/common'
import type { ColorName } from '@/configs/styling/palettes'
import { SIZE } from '@/configs/styling/tokens'
import { hideToast, type ToastAction, type ToastKind } from '@/services/toast'
import { onSessionEnd } from '@/stores/session'

const LOOKS: Record<ToastKind, { icon: IconName; tone: ColorName }> = {
	success: { icon: 'check-circle', tone: 'success' },
	error: { icon: 'alert-circle', tone: 'danger' },
	info: { icon: 'information', tone: 'primary' },
}

type ToastProps = ToastConfigParams<{ action?: ToastAction }>

onSessionEnd(hideToast)

function ToastCard({ type, text1, isVisible, props: { action } }: ToastProps): ReactElement | null {
	useEffect(() => {
		if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1)
	}, [isVisible, text1])

	if (!isVisible) return null
	const { icon, tone } = LOOKS[type as ToastKind]
	return (
		<YStack width='100%' paddingHorizontal='$md'>
			<XStack
				testID='toast'
				role='alert'
				minHeight='$control'
				gap='$sm'
				paddingHorizontal='$md'
				borderRadius='$md'
				borderWidth={SIZE.outline}
				borderColor={`$${tone}`}
				backgroundColor='$surface'
			>
				<Icon name={icon} tone={tone} />
				<Text testID={`toast-${type}`} variant='label' flex={1} paddingVertical='$md'>
					{text1}
				</Text>
				{action && (
					<Button
						compact
						testID='toast-action'
						variant='plain'
						label={action.label}
						onPress={() => {
							hideToast()
							action.onPress()
						}}
					/>
				)}
			</XStack>
		</YStack>
	)
}

const draw = (toast: ToastProps): ReactElement => <ToastCard {...toast} />
const CONFIG = { success: draw, error: draw, info: draw }

/** Below the header, so that Back and Scan stay in reach. */
export function Toasts(): ReactElement {
	const insets = useSafeAreaInsets()
	return <Toast config={CONFIG} topOffset={insets.top + SIZE.row} />
}
