import { lockCaller } from '#features/accounts/lock'
import { type Meter, noteCorrections } from '#features/library/chart-copies'
import { loadPackRow, type PackRow } from '#features/library/pack-access'
import {
	lockForReview,
	markPublished,
	markRejected,
	requireOwnCharts,
} from '#features/library/review-pack'
import { loadSharedPack, type SharedPack } from '#features/library/shared-packs'
import { recordAction } from '#features/moderation/actions'
import { holdBackPlays } from '#features/plays/counting-lock'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { requireMayDecide } from '#visibility/moderators'
import { settlePack } from './settle-charts'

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

/** Each of `meters` is the moderator's correction of that chart, in whichever pack it is. */
export function publish(
	platform: Platform,
	review: Review & { meters: Meter[] },
): Promise<SharedPack> {
	return decide(platform, review, 'publish', async (tx, pack) => {
		await requireOwnCharts(
			tx,
			pack.id,
			review.meters.map(({ chartId }) => chartId),
		)
		await holdBackPlays(tx)
		await markPublished(tx, pack, platform.clock.now())
		await noteCorrections(tx, review.meters)
		await settlePack(tx, pack.id)
	})
}

export function reject(
	platform: Platform,
	review: Review & { reason: string },
): Promise<SharedPack> {
	return decide(platform, review, 'reject', (tx, { id }) => markRejected(tx, id, review.reason))
}
