import { HISTORY_DAYS, type RankOnDay } from '@rhythm/core/contract/rank-history'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { and, eq } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { rankHistory } from '#schema/rank-history'
import { dateOf, dayOf } from './history-days'

/** `rating` is in steps. */
interface Point {
	day: number
	rank: number
	rating: number
}

function toAnswer({ day, rank, rating }: Point): RankOnDay {
	return { day: dateOf(day), rank, rating: ratingOfSteps(rating) }
}

/** `live` is the player's world rank and rating now, if they have one. */
export async function loadRankHistory(
	db: Db,
	{ playerId, board, now }: { playerId: string; board: number; now: Date },
	live: Omit<Point, 'day'> | undefined,
): Promise<{ days: RankOnDay[]; peak: RankOnDay | null }> {
	const [kept] = await db
		.select()
		.from(rankHistory)
		.where(and(eq(rankHistory.playerId, playerId), eq(rankHistory.board, board)))
	const today = dayOf(now)

	const points: Point[] = []
	for (let day = today - HISTORY_DAYS + 1; kept && day < today; day++) {
		const rank = kept.worldRanks[kept.day - day]
		if (rank) points.push({ day, rank, rating: kept.ratings[kept.day - day] ?? 0 })
	}
	let peak = kept && { day: kept.peakDay, rank: kept.peakRank, rating: kept.peakRating }
	if (live) {
		points.push({ ...live, day: today })
		if (!peak || live.rank < peak.rank) peak = { ...live, day: today }
	}
	return { days: points.map(toAnswer), peak: peak ? toAnswer(peak) : null }
}
