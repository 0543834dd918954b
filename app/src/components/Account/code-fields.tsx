import { useState, type ReactElement } from 'react'
import type { FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { sendOneTimeCode } from '@/api/mutations/account'
import { useServerInfo } from '@/api/queries/account'
import { useIsWriting } from '@/api/write'
import { Button, Card, FormField, Text } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import { CODE_FIELD } from './field-kinds'

/** For each field that holds an address, the one that takes its code, and their test ids. */
const PAIRS = {
	email: { code: 'code', button: 'send-code', field: 'one-time-code' },
	newEmail: { code: 'newEmailCode', button: 'send-new-email-code', field: 'new-email-code' },
} as const

interface CodeFieldsProps<Typed extends FieldValues, Valid> {
	form: ServerForm<Typed, Valid>
	to?: keyof typeof PAIRS & keyof Typed
	label?: string
}

function AskOperator({ contact }: { contact: string | null }): ReactElement {
	const { t } = useTranslation()
	return (
		<Card testID='ask-operator'>
			<Text>{t('auth.askOperator')}</Text>
			{contact !== null && (
				<Text variant='strong' color='$primary' userSelect='text'>
					{contact}
				</Text>
			)}
		</Card>
	)
}

/** Mails a code to an address in the form and takes it back. With no mail, the operator gives one. */
export function CodeFields<Typed extends FieldValues, Valid>({
	form,
	to = 'email',
	label,
}: CodeFieldsProps<Typed, Valid>): ReactElement {
	const { t } = useTranslation()
	const info = useServerInfo().data
	const pair = PAIRS[to]
	const emailField = to as Path<Typed>
	const codeField = pair.code as Path<Typed>
	const address = (): string => String(form.getValues(emailField)).trim()
	const mailing = useIsWriting(sendOneTimeCode, (email) => email === address())
	const [mailed, setMailed] = useState(false)

	function onDone(): void {
		setMailed(true)
		form.setFocus(codeField)
	}

	async function mail(): Promise<void> {
		const valid = await form.trigger(emailField, { shouldFocus: true })
		if (valid) sendOneTimeCode(address(), { onDone })
	}

	return (
		<>
			{info?.oneTimeCodes === false ? (
				<AskOperator contact={info.contact} />
			) : (
				<Button
					testID={pair.button}
					icon='email-outline'
					label={t(mailed ? 'auth.sendAgain' : 'auth.sendCode')}
					busy={mailing}
					onPress={() => void mail()}
				/>
			)}
			<FormField
				{...CODE_FIELD}
				control={form.control}
				name={codeField}
				testID={pair.field}
				label={label ?? t('auth.code')}
				hint={t('auth.codeHint')}
				onSubmitEditing={form.submit}
			/>
		</>
	)
}
