import { id } from '@rhythm/core/contract/fields'
import type { listPlayerBests } from '@rhythm/core/contract/plays'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import {
	TITLED_BEST_COLUMNS,
	TITLED_BESTS,
	type TitledBestRow,
	toTitledBest,
} from '#queries/best-scores'

const position = z.tuple([z.int32(), id])

export async function loadPlayerBests(
	db: Db,
	playerId: string,
	{ cursor, limit }: ParsedInput<typeof listPlayerBests>['query'],
): Promise<ServedAnswer<typeof listPlayerBests>> {
	const last = decodeCursor(position, cursor)
	// Sorted first, so that only the page's charts are looked up.
	const found = await db.rows<TitledBestRow>(sql`
		select best.* from (
			select points, chart_id from bests where player_id = ${playerId} and not pad_only
				${last && sql`and (points, chart_id) < (${last[0]}, ${last[1]})`}
			order by points desc, chart_id desc offset 0
		) as sorted, lateral (
			select ${TITLED_BEST_COLUMNS} from ${TITLED_BESTS}
			where player_id = ${playerId} and not pad_only and chart_id = sorted.chart_id offset 0
		) as best
		order by sorted.points desc, sorted.chart_id desc ${pageLimit(limit)}`)
	const { rows, next } = toPage(found, limit, ({ points, chart }) => [points, chart.id])
	return { rows: rows.map(toTitledBest), next }
}
