import { difficulty, id } from '@rhythm/core/contract/fields'
import type { ComparedChart, comparePlayer } from '@rhythm/core/contract/players'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import { type Db, only } from '#platform/database/db'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#queries/charts'

export type CompareQuery = ParsedInput<typeof comparePlayer>['query']

interface Players {
	playerId: string
	otherId: string
}

type SharedRow = TitledChartRow & { mine: number; theirs: number }

const position = z.tuple([difficulty, id])

function toCompared({ mine, theirs, ...chart }: SharedRow): ComparedChart {
	return {
		chart: toTitledChart(chart),
		mine: { score: mine, grade: gradeOf(mine) },
		theirs: { score: theirs, grade: gradeOf(theirs) },
	}
}

/** The charts of a board on which both players have a best, named `mine` and `theirs`. */
function sharedCharts({ playerId, otherId }: Players, { type, padOnly }: CompareQuery): SQL {
	return sql`${TITLED_CHARTS}
		join bests mine on (mine.player_id, mine.pad_only, mine.chart_id) = (${playerId}, ${padOnly}, charts.id)
		join bests theirs on (theirs.player_id, theirs.pad_only, theirs.chart_id) = (${otherId}, ${padOnly}, charts.id)
		where ${type} in ('all', mine.game_type)`
}

/** Of the whole board, whichever of its charts are listed. */
export async function countLeads(
	db: Db,
	players: Players,
	query: CompareQuery,
): Promise<Record<'shared' | 'mine' | 'theirs', number>> {
	return only(
		await db.rows(sql`
			select count(*)::int as shared,
				count(*) filter (where mine.score > theirs.score)::int as mine,
				count(*) filter (where mine.score < theirs.score)::int as theirs
			from ${sharedCharts(players, query)}`),
	)
}

export async function loadComparedCharts(
	db: Db,
	players: Players,
	query: CompareQuery,
): Promise<{ rows: ComparedChart[]; next: string | null }> {
	const { cursor, limit, theyLead } = query
	const last = decodeCursor(position, cursor)
	const found = await db.rows<SharedRow>(sql`
		select ${TITLED_CHART_COLUMNS}, mine.score as mine, theirs.score as theirs
		from ${sharedCharts(players, query)}
			${theyLead ? sql`and theirs.score > mine.score` : undefined}
			${last && sql`and (charts.difficulty, charts.id) < (${last[0]}, ${last[1]})`}
		order by charts.difficulty desc, charts.id desc ${pageLimit(limit)}`)
	return toPage(found.map(toCompared), limit, ({ chart }) => [chart.difficulty, chart.id])
}
