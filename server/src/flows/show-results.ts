import type { getNowPlaying, getPlay, getPlaySession } from '@rhythm/core/contract/results'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { SESSION_BREAK_MS } from '@rhythm/core/rules/play-session'
import { loadGameSessions } from '#features/game-sign-in/game-sessions'
import { loadChartPlace } from '#features/plays/leaderboard-rows'
import { loadRankChanges, loadWorldRankChange } from '#features/rankings/rank-changes'
import { findGameInUse } from '#features/results/games-in-use'
import { ratePlays } from '#features/results/history'
import {
	findLatestPlay,
	findOwnPlay,
	findTimeOfPlay,
	toRatedPlay,
	withCharts,
} from '#features/results/own-plays'
import { findPlaySession } from '#features/results/play-sessions'
import type { CountedPlay } from '#features/results/replay'
import { findSessionRanks } from '#features/results/session-ranks'
import { findSessionSpan } from '#features/results/session-spans'
import { before, MINUTE } from '#platform/clock'
import type { Db } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'
import { loadTitledCharts } from '#queries/charts'

type Result = ServedAnswer<typeof getPlay>

/** A session's ranks follow the lists until it closes, and a little longer, until they are noted. */
const RANKS_LIVE_MS = SESSION_BREAK_MS + 10 * MINUTE

async function resultOf(db: Db, playerId: string, play: CountedPlay): Promise<Result | undefined> {
	const [rated] = await withCharts(db, await ratePlays(db, playerId, [play]))
	if (!rated) return undefined
	const [place, worldRank] = await Promise.all([
		loadChartPlace(db, playerId, play.chartId),
		loadWorldRankChange(db, playerId, rated),
	])
	return { ...toRatedPlay(rated), chartRank: place.rank, chartTotal: place.total, worldRank }
}

export async function showPlay(db: Db, playerId: string, playId: string): Promise<Result> {
	const play = await findOwnPlay(db, playerId, playId)
	const result = play && (await resultOf(db, playerId, play))
	if (!result) throw notFound('play')
	return result
}

export async function showPlaySession(
	{ db, clock }: Platform,
	playerId: string,
	playId: string,
): Promise<ServedAnswer<typeof getPlaySession>> {
	const playedAt = await findTimeOfPlay(db, playerId, playId)
	const session = playedAt && (await findPlaySession(db, playerId, playedAt))
	if (!session) throw notFound('session')
	const { summary, ratings, plays, lastArrivedAt } = session
	const ranks =
		lastArrivedAt > before(clock.now(), RANKS_LIVE_MS)
			? await loadRankChanges(db, playerId, ratings)
			: await findSessionRanks(db, playerId, summary)
	return { ...summary, ranks: ranks ?? null, plays: plays.map(toRatedPlay) }
}

export async function showNowPlaying(
	{ db, clock }: Platform,
	playerId: string,
): Promise<ServedAnswer<typeof getNowPlaying>['playing']> {
	const now = clock.now()
	const games = await loadGameSessions(db, playerId, now)
	if (games.length === 0) return null
	const inUse = await findGameInUse(
		db,
		games.map(({ id }) => id),
		now,
	)
	const game = games.find(({ id }) => id === inUse?.id)
	if (!inUse || !game) return null

	const { chartId } = inUse
	const latest = await findLatestPlay(db, playerId, before(now, SESSION_BREAK_MS))
	const [charts, result, span] = await Promise.all([
		chartId ? loadTitledCharts(db, [chartId]) : undefined,
		latest && latest.arrivedAt >= game.startedAt ? resultOf(db, playerId, latest) : undefined,
		latest && findSessionSpan(db, playerId, latest.playedAt),
	])
	const [chart = null] = charts?.values() ?? []
	return { game, chart, result: result ?? null, sessionId: span?.first.id ?? null }
}
