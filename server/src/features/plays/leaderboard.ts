import type { getLeaderboard } from '@rhythm/core/contract/plays'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { BEST_SCORE_COLUMNS, type BestScoreRow, toBestScore } from '#visibility/best-scores'
import { DELETED_PLAYER, LISTED_COLUMNS, type ListedRow, toListed } from '#visibility/cards'
import { loadTitledCharts } from '#visibility/charts'
import { BUCKET } from './score-counts'

const TOP = 100

type Row = BestScoreRow & { rank: number } & (ListedRow | { playerId: null })
type Leaderboard = ServedAnswer<typeof getLeaderboard>

function toRow(row: Row): Leaderboard['rows'][number] {
	const player = row.playerId === null ? DELETED_PLAYER : toListed(row)
	return { rank: row.rank, player, ...toBestScore(row) }
}

/** A rank below the top is the counters of the higher buckets, plus a count within its own. */
export async function loadLeaderboard(
	db: Db,
	viewerId: string,
	chartId: string,
	padOnly: boolean,
): Promise<Leaderboard> {
	const chart = (await loadTitledCharts(db, [chartId])).get(chartId)
	if (!chart) throw notFound('chart')
	const found = await db.rows<Row>(sql`
		with entries as not materialized (
			select * from bests where chart_id = ${chartId} and pad_only = ${padOnly} and listed
		), top as (
			select *, row_number() over (order by score desc, played_at, play_id) as rank
			from (select * from entries order by score desc, played_at, play_id limit ${TOP}) as first
		), own as (
			select *, 1 + (
				select coalesce(sum(players), 0) from score_counts
				where chart_id = ${chartId} and pad_only = ${padOnly} and bucket > own.score / ${BUCKET}
			) + (
				select count(*) from entries
				where score > own.score and score < (own.score / ${BUCKET} + 1) * ${BUCKET}
			) + (
				select count(*) from entries
				where score = own.score and (played_at, play_id) < (own.played_at, own.play_id)
			) as rank
			from entries as own
			where player_id = ${viewerId} and player_id not in (select player_id from top)
		)
		select rank::int, ${BEST_SCORE_COLUMNS}, ${LISTED_COLUMNS}
		from (table top union all table own) as bests left join profiles using (player_id)
		order by rank`)
	const rows = found.map(toRow)
	const me = rows.find(({ player }) => player.id === viewerId) ?? null
	return { chart, rows: rows.slice(0, TOP), me }
}
