import {
	getNowPlaying,
	getPlaySession,
	listOwnPlays,
	listPlaySessions,
	type NowPlaying,
	type OwnPlay,
	type PlaySession,
	type SessionSummary,
} from '@rhythm/core/contract/results'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, usePagedQuery, useRouteQuery } from '@/api/route-hooks'

const SESSIONS_PER_PAGE = 20
const RECENT_PLAYS = 30

/** Null while the player is in no game. */
export function useNowPlaying(): NowPlaying | null {
	return useRouteQuery(getNowPlaying, {}, KEPT_LIVE).data?.playing ?? null
}

/** `id` is that of any play in the session. With null, nothing is fetched. */
export function usePlaySession(id: string | null): UseQueryResult<PlaySession> {
	return useRouteQuery(getPlaySession, { params: { id: id ?? '' } }, { enabled: id !== null })
}

export function usePlaySessions(): UseInfiniteQueryResult<SessionSummary[]> {
	return usePagedQuery(listPlaySessions, { query: { limit: SESSIONS_PER_PAGE } })
}

/** The player's latest plays, or their latest on one chart, newest first. */
export function useRecentPlays(chartId?: string): OwnPlay[] {
	const query = { chartId, limit: RECENT_PLAYS }
	return useRouteQuery(listOwnPlays, { query }).data?.rows ?? []
}
