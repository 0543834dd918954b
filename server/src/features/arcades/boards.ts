import type { getArcadeBoard, listArcadeBoards, LocalScore } from '@rhythm/core/contract/arcades'
import { difficulty, id } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { gradeOf, MAX_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { HIGHEST_ID } from '#platform/database/id-range'
import { CARD_COLUMNS, type CardRow, DELETED_PLAYER, toCard } from '#queries/cards'
import { countsAs, loadTitledCharts, requireTitledChart } from '#queries/charts'
import { relationOf } from '#visibility/relations'
import { maySeeProfile, type Privacy, type Relation } from '#visibility/rules'
import { requireArcade } from './require-arcade'

const TOP = 50
const BOARD_ORDER = sql.raw('difficulty desc, chart_id desc, score desc, arrived_at, play_id')
const position = z.tuple([difficulty, id])

type Holder = CardRow & Pick<Privacy, 'profileVisibility'> & { relation: Relation }
type ScoreRow = { chartId: string; difficulty: number; score: number } & (
	Holder | { playerId: null }
)

/** Reads rows of `arcade_bests`, each with its player and how the viewer stands to them. */
function loadScores(db: Db, viewerId: string, bests: SQL): Promise<ScoreRow[]> {
	return db.rows(sql`
		select chart_id as "chartId", difficulty, score, ${CARD_COLUMNS},
			profile_visibility as "profileVisibility",
			${relationOf(sql`${viewerId}`, sql`best.player_id`)} as relation
		from (${bests}) as best left join profiles using (player_id) order by ${BOARD_ORDER}`)
}

function toScore(row: ScoreRow): LocalScore {
	const result = { score: row.score, grade: gradeOf(row.score) }
	if (row.playerId === null) return Object.assign(result, { player: DELETED_PLAYER })
	return maySeeProfile(row, row.relation)
		? Object.assign(result, { player: toCard(row) })
		: result
}

/** Hops through the index from each chart's top score to the next, past all the other scores. */
export async function loadBoards(
	db: Db,
	viewerId: string,
	{ params, query: { cursor, limit } }: ParsedInput<typeof listArcadeBoards>,
): Promise<ServedAnswer<typeof listArcadeBoards>> {
	const last = decodeCursor(position, cursor) ?? [MAX_DIFFICULTY, HIGHEST_ID]
	const topAfter = (board: SQL): SQL => sql`(
		select * from arcade_bests
		where arcade_id = ${params.id} and listed and (difficulty, chart_id) < (${board})
		order by ${BOARD_ORDER} limit 1)`
	const found = await loadScores(
		db,
		viewerId,
		sql`with recursive tops as (
			${topAfter(sql`${last[0]}, ${last[1]}`)}
			union all
			select top.* from tops, lateral ${topAfter(sql`tops.difficulty, tops.chart_id`)} as top
		) select * from tops limit ${limit + 1}`,
	)
	await requireArcade(db, params.id)
	const { rows, next } = toPage(found, limit, (row) => [row.difficulty, row.chartId])
	const charts = await loadTitledCharts(
		db,
		rows.map(({ chartId }) => chartId),
	)
	// A pack that has just been hidden still has scores here, until its recount.
	const shown = rows.flatMap((row) => {
		const chart = charts.get(row.chartId)
		return chart ? Object.assign(toScore(row), { chart }) : []
	})
	return { rows: shown, next }
}

export async function loadBoard(
	db: Db,
	viewerId: string,
	{ id: arcadeId, chartId }: ParsedInput<typeof getArcadeBoard>['params'],
): Promise<ServedAnswer<typeof getArcadeBoard>> {
	const chart = await requireTitledChart(db, chartId)
	const found = await loadScores(
		db,
		viewerId,
		sql`select * from arcade_bests
			where arcade_id = ${arcadeId} and listed
				and difficulty = ${chart.difficulty} and chart_id = ${countsAs(chartId)}
			order by ${BOARD_ORDER} limit ${TOP}`,
	)
	await requireArcade(db, arcadeId)
	return {
		chart,
		rows: found.map((row, index) => Object.assign(toScore(row), { rank: index + 1 })),
	}
}
