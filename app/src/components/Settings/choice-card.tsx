import { useState, type ReactElement } from 'react'
import { ChoiceRow, SettingsCard, Sheet, type IconName } from '@/components/common'

interface ChoiceCardProps<Choice extends string> {
	/** Makes the test ids: `open-<name>`, `<name>-sheet` and `<name>-<choice>`. */
	name: string
	icon: IconName
	title: string
	choices: readonly Choice[]
	chosen: Choice
	labelOf: (choice: Choice) => string
	onChoose: (choice: Choice) => void
}

/** Shows the current choice and opens the others. The sheet stays open to show each one's effect. */
export function ChoiceCard<Choice extends string>({
	name,
	icon,
	title,
	choices,
	chosen,
	labelOf,
	onChoose,
}: ChoiceCardProps<Choice>): ReactElement {
	const [open, setOpen] = useState(false)
	return (
		<>
			<SettingsCard
				testID={`open-${name}`}
				icon={icon}
				title={title}
				subtitle={labelOf(chosen)}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				testID={`${name}-sheet`}
				title={title}
				open={open}
				onClose={() => setOpen(false)}
			>
				{choices.map((choice) => (
					<ChoiceRow
						key={choice}
						testID={`${name}-${choice}`}
						title={labelOf(choice)}
						selected={choice === chosen}
						onPress={() => onChoose(choice)}
					/>
				))}
			</Sheet>
		</>
	)
}
