import type { ReactElement } from 'react'
import { playHaptic } from '@/services/haptics'
import { XStack, YStack } from './stacks'
import { Text } from './text'
import { Touchable } from './touchable'

interface TopTabsProps<Value extends string> {
	tabs: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
	/** Each tab gets `<testID>-<value>`. */
	testID: string
}

export function TopTabs<Value extends string>({
	tabs,
	value,
	onChange,
	testID,
}: TopTabsProps<Value>): ReactElement {
	function choose(chosen: Value): void {
		playHaptic('selection')
		onChange(chosen)
	}

	return (
		<XStack role='tablist' backgroundColor='$primary'>
			{tabs.map((tab) => (
				<Touchable
					key={tab.value}
					testID={`${testID}-${tab.value}`}
					role='tab'
					aria-selected={tab.value === value}
					onPress={() => choose(tab.value)}
					style={{ flexGrow: 1, flexShrink: 1 }}
				>
					<YStack minHeight='$touch' justifyContent='center' paddingHorizontal='$sm'>
						<Text
							variant={tab.value === value ? 'strong' : 'body'}
							color='$onPrimary'
							textAlign='center'
							numberOfLines={1}
						>
							{tab.label}
						</Text>
						{tab.value === value && (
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
					</YStack>
				</Touchable>
			))}
		</XStack>
	)
}
