import type { ReactElement } from 'react'
import { playHaptic } from '@/services/haptics'
import { Icon, type IconName } from './icon'
import { Row, type RowProps } from './row'
import { Card, XStack, YStack } from './stacks'

type OptionProps = Omit<RowProps, 'onPress'>

/** One of several, of which one is chosen. */
export function ChoiceRow({
	selected,
	trailing,
	...row
}: RowProps & { selected: boolean }): ReactElement {
	return (
		<Row
			wrap
			role='radio'
			aria-checked={selected}
			tone={selected ? 'primary' : 'color'}
			trailing={
				<>
					{trailing}
					<Icon
						name={selected ? 'radiobox-marked' : 'radiobox-blank'}
						tone={selected ? 'primary' : 'muted'}
					/>
				</>
			}
			{...row}
		/>
	)
}

interface SwitchRowProps extends OptionProps {
	value: boolean
	onChange: (value: boolean) => void
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
	function toggle(): void {
		playHaptic('selection')
		onChange(!value)
	}

	return (
		<Row
			wrap
			role='switch'
			aria-checked={value}
			onPress={toggle}
			trailing={
				<XStack
					width='$control'
					padding='$xs'
					borderRadius='$full'
					justifyContent={value ? 'flex-end' : 'flex-start'}
					backgroundColor={value ? '$primary' : '$borderColor'}
				>
					<YStack
						width='$badge'
						height='$badge'
						borderRadius='$full'
						backgroundColor={value ? '$onPrimary' : '$muted'}
					/>
				</XStack>
			}
			{...row}
		/>
	)
}

/** A bordered way into a setting. */
export function SettingsCard({ icon, tone, ...row }: RowProps & { icon: IconName }): ReactElement {
	return (
		<Card padding='$none'>
			<Row
				wrap
				tone={tone}
				leading={<Icon name={icon} tone={tone ?? 'primary'} />}
				trailing={<Icon name='chevron-right' tone='muted' />}
				{...row}
			/>
		</Card>
	)
}
