import type { Climb, ClimbQuery, Suggestion } from '@rhythm/core/contract/climb'
import { GAME_TYPES, type GameType } from '@rhythm/core/contract/fields'
import {
	type ChartScore,
	type Counted,
	countedAfter,
	type Opening,
	openingsOf,
	type RatedChart,
	reachOf,
	type SuggestedPlay,
	suggestSinglePlays,
} from '@rhythm/core/rules/climb'
import { MAX_PLAN_PLAYS, planClimb } from '@rhythm/core/rules/climb-plan'
import { valueOfPoints } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import { before, HOUR } from '#platform/clock'
import { type Db, list } from '#platform/database/db'
import { TITLED_BESTS } from '#queries/best-scores'
import { loadTitledCharts, TITLED_CHARTS } from '#queries/charts'
import { boardNumber } from './boards'
import { bestsOnBoard } from './rating-sql'

/** A chart raised longer ago than this may be asked for again. */
const DONE_FOR = 12 * HOUR

type Best = ChartScore & { gameType: GameType; arrivedAt: Date }

export type Plan = Pick<Climb, 'plan' | 'done' | 'rows'>

function idsOf(charts: RatedChart[]): string[] {
	return charts.map(({ chartId }) => chartId)
}

function loadBests(db: Db, playerId: string, query: ClimbQuery): Promise<Best[]> {
	return db.rows(sql`
		select chart_id as "chartId", difficulty, score, bests.game_type as "gameType",
			bests.arrived_at as "arrivedAt"
		from ${TITLED_BESTS}
		where player_id = ${playerId} and ${bestsOnBoard(sql`${boardNumber(query)}::int`)}
		order by chart_id`)
}

/**
 * The charts within reach: those played and, at each difficulty that could help, enough new ones for
 * a plan. Each game type is judged by itself, as skill on a keyboard says nothing of a pad chart.
 */
async function findOpenings(db: Db, bests: Best[], counted: Counted): Promise<Opening[]> {
	const bestsOf = (type: GameType): Best[] => bests.filter(({ gameType }) => gameType === type)
	const reaches = GAME_TYPES.map((type) => reachOf(bestsOf(type)))
	const easiest = Math.ceil(valueOfPoints(Math.min(...counted.values())))
	// As a subquery, a value is hidden from the planner, which then keeps one plan for every player.
	const unplayed = await db.rows<RatedChart & { gameType: GameType }>(sql`
		select found.*
		from unnest((select ${list(GAME_TYPES)}::text[]), (select ${list(reaches)}::int[])) as played (type, reach),
			generate_series((select ${easiest}::int), played.reach) as wanted,
			lateral (
				select charts.id as "chartId", difficulty, game_type as "gameType" from ${TITLED_CHARTS}
				where (difficulty, game_type) = (wanted, played.type) and packs.status = 'published'
					and charts.id = charts.counts_as and charts.id <> all((select ${list(idsOf(bests))}::uuid[])::uuid[])
				order by charts.id limit ${sql.raw(`${MAX_PLAN_PLAYS}`)}
			) as found`)
	const charts = [...bests, ...unplayed]
	return GAME_TYPES.flatMap((type) =>
		openingsOf(
			bestsOf(type),
			charts.filter(({ gameType }) => gameType === type),
		),
	)
}

/** The newest counted bests made since a time, oldest first. */
function doneSince(since: Date, bests: Best[], counted: Counted, now: Date): Best[] {
	const from = Math.max(since.getTime(), before(now, DONE_FOR).getTime())
	return bests
		.filter(({ chartId, arrivedAt }) => counted.has(chartId) && arrivedAt.getTime() >= from)
		.sort((a, b) => a.arrivedAt.getTime() - b.arrivedAt.getTime())
		.slice(-MAX_PLAN_PLAYS)
}

/** How a ranked player can reach a higher rating. It reads nobody's scores but their own. */
export async function loadPlan(
	db: Db,
	playerId: string,
	query: ClimbQuery,
	targetSteps: number,
	now: Date,
): Promise<Plan> {
	const bests = await loadBests(db, playerId, query)
	if (bests.length === 0) return { plan: [], done: [], rows: [] }
	const counted = countedAfter(bests)
	const openings = await findOpenings(db, bests, counted)
	const raised = query.since ? doneSince(query.since, bests, counted, now) : []
	const plan = planClimb(targetSteps, { counted, openings }, idsOf(raised))
	const done = raised.filter(({ chartId }) => !idsOf(plan).includes(chartId))
	const singles = suggestSinglePlays(targetSteps, counted, openings)

	const charts = await loadTitledCharts(db, idsOf([...plan, ...done, ...singles]))
	function toSuggestion({ chartId, score, currentScore }: SuggestedPlay): Suggestion[] {
		const chart = charts.get(chartId)
		return chart ? [{ chart, score, currentScore }] : []
	}
	return {
		plan: plan.flatMap(toSuggestion),
		done: done.flatMap(({ chartId, score }) => {
			const chart = charts.get(chartId)
			return chart ? [{ chart, score }] : []
		}),
		rows: singles.flatMap(toSuggestion),
	}
}
