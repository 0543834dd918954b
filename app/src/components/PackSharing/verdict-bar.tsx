import { useNavigation } from '@react-navigation/native'
import { rejection, type SharedPack } from '@rhythm/core/contract/pack-sharing'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { sendApproval, sendRejection } from '@/api/mutations/packs'
import { useIsWriting } from '@/api/write'
import { askToConfirm, Button, FormField, Sheet, XStack, YStack } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import type { Judging } from './use-judging'

export function VerdictBar({
	pack,
	judging,
}: {
	pack: SharedPack
	judging: Judging
}): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const publishing = useIsWriting(sendApproval)
	const [rejecting, setRejecting] = useState(false)

	const params = { id: pack.id }

	function close(): void {
		if (navigation.isFocused()) navigation.goBack()
	}

	const form = useServerForm({
		schema: rejection,
		defaultValues: { reason: '' },
		write: sendRejection,
		input: ({ reason }) => ({ params, body: { version: pack.version, reason } }),
		onSent: close,
	})

	function publish(): void {
		const body = { version: pack.version, meters: judging.corrections }
		sendApproval({ params, body }, { onDone: close })
	}

	function approve(): void {
		const total = judging.notes.data?.twins.filter((twin) => twin.bringsBackPlays).length
		if (!total) return publish()
		askToConfirm({
			title: t('songs.twins.reviveTitle'),
			message: t('songs.twins.revivedCount', { total }),
			confirmLabel: t('songs.review.publish'),
			onConfirm: publish,
		})
	}

	return (
		<XStack gap='$md' paddingHorizontal='$lg' paddingVertical='$sm' backgroundColor='$surface'>
			<Button
				grow
				writes
				testID='reject-pack'
				tone='danger'
				label={t('songs.review.reject')}
				onPress={() => setRejecting(true)}
			/>
			<Button
				grow
				writes
				testID='publish-pack'
				variant='filled'
				label={t('songs.review.publish')}
				busy={publishing}
				onPress={approve}
			/>
			<Sheet
				open={rejecting}
				testID='reject-sheet'
				title={t('songs.review.rejectTitle')}
				subtitle={pack.title}
				onClose={() => setRejecting(false)}
			>
				<YStack gap='$lg' paddingHorizontal='$lg' paddingTop='$sm'>
					<FormField
						multiline
						control={form.control}
						name='reason'
						testID='reject-reason'
						label={t('songs.review.reason')}
						hint={t('songs.review.reasonHint')}
					/>
					<Button
						writes
						testID='reject-submit'
						variant='filled'
						tone='danger'
						label={t('songs.review.reject')}
						busy={form.sending}
						onPress={form.submit}
					/>
				</YStack>
			</Sheet>
		</XStack>
	)
}
