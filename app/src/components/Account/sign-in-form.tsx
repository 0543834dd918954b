import { useNavigation } from '@react-navigation/native'
import { oneTimeCode, passwordAttempt } from '@rhythm/core/contract/accounts'
import { email } from '@rhythm/core/contract/fields'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { hasStatus } from '@/api/errors'
import { signIn } from '@/api/mutations/account'
import { Button } from '@/components/common'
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
			proof === 'code' ? { email, code } : { email, password },
		onError(error, { email, code }) {
			// The code was right, and the address has no account yet.
			if (proof !== 'code' || !hasStatus(error, 404)) return false
			navigation.navigate('CreateAccount', { email, code })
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
			<ProofSwitch proof={proof} onChange={setProof} />
			<RulesLink />
		</>
	)
}
