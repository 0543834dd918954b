import { removeAvatar, setAvatar } from '@rhythm/core/contract/avatar'
import { changeAvatar } from '#flows/change-avatar'
import { invalidInput } from '#platform/refusal'
import type { Edge } from './edge/edge'
import { receiveForm } from './edge/form'

export function avatarRoutes(edge: Edge): void {
	const { platform } = edge

	edge.handle(
		setAvatar,
		({ caller, request }) =>
			platform.media.draft(async (draft) => {
				const { files } = await receiveForm(request, draft, { avatar: 'avatars' })
				if (!files.avatar) throw invalidInput('avatar', 'Send a picture as this part.')
				return changeAvatar(platform, caller.playerId, files.avatar)
			}),
		{ perMinute: 10 },
	)

	edge.handle(removeAvatar, ({ caller }) => changeAvatar(platform, caller.playerId, null))
}
