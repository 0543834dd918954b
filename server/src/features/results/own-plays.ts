import type { TitledChart } from '@rhythm/core/contract/chart'
import { id, instant } from '@rhythm/core/contract/fields'
import type { Change, listOwnPlays, ownPlay, ratedPlay } from '@rhythm/core/contract/results'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { countsAs, loadTitledCharts } from '#queries/charts'
import { chartIdsOf, loadCountedPlays, NEWEST_FIRST, ratePlays, replayChart } from './history'
import type { CountedPlay, ReplayedPlay } from './replay'

export type Titled<Play> = Play & { chart: TitledChart }
export type RatingSpan = Pick<ReplayedPlay, 'before' | 'after'>

const position = z.tuple([instant, id])

/** Leaves out a play whose pack has been hidden since it was read. */
export async function withCharts<Play extends CountedPlay>(
	db: Db,
	plays: readonly Play[],
): Promise<Titled<Play>[]> {
	const charts = await loadTitledCharts(db, chartIdsOf(plays))
	return plays.flatMap((play) => {
		const chart = charts.get(play.chartId)
		return chart ? { ...play, chart } : []
	})
}

function toOwnPlay(
	{ id, chart, score, playedAt }: Titled<CountedPlay>,
	previousBest: number | null,
): z.output<typeof ownPlay> {
	return { id, chart, score, grade: gradeOf(score), playedAt, previousBest }
}

export function toRatingChange({ before, after }: RatingSpan): Change {
	return {
		before: before && ratingOfSteps(before.steps),
		after: after && ratingOfSteps(after.steps),
	}
}

export function toRatedPlay(play: Titled<ReplayedPlay>): z.output<typeof ratedPlay> {
	const { previousBest, bestCount } = play
	return { ...toOwnPlay(play, previousBest), rating: toRatingChange(play), bestCount }
}

export async function findOwnPlay(
	db: Db,
	playerId: string,
	playId: string,
): Promise<CountedPlay | undefined> {
	return (await loadCountedPlays(db, playerId, sql`and plays.id = ${playId}`))[0]
}

/** A play that no longer counts has a time too, so that a link to its session goes on working. */
export async function findTimeOfPlay(
	db: Db,
	playerId: string,
	playId: string,
): Promise<Date | undefined> {
	const [play] = await db.rows<{ playedAt: Date }>(
		sql`select played_at as "playedAt" from plays where id = ${playId} and player_id = ${playerId}`,
	)
	return play?.playedAt
}

export async function findLatestPlay(
	db: Db,
	playerId: string,
	since: Date,
): Promise<CountedPlay | undefined> {
	const rest = sql`and plays.played_at > ${since} ${NEWEST_FIRST} limit 1`
	return (await loadCountedPlays(db, playerId, rest))[0]
}

export async function loadOwnPlays(
	db: Db,
	playerId: string,
	{ chartId, cursor, limit }: ParsedInput<typeof listOwnPlays>['query'],
): Promise<ServedAnswer<typeof listOwnPlays>> {
	const last = decodeCursor(position, cursor)
	const found = await loadCountedPlays(
		db,
		playerId,
		sql`${chartId && sql`and plays.chart_id = ${countsAs(chartId)}`}
			${last && sql`and (plays.played_at, plays.id) < (${last[0]}, ${last[1]})`}
			${NEWEST_FIRST} ${pageLimit(limit)}`,
	)
	const { rows, next } = toPage(found, limit, (play) => [play.playedAt, play.id])
	const replayed = await (chartId
		? replayChart(db, playerId, chartId)
		: ratePlays(db, playerId, rows))
	const previousBests = new Map(replayed.map((play) => [play.id, play.previousBest]))
	const titled = await withCharts(db, rows)
	return { rows: titled.map((play) => toOwnPlay(play, previousBests.get(play.id) ?? null)), next }
}
