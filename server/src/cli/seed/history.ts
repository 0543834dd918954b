import { HISTORY_DAYS } from '@rhythm/core/contract/rank-history'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import { and, eq, sql } from 'drizzle-orm'
import { boardAt, BOARDS } from '#features/rankings/boards'
import { dayOf, RECENT_DAYS, takeRanks } from '#features/rankings/history-days'
import type { Tx } from '#platform/database/db'
import { charts } from '#schema/library'
import { plays } from '#schema/plays'
import { rankHistory, rankSnapshots } from '#schema/rank-history'
import { ratings } from '#schema/rankings'
import { insertAll } from './bulk-load'
import type { Random } from './random'

const DAYS_PLAYED_SHARE = 0.25

/** The day of the first snapshot after each player had played enough charts to rank on the board. */
async function loadFirstDays(tx: Tx, board: number): Promise<Map<string, number>> {
	const { type, padOnly } = boardAt(board)
	const firstPlays = tx
		.select({ playerId: plays.playerId, at: sql`min(${plays.playedAt})`.as('at') })
		.from(plays)
		.innerJoin(charts, eq(charts.id, plays.chartId))
		.where(
			and(
				type === 'all' ? undefined : eq(charts.gameType, type),
				padOnly ? eq(plays.onPad, true) : undefined,
			),
		)
		.groupBy(plays.playerId, plays.chartId)
		.as('first_plays')
	const rankedAt = sql`(array_agg(at order by at))[${BESTS_TO_RANK}::int]`.mapWith(plays.playedAt)
	const ranked = await tx
		.select({ playerId: firstPlays.playerId, rankedAt })
		.from(firstPlays)
		.groupBy(firstPlays.playerId)
		.having(sql`count(*) >= ${BESTS_TO_RANK}`)
	return new Map(ranked.map(({ playerId, rankedAt }) => [playerId, dayOf(rankedAt) + 1]))
}

async function seedBoard(tx: Tx, random: Random, board: number, today: number): Promise<void> {
	const { playerId, country, region, rating } = ratings
	const firstDays = await loadFirstDays(tx, board)
	const entries = await tx
		.select({ playerId, country, region, rating })
		.from(ratings)
		.where(and(eq(ratings.board, board), eq(ratings.listed, true)))
		.orderBy(ratings.shortfall, ratings.reachedAt, playerId)
	const pasts = entries.map((entry) => ({
		...entry,
		firstDay: firstDays.get(entry.playerId) ?? today,
		/** The most that one day's play gains, as a share of the rating. */
		pace: 0.02 * random.fraction() ** 2,
		board,
		day: today,
		worldRanks: [] as number[],
		countryRanks: [] as (number | null)[],
		regionRanks: [] as (number | null)[],
		ratings: [] as number[],
		peakRank: Infinity,
		peakRating: 0,
		peakDay: today,
	}))

	for (let age = 0; age < HISTORY_DAYS; age++) {
		const tally = {}
		const ranked = pasts.filter(({ firstDay }) => firstDay <= today - age)
		for (const past of ranked.sort((a, b) => b.rating - a.rating)) {
			const ranks = takeRanks(tally, past)
			past.worldRanks.push(ranks.world)
			past.ratings.push(past.rating)
			if (age < RECENT_DAYS) {
				past.countryRanks.push(ranks.country)
				past.regionRanks.push(ranks.region)
			}
			if (ranks.world <= past.peakRank) {
				past.peakRank = ranks.world
				past.peakRating = past.rating
				past.peakDay = today - age
			}
			if (random.chance(DAYS_PLAYED_SHARE))
				past.rating = Math.round(past.rating * (1 - past.pace * random.fraction()))
		}
	}
	await insertAll(
		tx,
		rankHistory,
		pasts.filter(({ firstDay }) => firstDay <= today),
	)
}

/** Invents the snapshots up to today's, by walking each rating back. It holds a board in memory. */
export async function seedHistory(tx: Tx, random: Random, now: Date): Promise<void> {
	for (const board of BOARDS.keys()) await seedBoard(tx, random, board, dayOf(now))
	await tx
		.insert(rankSnapshots)
		.values({ day: dayOf(now) })
		.onConflictDoNothing()
}
