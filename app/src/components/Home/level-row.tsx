import { useNavigation } from '@react-navigation/native'
import type { Me } from '@rhythm/core/contract/accounts'
import { xpToReach } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Icon, ProgressBar, Text, Touchable, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

export function LevelRow({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const floor = xpToReach(me.level)
	const ceiling = xpToReach(me.level + 1)
	const toNext = t('home.xpToNext', { xp: format.number(ceiling - me.xp), level: me.level + 1 })
	return (
		<Touchable
			testID='open-my-profile'
			accessibilityHint={t('home.openProfile')}
			onPress={() => navigation.navigate('Profile', { playerId: me.id })}
		>
			<XStack gap='$md' paddingLeft='$lg' paddingRight='$sm' paddingVertical='$md'>
				<Avatar player={me} />
				<YStack flex={1} gap='$xs'>
					<XStack justifyContent='space-between' flexWrap='wrap' columnGap='$sm'>
						<Text testID='home-name' variant='strong' maxWidth='100%'>
							{me.displayName}
						</Text>
						<Text testID='home-level' variant='label' color='$primary'>
							{t('common.level', { level: me.level })}
						</Text>
					</XStack>
					<ProgressBar share={(me.xp - floor) / (ceiling - floor)} label={toNext} />
					<XStack justifyContent='space-between' flexWrap='wrap' columnGap='$sm'>
						<Text testID='home-xp' variant='caption'>
							{t('home.xp', { xp: format.number(me.xp) })}
						</Text>
						<Text variant='caption'>{toNext}</Text>
					</XStack>
				</YStack>
				<Icon name='chevron-right' tone='muted' />
			</XStack>
		</Touchable>
	)
}
