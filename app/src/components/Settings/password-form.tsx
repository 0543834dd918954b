import { useNavigation } from '@react-navigation/native'
import { password, type Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { savePassword } from '@/api/mutations/account'
import { NewPasswordField } from '@/components/Account/new-password-field'
import { Button } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { OwnerProofFields, useOwnerProof } from './owner-proof'

export function PasswordForm({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const proof = useOwnerProof(me)
	const form = useServerForm({
		schema: proof.schema.extend({ password }),
		defaultValues: { ...proof.defaultValues, password: '' },
		write: savePassword,
		input: (values) => ({ ...proof.input(values), password: values.password }),
		onSent: () => navigation.goBack(),
		onError: proof.onError,
	})

	return (
		<>
			<OwnerProofFields proof={proof} form={form} next='password' />
			<NewPasswordField form={form} />
			<Button
				writes
				testID='password-submit'
				variant='filled'
				label={t('common.save')}
				busy={form.sending}
				onPress={form.submit}
			/>
		</>
	)
}
