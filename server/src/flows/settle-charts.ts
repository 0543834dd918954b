import { lockCaller } from '#features/accounts/lock'
import {
	loadCopies,
	type Meter,
	noteCorrections,
	settleCopies,
} from '#features/library/chart-copies'
import {
	findUnsettledPack,
	markChartsSettled,
	markPackUnsettled,
	nextUnsettledCharts,
} from '#features/library/unsettled-packs'
import { recordAction } from '#features/moderation/actions'
import { holdBackPlays } from '#features/plays/counting-lock'
import { queueRecounts } from '#features/plays/recount'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'
import { requireMayDecide } from '#visibility/moderators'

/** Works out each chart's first copy, difficulty and whether it is live, and queues its players. */
async function settleCharts(tx: Tx, chartIds: string[]): Promise<void> {
	await holdBackPlays(tx)
	await queueRecounts(tx, await settleCopies(tx, chartIds))
}

async function settleNextCharts(tx: Tx, packId: string): Promise<void> {
	const chartIds = await nextUnsettledCharts(tx, packId)
	await settleCharts(tx, chartIds)
	await markChartsSettled(tx, packId, chartIds.length)
}

/**
 * Call it when a pack has been published or hidden, or its charts have got their hashes. A pack of
 * ordinary size is settled at once, and `settleWaitingPacks` does the rest of a larger one.
 */
export async function settlePack(tx: Tx, packId: string): Promise<void> {
	await markPackUnsettled(tx, packId)
	await settleNextCharts(tx, packId)
}

/** Each batch notes its progress in its own transaction, so a restart loses nothing. */
export async function settleWaitingPacks(
	{ db, transact }: Platform,
	stopped: AbortSignal,
): Promise<void> {
	while (!stopped.aborted) {
		const packId = await findUnsettledPack(db)
		if (!packId) return
		await transact((tx) => settleNextCharts(tx, packId))
		// The embedded database never yields to the event loop by itself.
		await new Promise(setImmediate)
	}
}

/** Corrects every copy of a chart that has been published, whatever has become of its packs. */
export function correctDifficulty(
	{ transact, clock }: Platform,
	moderatorId: string,
	meter: Meter,
): Promise<void> {
	return transact(async (tx) => {
		const copies = (await loadCopies(tx, [meter.chartId])).flat()
		const named = copies.find(({ id }) => id === meter.chartId)
		if (!named) throw notFound('published chart')
		const statuses = await lockCaller(tx, moderatorId, named.authorId)
		if (copies.some(({ authorId }) => authorId === moderatorId))
			await requireMayDecide(tx, moderatorId, moderatorId)
		const correction = copies.find((copy) => copy.correction)?.correction
		if (correction === meter.difficulty) return

		await holdBackPlays(tx)
		await noteCorrections(tx, [meter])
		await settleCharts(tx, [meter.chartId])
		const isDeleted = named.authorId !== null && statuses.get(named.authorId) === 'deleted'
		await recordAction(tx, {
			moderatorId,
			action: 'correct',
			targetType: 'pack',
			targetId: named.packId,
			playerId: isDeleted ? null : named.authorId,
			takenAt: clock.now(),
		})
	})
}
