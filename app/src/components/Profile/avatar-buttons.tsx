import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { pickAvatar, useChangeAvatar } from '@/api/mutations/account/avatar'
import { Button, XStack } from '@/components/common'

export function AvatarButtons({ hasPicture }: { hasPicture: boolean }): ReactElement {
	const { t } = useTranslation()
	const { mutate, isPending, variables } = useChangeAvatar()

	async function choose(): Promise<void> {
		const picture = await pickAvatar()
		if (picture) mutate(picture)
	}

	return (
		<XStack justifyContent='center' flexWrap='wrap' gap='$sm' paddingHorizontal='$lg'>
			<Button
				compact
				writes
				testID='change-avatar'
				icon='image-edit-outline'
				label={t(hasPicture ? 'players.avatar.change' : 'players.avatar.add')}
				busy={isPending && variables !== null}
				onPress={() => void choose()}
			/>
			{hasPicture && (
				<Button
					compact
					writes
					testID='remove-avatar'
					tone='danger'
					label={t('players.avatar.remove')}
					busy={isPending && variables === null}
					onPress={() => mutate(null)}
				/>
			)}
		</XStack>
	)
}
