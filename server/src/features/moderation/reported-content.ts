import type { reportedContent, ReportTarget, TargetType } from '@rhythm/core/contract/reports'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { inArray } from 'drizzle-orm'
import type { z } from 'zod'
import type { Db } from '#platform/database/db'
import { loadTitledCharts } from '#queries/charts'
import { messages } from '#schema/chat'
import { packs } from '#schema/library'
import { plays } from '#schema/plays'
import { coverUrlOf } from '#visibility/pictures'

type Content = z.output<typeof reportedContent>
type LoadContent = (db: Db, ids: string[]) => Promise<[id: string, content: Content][]>

/** Only the reported thing itself: not the chat around a message, nor the time of a play. */
const LOADERS: Record<TargetType, LoadContent> = {
	user: (_db, ids) => Promise.resolve(ids.map((id) => [id, { type: 'user' }])),
	async message(db, ids) {
		const rows = await db.select().from(messages).where(inArray(messages.id, ids))
		return rows.map(({ id, text, sentAt }) => [id, { type: 'message', text, sentAt }])
	},
	async pack(db, ids) {
		const rows = await db.select().from(packs).where(inArray(packs.id, ids))
		return rows.map(({ title, description, ...pack }) => [
			pack.id,
			{ type: 'pack', title, description, coverUrl: coverUrlOf(pack) },
		])
	},
	async play(db, ids) {
		const rows = await db.select().from(plays).where(inArray(plays.id, ids))
		const charts = await loadTitledCharts(
			db,
			rows.map(({ chartId }) => chartId),
		)
		return rows.map(({ id, score, chartId, arcadeId }) => [
			id,
			{
				type: 'play',
				score,
				grade: gradeOf(score),
				locationType: arcadeId ? 'arcade' : 'home',
				chart: charts.get(chartId) ?? null,
			},
		])
	},
}

/** Gives a look-up for the content of these targets, read with one query for each type. */
export async function loadReportedContent(
	db: Db,
	targets: readonly ReportTarget[],
): Promise<(target: ReportTarget) => Content | null> {
	const found = new Map<TargetType, Map<string, Content>>()
	for (const type of new Set(targets.map(({ targetType }) => targetType))) {
		const ofType = targets.filter(({ targetType }) => targetType === type)
		const ids = ofType.map(({ targetId }) => targetId)
		found.set(type, new Map(await LOADERS[type](db, ids)))
	}
	return ({ targetType, targetId }) => found.get(targetType)?.get(targetId) ?? null
}
