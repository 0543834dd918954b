import { useNavigation } from '@react-navigation/native'
import type { SharedPack } from '@rhythm/core/contract/pack-sharing'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { resubmitOwnPack, withdrawOwnPack } from '@/api/mutations/packs'
import { useIsWriting } from '@/api/write'
import { askToConfirm, Button, XStack } from '@/components/common'

export function AuthorActions({ pack }: { pack: SharedPack }): ReactElement | null {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const withdrawing = useIsWriting(withdrawOwnPack)
	const resubmitting = useIsWriting(resubmitOwnPack)
	const { id, title, status } = pack
	if (status === 'hidden') return null

	function askToWithdraw(): void {
		askToConfirm({
			title: t('songs.mine.withdrawTitle', { title }),
			message: t('songs.mine.withdrawHint'),
			confirmLabel: t('songs.mine.withdraw'),
			destructive: true,
			onConfirm: () => withdrawOwnPack(id),
		})
	}

	return (
		<XStack gap='$md'>
			<Button
				grow
				writes
				testID='edit-pack'
				icon='pencil-outline'
				label={t('songs.mine.edit')}
				onPress={() => navigation.navigate('EditPack', { packId: id })}
			/>
			{(status === 'pending' || status === 'published') && (
				<Button
					grow
					writes
					testID='withdraw-pack'
					tone='danger'
					icon='undo-variant'
					label={t('songs.mine.withdraw')}
					busy={withdrawing}
					onPress={askToWithdraw}
				/>
			)}
			{status === 'withdrawn' && (
				<Button
					grow
					writes
					testID='resubmit-pack'
					icon='tray-arrow-up'
					label={t('songs.mine.resubmit')}
					busy={resubmitting}
					onPress={() => resubmitOwnPack(id)}
				/>
			)}
		</XStack>
	)
}
