import { and, eq } from 'drizzle-orm'
import { BOARDS } from '#features/rankings/boards'
import { dayOf, daysKept, RECENT_DAYS, takeRanks } from '#features/rankings/history-days'
import type { Tx } from '#platform/database/db'
import { rankHistory, rankSnapshots } from '#schema/rank-history'
import { ratings } from '#schema/rankings'
import { insertAll } from './bulk-load'
import type { Random } from './random'

const DAYS_PLAYED_SHARE = 0.25

async function seedBoard(tx: Tx, random: Random, board: number, today: number): Promise<void> {
	const { playerId, country, region, rating } = ratings
	const entries = await tx
		.select({ playerId, country, region, rating })
		.from(ratings)
		.where(and(eq(ratings.board, board), eq(ratings.listed, true)))
		.orderBy(ratings.shortfall, ratings.reachedAt, playerId)
	const pasts = entries.map((entry) => ({
		...entry,
		/** The most that one day's play gains, as a share of the rating. */
		pace: 0.02 * random.fraction() ** 2,
		board,
		day: today,
		worldRanks: [] as number[],
		countryRanks: [] as number[],
		regionRanks: [] as number[],
		ratings: [] as number[],
		peakRank: Infinity,
		peakRating: 0,
		peakDay: today,
	}))

	for (let age = 0; age < daysKept(board); age++) {
		const tally = {}
		for (const past of pasts.sort((a, b) => b.rating - a.rating)) {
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
	await insertAll(tx, rankHistory, pasts)
}

/** Invents the snapshots up to today's, by walking each rating back. It holds a board in memory. */
export async function seedHistory(tx: Tx, random: Random, now: Date): Promise<void> {
	for (const board of BOARDS.keys()) await seedBoard(tx, random, board, dayOf(now))
	await tx
		.insert(rankSnapshots)
		.values({ day: dayOf(now) })
		.onConflictDoNothing()
}
