import type { Resolution, TargetType } from '@rhythm/core/contract/reports'
import { lockCaller } from '#features/accounts/lock'
import { hideMessage } from '#features/chat/messages'
import { recordAction } from '#features/moderation/actions'
import {
	alreadyResolved,
	closeReportsOn,
	loadOpenReport,
	lockTarget,
	type Report,
} from '#features/moderation/reports'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { notFound, Refusal } from '#platform/refusal'
import { requireMayDecide } from '#visibility/moderators'
import { barNames, hidePlayer } from './hide-player'
import { hidePack, hidePlay } from './hide-scores'
import { liftSuspension, suspendPlayer } from './suspend-player'

const HIDE: Record<TargetType, (tx: Tx, targetId: string) => Promise<void>> = {
	user: hidePlayer,
	message: hideMessage,
	pack: hidePack,
	play: hidePlay,
}

/** Keeps the order of locks that a play takes: its pack, then the rankings. */
async function hideAndSuspend(tx: Tx, report: Report, moderatorId: string): Promise<void> {
	const { targetType, targetId, authorId } = report
	if (authorId === null) {
		throw new Refusal(409, 'no_author', 'This has no author to suspend. Hide it instead.')
	}
	if (authorId === moderatorId)
		throw new Refusal(409, 'own_account', 'You cannot suspend yourself.')
	if (targetType !== 'play') await HIDE[targetType](tx, targetId)
	await suspendPlayer(tx, authorId)
	if (targetType === 'play') await hidePlay(tx, targetId)
}

/** Gives how many reports it closed. Of two moderators on one target, the second is refused. */
export function resolveReports(
	{ transact, clock }: Platform,
	moderatorId: string,
	reportId: string,
	action: Resolution,
): Promise<number> {
	return transact(async (tx) => {
		const unlocked = await loadOpenReport(tx, reportId)
		// Of two moderators who suspend each other, one is refused here.
		await lockCaller(tx, moderatorId, unlocked.authorId)
		await lockTarget(tx, unlocked)
		const report = await loadOpenReport(tx, reportId)
		const { targetType, targetId, authorId: playerId } = report
		await requireMayDecide(tx, moderatorId, playerId)

		const takenAt = clock.now()
		const actionId = await recordAction(tx, {
			moderatorId,
			action,
			targetType,
			targetId,
			playerId,
			takenAt,
		})
		const status = action === 'dismiss' ? 'dismissed' : 'actioned'
		const closed = await closeReportsOn(tx, report, { status, actionId })
		if (action === 'hide') await HIDE[targetType](tx, targetId)
		if (action === 'suspend') await hideAndSuspend(tx, report, moderatorId)
		if (action !== 'dismiss' && targetType === 'user')
			await barNames(
				tx,
				targetId,
				closed.flatMap(({ seenName }) => seenName ?? []),
			)
		return closed.length
	})
}

export function readmitPlayer(
	{ transact, clock }: Platform,
	moderatorId: string,
	playerId: string,
): Promise<void> {
	return transact(async (tx) => {
		const status = (await lockCaller(tx, moderatorId, playerId)).get(playerId)
		if (status === 'active') throw alreadyResolved()
		if (status !== 'suspended') throw notFound('player')
		const takenAt = clock.now()
		await recordAction(tx, {
			moderatorId,
			action: 'lift',
			targetType: 'user',
			targetId: playerId,
			playerId,
			takenAt,
		})
		await liftSuspension(tx, playerId)
	})
}
