import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Divider, GAME_TYPE_ICONS, Icon, Text, XStack, YStack } from '@/components/common'
import { maskCode } from './code-mask'

/** What to compare with the screen in front of you. */
export function DeviceCard({ code, device }: Omit<SignInCode, 'status'>): ReactElement {
	const { t } = useTranslation()
	const place = [t(`common.locationType.${device.locationType}`), device.arcadeName]
	return (
		<Card>
			<YStack alignItems='center'>
				<Text variant='quiet'>{t('scan.code')}</Text>
				<Text testID='confirm-code' variant='display' color='$primary'>
					{maskCode(code).masked}
				</Text>
			</YStack>
			<Divider />
			<XStack gap='$md'>
				<YStack padding='$md' borderRadius='$md' backgroundColor='$highlight'>
					<Icon
						name={GAME_TYPE_ICONS[device.gameType]}
						tone='primary'
						label={t(`common.gameType.${device.gameType}`)}
					/>
				</YStack>
				<YStack flex={1}>
					<Text testID='confirm-device' variant='title'>
						{device.name}
					</Text>
					<Text testID='confirm-place' variant='quiet'>
						{place.filter(Boolean).join(' · ')}
					</Text>
				</YStack>
			</XStack>
		</Card>
	)
}
