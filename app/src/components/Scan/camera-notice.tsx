import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { Button, Card, Icon, Text, XStack } from '@/components/common'
import type { CameraProblem } from '@/services/qr-camera/props'

interface CameraNoticeProps {
	problem: CameraProblem
	/** The problem in words, with what to do instead. */
	text: string
}

export function CameraNotice({ problem, text }: CameraNoticeProps): ReactElement {
	const { t } = useTranslation()
	return (
		<Card testID='camera-notice'>
			<XStack gap='$md'>
				<Icon name='camera-off-outline' tone='muted' />
				<Text variant='quiet' flex={1}>
					{text}
				</Text>
			</XStack>
			{problem === 'denied' && Platform.OS !== 'web' && (
				<Button
					compact
					testID='open-phone-settings'
					label={t('scan.openSettings')}
					onPress={() => Linking.openSettings()}
				/>
			)}
		</Card>
	)
}
