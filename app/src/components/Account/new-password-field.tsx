import type { ReactElement } from 'react'
import type { Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, Text } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import { NEW_PASSWORD_FIELD } from './field-kinds'

/** The last field of a form that replaces the password, with what saving it does. */
export function NewPasswordField<Typed extends { password: string }, Valid>({
	form,
}: {
	form: ServerForm<Typed, Valid>
}): ReactElement {
	const { t } = useTranslation()
	return (
		<>
			<FormField
				{...NEW_PASSWORD_FIELD}
				control={form.control}
				name={'password' as Path<Typed>}
				testID='new-password'
				label={t('settings.newPassword')}
				hint={t('auth.passwordHint')}
				returnKeyType='done'
				onSubmitEditing={form.submit}
			/>
			<Text variant='quiet'>{t('settings.passwordHint')}</Text>
		</>
	)
}
