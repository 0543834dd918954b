import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/configs/styling/palettes'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { usePalette } from '@/stores/theme'
import { RowText } from './row-text'
import { Touchable, type TouchableProps } from './touchable'

const ACROSS = { flexDirection: 'row', alignItems: 'center' } as const

const styles = StyleSheet.create({
	row: ACROSS,
	content: {
		...ACROSS,
		minHeight: SIZE.row,
		gap: SPACE.md,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
	},
	fill: { flex: 1 },
	line: { ...ACROSS, gap: SPACE.xs },
	title: { flexShrink: 1, minWidth: 0 },
	actions: { ...ACROSS, gap: SPACE.xs, paddingRight: SPACE.md },
})

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
	title: string
	tone?: ColorName
	/** Marks straight after the title, such as a flag. */
	titleSuffix?: ReactNode
	subtitle?: ReactNode
	/** Lets the title and the second line wrap, where the row's height is free. */
	wrap?: boolean
	leading?: ReactNode
	/** A figure or an icon at the right, pressed with the row. */
	trailing?: ReactNode
	/** Buttons of their own at the right. */
	actions?: ReactNode
	/** Washes the row in the accent: this one is you. */
	highlighted?: boolean
}

export function Row({
	title,
	tone = 'color',
	titleSuffix,
	subtitle,
	wrap = false,
	leading,
	trailing,
	actions,
	highlighted = false,
	...press
}: RowProps): ReactElement {
	const palette = usePalette()
	const lines = wrap ? undefined : 1
	const content = (
		<View style={styles.content}>
			{leading}
			<View style={styles.fill}>
				<View style={styles.line}>
					<RowText
						variant='strong'
						tone={tone}
						numberOfLines={lines}
						style={styles.title}
					>
						{title}
					</RowText>
					{titleSuffix}
				</View>
				{typeof subtitle === 'string' ? (
					<RowText variant='quiet' numberOfLines={lines}>
						{subtitle}
					</RowText>
				) : (
					subtitle
				)}
			</View>
			{trailing}
		</View>
	)
	return (
		<View style={[styles.row, highlighted && { backgroundColor: palette.highlight }]}>
			{(press.onPress ?? press.onLongPress) ? (
				<Touchable style={styles.fill} {...press}>
					{content}
				</Touchable>
			) : (
				<View testID={press.testID} style={styles.fill}>
					{content}
				</View>
			)}
			{actions && <View style={styles.actions}>{actions}</View>}
		</View>
	)
}
