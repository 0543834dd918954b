import { VISIBILITIES, type Visibility } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, ChoiceRow, Icon, Text, YStack, type IconName } from '@/components/common'

const ICONS: Record<Visibility, IconName> = {
	everyone: 'earth',
	friends: 'account-group-outline',
	nobody: 'eye-off-outline',
}

interface AudiencePickerProps {
	/** Each choice gets `<testID>-<visibility>`. */
	testID: string
	title: string
	hint: string
	value: Visibility
	onChoose: (value: Visibility) => void
}

export function AudiencePicker({
	testID,
	title,
	hint,
	value,
	onChoose,
}: AudiencePickerProps): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack gap='$sm'>
			<Text variant='title' role='heading' aria-level={2}>
				{title}
			</Text>
			<Card role='radiogroup' aria-label={title} padding='$none' gap='$none'>
				{VISIBILITIES.map((audience) => (
					<ChoiceRow
						writes
						key={audience}
						testID={`${testID}-${audience}`}
						title={t(`privacy.audience.${audience}`)}
						leading={
							<Icon
								name={ICONS[audience]}
								tone={audience === value ? 'primary' : 'muted'}
							/>
						}
						selected={audience === value}
						onPress={() => onChoose(audience)}
					/>
				))}
			</Card>
			<Text testID={`${testID}-hint`} variant='quiet'>
				{hint}
			</Text>
		</YStack>
	)
}
