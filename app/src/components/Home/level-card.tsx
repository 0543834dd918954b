import { useNavigation } from '@react-navigation/native'
import { xpToReach } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import {
	Avatar,
	Card,
	Icon,
	ProgressBar,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { useFormat } from '@/locales/format'

export function LevelCard(): ReactElement | null {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const me = useMe().data
	if (!me) return null

	const floor = xpToReach(me.level)
	const ceiling = xpToReach(me.level + 1)
	const toNext = t('home.xpToNext', { xp: format.number(ceiling - me.xp), level: me.level + 1 })
	return (
		<Touchable
			testID='open-my-profile'
			accessibilityHint={t('home.openProfile')}
			onPress={() => navigation.navigate('Profile', { playerId: me.id })}
		>
			<Card>
				<XStack gap='$md'>
					<Avatar player={me} size='md' />
					<YStack flex={1}>
						<Text testID='home-name' variant='title' numberOfLines={2}>
							{me.displayName}
						</Text>
						<Text testID='home-level' variant='heading' color='$primary'>
							{t('common.level', { level: me.level })}
						</Text>
					</YStack>
					<Icon name='chevron-right' tone='muted' />
				</XStack>
				<YStack gap='$sm'>
					<ProgressBar share={(me.xp - floor) / (ceiling - floor)} label={toNext} />
					<XStack justifyContent='space-between' flexWrap='wrap' columnGap='$md'>
						<Text testID='home-xp' variant='label'>
							{t('home.xp', { xp: format.number(me.xp) })}
						</Text>
						<Text variant='quiet'>{toNext}</Text>
					</XStack>
				</YStack>
			</Card>
		</Touchable>
	)
}
