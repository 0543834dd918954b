import { useNavigation } from '@react-navigation/native'
import { oneTimeCode, password, passwordAttempt, type Me } from '@rhythm/core/contract/accounts'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { hasStatus } from '@/api/errors'
import { savePassword } from '@/api/mutations/account'
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '@/components/Account/field-kinds'
import { CodeFields, ProofSwitch, type Proof } from '@/components/Account/proof'
import { Button, FormField, Text } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'

const fields = z.object({ email: z.string(), password, oldPassword: z.string(), code: z.string() })
const SCHEMAS = {
	recentCode: fields,
	password: fields.extend({ oldPassword: passwordAttempt }),
	code: fields.extend({ code: oneTimeCode }),
}

export function PasswordForm({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	// A session that just began with a code needs no other proof. The server says when it does.
	const [proof, setProof] = useState<Proof | 'recentCode'>(
		me.hasPassword ? 'password' : 'recentCode',
	)
	const form = useServerForm({
		schema: SCHEMAS[proof],
		defaultValues: { email: me.email, password: '', oldPassword: '', code: '' },
		write: savePassword,
		input: (values) => ({
			password: values.password,
			oldPassword: proof === 'password' ? values.oldPassword : undefined,
			code: proof === 'code' ? values.code : undefined,
		}),
		onSent: () => navigation.goBack(),
		onError(error) {
			if (proof === 'recentCode' && hasStatus(error, 403)) setProof('code')
		},
	})

	return (
		<>
			{proof === 'password' && (
				<FormField
					{...PASSWORD_FIELD}
					control={form.control}
					name='oldPassword'
					testID='old-password'
					label={t('settings.oldPassword')}
					returnKeyType='next'
					onSubmitEditing={() => form.setFocus('password')}
				/>
			)}
			{proof === 'code' && <CodeFields form={form} />}
			<FormField
				{...NEW_PASSWORD_FIELD}
				control={form.control}
				name='password'
				testID='new-password'
				label={t('settings.newPassword')}
				hint={t('auth.passwordHint')}
				returnKeyType='done'
				onSubmitEditing={form.submit}
			/>
			<Text variant='quiet'>{t('settings.passwordHint')}</Text>
			<Button
				writes
				testID='password-submit'
				variant='filled'
				label={t('common.save')}
				busy={form.sending}
				onPress={form.submit}
			/>
			{me.hasPassword && proof !== 'recentCode' && (
				<ProofSwitch proof={proof} onChange={setProof} />
			)}
		</>
	)
}
