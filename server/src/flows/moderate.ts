import type { createReport, Resolution, TargetType } from '@rhythm/core/contract/reports'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { type AccountStatus, lockPlayers } from '#features/accounts/lock'
import { hideMessage } from '#features/chat/messages'
import { recordAction } from '#features/moderation/actions'
import {
	addReport,
	alreadyResolved,
	closeReportsOn,
	loadOpenReport,
	lockTarget,
	type Report,
} from '#features/moderation/reports'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { invalidInput, notFound, Refusal, unauthorized } from '#platform/refusal'
import { requireVisibleTarget } from '#visibility/report-targets'
import { hidePlayer } from './hide-player'
import { hidePack, hidePlay } from './hide-scores'
import { liftSuspension, suspendPlayer } from './suspend-player'

const HIDE: Record<TargetType, (tx: Tx, targetId: string) => Promise<void>> = {
	user: hidePlayer,
	message: hideMessage,
	pack: hidePack,
	play: hidePlay,
}

/** Gives the other player's status. Of two moderators who suspend each other, one is refused. */
async function lockCallerWith(
	tx: Tx,
	callerId: string,
	otherId: string | null,
): Promise<AccountStatus | undefined> {
	const statuses = await lockPlayers(tx, [callerId, otherId ?? callerId])
	if (statuses.get(callerId) !== 'active') throw unauthorized()
	return otherId === null ? undefined : statuses.get(otherId)
}

export function fileReport(
	{ transact, clock }: Platform,
	reporterId: string,
	report: ParsedInput<typeof createReport>['body'],
): Promise<string> {
	if (report.targetId === reporterId)
		throw invalidInput('targetId', 'You cannot report yourself.')
	return transact(async (tx) => {
		await lockCallerWith(tx, reporterId, await requireVisibleTarget(tx, reporterId, report))
		await lockTarget(tx, report)
		// It may have been hidden, or its author deleted, while this waited.
		const authorId = await requireVisibleTarget(tx, reporterId, report)
		const note = report.note || null
		return addReport(tx, { ...report, note, reporterId, authorId, createdAt: clock.now() })
	})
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
		await lockCallerWith(tx, moderatorId, unlocked.authorId)
		await lockTarget(tx, unlocked)
		const report = await loadOpenReport(tx, reportId)
		const { targetType, targetId, authorId: playerId } = report

		const takenAt = clock.now()
		const actionId = await recordAction(tx, {
			moderatorId,
			action,
			targetType,
			playerId,
			takenAt,
		})
		const status = action === 'dismiss' ? 'dismissed' : 'actioned'
		const closed = await closeReportsOn(tx, report, { status, actionId })
		if (action === 'hide') await HIDE[targetType](tx, targetId)
		if (action === 'suspend') await hideAndSuspend(tx, report, moderatorId)
		return closed
	})
}

export function readmitPlayer(
	{ transact, clock }: Platform,
	moderatorId: string,
	playerId: string,
): Promise<void> {
	return transact(async (tx) => {
		const status = await lockCallerWith(tx, moderatorId, playerId)
		if (status === 'active') throw alreadyResolved()
		if (status !== 'suspended') throw notFound('player')
		const takenAt = clock.now()
		await recordAction(tx, {
			moderatorId,
			action: 'lift',
			targetType: 'user',
			playerId,
			takenAt,
		})
		await liftSuspension(tx, playerId)
	})
}
