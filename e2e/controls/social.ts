import { expect } from '@playwright/test'
import { leaveGroup, listConversations, startConversation } from '@rhythm/core/contract/chat'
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
import { createReport } from '@rhythm/core/contract/reports'
import { textsOf } from '../../server/test/chat'
import { befriend } from '../../server/test/friends'
import type { Player } from '../../server/test/world'
import { hold } from '../support/app'
import { journey } from './table'

const BUTTON = '${change}-${player.id}'
const IN_SHEET = 'action-${change}'

function listHas(part: 'friends' | 'incoming' | 'outgoing', count: number) {
	return async ({ me }: { me: Player }) =>
		expect((await me.call(listFriends))[part]).toHaveLength(count)
}

const conversationsOf = async (me: Player) => (await me.call(listConversations, { query: {} })).rows

export const friendsJourney = journey({
	name: 'friends',
	async setUp(server) {
		const me = await server.player()
		for (let askers = 0; askers < 3; askers++)
			await (await server.player()).call(requestFriend, { body: { playerId: me.id } })
		await me.call(blockPlayer, { body: { playerId: (await server.player()).id } })
		await server.player({ displayName: 'Kit' })
		return { me }
	},
	controls: [
		{
			testID: /^accept-/,
			source: BUTTON,
			reach: ({ guide }) => guide.tap('tab-friends', 'open-requests'),
			sends: acceptFriend,
			says: 'are now friends',
			check: listHas('incoming', 2),
		},
		{
			testID: /^decline-/,
			sends: declineFriend,
			says: 'Declined',
			check: listHas('incoming', 1),
		},
		{
			testID: 'action-favourite',
			source: IN_SHEET,
			reach: ({ guide }) => guide.back().then(() => hold(guide.find(/^friend-[\da-f]{8}/))),
			sends: updateFriend,
			says: 'is now a favourite',
		},
		{
			testID: 'action-remove',
			reach: ({ guide }) => hold(guide.find(/^friend-[\da-f]{8}/)),
			asksFirst: true,
			sends: removeFriend,
			says: 'Removed',
			check: listHas('friends', 0),
		},
		{
			testID: /^request-/,
			async reach({ guide }) {
				await guide.tap('open-find-players')
				await guide.find('player-search').fill('Kit')
				await guide.tap(/^found-[\da-f]{8}/)
				await guide.find('profile-name').waitFor()
			},
			sends: requestFriend,
			says: 'Request sent to Kit',
			check: listHas('outgoing', 1),
		},
		{
			testID: /^cancel-/,
			sends: cancelRequest,
			says: 'Cancelled',
			check: listHas('outgoing', 0),
		},
		{
			testID: 'report-submit',
			reach: ({ guide }) => guide.tap('profile-more', 'action-report-user'),
			sends: createReport,
			says: 'Report sent',
		},
		{
			testID: 'action-block',
			reach: ({ guide }) => guide.tap('profile-more'),
			asksFirst: true,
			sends: blockPlayer,
			says: 'Blocked Kit',
		},
		{
			testID: /^unblock-/,
			reach: ({ guide }) => guide.tap('tab-home', 'open-settings', 'open-blocked'),
			sends: unblockPlayer,
			says: 'Unblocked',
			check: async ({ me }) => expect((await me.call(listBlocks)).rows).toHaveLength(1),
		},
	],
})

export const chatJourney = journey({
	name: 'chat',
	async setUp(server) {
		const [me, ada, bo] = [await server.player(), await server.player(), await server.player()]
		await befriend(me, ada, bo)
		return { me, ada, bo }
	},
	controls: [
		{
			testID: 'start-conversation',
			async reach({ guide, ada, bo }) {
				await guide.tap('tab-friends', 'open-conversations', 'new-conversation')
				await guide.tap(`choose-${ada.id}`, `choose-${bo.id}`)
			},
			sends: startConversation,
			check: ({ guide }) => expect(guide.find('message-field')).toBeVisible(),
		},
		{
			testID: 'send-message',
			reach: ({ guide }) => guide.find('message-field').fill('Arcade at six?'),
			sends: 'message.send',
			recovers: 'alone',
			async check({ me }) {
				const [group, ...others] = await conversationsOf(me)
				expect(others).toEqual([])
				expect(await textsOf(me, group!.id)).toEqual(['Arcade at six?'])
			},
		},
		{
			testID: 'leave-group',
			reach: ({ guide }) => guide.tap('chat-people'),
			asksFirst: true,
			sends: leaveGroup,
			says: 'You left the group',
			check: async ({ me }) => expect(await conversationsOf(me)).toEqual([]),
		},
		{
			testID: 'action-message',
			reach: ({ guide, ada }) =>
				guide.back().then(() => hold(guide.find(`friend-${ada.id}`))),
			sends: startConversation,
			check: ({ guide }) => expect(guide.find('message-field')).toBeVisible(),
		},
		{
			testID: 'message-player',
			reach: ({ guide, bo }) => guide.back().then(() => guide.tap(`friend-${bo.id}`)),
			sends: startConversation,
			check: ({ guide }) => expect(guide.find('message-field')).toBeVisible(),
		},
	],
})
