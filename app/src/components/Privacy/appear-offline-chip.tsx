import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { Icon, Spinner, Text, Touchable, XStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { playHaptic } from '@/services/haptics'

/** It looks on only once the server has the setting, so that nobody thinks they are hidden too soon. */
export function AppearOfflineChip({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const { title, value, saving, onChange } = useSetting(
		me,
		'appearOffline',
		t('privacy.appearOffline'),
	)
	const hidden = value && !saving
	const ink = hidden ? 'onPrimary' : saving ? 'warning' : 'muted'

	function describe(): string {
		if (saving) return t(value ? 'privacy.notHiddenYet' : 'privacy.showingAgain')
		return hidden ? t('privacy.appearingOffline') : title
	}

	function toggle(): void {
		playHaptic('selection')
		onChange(!value)
	}

	return (
		<Touchable
			writes
			testID='appear-offline'
			feedback='shrink'
			role='switch'
			aria-checked={hidden}
			aria-busy={saving}
			minHeight='$touch'
			justifyContent='center'
			flexShrink={1}
			onPress={toggle}
		>
			<XStack
				gap='$xs'
				paddingHorizontal='$sm'
				paddingVertical='$xs'
				borderRadius='$full'
				borderWidth={SIZE.hairline}
				borderColor={hidden ? '$primary' : '$borderColor'}
				backgroundColor={hidden ? '$primary' : 'transparent'}
			>
				{saving ? (
					<Spinner tone={ink} />
				) : (
					<Icon name={hidden ? 'eye-off' : 'eye-off-outline'} size='sm' tone={ink} />
				)}
				<Text variant='label' color={`$${ink}`} flexShrink={1}>
					{describe()}
				</Text>
			</XStack>
		</Touchable>
	)
}
