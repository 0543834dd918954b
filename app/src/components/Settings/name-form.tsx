import { useNavigation } from '@react-navigation/native'
import type { Me } from '@rhythm/core/contract/accounts'
import { displayName } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { saveAccount } from '@/api/mutations/account'
import { NAME_FIELD } from '@/components/Account/field-kinds'
import { Button, FormField, useLeaveGuard } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { showToast } from '@/services/toast'

const schema = z.object({ displayName })

export function NameForm({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const form = useServerForm({
		schema,
		defaultValues: { displayName: me.displayName },
		write: saveAccount,
		input: (values) => values,
		onSent: () => {
			showToast('success', t('settings.nameSaved'))
			navigation.goBack()
		},
	})
	useLeaveGuard(form.unsent)

	return (
		<>
			<FormField
				{...NAME_FIELD}
				control={form.control}
				name='displayName'
				testID='display-name'
				label={t('auth.displayName')}
				hint={t('auth.displayNameHint')}
				returnKeyType='done'
				onSubmitEditing={form.submit}
			/>
			<Button
				writes
				testID='name-submit'
				variant='filled'
				label={t('common.save')}
				busy={form.sending}
				onPress={form.submit}
			/>
		</>
	)
}
