import { oneTimeCode, password } from '@rhythm/core/contract/accounts'
import {
	country,
	displayName,
	newEmail,
	region,
	regionInCountry,
} from '@rhythm/core/contract/fields'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { createAccount } from '@/api/mutations/account'
import { Button, FormField, Icon, Text, useLeaveGuard, XStack, YStack } from '@/components/common'
import { PlaceFields } from '@/components/Places/place-fields'
import { useServerForm } from '@/hooks/use-server-form'
import { CredentialFields } from './credential-fields'
import { NAME_FIELD, NEW_PASSWORD_FIELD } from './field-kinds'
import { ProofSwitch, type Proof } from './proof'
import { RulesLink } from './rules-link'

const profile = z.object({ email: newEmail, displayName, country, region })
const SCHEMAS = {
	password: profile.extend({ password, code: z.string() }).check(regionInCountry),
	code: profile.extend({ password: z.string(), code: oneTimeCode }).check(regionInCountry),
}
const BLANK = { email: '', password: '', code: '', displayName: '', country: '', region: '' }

interface CreateAccountFormProps {
	/** An address and the code that was mailed to it. */
	proven?: { email: string; code: string }
}

export function CreateAccountForm({ proven }: CreateAccountFormProps): ReactElement {
	const { t } = useTranslation()
	const [proof, setProof] = useState<Proof>(proven ? 'code' : 'password')
	const form = useServerForm({
		schema: SCHEMAS[proof],
		defaultValues: { ...BLANK, ...proven },
		write: createAccount,
		input: (values) => ({
			...values,
			password: undefined,
			code: undefined,
			[proof]: values[proof],
		}),
	})
	useLeaveGuard(form.unsent)

	return (
		<>
			{proven && <Text>{t('auth.noAccountYet')}</Text>}
			<FormField
				{...NAME_FIELD}
				control={form.control}
				name='displayName'
				testID='display-name'
				label={t('auth.displayName')}
				hint={t('auth.displayNameHint')}
				returnKeyType='next'
				onSubmitEditing={() => form.setFocus('email')}
			/>
			<CredentialFields
				form={form}
				proof={proof}
				password={{ ...NEW_PASSWORD_FIELD, hint: t('auth.passwordHint') }}
			/>
			<PlaceFields control={form.control} hint={t('auth.placeHint')} />
			<XStack gap='$sm' alignItems='flex-start'>
				<Icon name='eye-outline' size='sm' tone='muted' />
				<Text variant='quiet' flex={1}>
					{t('auth.visibilityNote')}
				</Text>
			</XStack>
			<Button
				testID='create-account-submit'
				variant='filled'
				label={t('auth.createAccount')}
				busy={form.sending}
				onPress={form.submit}
			/>
			<ProofSwitch proof={proof} onChange={setProof} />
			<YStack>
				<Text variant='quiet' textAlign='center'>
					{t('settings.rules.agree')}
				</Text>
				<RulesLink />
			</YStack>
		</>
	)
}
