import type { Profile } from '@rhythm/core/contract/players'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Avatar, Flag, Text, XStack, YStack } from '@/components/common'
import { Backdrop } from '@/components/Results/backdrop'
import { SPACE } from '@/configs/styling/tokens'
import { useFormat } from '@/locales/format'

/** The band of colour above the name. */
const BANNER = 68
/** On a narrower screen the name needs some of the picture's room. */
const ROOM_FOR_LARGE_AVATAR = 375

interface ProfileHeadProps {
	profile: Profile
	online: boolean
	/** Buttons for the banner's corner. */
	corner?: ReactNode
	/** The status, beneath the name. */
	children: ReactNode
}

export function ProfileHead({ profile, online, corner, children }: ProfileHeadProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { width, fontScale } = useWindowDimensions()
	const { id, displayName, avatarUrl, level, country, region } = profile
	return (
		<YStack>
			<Backdrop vivid id={id} url={avatarUrl} />
			<XStack
				testID='profile-head'
				gap='$lg'
				alignItems='flex-end'
				paddingHorizontal='$lg'
				paddingTop={BANNER}
				paddingBottom='$md'
			>
				<Avatar
					player={profile}
					size={width / fontScale < ROOM_FOR_LARGE_AVATAR ? 'lg' : 'xl'}
					online={online}
				/>
				<YStack flex={1} gap='$xxs'>
					<Text testID='profile-name' variant='heading' role='heading' aria-level={2}>
						{displayName}
					</Text>
					{level !== undefined && (
						<Text testID='profile-level' variant='label'>
							{t('common.level', { level })}
						</Text>
					)}
					{country !== undefined && (
						<XStack gap='$xs'>
							<Flag country={country} />
							<Text
								testID='profile-place'
								variant='quiet'
								color='$color'
								flexShrink={1}
							>
								{format.place(country, region)}
							</Text>
						</XStack>
					)}
					{children}
				</YStack>
			</XStack>
			<YStack position='absolute' top={SPACE.sm} right={SPACE.sm}>
				{corner}
			</YStack>
		</YStack>
	)
}
