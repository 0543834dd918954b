import type { getArcadeBoard, listArcadeBoards, LocalScore } from '@rhythm/core/contract/arcades'
import { difficulty, id } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { gradeOf, MAX_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { HIGHEST_ID } from '#platform/database/id-range'
import { CARD_COLUMNS, type CardRow, toCard } from '#queries/cards'
import { countsAs, loadTitledCharts, requireTitledChart } from '#queries/charts'
import { arcadeScoreShownTo, boardCutOff } from '#visibility/arcade-boards'
import { requireArcade } from './require-arcade'

const TOP = 50
const BOARD_ORDER = sql.raw('difficulty desc, chart_id desc, score desc, arrived_at, play_id')
const position = z.tuple([difficulty, id])

interface Viewing {
	viewerId: string
	now: Date
}

type ScoreRow = CardRow & { score: number }

function toScore(row: ScoreRow): LocalScore {
	return { player: toCard(row), score: row.score, grade: gradeOf(row.score) }
}

/** Hops through the index from each chart's top score to the next, past all the other scores. */
export async function loadBoards(
	db: Db,
	{ viewerId, now }: Viewing,
	{ params, query: { cursor, limit } }: ParsedInput<typeof listArcadeBoards>,
): Promise<ServedAnswer<typeof listArcadeBoards>> {
	const last = decodeCursor(position, cursor) ?? [MAX_DIFFICULTY, HIGHEST_ID]
	await requireArcade(db, params.id)
	const asOf = boardCutOff(now)
	const topAfter = (board: SQL): SQL => sql`(
		select * from arcade_bests as best
		where arcade_id = ${params.id} and listed and (difficulty, chart_id) < (${board})
			and ${arcadeScoreShownTo(viewerId, asOf, 'best')}
		order by ${BOARD_ORDER} limit 1)`
	const found = await db.rows<ScoreRow & { chartId: string; difficulty: number }>(sql`
		with recursive tops as (
			${topAfter(sql`${last[0]}, ${last[1]}`)}
			union all
			select top.* from tops, lateral ${topAfter(sql`tops.difficulty, tops.chart_id`)} as top
		)
		select chart_id as "chartId", difficulty, score, ${CARD_COLUMNS}
		from (select * from tops limit ${limit + 1}) as page join profiles using (player_id)
		order by ${BOARD_ORDER}`)
	const { rows, next } = toPage(found, limit, (row) => [row.difficulty, row.chartId])
	const charts = await loadTitledCharts(
		db,
		rows.map(({ chartId }) => chartId),
	)
	// A pack that has just been hidden still has scores here, until its recount.
	const shown = rows.flatMap((row) => {
		const chart = charts.get(row.chartId)
		return chart ? { ...toScore(row), chart } : []
	})
	return { rows: shown, next, asOf }
}

export async function loadBoard(
	db: Db,
	{ viewerId, now }: Viewing,
	{ id: arcadeId, chartId }: ParsedInput<typeof getArcadeBoard>['params'],
): Promise<ServedAnswer<typeof getArcadeBoard>> {
	await requireArcade(db, arcadeId)
	const chart = await requireTitledChart(db, chartId)
	const asOf = boardCutOff(now)
	// Each player's highest score among those that the viewer may know of.
	const board = sql`
		select * from arcade_bests as best
		where arcade_id = ${arcadeId} and listed
			and difficulty = ${chart.difficulty} and chart_id = ${countsAs(chartId)}
			and ${arcadeScoreShownTo(viewerId, asOf, 'best')}
			and not exists (
				select from arcade_bests as better
				where (better.player_id, better.arcade_id, better.chart_id)
					= (best.player_id, best.arcade_id, best.chart_id)
					and better.score > best.score and ${arcadeScoreShownTo(viewerId, asOf, 'better')})`
	const top = await db.rows<ScoreRow>(sql`
		select score, ${CARD_COLUMNS}
		from (${board} order by ${BOARD_ORDER} limit ${TOP}) as top join profiles using (player_id)
		order by ${BOARD_ORDER}`)
	const rows = top.map((row, index) => ({ ...toScore(row), rank: index + 1 }))
	const onTop = rows.find(({ player }) => player.id === viewerId)
	if (onTop || rows.length < TOP) return { chart, asOf, rows, me: onTop ?? null }

	const [own] = await db.rows<ScoreRow & { rank: number }>(sql`
		select score, ${CARD_COLUMNS}, 1 + (
			select count(*)::int from (${board}) as ahead
			where ahead.score >= own.score and (ahead.score > own.score
				or (ahead.arrived_at, ahead.play_id) < (own.arrived_at, own.play_id))
		) as rank
		from (${board} and player_id = ${viewerId}) as own join profiles using (player_id)`)
	return { chart, asOf, rows, me: own ? { ...toScore(own), rank: own.rank } : null }
}
