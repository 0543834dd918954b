import { listActivity } from '@rhythm/core/contract/activity'
import { getPlayer, type Profile } from '@rhythm/core/contract/players'
import type { Answer } from '@rhythm/core/contract/route'
import type { InfiniteData, Query } from '@tanstack/react-query'
import { hasStatus } from '@/api/errors'
import { queryClient } from '@/api/query-client'

/** The player whose profile, or part of it, a query asks for. */
function subjectOf({ queryKey: [path, input] }: Query): string | undefined {
	if (!String(path).startsWith(getPlayer.path)) return undefined
	return (input as { params?: { id?: string } }).params?.id
}

/** The name and avatar alone, which is what a hidden profile answers. */
function isLimitedProfile({ queryKey: [path], state }: Query): boolean {
	const profile = state.data as Profile | undefined
	return path === getPlayer.path && profile !== undefined && profile.level === undefined
}

function isFeedWith(playerId: string, { queryKey: [path], state }: Query): boolean {
	if (path !== listActivity.path) return false
	const feed = state.data as InfiniteData<Answer<typeof listActivity>> | undefined
	return (
		feed?.pages.some(({ rows }) => rows.some(({ player }) => player.id === playerId)) ?? false
	)
}

/** Empties every answer that needed the player's consent. One that is on screen is asked again. */
export function dropPrivateParts(playerId: string): void {
	// Found first: a reset asks again for what still matches, and an emptied answer would not.
	const parts = queryClient.getQueryCache().findAll({
		predicate: (query) =>
			isFeedWith(playerId, query) ||
			(subjectOf(query) === playerId &&
				query.state.data !== undefined &&
				!isLimitedProfile(query)),
	})
	void queryClient.resetQueries({ predicate: (query) => parts.includes(query) })
}

/** Whichever request is the first to find a profile hidden, all that was cached of it goes. */
export function watchForHiddenProfiles(): () => void {
	return queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== 'updated') return
		const { action } = event
		const query = event.query as Query
		const playerId = subjectOf(query)
		const hidden =
			action.type === 'error'
				? hasStatus(action.error, 404)
				: action.type === 'success' && isLimitedProfile(query)
		if (playerId && hidden) dropPrivateParts(playerId)
	})
}
