import type { playerBest } from '@rhythm/core/contract/plays'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { TITLED_CHART_COLUMNS, TITLED_CHARTS, type TitledChartRow, toTitledChart } from './charts'

type PlayerBest = z.output<typeof playerBest>

export type BestScoreRow = Pick<PlayerBest, 'playId' | 'score' | 'playedAt'>
export type TitledBestRow = BestScoreRow & { points: number; chart: TitledChartRow }

/** When a row of `bests` was played. Only its own player may be told. */
export const BEST_PLAYED_AT = sql.raw("(bests.arrived_at - bests.late_ms * interval '1 ms')")

/** Selects a `BestScoreRow` from `bests`: the day alone, as the time tells who was online. */
export const BEST_SCORE_COLUMNS = sql`
	bests.play_id as "playId", bests.score, date_trunc('day', ${BEST_PLAYED_AT}) as "playedAt"`

/** Selects a `TitledBestRow` from `TITLED_BESTS`. */
export const TITLED_BEST_COLUMNS = sql`${BEST_SCORE_COLUMNS}, bests.points,
	(select to_json(chart) from (select ${TITLED_CHART_COLUMNS}) as chart) as chart`

/** Leaves out the bests on a chart with no live copy, which stay in the table until their recount. */
export const TITLED_BESTS = sql`${TITLED_CHARTS} join bests on bests.chart_id = charts.id`

export function toBestScore({ playId, score, playedAt }: BestScoreRow): Omit<PlayerBest, 'chart'> {
	return { playId, score, grade: gradeOf(score), playedAt }
}

export function toTitledBest(row: TitledBestRow): PlayerBest {
	return { ...toBestScore(row), chart: toTitledChart(row.chart) }
}
