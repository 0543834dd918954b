import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { signOut } from '@/api/mutations/account/sign-out'
import { askToConfirm, SettingsCard } from '@/components/common'

export function SignOutCard(): ReactElement {
	const { t } = useTranslation()
	return (
		<SettingsCard
			testID='sign-out'
			icon='logout'
			tone='danger'
			title={t('settings.signOut')}
			trailing={null}
			onPress={() =>
				askToConfirm({
					title: t('settings.signOutTitle'),
					message: t('settings.signOutHint'),
					confirmLabel: t('settings.signOut'),
					destructive: true,
					onConfirm: signOut,
				})
			}
		/>
	)
}
