import type { feedPlay } from '@rhythm/core/contract/activity'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { DELETED_PLAYER, toCard } from '#queries/cards'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#queries/charts'

export type ServedPlay = z.output<typeof feedPlay>

export interface PlayRow extends TitledChartRow, Pick<ServedPlay, 'score' | 'playedAt'> {
	playId: string
	playerId: string
	/** Null once the player is deleted. */
	displayName: string | null
	avatarKey: string | null
}

/** Follows `plays` in a `from` clause. `offset 0` keeps each a look-up by key. */
export const JOIN_PLAY_DETAILS = sql`
	left join lateral (
		select display_name, avatar_key from profiles where player_id = plays.player_id offset 0
	) as card on true
	cross join lateral (
		select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS} where charts.id = plays.chart_id offset 0
	) as chart`

/** Selects a `PlayRow` from `plays` with `JOIN_PLAY_DETAILS`. */
export const PLAY_COLUMNS = sql.raw(`
	plays.id as "playId", plays.player_id as "playerId", plays.score, plays.played_at as "playedAt",
	card.display_name as "displayName", card.avatar_key as "avatarKey", chart.*`)

export const NEWEST_FIRST = sql.raw('order by played_at desc, plays.id desc')

export function toFeedPlay(row: PlayRow): ServedPlay {
	const { playerId, displayName, avatarKey, score } = row
	return {
		id: row.playId,
		player:
			displayName === null ? DELETED_PLAYER : toCard({ playerId, displayName, avatarKey }),
		chartId: row.id,
		chart: toTitledChart(row),
		score,
		grade: gradeOf(score),
		playedAt: row.playedAt,
	}
}
