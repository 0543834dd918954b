import type { reportedContent, ReportTarget, TargetType } from '@rhythm/core/contract/reports'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { inArray, sql } from 'drizzle-orm'
import type { z } from 'zod'
import { type Db, list } from '#platform/database/db'
import { mediaUrl } from '#platform/media-url'
import { loadTitledCharts } from '#queries/charts'
import { profiles } from '#schema/accounts'
import { messages } from '#schema/chat'
import { packs } from '#schema/library'
import { plays } from '#schema/plays'
import { coverUrlOf } from '#visibility/pictures'

export interface CurrentContent {
	id: string
	content: z.output<typeof reportedContent>
	pictureKey?: string | null
}

type LoadContent = (db: Db, ids: string[]) => Promise<CurrentContent[]>

/** A tournament may name the chart by any of its copies. */
function loadTournamentsUsing(
	db: Db,
	packIds: string[],
): Promise<{ packId: string; name: string }[]> {
	return db.rows(sql`
		select distinct pack_id as "packId", tournaments.id, tournaments.name from tournaments
		join charts as listed on listed.id = any(chart_ids)
		join charts as copy on copy.id = listed.id or copy.first_copy_id = listed.first_copy_id
		join songs on songs.id = copy.song_id
		where status <> 'finished' and pack_id = any(${list(packIds)})
		order by tournaments.name`)
}

/** Only the reported thing itself: not the chat around a message, nor the time of a play. */
const LOADERS: Record<TargetType, LoadContent> = {
	async user(db, ids) {
		const rows = await db.select().from(profiles).where(inArray(profiles.playerId, ids))
		return rows.map(({ playerId, displayName, avatarKey }) => ({
			id: playerId,
			content: { type: 'user', displayName, avatarUrl: mediaUrl(avatarKey) },
			pictureKey: avatarKey,
		}))
	},
	async message(db, ids) {
		const rows = await db.select().from(messages).where(inArray(messages.id, ids))
		return rows.map(({ id, text, sentAt }) => ({
			id,
			content: { type: 'message', text, sentAt },
		}))
	},
	async pack(db, ids) {
		const rows = await db.select().from(packs).where(inArray(packs.id, ids))
		const using = await loadTournamentsUsing(db, ids)
		return rows.map(({ title, description, official, ...pack }) => ({
			id: pack.id,
			content: {
				type: 'pack',
				title,
				description,
				official,
				coverUrl: coverUrlOf(pack),
				tournaments: using
					.filter(({ packId }) => packId === pack.id)
					.map(({ name }) => name),
			},
			pictureKey: pack.coverKey,
		}))
	},
	async play(db, ids) {
		const rows = await db.select().from(plays).where(inArray(plays.id, ids))
		const charts = await loadTitledCharts(
			db,
			rows.map(({ chartId }) => chartId),
		)
		return rows.map(({ id, score, chartId, arcadeId }) => ({
			id,
			content: {
				type: 'play',
				score,
				grade: gradeOf(score),
				locationType: arcadeId ? 'arcade' : 'home',
				chart: charts.get(chartId) ?? null,
			},
		}))
	},
}

/** Gives a look-up for the content of these targets as it is now, read with one query for each type. */
export async function loadReportedContent(
	db: Db,
	targets: readonly ReportTarget[],
): Promise<(target: ReportTarget) => CurrentContent | undefined> {
	const found = new Map<TargetType, Map<string, CurrentContent>>()
	for (const type of new Set(targets.map(({ targetType }) => targetType))) {
		const ofType = targets.filter(({ targetType }) => targetType === type)
		const ids = ofType.map(({ targetId }) => targetId)
		const loaded = await LOADERS[type](db, ids)
		found.set(type, new Map(loaded.map((each) => [each.id, each])))
	}
	return ({ targetType, targetId }) => found.get(targetType)?.get(targetId)
}
