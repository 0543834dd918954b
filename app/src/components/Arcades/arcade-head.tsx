import type { ArcadeDetails } from '@rhythm/core/contract/arcades'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Flag, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { openDirections } from '@/services/directions'
import { showToast } from '@/services/toast'

export function ArcadeHead({ arcade }: { arcade: ArcadeDetails }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { name, address, country, region } = arcade

	function showTheWay(): void {
		openDirections(arcade).catch(() => showToast('error', t('compete.arcades.noMapsApp')))
	}

	return (
		<YStack gap='$xs' paddingHorizontal='$lg' paddingTop='$sm' paddingBottom='$md'>
			<Text variant='heading' role='heading' aria-level={2} numberOfLines={3}>
				{name}
			</Text>
			<XStack gap='$md'>
				<YStack flex={1} gap='$xxs'>
					{address !== '' && (
						<Text testID='arcade-address' numberOfLines={3}>
							{address}
						</Text>
					)}
					<XStack gap='$xs'>
						<Flag country={country} />
						<Text variant='quiet' flexShrink={1}>
							{format.place(country, region)}
						</Text>
					</XStack>
				</YStack>
				<Button
					compact
					testID='directions'
					icon='directions'
					label={t('compete.arcades.directions')}
					onPress={showTheWay}
				/>
			</XStack>
		</YStack>
	)
}
