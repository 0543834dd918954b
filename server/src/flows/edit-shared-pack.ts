import { lockCaller } from '#features/accounts/lock'
import { applyEdit, type PackEdit } from '#features/library/edit-pack'
import { lockPack, requireEditable } from '#features/library/pack-access'
import type { SharedPack } from '#features/library/shared-packs'
import { requireRoomForPack } from '#features/library/upload-quota'
import type { Platform } from '#platform/platform'

/** An edit sends the pack to review, so it needs room there as a new pack does. */
export function editSharedPack(
	platform: Platform,
	authorId: string,
	packId: string,
	edit: PackEdit,
): Promise<SharedPack> {
	return platform.transact(async (tx) => {
		await lockCaller(tx, authorId)
		const pack = await lockPack(tx, packId)
		requireEditable(pack, authorId)
		if (pack.status !== 'pending') await requireRoomForPack(platform, tx, authorId)
		return applyEdit(tx, pack, edit, platform.clock.now())
	})
}
