import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import type { Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { sendOneTimeCode } from '@/api/mutations/account'
import { useServerInfo } from '@/api/queries/account'
import { Button, FormField } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import { showToast } from '@/services/toast'
import { CODE_FIELD } from './field-kinds'

/** How a player shows that an account is theirs. */
export type Proof = 'password' | 'code'

interface ProofSwitchProps {
	proof: Proof
	onChange: (proof: Proof) => void
}

/** Draws nothing on a server that cannot send mail. */
export function ProofSwitch({ proof, onChange }: ProofSwitchProps): ReactElement | null {
	const { t } = useTranslation()
	if (!useServerInfo().data?.oneTimeCodes) return null
	return (
		<Button
			compact
			testID='switch-proof'
			variant='plain'
			label={t(proof === 'code' ? 'auth.usePassword' : 'auth.useCode')}
			onPress={() => onChange(proof === 'code' ? 'password' : 'code')}
		/>
	)
}

interface CodeFieldsProps<Typed extends { email: string; code: string }, Valid> {
	form: ServerForm<Typed, Valid>
}

/** Mails a code to the form's `email`, and takes it back as its `code`. */
export function CodeFields<Typed extends { email: string; code: string }, Valid>({
	form,
}: CodeFieldsProps<Typed, Valid>): ReactElement {
	const { t } = useTranslation()
	const emailField = 'email' as Path<Typed>
	const codeField = 'code' as Path<Typed>
	const mailing = useMutation({
		mutationFn: sendOneTimeCode,
		onSuccess: (_, email) => {
			showToast('success', t('auth.codeSent', { email }))
			form.setFocus(codeField)
		},
	})

	async function mail(): Promise<void> {
		const valid = await form.trigger(emailField, { shouldFocus: true })
		if (valid) mailing.mutate(form.getValues().email.trim())
	}

	return (
		<>
			<Button
				testID='send-code'
				icon='email-outline'
				label={t(mailing.isSuccess ? 'auth.sendAgain' : 'auth.sendCode')}
				busy={mailing.isPending}
				onPress={() => void mail()}
			/>
			<FormField
				{...CODE_FIELD}
				control={form.control}
				name={codeField}
				testID='one-time-code'
				label={t('auth.code')}
				hint={t('auth.codeHint')}
				onSubmitEditing={form.submit}
			/>
		</>
	)
}
