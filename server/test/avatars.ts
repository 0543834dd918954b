import { updateProfile } from '#features/accounts/profiles'
import { coverPng } from './pack-files'
import type { TestServer } from './server'

/** Gives the key of the stored picture. */
export function giveAvatar({ platform }: TestServer, { id }: { id: string }): Promise<string> {
	return platform.media.draft(async ({ storePicture }) => {
		const avatarKey = await storePicture('avatars', await coverPng(), 'avatar')
		await platform.transact((tx) => updateProfile(tx, id, { avatarKey }))
		return avatarKey
	})
}
