import { HISTORY_DAYS, type RankOnDay } from '@rhythm/core/contract/rank-history'
import type { Board } from '@rhythm/core/contract/rankings'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { and, eq } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { rankHistory } from '#schema/rank-history'
import { boardNumber } from './boards'
import { dateOf, dayOf } from './history-days'
import { loadPlayerRanks } from './player-ranks'

function rankOnDay(day: number, rank: number, ratingSteps: number): RankOnDay {
	return { day: dateOf(day), rank, rating: ratingOfSteps(ratingSteps) }
}

export async function loadRankHistory(
	db: Db,
	playerId: string,
	query: Board,
	now: Date,
): Promise<{ days: RankOnDay[]; peak: RankOnDay | null }> {
	const board = boardNumber(query)
	const today = dayOf(now)
	const [kept] = await db
		.select()
		.from(rankHistory)
		.where(and(eq(rankHistory.playerId, playerId), eq(rankHistory.board, board)))

	const days: RankOnDay[] = []
	for (let day = today - HISTORY_DAYS + 1; kept && day < today; day++) {
		const rank = kept.worldRanks[kept.day - day]
		if (rank) days.push(rankOnDay(day, rank, kept.ratings[kept.day - day] ?? 0))
	}
	const peak = kept ? rankOnDay(kept.peakDay, kept.peakRank, kept.peakRating) : null

	const live = (await loadPlayerRanks(db, playerId, now)).find(
		(each) => boardNumber(each) === board,
	)
	if (!live) return { days, peak }
	const current = { day: dateOf(today), rank: live.world.rank, rating: live.rating }
	return { days: [...days, current], peak: peak && peak.rank <= current.rank ? peak : current }
}
