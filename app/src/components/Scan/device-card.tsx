import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ArcadeLink } from '@/components/Arcades/arcade-link'
import { Card, Divider, GAME_TYPE_ICONS, Icon, Text, XStack, YStack } from '@/components/common'
import { maskCode } from './code-mask'

interface DeviceCardProps extends Omit<SignInCode, 'status'> {
	onOpenArcade: (arcadeId: string) => void
}

/** What to compare with the screen in front of you. */
export function DeviceCard({ code, device, onOpenArcade }: DeviceCardProps): ReactElement {
	const { t } = useTranslation()
	const place = t(`common.locationType.${device.locationType}`)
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
					{device.arcadeId && device.arcadeName ? (
						<ArcadeLink
							id={device.arcadeId}
							name={device.arcadeName}
							text={`${place} · ${device.arcadeName}`}
							textTestID='confirm-place'
							onOpen={onOpenArcade}
						/>
					) : (
						<Text testID='confirm-place' variant='quiet'>
							{place}
						</Text>
					)}
				</YStack>
			</XStack>
		</Card>
	)
}
