import { getMe, type Me } from '@rhythm/core/contract/accounts'
import { removeAvatar, setAvatar } from '@rhythm/core/contract/avatar'
import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { call } from '@/api/client'
import { showError } from '@/api/errors'
import { refreshMatching, setAnswer } from '@/api/route-hooks'
import { upload } from '@/api/upload'
import { i18n } from '@/locales'
import { pickPicture } from '@/services/files/pick'
import type { PickedFile } from '@/services/files/types'
import { showToast } from '@/services/toast'

/** Null where there is nothing to send; any fault has been shown. */
export async function pickAvatar(): Promise<PickedFile | null> {
	const picture = await pickPicture().catch((error: unknown) => void showError(error))
	if ((picture?.size ?? 0) <= MAX_PICTURE_BYTES) return picture ?? null
	showToast('error', i18n.t('players.avatar.tooLarge', { megabytes: MAX_PICTURE_BYTES / 1e6 }))
	return null
}

/** With null, removes the picture. */
export function useChangeAvatar(): UseMutationResult<Me, Error, PickedFile | null> {
	return useMutation({
		mutationFn: (avatar: PickedFile | null) =>
			avatar ? upload(setAvatar, { form: { avatar } }) : call(removeAvatar),
		onSuccess: (me, avatar) => {
			setAnswer(getMe, {}, () => me)
			showToast('success', i18n.t(`players.avatar.${avatar ? 'changed' : 'removed'}`))
		},
		// The picture is in nearly every list.
		onSettled: () => void refreshMatching(),
	})
}
