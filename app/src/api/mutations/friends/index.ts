import {
	acceptFriend,
	blockPlayer,
	cancelRequest,
	declineFriend,
	listBlocks,
	listFriends,
	removeFriend,
	requestFriend,
	unblockPlayer,
	updateFriend,
} from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { call } from '@/api/client'
import { reloadPlayer } from '@/api/queries/players'
import { refresh } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

const REQUESTS = {
	request: (playerId) => call(requestFriend, { body: { playerId } }),
	accept: (playerId) => call(acceptFriend, { params: { playerId } }),
	decline: (playerId) => call(declineFriend, { params: { playerId } }),
	cancel: (playerId) => call(cancelRequest, { params: { playerId } }),
	remove: (playerId) => call(removeFriend, { params: { playerId } }),
	favourite: (playerId) =>
		call(updateFriend, { params: { playerId }, body: { favourite: true } }),
	unfavourite: (playerId) =>
		call(updateFriend, { params: { playerId }, body: { favourite: false } }),
	block: (playerId) => call(blockPlayer, { body: { playerId } }),
	unblock: (playerId) => call(unblockPlayer, { params: { playerId } }),
} satisfies Record<string, (playerId: string) => Promise<unknown>>

export type RelationChange = keyof typeof REQUESTS

interface RelationInput {
	change: RelationChange
	player: PlayerCard
}

export const changeRelation = defineWrite({
	label: ({ change, player }: RelationInput) =>
		i18n.t('players.actOn', {
			action: i18n.t(`players.act.${change}`),
			name: player.displayName,
		}),
	send: async ({ change, player }) => await REQUESTS[change](player.id),
	refreshes: ({ player }) =>
		Promise.all([refresh(listFriends, listBlocks), reloadPlayer(player.id)]),
	onDone(answer, { change, player }) {
		const name = player.displayName
		const areFriends = answer?.state === 'friend'
		if (areFriends && (change === 'cancel' || change === 'decline'))
			return showToast('info', i18n.t('players.done.alreadyAccepted', { name }))
		// A request that crosses theirs makes a friendship at once.
		showToast('success', i18n.t(`players.done.${areFriends ? 'accept' : change}`, { name }))
	},
})
