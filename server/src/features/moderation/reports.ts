import type { ReportTarget } from '@rhythm/core/contract/reports'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { moderatorActions, reports } from '#schema/moderation'
import { discardEvidence, type Evidence, gatherEvidence } from './evidence'

export type Report = typeof reports.$inferSelect

/** Lines up all that reports or resolves one target. Take it after the players' locks. */
export async function lockTarget(tx: Tx, { targetId }: ReportTarget): Promise<void> {
	await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${`report ${targetId}`}, 0))`)
}

export async function addReport(tx: Tx, report: typeof reports.$inferInsert): Promise<string> {
	const evidence = await gatherEvidence(tx, report)
	const [added] = await tx
		.insert(reports)
		.values({ ...report, ...evidence })
		.onConflictDoNothing()
		.returning()
	if (added) return added.id
	throw new Refusal(409, 'already_reported', 'You already have an open report on this.')
}

export async function isFiledBy(db: Db, reportId: string, reporterId: string): Promise<boolean> {
	return (
		(await db.$count(
			reports,
			and(eq(reports.id, reportId), eq(reports.reporterId, reporterId)),
		)) > 0
	)
}

export function alreadyResolved(): Refusal {
	return new Refusal(409, 'already_resolved', 'A moderator has already dealt with this.')
}

export async function loadOpenReport(db: Db, reportId: string): Promise<Report> {
	const [report] = await db.select().from(reports).where(eq(reports.id, reportId))
	if (!report) throw notFound('report')
	if (report.status !== 'open') throw alreadyResolved()
	return report
}

/** Gives what each of them had kept, which is now forgotten. */
export async function closeReportsOn(
	tx: Tx,
	{ targetType, targetId }: ReportTarget,
	outcome: Pick<Report, 'status' | 'actionId'>,
): Promise<Evidence[]> {
	const areOpen = and(
		eq(reports.targetType, targetType),
		eq(reports.targetId, targetId),
		eq(reports.status, 'open'),
	)!
	const evidence = await discardEvidence(tx, areOpen)
	await tx.update(reports).set(outcome).where(areOpen)
	return evidence
}

/**
 * Reports on what goes with an account go too. The rest stay for the moderators, without the id or
 * the note, which may name the player.
 */
export async function eraseFromModeration(tx: Tx, playerId: string): Promise<void> {
	// Two players who reported each other may be deleted at once, so take their rows in one order.
	await tx.rows(sql`
		select from reports where reporter_id = ${playerId} or author_id = ${playerId}
		order by id for update`)
	await tx.rows(sql`
		select from moderator_actions where moderator_id = ${playerId} or player_id = ${playerId}
		order by id for no key update`)
	const authored = eq(reports.authorId, playerId)
	await discardEvidence(tx, authored)
	await tx
		.update(moderatorActions)
		.set({ targetId: null })
		.where(eq(moderatorActions.playerId, playerId))
	await tx.delete(reports).where(and(authored, inArray(reports.targetType, ['user', 'message'])))
	await tx.update(reports).set({ authorId: null, note: null }).where(authored)
	await tx
		.update(reports)
		.set({ reporterId: null, note: null })
		.where(eq(reports.reporterId, playerId))
	for (const column of ['moderatorId', 'playerId'] as const) {
		await tx
			.update(moderatorActions)
			.set({ [column]: null })
			.where(eq(moderatorActions[column], playerId))
	}
}
