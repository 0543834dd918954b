import { CODE_LENGTH, codeInUri, isCode, tidyCode } from '@rhythm/core/rules/sign-in-code'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button, FieldFrame, Input } from '@/components/common'
import { maskCode } from './code-mask'

interface CodeFormProps {
	code: string
	onChange: (code: string) => void
	onSubmit: () => void
	busy: boolean
	/** Why the server turned this code down. */
	refusal: string | undefined
}

export function CodeForm({ code, onChange, onSubmit, busy, refusal }: CodeFormProps): ReactElement {
	const { t } = useTranslation()
	const [submitted, setSubmitted] = useState(false)

	const typo = t(code.length < CODE_LENGTH ? 'scan.tooShort' : 'scan.lookAlike')
	const problem = submitted && !isCode(code) ? typo : refusal

	function change(text: string): void {
		setSubmitted(false)
		onChange(codeInUri(text) ?? maskCode(tidyCode(text)).unmasked)
	}

	function submit(): void {
		setSubmitted(true)
		if (isCode(code) && !busy) onSubmit()
	}

	return (
		<>
			<FieldFrame
				testID='code-field'
				label={t('scan.code')}
				hint={t('scan.codeHint')}
				problem={problem}
			>
				<Input
					autoFocus
					testID='code-field'
					label={t('scan.code')}
					placeholder={t('scan.codePlaceholder')}
					value={maskCode(code).masked}
					onChangeText={change}
					onSubmitEditing={submit}
					invalid={problem !== undefined}
					autoCapitalize='characters'
					autoComplete='off'
					autoCorrect={false}
					keyboardType={Platform.select({
						ios: 'ascii-capable',
						android: 'visible-password',
					})}
					returnKeyType='go'
				/>
			</FieldFrame>
			<Button
				writes
				testID='code-submit'
				variant='filled'
				label={t('scan.continue')}
				busy={busy}
				onPress={submit}
			/>
		</>
	)
}
