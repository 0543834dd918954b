import type { Profile } from '@rhythm/core/contract/players'
import { useId, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { Avatar, Flag, Text, XStack, YStack } from '@/components/common'
import { artworkOf } from '@/configs/styling/artwork'
import { SPACE } from '@/configs/styling/tokens'
import { useFormat } from '@/locales/format'

function Glow({ playerId }: { playerId: string }): ReactElement {
	const glow = useId()
	const { ground } = artworkOf(playerId)
	return (
		<Svg style={StyleSheet.absoluteFill} width='100%' height='100%'>
			<Defs>
				<RadialGradient id={glow} cx='0.5' cy='0.5' r='0.5'>
					<Stop offset='0.2' stopColor={ground} stopOpacity={0.35} />
					<Stop offset='1' stopColor={ground} stopOpacity={0} />
				</RadialGradient>
			</Defs>
			<Rect width='100%' height='100%' fill={`url(#${glow})`} />
		</Svg>
	)
}

interface ProfileHeadProps {
	profile: Profile
	online: boolean
	/** The status, beneath the name. */
	children: ReactNode
}

export function ProfileHead({ profile, online, children }: ProfileHeadProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { id, displayName, level, country, region } = profile
	return (
		<YStack testID='profile-head' alignItems='center' gap='$xs' paddingHorizontal='$lg'>
			<YStack padding='$xl' marginBottom={-SPACE.md}>
				<Glow playerId={id} />
				<Avatar player={profile} size='xl' online={online} />
			</YStack>
			<Text
				testID='profile-name'
				variant='heading'
				role='heading'
				aria-level={2}
				textAlign='center'
				maxWidth='100%'
			>
				{displayName}
			</Text>
			{level !== undefined && (
				<Text testID='profile-level' variant='strong' color='$primary'>
					{t('common.level', { level })}
				</Text>
			)}
			{country !== undefined && (
				<XStack gap='$xs' maxWidth='100%'>
					<Flag country={country} />
					<Text testID='profile-place' variant='quiet' textAlign='center' flexShrink={1}>
						{format.place(country, region)}
					</Text>
				</XStack>
			)}
			{children}
		</YStack>
	)
}
