import {
	listBlocks,
	listFriends,
	type Friend,
	type FriendList,
	type FriendshipState,
} from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { Answer } from '@rhythm/core/contract/route'
import { hashKey, notifyManager, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { queryClient } from '@/api/query-client'
import { keyOf, useRouteQuery } from '@/api/route-hooks'
import { useIsInView } from '@/stores/screens'
import { useMyId, useSessionStore } from '@/stores/session'
import { withNobodyOnline } from './changes'
import { fetchFriends, useIsPresenceLive } from './sync'

export type Relation = FriendshipState | 'self' | 'blocked'
type Blocks = Answer<typeof listBlocks>

/** Frames keep the list fresh, so a row that mounts never fetches it. */
export function useFriendsQuery<Data = FriendList>(
	select?: (list: FriendList) => Data,
	subscribed = true,
): UseQueryResult<Data> {
	return useQuery({
		queryKey: keyOf(listFriends),
		queryFn: fetchFriends,
		staleTime: Infinity,
		select,
		subscribed,
	})
}

interface ShownFriends {
	query: UseQueryResult<FriendList>
	list: FriendList | undefined
	live: boolean
}

/** The list to draw. Unless it is live, nobody in it is online. */
export function useFriends(): ShownFriends {
	// A screen out of sight is not redrawn until it comes back.
	const query = useFriendsQuery<FriendList>(undefined, useIsInView())
	const live = useIsPresenceLive()
	const { data, dataUpdatedAt } = query
	return { query, live, list: data && !live ? withNobodyOnline(data, dataUpdatedAt) : data }
}

function rowOf<Row extends { player: PlayerCard }>(
	rows: Row[] | undefined,
	playerId: string,
): Row | undefined {
	return rows?.find(({ player }) => player.id === playerId)
}

function friendshipIn(list: FriendList | undefined, playerId: string): FriendshipState {
	if (rowOf(list?.friends, playerId)) return 'friend'
	if (rowOf(list?.incoming, playerId)) return 'incoming'
	return rowOf(list?.outgoing, playerId) ? 'outgoing' : 'none'
}

export function useFriend(playerId: string): Friend | undefined {
	return rowOf(useFriends().list?.friends, playerId)
}

const LIST_HASH = hashKey(keyOf(listFriends))

function onCacheChange(listener: () => void): () => void {
	return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener))
}

const friendIds = new WeakMap<Friend[], Set<string | null>>()

function isFriend(playerId: string | null): boolean {
	const friends = queryClient.getQueryCache().get<FriendList>(LIST_HASH)?.state.data?.friends
	if (!friends) return false
	const ids = friendIds.get(friends) ?? new Set(friends.map(({ player }) => player.id))
	friendIds.set(friends, ids)
	return ids.has(playerId)
}

/** For every row of a ranking. It reads the cache, which costs far less than a query per row. */
export function useIsFriend(playerId: string | null): boolean {
	return useSyncExternalStore(onCacheChange, () => isFriend(playerId))
}

export function useRequestCount(): number {
	return useFriendsQuery((list) => list.incoming.length).data ?? 0
}

export function useBlocks(): UseQueryResult<Blocks> {
	return useRouteQuery(listBlocks, {}, { staleTime: Infinity })
}

/** Undefined until the friend list has loaded. */
export function useRelation(playerId: string): Relation | undefined {
	const friendship = useFriendsQuery((list) => friendshipIn(list, playerId)).data
	const blocked = rowOf(useBlocks().data?.rows, playerId)
	if (playerId === useMyId()) return 'self'
	return blocked ? 'blocked' : friendship
}

/** The same for a handler, which needs it only at the moment of the press. */
export function readRelation(playerId: string): { relation: Relation; favourite: boolean } {
	const list = queryClient.getQueryData<FriendList>(keyOf(listFriends))
	const blocks = queryClient.getQueryData<Blocks>(keyOf(listBlocks))
	const favourite = rowOf(list?.friends, playerId)?.favourite ?? false
	if (playerId === useSessionStore.getState().session?.playerId)
		return { relation: 'self', favourite }
	return {
		relation: rowOf(blocks?.rows, playerId) ? 'blocked' : friendshipIn(list, playerId),
		favourite,
	}
}
