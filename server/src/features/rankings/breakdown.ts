import type { Board, getRatingBreakdown } from '@rhythm/core/contract/rankings'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { COUNTED_BESTS, ratingOfSteps, ratingSteps, valueOfPoints } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import {
	TITLED_BEST_COLUMNS,
	TITLED_BESTS,
	type TitledBestRow,
	toTitledBest,
} from '#queries/best-scores'
import { boardNumber } from './boards'
import { bestsOnBoard } from './rating-sql'

export async function loadBreakdown(
	db: Db,
	playerId: string,
	board: Board,
): Promise<ServedAnswer<typeof getRatingBreakdown>> {
	const rows = await db.rows<TitledBestRow & { atArcade: boolean; bestCount: number }>(sql`
		select ${TITLED_BEST_COLUMNS}, count(*) over ()::int as "bestCount",
			(select arcade_id is not null from plays where plays.id = play_id) as "atArcade"
		from ${TITLED_BESTS}
		where player_id = ${playerId} and ${bestsOnBoard(sql`${boardNumber(board)}::int`)}
		order by points desc, bests.arrived_at, chart_id limit ${COUNTED_BESTS}`)
	const steps = ratingSteps(rows.map(({ points }) => points))
	return {
		rating: steps === null ? null : ratingOfSteps(steps),
		bestCount: rows[0]?.bestCount ?? 0,
		rows: rows.map((row) => ({
			...toTitledBest(row),
			value: valueOfPoints(row.points),
			locationType: row.atArcade ? 'arcade' : 'home',
		})),
	}
}
