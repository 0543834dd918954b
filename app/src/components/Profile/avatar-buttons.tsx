import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { changeAvatar, pickAvatar } from '@/api/mutations/account/avatar'
import { useIsWriting } from '@/api/write'
import { IconButton, Spinner, XStack } from '@/components/common'

export function AvatarButtons({ hasPicture }: { hasPicture: boolean }): ReactElement {
	const { t } = useTranslation()
	const busy = useIsWriting(changeAvatar)

	async function choose(): Promise<void> {
		const picture = await pickAvatar()
		if (picture) changeAvatar(picture)
	}

	return (
		<XStack borderRadius='$full' backgroundColor='$background'>
			{busy && (
				<XStack paddingLeft='$md'>
					<Spinner />
				</XStack>
			)}
			<IconButton
				writes
				testID='change-avatar'
				icon='image-edit-outline'
				label={t(hasPicture ? 'players.avatar.change' : 'players.avatar.add')}
				onPress={() => void choose()}
			/>
			{hasPicture && (
				<IconButton
					writes
					testID='remove-avatar'
					icon='image-remove-outline'
					tone='danger'
					label={t('players.avatar.remove')}
					onPress={() => changeAvatar(null)}
				/>
			)}
		</XStack>
	)
}
