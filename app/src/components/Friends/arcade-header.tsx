import { useNavigation } from '@react-navigation/native'
import { useId, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { usePalette } from '@/stores/theme'
import type { ArcadeSection } from './sections'

/** The fade starts where the name ends, so that a long name never stands on a weak ground. */
function Fade(): ReactElement {
	const { primary, background } = usePalette()
	const fade = useId()
	return (
		<YStack flexGrow={1} flexBasis={0} minWidth='$figure'>
			<Svg width='100%' height='100%' style={{ position: 'absolute' }}>
				<Defs>
					<LinearGradient id={fade} x1='0' y1='0' x2='1' y2='0'>
						<Stop offset='0' stopColor={primary} />
						<Stop offset='1' stopColor={background} />
					</LinearGradient>
				</Defs>
				<Rect width='100%' height='100%' fill={`url(#${fade})`} />
			</Svg>
		</YStack>
	)
}

/** Stands above the friends at one arcade, and opens that arcade's page. */
export function ArcadeHeader({ arcade, count }: ArcadeSection): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	return (
		<Touchable
			testID={`section-arcade-${arcade.id}`}
			role='link'
			accessibilityHint={t('friends.openArcade', { arcade: arcade.name })}
			onPress={() => navigation.navigate('Arcade', { arcadeId: arcade.id })}
		>
			<XStack minHeight='$touch' alignItems='stretch'>
				<XStack flexShrink={1} gap='$sm' paddingLeft='$lg' backgroundColor='$primary'>
					<Icon name='map-marker' tone='onPrimary' />
					<YStack flexShrink={1} paddingVertical='$xxs'>
						<Text variant='tag' color='$onPrimary'>
							{`${t('friends.sections.arcade')} · ${format.number(count)}`}
						</Text>
						<Text variant='strong' color='$onPrimary'>
							{arcade.name}
						</Text>
					</YStack>
					<Icon name='chevron-right' tone='onPrimary' />
				</XStack>
				<Fade />
			</XStack>
		</Touchable>
	)
}
