import {
	acceptFriend,
	blockPlayer,
	declineFriend,
	listBlocks,
	listFriends,
	removeFriend,
	requestFriend,
	unblockPlayer,
	updateFriend,
} from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { MutationObserver, useIsMutating } from '@tanstack/react-query'
import { call } from '@/api/client'
import { reloadPlayer } from '@/api/queries/players'
import { queryClient } from '@/api/query-client'
import { refresh } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

const WRITES = {
	request: (playerId) => call(requestFriend, { body: { playerId } }),
	accept: (playerId) => call(acceptFriend, { params: { playerId } }),
	decline: (playerId) => call(declineFriend, { params: { playerId } }),
	cancel: (playerId) => call(removeFriend, { params: { playerId } }),
	remove: (playerId) => call(removeFriend, { params: { playerId } }),
	favourite: (playerId) =>
		call(updateFriend, { params: { playerId }, body: { favourite: true } }),
	unfavourite: (playerId) =>
		call(updateFriend, { params: { playerId }, body: { favourite: false } }),
	block: (playerId) => call(blockPlayer, { body: { playerId } }),
	unblock: (playerId) => call(unblockPlayer, { params: { playerId } }),
} satisfies Record<string, (playerId: string) => Promise<unknown>>

export type RelationChange = keyof typeof WRITES

/**
 * Not a hook, because the row that asked is often gone before the answer comes. A failure shows
 * the usual toast with Retry.
 */
export function changeRelation(
	change: RelationChange,
	{ id, displayName: name }: PlayerCard,
): void {
	new MutationObserver(queryClient, {
		mutationKey: ['relation', id, change],
		mutationFn: async () => await WRITES[change](id),
		// A request that crosses theirs makes a friendship at once.
		onSuccess: (answer) =>
			showToast(
				'success',
				i18n.t(`players.done.${answer?.state === 'friend' ? 'accept' : change}`, { name }),
			),
		onSettled: () => Promise.all([refresh(listFriends, listBlocks), reloadPlayer(id)]),
	})
		.mutate()
		.catch(() => undefined)
}

export function useIsChanging(change: RelationChange, playerId: string): boolean {
	return useIsMutating({ mutationKey: ['relation', playerId, change] }) > 0
}
