import {
	FEED_SCOPES,
	listActivity,
	type FeedPlay,
	type FeedScope,
} from '@rhythm/core/contract/activity'
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { queryClient } from '@/api/query-client'
import { KEPT_LIVE, pagedKeyOf, refreshMatching, usePagedQuery } from '@/api/route-hooks'
import { sendFrame, useFrame } from '@/services/socket'
import { useIsInView } from '@/stores/screens'
import { joinPlays, withoutPlayer, type FeedPage } from './join-plays'

/** A first page that live plays have grown past this is fetched afresh. */
const MOST_LIVE_ROWS = 200

type Feed = InfiniteData<FeedPage>

function keyOfFeed(scope: FeedScope): QueryKey {
	return pagedKeyOf(listActivity, { query: { scope } })
}

async function startOver(scope: FeedScope): Promise<void> {
	const queryKey = keyOfFeed(scope)
	const feed = queryClient.getQueryData<Feed>(queryKey)
	if (feed && feed.pages.length > 1) {
		const { pages, pageParams } = feed
		queryClient.setQueryData<Feed>(queryKey, {
			pages: pages.slice(0, 1),
			pageParams: pageParams.slice(0, 1),
		})
	}
	await refreshMatching(queryKey)
}

async function editFeed(scope: FeedScope, edit: (pages: FeedPage[]) => FeedPage[]): Promise<void> {
	const queryKey = keyOfFeed(scope)
	const query = queryClient.getQueryCache().find({ queryKey })
	// An answer on its way may be older than this change, and would overwrite it.
	if (query?.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined)
	const feed = queryClient.setQueryData<Feed>(
		queryKey,
		(old) => old && { ...old, pages: edit(old.pages) },
	)
	if ((feed?.pages[0]?.rows.length ?? 0) > MOST_LIVE_ROWS) await startOver(scope)
}

/**
 * A feed that is in view loses the plays of anyone who hides. Unless it is `paused` it also takes new
 * plays, and catches up each time that begins.
 */
export function useFeed(scope: FeedScope, paused: boolean): UseInfiniteQueryResult<FeedPlay[]> {
	const inView = useIsInView()
	const live = inView && !paused

	// The watch is renewed when a pause ends, because its answer starts the catching up.
	useEffect(() => {
		if (!inView) return undefined
		sendFrame({ type: 'feed.watch', scope })
		return () => void sendFrame({ type: 'feed.watch', scope: null })
	}, [inView, paused, scope])

	useFrame('socket.opened', () => {
		if (inView) sendFrame({ type: 'feed.watch', scope })
	})
	useFrame('feed.watching', (frame) => {
		if (live) void startOver(frame.scope)
	})
	useFrame('feed.plays', (frame) => {
		if (live) void editFeed(frame.scope, (pages) => joinPlays(pages, frame.rows))
	})
	useFrame('feed.withdrawn', ({ playerId }) => {
		for (const each of FEED_SCOPES)
			void editFeed(each, (pages) => withoutPlayer(pages, playerId))
	})
	return usePagedQuery(listActivity, { query: { scope } }, KEPT_LIVE)
}
