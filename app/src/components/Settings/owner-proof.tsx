import { oneTimeCode, passwordAttempt, type Me } from '@rhythm/core/contract/accounts'
import { useState, type ReactElement } from 'react'
import type { Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { hasCode } from '@/api/errors'
import { CodeFields } from '@/components/Account/code-fields'
import { PASSWORD_FIELD } from '@/components/Account/field-kinds'
import { Button, FormField } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import { hasJustSignedInByCode } from '@/stores/code-sign-in'

type ProofKind = 'recentCode' | 'password' | 'code'
type ProofValues = Record<'email' | 'oldPassword' | 'code', string>

const unchecked = z.object({ email: z.string(), oldPassword: z.string(), code: z.string() })
const SCHEMAS: Record<ProofKind, typeof unchecked> = {
	recentCode: unchecked,
	password: unchecked.extend({ oldPassword: passwordAttempt }),
	code: unchecked.extend({ code: oneTimeCode }),
}

interface OwnerProof {
	kind: ProofKind
	/** Absent where the account has no password to switch to. */
	switchKind?: () => void
	schema: typeof unchecked
	defaultValues: ProofValues
	input: (values: ProofValues) => Partial<Omit<ProofValues, 'email'>>
	onError: (error: Error) => void
}

/** A form's part in showing that the account is the player's own. */
export function useOwnerProof({ email, hasPassword }: Me): OwnerProof {
	const usual = hasPassword ? 'password' : 'code'
	const [kind, setKind] = useState<ProofKind>(() =>
		hasJustSignedInByCode() ? 'recentCode' : usual,
	)
	return {
		kind,
		switchKind: hasPassword ? () => setKind(kind === 'code' ? 'password' : 'code') : undefined,
		schema: SCHEMAS[kind],
		defaultValues: { email, oldPassword: '', code: '' },
		input: ({ oldPassword, code }) => ({
			oldPassword: kind === 'password' ? oldPassword : undefined,
			code: kind === 'code' ? code : undefined,
		}),
		onError(error) {
			// The sign-in stopped being recent while the form was open.
			if (hasCode(error, 'proof_needed')) setKind(usual)
		},
	}
}

interface OwnerProofFieldsProps<Typed extends ProofValues, Valid> {
	proof: OwnerProof
	form: ServerForm<Typed, Valid>
	/** The field that follows. */
	next: Path<Typed>
}

export function OwnerProofFields<Typed extends ProofValues, Valid>({
	proof: { kind, switchKind },
	form,
	next,
}: OwnerProofFieldsProps<Typed, Valid>): ReactElement | null {
	const { t } = useTranslation()
	if (kind === 'recentCode') return null
	return (
		<>
			{kind === 'code' ? (
				<CodeFields form={form} label={t('settings.ownCode')} />
			) : (
				<FormField
					{...PASSWORD_FIELD}
					control={form.control}
					name={'oldPassword' as Path<Typed>}
					testID='old-password'
					label={t('settings.oldPassword')}
					returnKeyType='next'
					onSubmitEditing={() => form.setFocus(next)}
				/>
			)}
			{switchKind && (
				<Button
					compact
					testID='switch-proof'
					variant='plain'
					label={t(kind === 'code' ? 'auth.usePassword' : 'auth.forgotPassword')}
					onPress={switchKind}
				/>
			)}
		</>
	)
}
