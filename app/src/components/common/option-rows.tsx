import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebounced } from '@/hooks/use-debounced'
import { playHaptic } from '@/services/haptics'
import { Icon, type IconName } from './icon'
import { Row, type RowProps } from './row'
import { Card, XStack, YStack } from './stacks'
import { Text } from './text'

/** A save that is quicker than this needs no word. */
const PATIENCE_MS = 1000

interface OptionProps extends RowProps {
	/** The choice that it shows is on its way to the server. */
	saving?: boolean
}

/** Says in its second line when a save hangs, so that the choice is not taken as made. */
function OptionRow({ saving = false, subtitle, ...row }: OptionProps): ReactElement {
	const { t } = useTranslation()
	const hanging = useDebounced(saving, PATIENCE_MS) && saving
	const warning = (
		<Text testID='not-saved-yet' role='alert' variant='quiet' color='$warning'>
			{t('common.notSavedYet')}
		</Text>
	)
	return <Row wrap aria-busy={saving} subtitle={hanging ? warning : subtitle} {...row} />
}

/** One of several, of which one is chosen. */
export function ChoiceRow({
	selected,
	trailing,
	...row
}: OptionProps & { selected: boolean }): ReactElement {
	return (
		<OptionRow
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

interface SwitchRowProps extends Omit<OptionProps, 'onPress'> {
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
		<OptionRow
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
