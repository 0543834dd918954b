import { instant, type PageQuery } from '@rhythm/core/contract/fields'
import type { listPlaySessions, sessionSummary } from '@rhythm/core/contract/results'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { isNewBest, SESSION_BREAK_MS } from '@rhythm/core/rules/play-session'
import { MAX_RATING_STEPS, pointsOf } from '@rhythm/core/rules/rating'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { after } from '#platform/clock'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { loadCountedPlays, ratePlays } from './history'
import { type RatingSpan, type Titled, toRatingChange, withCharts } from './own-plays'
import type { HeldRating, ReplayedPlay } from './replay'
import { findSessionSpan, loadSessionStarts } from './session-spans'

type Play = Titled<ReplayedPlay>

export interface ReplayedSession {
	summary: z.output<typeof sessionSummary>
	ratings: RatingSpan
	/** Newest first. */
	plays: Play[]
	lastArrivedAt: Date
}

/**
 * Adds what one play changed to a session's rating. The two differ beforehand only if a late play of
 * another session arrived in between, and that one's change is not this session's.
 */
function addChange(rating: HeldRating | null, { before, after }: RatingSpan): HeldRating | null {
	if (rating?.steps === before?.steps) return after
	if (!rating || !before || !after || before.steps === after.steps) return rating
	const steps = Math.min(Math.max(rating.steps + after.steps - before.steps, 0), MAX_RATING_STEPS)
	return { steps, reachedAt: after.reachedAt }
}

/** Takes a session's plays in the order that they arrived. Without any, there is no session. */
function toSession(arrived: Play[]): ReplayedSession | undefined {
	const plays = arrived.toReversed().sort((a, b) => +b.playedAt - +a.playedAt)
	const value = ({ score, difficulty }: Play): number => pointsOf(score, difficulty)
	const [top] = plays.toSorted((a, b) => value(b) - value(a))
	const [newest, oldest, firstIn, lastIn] = [plays[0], plays.at(-1), arrived[0], arrived.at(-1)]
	if (!top || !newest || !oldest || !firstIn || !lastIn) return undefined

	const ratings = { before: firstIn.before, after: arrived.reduce(addChange, firstIn.before) }
	const summary = {
		id: oldest.id,
		startedAt: oldest.playedAt,
		endedAt: newest.playedAt,
		playCount: plays.length,
		newBestCount: plays.filter(isNewBest).length,
		rating: toRatingChange(ratings),
		chart: top.chart,
	}
	return { summary, ratings, plays, lastArrivedAt: lastIn.arrivedAt }
}

/** The plays made from one moment until just before another, in the order that they arrived. */
async function replayBetween(db: Db, playerId: string, from: Date, until?: Date): Promise<Play[]> {
	const within = sql`and plays.played_at >= ${from} ${until && sql`and plays.played_at < ${until}`}`
	return withCharts(
		db,
		await ratePlays(db, playerId, await loadCountedPlays(db, playerId, within)),
	)
}

/** The session that holds the player's play of this time. */
export async function findPlaySession(
	db: Db,
	playerId: string,
	playedAt: Date,
): Promise<ReplayedSession | undefined> {
	const span = await findSessionSpan(db, playerId, playedAt)
	if (!span) return undefined
	const until = after(span.last.playedAt, SESSION_BREAK_MS)
	return toSession(await replayBetween(db, playerId, span.first.playedAt, until))
}

export async function loadPlaySessions(
	db: Db,
	playerId: string,
	{ cursor, limit }: PageQuery,
): Promise<ServedAnswer<typeof listPlaySessions>> {
	const until = decodeCursor(instant, cursor)
	const found = await loadSessionStarts(db, playerId, until, limit + 1)
	const { rows: starts, next } = toPage(
		found.map(({ playedAt }) => playedAt),
		limit,
		(start) => start,
	)
	const earliest = starts.at(-1)
	const plays = earliest ? await replayBetween(db, playerId, earliest, until) : []
	const rows = starts.flatMap((start, index) => {
		const nextStart = starts[index - 1]?.getTime() ?? Infinity
		const within = plays.filter(({ playedAt }) => +playedAt >= +start && +playedAt < nextStart)
		return toSession(within)?.summary ?? []
	})
	return { rows, next }
}
