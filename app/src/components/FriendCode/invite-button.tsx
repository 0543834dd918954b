import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Text } from '@/components/common'
import { shareText } from '@/services/share'
import { showToast } from '@/services/toast'
import { useOwnLink } from './use-own-link'

export function InviteButton(): ReactElement {
	const { t } = useTranslation()
	const link = useOwnLink()
	// A browser on plain HTTP may neither share nor copy.
	const [copyByHand, setCopyByHand] = useState(false)

	function invite(): void {
		shareText(t('friendCode.invitation', { link })).then(
			(outcome) => outcome === 'copied' && showToast('success', t('friendCode.copied')),
			() => setCopyByHand(true),
		)
	}

	return (
		<>
			<Button
				testID='invite-friend'
				icon='share-variant-outline'
				label={t('friendCode.invite')}
				onPress={invite}
			/>
			{copyByHand && (
				<>
					<Text role='alert' variant='quiet' textAlign='center'>
						{t('friendCode.copyByHand')}
					</Text>
					<Text
						testID='invitation-link'
						variant='label'
						textAlign='center'
						userSelect='text'
					>
						{link}
					</Text>
				</>
			)}
		</>
	)
}
