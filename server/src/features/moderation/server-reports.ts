import type { FastPlays } from '@rhythm/core/rules/fast-plays'
import { and, eq, isNotNull, max, type SQL } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { moderatorActions, reports } from '#schema/moderation'
import { addReport } from './reports'

function isByServerOn(playerId: string): SQL | undefined {
	return and(eq(reports.authorId, playerId), isNotNull(reports.fastPlays))
}

function noteOf({ plays, seconds, songSeconds }: FastPlays): string {
	return `The server saw ${plays} plays end within ${seconds.toFixed(1)} seconds. Their songs last ${songSeconds} seconds in all.`
}

/** When a moderator last decided on the server's own report about this player. */
export async function lastJudgedAt(db: Db, playerId: string): Promise<Date | null> {
	const found = await db
		.select({ takenAt: max(moderatorActions.takenAt) })
		.from(reports)
		.innerJoin(moderatorActions, eq(moderatorActions.id, reports.actionId))
		.where(isByServerOn(playerId))
	return only(found).takenAt
}

/** The server has one open report on a player, which tells of the longest run. Lock the target first. */
export async function reportFastPlays(
	tx: Tx,
	playerId: string,
	fastPlays: FastPlays,
	now: Date,
): Promise<void> {
	const seen = { fastPlays, note: noteOf(fastPlays) }
	const [open] = await tx
		.select({ id: reports.id, fastPlays: reports.fastPlays })
		.from(reports)
		.where(and(isByServerOn(playerId), eq(reports.status, 'open')))
	if (!open) {
		const target = { targetType: 'user', targetId: playerId, authorId: playerId } as const
		await addReport(tx, { ...target, ...seen, reason: 'cheating_score', createdAt: now })
	} else if (fastPlays.plays > (open.fastPlays?.plays ?? 0))
		await tx.update(reports).set(seen).where(eq(reports.id, open.id))
}
