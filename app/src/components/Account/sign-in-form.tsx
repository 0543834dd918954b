import { useNavigation } from '@react-navigation/native'
import { oneTimeCode, passwordAttempt } from '@rhythm/core/contract/accounts'
import { email } from '@rhythm/core/contract/fields'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { hasStatus } from '@/api/errors'
import { signInWithCode, signInWithPassword } from '@/api/mutations/account'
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

	function signInOrRegister(proven: { email: string; code: string }): Promise<void> {
		return signInWithCode(proven).catch((error: unknown) => {
			if (!hasStatus(error, 404)) throw error
			navigation.navigate('CreateAccount', proven)
		})
	}

	const form = useServerForm({
		schema: SCHEMAS[proof],
		defaultValues: { email: '', password: '', code: '' },
		send: ({ password, code, ...address }) =>
			proof === 'code'
				? signInOrRegister({ ...address, code })
				: signInWithPassword({ ...address, password }),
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
