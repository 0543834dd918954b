import { useNavigation } from '@react-navigation/native'
import { oneTimeCode, type Me } from '@rhythm/core/contract/accounts'
import { newEmail } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { saveEmail } from '@/api/mutations/account'
import { CodeFields } from '@/components/Account/code-fields'
import { EMAIL_FIELD } from '@/components/Account/field-kinds'
import { Button, FormField, useLeaveGuard } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { OwnerProofFields, useOwnerProof } from './owner-proof'

interface EmailFormProps {
	me: Me
	/** Then the new address must be proved with a code. */
	sendsMail: boolean
}

export function EmailForm({ me, sendsMail }: EmailFormProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const proof = useOwnerProof(me)
	const form = useServerForm({
		schema: proof.schema.extend({
			newEmail,
			newEmailCode: sendsMail ? oneTimeCode : z.string(),
		}),
		defaultValues: { ...proof.defaultValues, newEmail: '', newEmailCode: '' },
		write: saveEmail,
		input: (values) => ({
			...proof.input(values),
			newEmail: values.newEmail,
			newEmailCode: sendsMail ? values.newEmailCode : undefined,
		}),
		onSent: () => navigation.goBack(),
		onError: proof.onError,
	})
	useLeaveGuard(form.unsent)

	return (
		<>
			<OwnerProofFields proof={proof} form={form} next='newEmail' />
			<FormField
				{...EMAIL_FIELD}
				control={form.control}
				name='newEmail'
				testID='new-email'
				label={t('settings.newEmail')}
				hint={t('settings.newEmailHint', { email: me.email })}
			/>
			{sendsMail && (
				<CodeFields form={form} to='newEmail' label={t('settings.newEmailCode')} />
			)}
			<Button
				writes
				testID='email-submit'
				variant='filled'
				label={t('common.save')}
				busy={form.sending}
				onPress={form.submit}
			/>
		</>
	)
}
