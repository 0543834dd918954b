import type { feedPlay } from '@rhythm/core/contract/activity'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { type CardRow, cardRowOf, DELETED_PLAYER, toCard } from '#visibility/cards'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#visibility/charts'

export type ServedPlay = z.output<typeof feedPlay>

export interface PlayRow extends Pick<ServedPlay, 'id' | 'score' | 'playedAt'> {
	/** Null once the player is deleted. */
	card: CardRow | null
	chart: TitledChartRow
}

/** Selects a `PlayRow` from `plays`. */
export const PLAY_COLUMNS = sql`
	plays.id, plays.score, plays.played_at as "playedAt",
	${cardRowOf(sql`plays.player_id`)} as card,
	(select to_json(chart) from (
		select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS} where charts.id = plays.chart_id
	) as chart) as chart`

export const NEWEST_FIRST = sql.raw('order by played_at desc, id desc')

export function toFeedPlay({ id, card, chart, score, playedAt }: PlayRow): ServedPlay {
	return {
		id,
		player: card ? toCard(card) : DELETED_PLAYER,
		chartId: chart.id,
		chart: toTitledChart(chart),
		score,
		grade: gradeOf(score),
		playedAt,
	}
}
