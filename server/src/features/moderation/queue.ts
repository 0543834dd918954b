import type { PageQuery } from '@rhythm/core/contract/fields'
import type { listReports } from '@rhythm/core/contract/reports'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { loadCards } from '#queries/cards'
import { reports } from '#schema/moderation'
import { mayDecideOn } from '#visibility/moderators'
import { asReported } from './as-reported'
import { loadReportedContent } from './reported-content'

const OPEN_COUNT = sql<number>`(
	select count(*)::int from reports same where same.status = 'open'
	and (same.target_type, same.target_id) = (reports.target_type, reports.target_id))`

export async function loadQueue(
	db: Db,
	moderatorId: string,
	query: PageQuery,
): Promise<ServedAnswer<typeof listReports>> {
	const found = await db
		.select({ ...getTableColumns(reports), openCount: OPEN_COUNT })
		.from(reports)
		.where(
			and(
				eq(reports.status, 'open'),
				mayDecideOn(moderatorId, sql`reports.author_id`),
				gt(reports.seq, decodeCursor(z.int32(), query.cursor) ?? 0),
			),
		)
		.orderBy(reports.seq)
		.limit(query.limit + 1)
	const { rows, next } = toPage(found, query.limit, ({ seq }) => seq)
	const contentOf = await loadReportedContent(db, rows)
	const cardOf = await loadCards(
		db,
		rows.flatMap(({ reporterId, authorId }) => [reporterId, authorId]),
	)
	return {
		next,
		rows: rows.map((report) => {
			const { id, targetType, targetId, reason, note, createdAt, openCount } = report
			const reporter = cardOf(report.reporterId)
			const author = cardOf(report.authorId)
			return {
				id,
				targetType,
				targetId,
				reason,
				note,
				createdAt,
				openCount,
				reporter,
				fastPlays: report.fastPlays,
				author,
				...asReported(report, contentOf(report)),
			}
		}),
	}
}
