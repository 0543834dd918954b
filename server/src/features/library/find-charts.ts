import { difficulty, id } from '@rhythm/core/contract/fields'
import type { FoundChart, listCharts } from '@rhythm/core/contract/library'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { and, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { IS_LIVE, titledColumns, type TitledChartRow, toTitledChart } from '#queries/charts'

const position = z.tuple([difficulty, id])

type ChartRow = TitledChartRow & Omit<FoundChart, 'coverUrl'>

function toFoundChart(row: ChartRow): FoundChart {
	const { lengthSec, bpmMin, bpmMax } = row
	return Object.assign(toTitledChart(row), { lengthSec, bpmMin, bpmMax })
}

/** One live copy of each chart with the hash. A game has the file, so a withdrawn pack serves too. */
function liveCopiesWith(hash: string, wanted: SQL): SQL {
	return sql`(
		select distinct on (counts_as) charts.*
		from charts join songs on songs.id = song_id join packs on packs.id = pack_id
		where hash = ${hash} and ${IS_LIVE} and ${wanted}
		order by counts_as, status <> 'published', published_at, charts.id
	) as charts`
}

export async function findCharts(
	db: Db,
	query: ParsedInput<typeof listCharts>['query'],
): Promise<ServedAnswer<typeof listCharts>> {
	const { cursor, limit, hash, source, gameType, difficulty: level, length, bpm } = query
	const start = decodeCursor(position, cursor)
	const wanted =
		and(
			source && sql`pack_official = ${source === 'official'}`,
			gameType && sql`game_type = ${gameType}`,
			level && sql`charts.difficulty between ${level[0]}::int and ${level[1]}::int`,
			length && sql`song_length between ${length[0]} and ${length[1]}`,
			bpm && sql`charts.bpm_max >= ${bpm[0]} and charts.bpm_min <= ${bpm[1]}`,
		) ?? sql`true`
	const copies = hash ? liveCopiesWith(hash, wanted) : sql`charts`
	const isListed = hash ? sql`true` : sql`status = 'published'`
	// Not prepared: the best index depends on the ranges. `offset 0` leaves only that choice to plan.
	const { rows } = (await db.execute(sql`
		select ${titledColumns('charts')}, length_sec as "lengthSec",
			charts.bpm_min as "bpmMin", charts.bpm_max as "bpmMax"
		from ${copies},
			lateral (select * from songs where id = song_id offset 0) as songs,
			lateral (select * from packs where id = pack_id and ${isListed} offset 0) as packs
		where ${wanted} ${start && sql`and (charts.difficulty, charts.id) > (${start[0]}, ${start[1]})`}
		order by charts.difficulty, charts.id limit ${limit + 1}`)) as { rows: ChartRow[] }
	return toPage(rows.map(toFoundChart), limit, (chart) => [chart.difficulty, chart.id])
}
