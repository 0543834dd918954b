import type { ReactElement } from 'react'
import type { Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native'
import { FormField } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import { CodeFields } from './code-fields'
import { EMAIL_FIELD, PASSWORD_FIELD } from './field-kinds'
import type { Proof } from './proof'

type Credentials = Record<'email' | Proof, string>

interface CredentialFieldsProps<Typed extends Credentials, Valid> {
	form: ServerForm<Typed, Valid>
	proof: Proof
	/** What sets a new password's field apart from a known one's. */
	password: Pick<TextInputProps, 'autoComplete' | 'returnKeyType' | 'onSubmitEditing'> & {
		hint?: string
	}
}

/** An e-mail address, and the password or mailed code that goes with it. */
export function CredentialFields<Typed extends Credentials, Valid>({
	form,
	proof,
	password,
}: CredentialFieldsProps<Typed, Valid>): ReactElement {
	const { t } = useTranslation()
	const proofField = proof as Path<Typed>
	return (
		<>
			<FormField
				{...EMAIL_FIELD}
				control={form.control}
				name={'email' as Path<Typed>}
				testID='email'
				label={t('auth.email')}
				returnKeyType='next'
				onSubmitEditing={() => form.setFocus(proofField)}
			/>
			{proof === 'code' ? (
				<CodeFields form={form} />
			) : (
				<FormField
					{...PASSWORD_FIELD}
					{...password}
					control={form.control}
					name={proofField}
					testID='password'
					label={t('auth.password')}
				/>
			)}
		</>
	)
}
