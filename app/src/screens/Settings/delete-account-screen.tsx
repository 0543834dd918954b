import { foldText } from '@rhythm/core/rules/text'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteAccount } from '@/api/mutations/account'
import { useIsWriting } from '@/api/write'
import { Button, Card, FieldFrame, FormScreen, Input, Text } from '@/components/common'

export function DeleteAccountScreen(): ReactElement {
	const { t } = useTranslation()
	const [typed, setTyped] = useState('')
	const deleting = useIsWriting(deleteAccount)
	const word = t('settings.deletion.word')
	const prompt = t('settings.deletion.prompt', { word })
	return (
		<FormScreen testID='delete-account'>
			<Card borderColor='$danger'>
				<Text variant='title' color='$danger' role='heading' aria-level={2}>
					{t('settings.deletion.warning')}
				</Text>
				<Text>{t('settings.deletion.removed')}</Text>
				<Text color='$muted'>{t('settings.deletion.kept')}</Text>
			</Card>
			<FieldFrame testID='delete-confirmation' label={prompt}>
				<Input
					testID='delete-confirmation'
					label={prompt}
					value={typed}
					onChangeText={setTyped}
					autoCapitalize='characters'
					autoComplete='off'
					autoCorrect={false}
				/>
			</FieldFrame>
			<Button
				writes
				testID='delete-account-submit'
				variant='filled'
				tone='danger'
				label={t('settings.deletion.submit')}
				disabled={foldText(typed).trim() !== foldText(word)}
				busy={deleting}
				onPress={() => deleteAccount()}
			/>
		</FormScreen>
	)
}
