import { lockCaller } from '#features/accounts/lock'
import { type Meter, noteCorrections } from '#features/library/chart-copies'
import { loadPackRow, lockPack, type PackRow } from '#features/library/pack-access'
import {
	markPublished,
	markRejected,
	requireDecidable,
	requireOwnCharts,
} from '#features/library/review-pack'
import { lastActionOn, recordAction } from '#features/moderation/actions'
import { holdBackPlays } from '#features/plays/counting-lock'
import { notify } from '#notifications/notify'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { settlePack } from './settle-charts'

export interface Review {
	moderatorId: string
	packId: string
	/** The version of the pack that the moderator saw. */
	version?: number
}

const OUTCOMES = { publish: 'published', reject: 'rejected' } as const
type Action = keyof typeof OUTCOMES

/** Whether this moderator has made this very decision, and only its answer was lost. */
async function isRepeat(tx: Tx, pack: PackRow, review: Review, action: Action): Promise<boolean> {
	if (pack.status !== OUTCOMES[action] || pack.version !== review.version) return false
	const last = await lastActionOn(tx, pack.id)
	return last?.action === action && last.moderatorId === review.moderatorId
}

function decide(
	{ transact, clock }: Platform,
	review: Review,
	action: Action,
	carryOut: (tx: Tx, pack: PackRow) => Promise<void>,
): Promise<void> {
	const { moderatorId, packId, version } = review
	return transact(async (tx) => {
		await lockCaller(tx, moderatorId, (await loadPackRow(tx, packId)).authorId)
		const pack = await lockPack(tx, packId)
		if (await isRepeat(tx, pack, review, action)) return
		await requireDecidable(tx, pack, moderatorId, version)
		const { authorId: playerId, title } = pack
		const takenAt = clock.now()
		const target = { targetType: 'pack', targetId: packId } as const
		await recordAction(tx, { moderatorId, action, ...target, playerId, takenAt })
		await carryOut(tx, pack)
		if (!playerId) return
		const outcome = OUTCOMES[action]
		await notify(
			tx,
			[{ kind: 'packReviewed', recipientId: playerId, packId, title, outcome }],
			takenAt,
		)
	})
}

/** Each of `meters` is the moderator's correction of that chart, in whichever pack it is. */
export function publish(platform: Platform, review: Review & { meters: Meter[] }): Promise<void> {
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

export function reject(platform: Platform, review: Review & { reason: string }): Promise<void> {
	return decide(platform, review, 'reject', (tx, { id }) => markRejected(tx, id, review.reason))
}
