import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { changeServer } from '@/api/mutations/account/server'
import { Button, FormField, Sheet, Text, YStack } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { useIsSignedIn, useServer } from '@/stores/session'
import { readServerAddress } from '@/utils/server-address'

function ServerForm({ onDone }: { onDone: () => void }): ReactElement {
	const { t } = useTranslation()
	const signedIn = useIsSignedIn()
	const address = z.string().transform((typed, context) => {
		const { origin, problem } = readServerAddress(typed)
		if (problem) context.addIssue(t(`auth.${problem}`))
		return origin ?? z.NEVER
	})
	const form = useServerForm({
		schema: z.object({ address }),
		defaultValues: { address: useServer() },
		write: changeServer,
		input: (values) => values.address,
		onSent: onDone,
	})
	return (
		<YStack gap='$lg' paddingHorizontal='$lg'>
			<FormField
				control={form.control}
				name='address'
				testID='server-address'
				label={t('auth.serverAddress')}
				hint={t('auth.serverHint')}
				inputMode='url'
				autoCapitalize='none'
				autoCorrect={false}
				returnKeyType='go'
				onSubmitEditing={form.submit}
			/>
			{signedIn && (
				<Text variant='label' color='$warning'>
					{t('auth.serverSignsOut')}
				</Text>
			)}
			<Button
				testID='server-submit'
				variant='filled'
				label={t('auth.connect')}
				busy={form.sending}
				onPress={form.submit}
			/>
		</YStack>
	)
}

export function ServerSheet({
	open,
	onClose,
}: {
	open: boolean
	onClose: () => void
}): ReactElement {
	const { t } = useTranslation()
	return (
		<Sheet testID='server-sheet' title={t('auth.server')} open={open} onClose={onClose}>
			<ServerForm onDone={onClose} />
		</Sheet>
	)
}
