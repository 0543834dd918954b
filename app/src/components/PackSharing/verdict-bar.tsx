import { useNavigation } from '@react-navigation/native'
import { rejection, type SharedPack } from '@rhythm/core/contract/pack-sharing'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { sendRejection, usePublishPack } from '@/api/mutations/packs'
import { Button, FormField, Sheet, XStack, YStack } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { showToast } from '@/services/toast'
import type { Meters } from './reviewed-song'

export function VerdictBar({ pack, meters }: { pack: SharedPack; meters: Meters }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const publish = usePublishPack()
	const [rejecting, setRejecting] = useState(false)

	function finish(verdict: 'published' | 'rejected'): void {
		showToast('success', t(`songs.review.${verdict}`))
		if (navigation.isFocused()) navigation.goBack()
	}

	// The verdict removes this bar, so it is awaited: a removed component hears of no success.
	const form = useServerForm({
		schema: rejection,
		defaultValues: { reason: '' },
		send: ({ reason }) => sendRejection(pack, reason).then(() => finish('rejected')),
	})

	function approve(): void {
		const corrections = Object.entries(meters).map(([chartId, difficulty]) => ({
			chartId,
			difficulty,
		}))
		publish
			.mutateAsync({
				params: { id: pack.id },
				body: { version: pack.version, meters: corrections },
			})
			.then(
				() => finish('published'),
				() => undefined,
			)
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
				busy={publish.isPending}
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
