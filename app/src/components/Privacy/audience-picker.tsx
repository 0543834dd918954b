import { VISIBILITIES, type Visibility } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Setting } from '@/api/mutations/account/settings'
import { Card, ChoiceRow, Icon, Text, YStack, type IconName } from '@/components/common'

const ICONS: Record<Visibility, IconName> = {
	everyone: 'earth',
	friends: 'account-group-outline',
	nobody: 'eye-off-outline',
}

interface AudiencePickerProps extends Setting<Visibility> {
	/** Each choice gets `<testID>-<visibility>`. */
	testID: string
	hint: string
}

export function AudiencePicker({
	testID,
	title,
	hint,
	value,
	saving,
	onChange,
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
						saving={saving && audience === value}
						onPress={() => onChange(audience)}
					/>
				))}
			</Card>
			<Text testID={`${testID}-hint`} variant='quiet'>
				{hint}
			</Text>
		</YStack>
	)
}
