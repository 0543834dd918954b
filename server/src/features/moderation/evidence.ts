import type { ReportTarget } from '@rhythm/core/contract/reports'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { notFound } from '#platform/refusal'
import { profiles } from '#schema/accounts'
import { packs } from '#schema/library'
import { reports } from '#schema/moderation'
import { mayDecideOn } from '#visibility/moderators'

/** What a profile or a pack showed. Messages and plays cannot be edited, so they need none. */
export type Evidence = Pick<typeof reports.$inferSelect, 'seenName' | 'seenText' | 'seenPictureKey'>

const NO_EVIDENCE: Evidence = { seenName: null, seenText: null, seenPictureKey: null }

/** Call it with the author locked, so that their picture cannot be removed meanwhile. */
export async function gatherEvidence(
	tx: Tx,
	{ targetType, targetId }: ReportTarget,
): Promise<Partial<Evidence> | undefined> {
	if (targetType === 'user') {
		const [profile] = await tx
			.select({ seenName: profiles.displayName, seenPictureKey: profiles.avatarKey })
			.from(profiles)
			.where(eq(profiles.playerId, targetId))
		return profile
	}
	if (targetType === 'pack') {
		const [pack] = await tx
			.select({
				seenName: packs.title,
				seenText: packs.description,
				seenPictureKey: packs.coverKey,
			})
			.from(packs)
			.where(eq(packs.id, targetId))
		return pack
	}
	return undefined
}

/** Forgets what these reports kept, and gives it one last time. */
export async function discardEvidence(tx: Tx, which: SQL): Promise<Evidence[]> {
	const { seenName, seenText, seenPictureKey } = reports
	const kept = await tx.select({ seenName, seenText, seenPictureKey }).from(reports).where(which)
	await tx.update(reports).set(NO_EVIDENCE).where(which)
	for (const key of new Set(kept.map((each) => each.seenPictureKey))) releaseFiles(tx, key)
	return kept
}

export async function reportedPictureKey(
	db: Db,
	reportId: string,
	moderatorId: string,
): Promise<string> {
	const [report] = await db
		.select({ key: reports.seenPictureKey })
		.from(reports)
		.where(and(eq(reports.id, reportId), mayDecideOn(moderatorId, sql`reports.author_id`)))
	if (!report?.key) throw notFound('picture')
	return report.key
}
