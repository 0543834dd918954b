import type { getClimb, ListQuery } from '@rhythm/core/contract/rankings'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { type ChartScore, reachOf, suggestClimbs } from '@rhythm/core/rules/climb'
import { MAX_RATING_STEPS } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import { TITLED_BESTS } from '#queries/best-scores'
import { loadTitledCharts, TITLED_CHARTS } from '#queries/charts'
import { boardNumber } from './boards'
import { bestsOnBoard } from './rating-sql'
import { loadStanding, toOwnStanding } from './standing'

type Best = ChartScore & { gameType: string; playable: boolean }

/** One chart new to the board at each difficulty within reach, of a type that the player plays. */
function findNewCharts(db: Db, bests: Best[]): Promise<Omit<ChartScore, 'score'>[]> {
	return db.rows(sql`
		select found.* from generate_series(1, ${reachOf(bests)}::int) as wanted, lateral (
			select charts.id as "chartId", difficulty from ${TITLED_CHARTS}
			where difficulty = wanted and packs.status = 'published'
				and game_type = any(${list([...new Set(bests.map(({ gameType }) => gameType))])})
				and charts.id <> all(${list(bests.map(({ chartId }) => chartId))})
			order by charts.id limit 1
		) as found`)
}

export async function loadClimb(
	db: Db,
	viewerId: string,
	query: ListQuery,
	now: Date,
): Promise<ServedAnswer<typeof getClimb>> {
	const standing = await loadStanding(db, viewerId, query, now)
	if (!standing.ahead) return { ahead: null, rows: [] }
	const bests = await db.rows<Best>(sql`
		select chart_id as "chartId", difficulty, score, bests.game_type as "gameType",
			packs.status = 'published' as playable
		from ${TITLED_BESTS}
		where player_id = ${viewerId} and ${bestsOnBoard(sql`${boardNumber(query)}::int`)}
		order by chart_id`)

	// Matching their rating is not enough, since they reached it first.
	const target = MAX_RATING_STEPS - standing.ahead.shortfall + 1
	const climbs = suggestClimbs(target, bests, [
		...bests.filter(({ playable }) => playable),
		...(await findNewCharts(db, bests)),
	])
	const charts = await loadTitledCharts(
		db,
		climbs.map(({ chartId }) => chartId),
	)
	return {
		ahead: toOwnStanding(standing).ahead,
		rows: climbs.flatMap(({ chartId, ...scores }) => {
			const chart = charts.get(chartId)
			return chart ? [{ chart, ...scores }] : []
		}),
	}
}
