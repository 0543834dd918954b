import type { TitledChart } from '@rhythm/core/contract/chart'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { mediaUrl } from '#platform/media-url'
import { notFound } from '#platform/refusal'

export type TitledChartRow = Omit<TitledChart, 'coverUrl'> & { coverKey: string | null }

/** The condition that a `packs` row holds live copies: it has been published, and is not hidden. */
export const IS_LIVE = sql.raw("(packs.published_at is not null and packs.status <> 'hidden')")

/** Selects a `TitledChartRow` from `charts`, `songs`, `packs` and the copy that gives the names. */
export function titledColumns(copy: 'charts' | 'shown'): SQL {
	return sql.raw(`
		charts.id, charts.game_type as "gameType", charts.difficulty, charts.note_count as "noteCount",
		charts.hash, charts.style, ${copy}.name, ${copy}.variant,
		songs.id as "songId", packs.id as "packId", songs.title, songs.subtitle, songs.artist,
		case when packs.status = 'published' then packs.cover_key end as "coverKey"`)
}

/** Selects a `TitledChartRow` from `TITLED_CHARTS`. */
export const TITLED_CHART_COLUMNS = titledColumns('shown')

/**
 * Every copy whose id names a chart that takes plays. `songs` and `packs` are those of the live copy
 * that is `shown` for it: a pack in the catalogue comes first, and then the copy itself.
 */
export const TITLED_CHARTS = sql`charts left join lateral (
		select twin.song_id as live_song_id, twin.name as live_name, twin.variant as live_variant
		from charts as twin
		join songs on songs.id = twin.song_id join packs on packs.id = songs.pack_id
		where charts.first_copy_id is not null and twin.first_copy_id = charts.first_copy_id and ${IS_LIVE}
		order by packs.status <> 'published', twin.id <> charts.id, packs.published_at, twin.id
		limit 1
	) as live_twin on true cross join lateral (
		select coalesce(live_song_id, charts.song_id) as song_id,
			case when live_song_id is null then charts.name else live_name end as name,
			case when live_song_id is null then charts.variant else live_variant end as variant
	) as shown
	join songs on songs.id = shown.song_id join packs on packs.id = songs.pack_id and ${IS_LIVE}`

/** The id under which scores are stored, for the id of any copy. */
export function countsAs(copyId: string | SQL): SQL {
	return sql`(select counts_as from charts as copy where copy.id = ${copyId})`
}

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

/** An id that names no chart with a live copy is absent from the map. */
export async function loadTitledCharts(
	db: Db,
	ids: readonly string[],
): Promise<Map<string, TitledChart>> {
	const rows = await db.rows<TitledChartRow>(sql`
		select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS}
		where charts.id = any(${idList(ids)})`)
	return new Map(rows.map((row) => [row.id, toTitledChart(row)]))
}

export async function requireTitledChart(db: Db, chartId: string): Promise<TitledChart> {
	const chart = (await loadTitledCharts(db, [chartId])).get(chartId)
	if (!chart) throw notFound('chart')
	return chart
}
