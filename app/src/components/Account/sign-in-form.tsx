import { useNavigation } from '@react-navigation/native'
import { oneTimeCode, passwordAttempt } from '@rhythm/core/contract/accounts'
import { email } from '@rhythm/core/contract/fields'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { describeError, hasCode } from '@/api/errors'
import { signIn } from '@/api/mutations/account'
import { askToConfirm, Button } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { CredentialFields } from './credential-fields'
import { ProofSwitch, type Proof } from './proof'
import { RulesLink } from './rules-link'

const SCHEMAS = {
	password: z.object({ email, password: passwordAttempt, code: z.string() }),
	code: z.object({ email, password: z.string(), code: oneTimeCode }),
}

export function SignInForm(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [proof, setProof] = useState<Proof>('password')

	const form = useServerForm({
		schema: SCHEMAS[proof],
		defaultValues: { email: '', password: '', code: '' },
		write: signIn,
		input: ({ email, password, code }) =>
			proof === 'code' ? { email, code, askFirst: true } : { email, password },
		onError(error, { email, code }) {
			if (hasCode(error, 'no_account')) {
				// The code is still good for making one.
				navigation.navigate('CreateAccount', { email, code })
				return true
			}
			if (!hasCode(error, 'would_clear_password')) return false
			askToConfirm({
				title: t('auth.clearPasswordTitle'),
				message: describeError(error),
				confirmLabel: t('auth.signIn'),
				onConfirm: () => signIn({ email, code }),
			})
			return true
		},
	})

	return (
		<>
			<CredentialFields
				form={form}
				proof={proof}
				password={{ returnKeyType: 'go', onSubmitEditing: form.submit }}
			/>
			<Button
				testID='sign-in-submit'
				variant='filled'
				label={t('auth.signIn')}
				busy={form.sending}
				onPress={form.submit}
			/>
			{proof === 'password' && (
				<Button
					compact
					testID='forgot-password'
					variant='plain'
					label={t('auth.forgotPassword')}
					onPress={() =>
						navigation.navigate('ResetPassword', { email: form.getValues('email') })
					}
				/>
			)}
			<ProofSwitch proof={proof} onChange={setProof} />
			<RulesLink />
		</>
	)
}
