import { difficulty, id } from '@rhythm/core/contract/fields'
import type { listCharts } from '@rhythm/core/contract/library'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#visibility/charts'

const position = z.tuple([difficulty, id])

export async function findCharts(
	db: Db,
	{ cursor, limit, difficulty: range }: ParsedInput<typeof listCharts>['query'],
): Promise<ServedAnswer<typeof listCharts>> {
	const start = cursor && decodeCursor(position, cursor)
	const rows = await db.rows<TitledChartRow>(sql`
		select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS}
		where packs.status = 'published'
			${range ? sql`and charts.difficulty between ${range[0]}::int and ${range[1]}::int` : sql``}
			${start ? sql`and (charts.difficulty, charts.id) > (${start[0]}, ${start[1]})` : sql``}
		order by charts.difficulty, charts.id limit ${limit + 1}`)
	return toPage(rows.map(toTitledChart), limit, (chart) => [chart.difficulty, chart.id])
}
