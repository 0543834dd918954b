import { z } from 'zod'
import { id, nothing, playerIdParams, score } from './fields'
import { playerCard } from './player'
import { route } from './route'
import { playerStatus } from './status'

const FRIENDSHIP_STATES = ['friend', 'incoming', 'outgoing', 'none'] as const
export type FriendshipState = (typeof FRIENDSHIP_STATES)[number]

export const friend = playerStatus.extend({
	player: playerCard,
	favourite: z.boolean(),
	/** On the board for all game types; null while unranked. It changes without a frame. */
	rating: z.number().nullable(),
})
export type Friend = z.input<typeof friend>
export type ServedFriend = z.output<typeof friend>

const playerRow = z.object({ player: playerCard })
const playerIdBody = z.object({ playerId: id })
const outcome = z.object({ state: z.enum(FRIENDSHIP_STATES) })

const friendList = z.object({
	friends: z.array(friend),
	incoming: z.array(playerRow),
	outgoing: z.array(playerRow),
})
export type FriendList = z.input<typeof friendList>

export const listFriends = route({
	method: 'GET',
	path: '/friends',
	summary:
		'Your friends, online first (those in a game leading), then the most recently seen, with ' +
		'favourites first in each half; and your requests, newest first',
	access: ['session'],
	answers: { 200: friendList },
})

/** Refusals: 404 `not_available`; 409 `too_many_friends`, `too_many_requests_sent`, `you_blocked`. */
export const requestFriend = route({
	method: 'POST',
	path: '/friends',
	summary: 'Ask to be friends. Crossing requests make a friendship, and a repeat changes nothing',
	access: ['session'],
	body: playerIdBody,
	answers: { 200: outcome },
})

/** Refusals: 404 `request_gone`, `not_available`; 409 `too_many_friends`. A repeat succeeds. */
export const acceptFriend = route({
	method: 'POST',
	path: '/friends/:playerId/accept',
	summary: 'Accept a request',
	access: ['session'],
	params: playerIdParams,
	answers: { 200: outcome },
})

export const declineFriend = route({
	method: 'POST',
	path: '/friends/:playerId/decline',
	summary: 'Decline a request, if it is still open. The answer is how you then stand',
	access: ['session'],
	params: playerIdParams,
	answers: { 200: outcome },
})

export const cancelRequest = route({
	...declineFriend,
	path: '/friends/:playerId/cancel',
	summary: 'Take back your request, if it is still open. The answer is how you then stand',
})

export const removeFriend = route({
	method: 'DELETE',
	path: '/friends/:playerId',
	summary: 'End a friendship or a request, whichever there is',
	access: ['session'],
	params: playerIdParams,
	answers: { 204: nothing },
})

export const updateFriend = route({
	method: 'PATCH',
	path: '/friends/:playerId',
	summary: 'Mark or unmark a friend as a favourite. They are not told',
	access: ['session'],
	params: playerIdParams,
	body: z.object({ favourite: z.boolean() }),
	answers: { 204: nothing },
})

export const getOwnBest = route({
	method: 'GET',
	path: '/me/bests/:chartId',
	summary: "Your best score on a chart, or null, to hold against a friend's last result",
	access: ['session'],
	params: z.object({ chartId: id }),
	answers: { 200: z.object({ score: score.nullable() }) },
})

export const blockPlayer = route({
	method: 'POST',
	path: '/blocks',
	summary: 'Block a player, which ends any friendship or request. They are not told',
	access: ['session'],
	body: playerIdBody,
	answers: { 204: nothing },
})

export const unblockPlayer = route({
	method: 'DELETE',
	path: '/blocks/:playerId',
	summary: 'Lift a block. The friendship does not come back',
	access: ['session'],
	params: playerIdParams,
	answers: { 204: nothing },
})

export const listBlocks = route({
	method: 'GET',
	path: '/blocks',
	summary: 'Every player you have blocked, newest first',
	access: ['session'],
	answers: { 200: z.object({ rows: z.array(playerRow) }) },
})

export const registerPushToken = route({
	method: 'POST',
	path: '/devices/push',
	summary: "Keep this phone's push token until its session ends",
	access: ['session'],
	body: z.object({
		token: z.string().regex(/^[!-~]{1,512}$/, 'Expected 1 to 512 ASCII characters'),
	}),
	answers: { 204: nothing },
})
