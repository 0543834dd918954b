import type { TitledChart } from '@rhythm/core/contract/chart'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { mediaUrl } from '#platform/media-url'
import { notFound } from '#platform/refusal'

export type TitledChartRow = Omit<TitledChart, 'coverUrl'> & { coverKey: string | null }

/** Selects a `TitledChartRow` from `TITLED_CHARTS`. */
export const TITLED_CHART_COLUMNS = sql.raw(`
	charts.id, charts.game_type as "gameType", charts.difficulty, charts.note_count as "noteCount",
	charts.hash, charts.style, charts.name, charts.variant,
	songs.id as "songId", packs.id as "packId", songs.title, songs.subtitle, songs.artist,
	case when packs.status = 'published' then packs.cover_key end as "coverKey"`)

export const TITLED_CHARTS = sql.raw(
	'charts join songs on songs.id = charts.song_id join packs on packs.id = songs.pack_id',
)

/** The packs whose charts scores may name: those that were published once and are not hidden. */
export const NAMED_BY_SCORES = sql.raw(
	"(packs.published_at is not null and packs.status <> 'hidden')",
)

export function toTitledChart(row: TitledChartRow): TitledChart {
	const { id, gameType, difficulty, noteCount, hash, style, name, variant } = row
	const { songId, packId, title, subtitle, artist } = row
	const coverUrl = mediaUrl(row.coverKey)
	return {
		id,
		gameType,
		difficulty,
		noteCount,
		hash,
		style,
		name,
		variant,
		songId,
		packId,
		title,
		subtitle,
		artist,
		coverUrl,
	}
}

/** Charts that scores may not name are absent from the map. */
export async function loadTitledCharts(
	db: Db,
	ids: readonly string[],
): Promise<Map<string, TitledChart>> {
	const rows = await db.rows<TitledChartRow>(sql`
		select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS}
		where charts.id = any(${idList(ids)}) and ${NAMED_BY_SCORES}`)
	return new Map(rows.map((row) => [row.id, toTitledChart(row)]))
}

export async function requireTitledChart(db: Db, chartId: string): Promise<TitledChart> {
	const chart = (await loadTitledCharts(db, [chartId])).get(chartId)
	if (!chart) throw notFound('chart')
	return chart
}
