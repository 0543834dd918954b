import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { changeAvatar, pickAvatar } from '@/api/mutations/account/avatar'
import { useIsWriting } from '@/api/write'
import { Button, XStack } from '@/components/common'

export function AvatarButtons({ hasPicture }: { hasPicture: boolean }): ReactElement {
	const { t } = useTranslation()
	const changing = useIsWriting(changeAvatar, (picture) => picture !== null)
	const removing = useIsWriting(changeAvatar, (picture) => picture === null)

	async function choose(): Promise<void> {
		const picture = await pickAvatar()
		if (picture) changeAvatar(picture)
	}

	return (
		<XStack justifyContent='center' flexWrap='wrap' gap='$sm' paddingHorizontal='$lg'>
			<Button
				compact
				writes
				testID='change-avatar'
				icon='image-edit-outline'
				label={t(hasPicture ? 'players.avatar.change' : 'players.avatar.add')}
				busy={changing}
				onPress={() => void choose()}
			/>
			{hasPicture && (
				<Button
					compact
					writes
					testID='remove-avatar'
					tone='danger'
					label={t('players.avatar.remove')}
					busy={removing}
					onPress={() => changeAvatar(null)}
				/>
			)}
		</XStack>
	)
}
