import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Icon, Text, Touchable, XStack } from '@/components/common'
import type { ArcadeCount } from './arcade-counts'

interface ArcadeChipProps extends ArcadeCount {
	chosen: boolean
	onChoose: (arcadeId: string | undefined) => void
}

function ArcadeChip({ id, name, count, chosen, onChoose }: ArcadeChipProps): ReactElement {
	const { t } = useTranslation()
	const ink = chosen ? 'onPrimary' : 'primary'
	return (
		<Touchable
			testID={`friends-at-${id}`}
			feedback='shrink'
			role='switch'
			aria-checked={chosen}
			onPress={() => onChoose(chosen ? undefined : id)}
		>
			<XStack minHeight='$touch'>
				<XStack
					gap='$xs'
					paddingHorizontal='$md'
					paddingVertical='$xs'
					borderRadius='$full'
					borderWidth={1}
					borderColor='$primary'
					backgroundColor={chosen ? '$primary' : 'transparent'}
				>
					<Icon name={chosen ? 'close' : 'map-marker'} size='xs' tone={ink} />
					<Text variant='label' color={`$${ink}`}>
						{t('friends.atArcade', { count, arcade: name })}
					</Text>
				</XStack>
			</XStack>
		</Touchable>
	)
}

interface ArcadeLineProps extends Pick<ArcadeChipProps, 'onChoose'> {
	arcades: ArcadeCount[]
	chosenId: string | undefined
}

/** How many friends are at each arcade. A tap narrows the list to them. */
export function ArcadeLine({ arcades, chosenId, onChoose }: ArcadeLineProps): ReactElement | null {
	if (arcades.length === 0) return null
	return (
		<ScrollView testID='arcade-line' horizontal showsHorizontalScrollIndicator={false}>
			<XStack gap='$sm' paddingHorizontal='$lg'>
				{arcades.map((arcade) => (
					<ArcadeChip
						key={arcade.id}
						{...arcade}
						chosen={arcade.id === chosenId}
						onChoose={onChoose}
					/>
				))}
			</XStack>
		</ScrollView>
	)
}
