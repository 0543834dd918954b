import {
	type getRankHistory,
	HISTORY_DAYS,
	type RankOnDay,
} from '@rhythm/core/contract/rank-history'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { and, eq, gte, or } from 'drizzle-orm'
import { after, DAY, MINUTE } from '#platform/clock'
import { type Db, only } from '#platform/database/db'
import { rankHistory, rankSnapshots } from '#schema/rank-history'
import { boardNumber } from './boards'
import { dateOf, dayOf } from './history-days'
import { queryStandings } from './ranking-query'

type History = ServedAnswer<typeof getRankHistory>
type Kept = typeof rankHistory.$inferSelect

function rankOnDay(day: number, rank: number, ratingSteps: number): RankOnDay {
	return { day: dateOf(day), rank, rating: ratingOfSteps(ratingSteps) }
}

/** Gives the moment of each day's snapshot. A day without one counts from its start. */
async function loadSnapshotTimes(db: Db, kept: Kept, now: Date): Promise<(day: number) => Date> {
	const { day, takenAt } = rankSnapshots
	const snapshots = await db
		.select({ day, takenAt })
		.from(rankSnapshots)
		.where(or(gte(day, dayOf(now) - HISTORY_DAYS - 1), eq(day, kept.peakDay)))
	const times = new Map(snapshots.map((snapshot) => [snapshot.day, snapshot.takenAt]))
	return (day) => times.get(day) ?? new Date(day * DAY)
}

/**
 * Snapshots are numbered by the day in UTC, and a reader's days start at another hour. Each of the
 * reader's days shows the last snapshot that was taken before that day ended.
 */
async function pastOf(
	db: Db,
	kept: Kept,
	localDayOf: (time: Date) => number,
	now: Date,
): Promise<History> {
	const timeOf = await loadSnapshotTimes(db, kept, now)
	const today = localDayOf(now)
	const days: RankOnDay[] = []
	for (let day = today - HISTORY_DAYS + 1; day < today; day++) {
		let snapshot = day + 1
		while (localDayOf(timeOf(snapshot)) > day) snapshot--
		const [rank, rating] = [
			kept.worldRanks[kept.day - snapshot],
			kept.ratings[kept.day - snapshot],
		]
		if (rank) days.push(rankOnDay(day, rank, rating ?? 0))
	}
	// A clock that ran ahead can have dated the peak in the future.
	const peakDay = Math.min(today, localDayOf(timeOf(kept.peakDay)))
	return { days, peak: rankOnDay(peakDay, kept.peakRank, kept.peakRating) }
}

export async function loadRankHistory(
	db: Db,
	playerId: string,
	query: ParsedInput<typeof getRankHistory>['query'],
	now: Date,
): Promise<History> {
	const board = boardNumber(query)
	const localDayOf = (time: Date): number => dayOf(after(time, query.utcOffset * MINUTE))
	const [kept] = await db
		.select()
		.from(rankHistory)
		.where(and(eq(rankHistory.playerId, playerId), eq(rankHistory.board, board)))
	const { days, peak } = kept ? await pastOf(db, kept, localDayOf, now) : { days: [], peak: null }

	const request = { viewer: playerId, player: playerId, board }
	const { rank, rating } = only(await queryStandings(db, 'world', [request]))
	if (rank === null || rating === null) return { days, peak }
	const current = rankOnDay(localDayOf(now), rank, rating)
	return { days: [...days, current], peak: peak && peak.rank <= rank ? peak : current }
}
