import { useNavigation } from '@react-navigation/native'
import { logIn, oneTimeCode } from '@rhythm/core/contract/accounts'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { hasStatus } from '@/api/errors'
import { signInWithCode, signInWithPassword } from '@/api/mutations/account'
import { Button, FormField } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { EMAIL_FIELD, PASSWORD_FIELD } from './field-kinds'
import { CodeFields, ProofSwitch, type Proof } from './proof'
import { RulesLink } from './rules-link'

const SCHEMAS = {
	password: logIn.body.extend({ code: z.string() }),
	code: logIn.body.extend({ password: z.string(), code: oneTimeCode }),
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
		send: ({ email, password, code }) =>
			proof === 'code'
				? signInOrRegister({ email, code })
				: signInWithPassword({ email, password }),
	})

	return (
		<>
			<FormField
				{...EMAIL_FIELD}
				control={form.control}
				name='email'
				testID='email'
				label={t('auth.email')}
				returnKeyType='next'
				onSubmitEditing={() => form.setFocus(proof)}
			/>
			{proof === 'code' ? (
				<CodeFields form={form} />
			) : (
				<FormField
					{...PASSWORD_FIELD}
					control={form.control}
					name='password'
					testID='password'
					label={t('auth.password')}
					returnKeyType='go'
					onSubmitEditing={form.submit}
				/>
			)}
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
