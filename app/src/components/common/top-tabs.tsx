import type { ReactElement } from 'react'
import { playHaptic } from '@/services/haptics'
import { Text } from './text'
import { XStack, YStack } from './stacks'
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

function Tab<Value extends string>({
	testID,
	value,
	label,
	selected,
	onChange,
}: TabProps<Value>): ReactElement {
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
			flexGrow={1}
			flexShrink={1}
			minHeight='$touch'
			justifyContent='center'
			paddingHorizontal='$sm'
		>
			<Text
				variant={selected ? 'strong' : 'body'}
				color='$onPrimary'
				numberOfLines={1}
				adjustsFontSizeToFit
				textAlign='center'
			>
				{label}
			</Text>
			{selected && (
				<YStack
					position='absolute'
					left='$sm'
					right='$sm'
					bottom='$xs'
					height='$indicator'
					borderRadius='$full'
					backgroundColor='$onPrimary'
				/>
			)}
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
				<Tab
					key={tab.value}
					value={tab.value}
					label={tab.label}
					{...shared}
					selected={tab.value === value}
				/>
			))}
		</XStack>
	)
}
