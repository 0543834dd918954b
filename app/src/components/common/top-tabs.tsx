import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SIZE, SPACE } from '@/configs/styling/tokens'
import { playHaptic } from '@/services/haptics'
import { usePalette } from '@/stores/theme'
import { RowText } from './row-text'
import { XStack } from './stacks'
import { Touchable } from './touchable'

interface TopTabsProps<Value extends string> {
	tabs: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
	/** Each tab gets `<testID>-<value>`. */
	testID: string
}

interface TabProps<Value extends string> extends Omit<TopTabsProps<Value>, 'tabs'> {
	label: string
	selected: boolean
}

const styles = StyleSheet.create({
	tab: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: SIZE.touch,
		justifyContent: 'center',
		paddingHorizontal: SPACE.sm,
	},
	label: { textAlign: 'center' },
	indicator: {
		position: 'absolute',
		left: SPACE.sm,
		right: SPACE.sm,
		bottom: SPACE.xs,
		height: SIZE.indicator,
		borderRadius: RADIUS.full,
	},
})

function Tab<Value extends string>({
	testID,
	value,
	label,
	selected,
	onChange,
}: TabProps<Value>): ReactElement {
	const { onPrimary } = usePalette()

	function choose(): void {
		playHaptic('selection')
		onChange(value)
	}

	return (
		<Touchable
			testID={`${testID}-${value}`}
			role='tab'
			aria-selected={selected}
			onPress={choose}
			style={styles.tab}
		>
			<RowText
				variant={selected ? 'strong' : 'body'}
				tone='onPrimary'
				numberOfLines={1}
				adjustsFontSizeToFit
				style={styles.label}
			>
				{label}
			</RowText>
			{selected && <View style={[styles.indicator, { backgroundColor: onPrimary }]} />}
		</Touchable>
	)
}

export function TopTabs<Value extends string>({
	tabs,
	value,
	...shared
}: TopTabsProps<Value>): ReactElement {
	return (
		<XStack role='tablist' backgroundColor='$primary'>
			{tabs.map((tab) => (
				<Tab key={tab.value} {...tab} {...shared} selected={tab.value === value} />
			))}
		</XStack>
	)
}
