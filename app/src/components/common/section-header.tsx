import { useId, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useFormat } from '@/locales/format'
import { usePalette } from '@/stores/theme'
import { Text } from './text'
import { XStack } from './stacks'

interface SectionHeaderProps {
	title: string
	count?: number
	testID?: string
}

/** Opaque, so that it can stick: give its index to the list's `stickyHeaderIndices`. */
export function SectionHeader({ title, count, testID }: SectionHeaderProps): ReactElement {
	const palette = usePalette()
	const format = useFormat()
	const fade = useId()
	return (
		<XStack testID={testID} role='heading' aria-level={2} minHeight='$sectionHeader'>
			<Svg style={StyleSheet.absoluteFill} width='100%' height='100%'>
				<Defs>
					<LinearGradient id={fade} x1='0' y1='0' x2='1' y2='0'>
						<Stop offset='0.4' stopColor={palette.primary} />
						<Stop offset='1' stopColor={palette.background} />
					</LinearGradient>
				</Defs>
				<Rect width='100%' height='100%' fill={`url(#${fade})`} />
			</Svg>
			<XStack gap='$sm' paddingHorizontal='$lg'>
				<Text variant='strong' color='$onPrimary'>
					{title}
				</Text>
				{count !== undefined && (
					<Text variant='label' color='$onPrimary'>
						{format.number(count)}
					</Text>
				)}
			</XStack>
		</XStack>
	)
}
