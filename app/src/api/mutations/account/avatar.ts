import { removeAvatar, setAvatar } from '@rhythm/core/contract/avatar'
import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import { call } from '@/api/client'
import { showError } from '@/api/errors'
import { refreshMatching } from '@/api/route-hooks'
import { upload } from '@/api/upload'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { pickPicture } from '@/services/files/pick'
import type { PickedFile } from '@/services/files/types'
import { showToast } from '@/services/toast'
import { keepMe } from '.'

/** Null where there is nothing to send; any fault has been shown. */
export async function pickAvatar(): Promise<PickedFile | null> {
	const picture = await pickPicture().catch((error: unknown) => void showError(error))
	if ((picture?.size ?? 0) <= MAX_PICTURE_BYTES) return picture ?? null
	showToast('error', i18n.t('players.avatar.tooLarge', { megabytes: MAX_PICTURE_BYTES / 1e6 }))
	return null
}

/** With null, removes the picture. */
export const changeAvatar = defineWrite({
	label: (avatar: PickedFile | null) => i18n.t(`players.avatar.${avatar ? 'change' : 'remove'}`),
	send: (avatar) => (avatar ? upload(setAvatar, { form: { avatar } }) : call(removeAvatar)),
	// The picture is in nearly every list.
	refreshes: () => refreshMatching(),
	onDone(me, avatar) {
		keepMe(me)
		showToast('success', i18n.t(`players.avatar.${avatar ? 'changed' : 'removed'}`))
	},
})
