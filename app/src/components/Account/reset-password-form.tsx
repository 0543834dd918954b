import { oneTimeCode, password } from '@rhythm/core/contract/accounts'
import { email } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { replacePassword } from '@/api/mutations/account'
import { Button, FormField } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { CodeFields } from './code-fields'
import { EMAIL_FIELD } from './field-kinds'
import { NewPasswordField } from './new-password-field'

const schema = z.object({ email, code: oneTimeCode, password })

/** One code both sets a new password and signs in. */
export function ResetPasswordForm({ typedEmail }: { typedEmail: string }): ReactElement {
	const { t } = useTranslation()
	const form = useServerForm({
		schema,
		defaultValues: { email: typedEmail, code: '', password: '' },
		write: replacePassword,
		input: (values) => values,
	})
	return (
		<>
			<FormField
				{...EMAIL_FIELD}
				control={form.control}
				name='email'
				testID='reset-email'
				label={t('auth.email')}
			/>
			<CodeFields form={form} />
			<NewPasswordField form={form} />
			<Button
				testID='reset-password-submit'
				variant='filled'
				label={t('auth.saveAndSignIn')}
				busy={form.sending}
				onPress={form.submit}
			/>
		</>
	)
}
