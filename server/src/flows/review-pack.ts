import { lockCaller } from '#features/accounts/lock'
import { loadPackRow, type PackRow } from '#features/library/pack-access'
import {
	correctMeters,
	lockForReview,
	markPublished,
	markRejected,
	type Meter,
} from '#features/library/review-pack'
import { loadSharedPack, type SharedPack } from '#features/library/shared-packs'
import { recordAction } from '#features/moderation/actions'
import { queuePackRecount } from '#features/plays/recount'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { requireMayDecide } from '#visibility/moderators'

export interface Review {
	moderatorId: string
	packId: string
	/** The one that the moderator saw. */
	version?: number
}

function decide(
	{ transact, clock }: Platform,
	{ moderatorId, packId, version }: Review,
	action: 'publish' | 'reject',
	carryOut: (tx: Tx, pack: PackRow) => Promise<void>,
): Promise<SharedPack> {
	return transact(async (tx) => {
		await lockCaller(tx, moderatorId, (await loadPackRow(tx, packId)).authorId)
		const pack = await lockForReview(tx, packId, version)
		const { authorId: playerId } = pack
		await requireMayDecide(tx, moderatorId, playerId)
		const takenAt = clock.now()
		await recordAction(tx, { moderatorId, action, targetType: 'pack', playerId, takenAt })
		await carryOut(tx, pack)
		return loadSharedPack(tx, packId)
	})
}

/** A pack that was published before may have plays, and a corrected meter changes their worth. */
export function publish(
	platform: Platform,
	review: Review & { meters: Meter[] },
): Promise<SharedPack> {
	return decide(platform, review, 'publish', async (tx, pack) => {
		if (await correctMeters(tx, pack.id, review.meters)) await queuePackRecount(tx, pack.id)
		await markPublished(tx, pack, platform.clock.now())
	})
}

export function reject(
	platform: Platform,
	review: Review & { reason: string },
): Promise<SharedPack> {
	return decide(platform, review, 'reject', (tx, { id }) => markRejected(tx, id, review.reason))
}
