import {
	correctMeters,
	lockForReview,
	markPublished,
	type Meter,
} from '#features/library/review-pack'
import { loadSharedPack, type SharedPack } from '#features/library/shared-packs'
import { queuePackRecount } from '#features/plays/recount'
import type { Platform } from '#platform/platform'

/** A pack that was published before may have plays, and a corrected meter changes their worth. */
export function publish(
	{ transact, clock }: Platform,
	packId: string,
	{ version, meters }: { version?: number; meters: Meter[] },
): Promise<SharedPack> {
	return transact(async (tx) => {
		const pack = await lockForReview(tx, packId, version)
		if (await correctMeters(tx, packId, meters)) await queuePackRecount(tx, packId)
		await markPublished(tx, pack, clock.now())
		return loadSharedPack(tx, packId)
	})
}
