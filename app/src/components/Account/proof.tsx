import { useState, type ReactElement } from 'react'
import type { Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { sendOneTimeCode } from '@/api/mutations/account'
import { useServerInfo } from '@/api/queries/account'
import { useIsWriting } from '@/api/write'
import { Button, FormField } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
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
	const mailing = useIsWriting(sendOneTimeCode)
	const [mailed, setMailed] = useState(false)

	function onDone(): void {
		setMailed(true)
		form.setFocus(codeField)
	}

	async function mail(): Promise<void> {
		const valid = await form.trigger(emailField, { shouldFocus: true })
		if (valid) sendOneTimeCode(form.getValues().email.trim(), { onDone })
	}

	return (
		<>
			<Button
				testID='send-code'
				icon='email-outline'
				label={t(mailed ? 'auth.sendAgain' : 'auth.sendCode')}
				busy={mailing}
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
