import { z } from 'zod'
import { tidyCode } from '../rules/sign-in-code'
import { gameType, id, idParams, instant, locationType, nothing, requiredText } from './fields'
import { playerCard } from './player'
import { route } from './route'

export const CODE_STATUSES = ['pending', 'approved', 'denied', 'expired', 'consumed'] as const

const codeParams = z.object({ code: z.string().max(64).overwrite(tidyCode) })

const device = z.object({
	name: z.string(),
	gameType,
	locationType,
	arcadeId: id.optional(),
	arcadeName: z.string().optional(),
})

const signInCode = z.object({ code: z.string(), status: z.enum(CODE_STATUSES), device })
export type SignInCode = z.input<typeof signInCode>

export const gameSession = z.object({ id, device, startedAt: instant })
export type GameSession = z.input<typeof gameSession>

export const registerDevice = route({
	method: 'POST',
	path: '/devices',
	summary: 'Register a game device. Only the operator can register one at an arcade',
	access: ['gameKey', 'operator'],
	body: z
		.object({
			name: requiredText(60),
			gameType,
			locationType,
			arcadeId: id.optional(),
			model: requiredText(60).optional(),
		})
		.refine((body) => (body.locationType === 'arcade') === (body.arcadeId !== undefined), {
			path: ['arcadeId'],
			error: 'An arcade device needs an arcadeId, and a home device takes none.',
		}),
	answers: { 201: z.object({ id, token: z.string() }) },
})

export const createSignInCode = route({
	method: 'POST',
	path: '/signin-codes',
	summary: 'Make a code to show on the sign-in screen. It lasts 5 minutes',
	access: ['device'],
	answers: { 201: z.object({ code: z.string(), uri: z.string(), expiresAt: instant }) },
})

export const getSignInCode = route({
	method: 'GET',
	path: '/signin-codes/:code',
	summary:
		'Look up a pending code. Whoever approved or denied it can keep reading it, to learn the outcome',
	access: ['session'],
	params: codeParams,
	answers: { 200: signInCode },
})

export const approveSignInCode = route({
	method: 'POST',
	path: '/signin-codes/:code/approve',
	summary: 'Let the device that shows this code sign in as you',
	access: ['session'],
	params: codeParams,
	answers: { 200: signInCode },
})

export const denySignInCode = route({
	method: 'POST',
	path: '/signin-codes/:code/deny',
	summary: 'Refuse a pending code',
	access: ['session'],
	params: codeParams,
	answers: { 200: signInCode },
})

export const withdrawApproval = route({
	method: 'POST',
	path: '/signin-codes/:code/withdraw',
	summary:
		'Take back your approval, if the game has not claimed it. The code is then `expired`, or else `consumed`',
	access: ['session'],
	params: codeParams,
	answers: { 200: signInCode },
})

export const claimSignInCode = route({
	method: 'POST',
	path: '/signin-codes/:code/claim',
	summary: 'Poll your own code: 202 while it is pending, then the play token, once',
	access: ['device'],
	params: codeParams,
	answers: {
		200: z.object({ token: z.string(), player: playerCard }),
		202: z.object({ status: z.literal('pending') }),
	},
})

export const sendHeartbeat = route({
	method: 'POST',
	path: '/game/heartbeat',
	summary:
		'Send every 30 seconds, and when a song starts. The device token serves between players',
	access: ['play', 'device'],
	body: z.object({ chartId: id.nullish() }).nullish(),
	answers: { 204: nothing },
})

export const signOutOfGame = route({
	method: 'POST',
	path: '/game/sign-out',
	summary: 'End this play token',
	access: ['play'],
	answers: { 204: nothing },
})

export const listGameSessions = route({
	method: 'GET',
	path: '/me/games',
	summary: 'The games that you are signed in to, newest first',
	access: ['session'],
	answers: { 200: z.object({ rows: z.array(gameSession) }) },
})

export const endGameSession = route({
	method: 'DELETE',
	path: '/me/games/:id',
	summary: 'Sign out of a game from the phone. It can still deliver the plays made until now',
	access: ['session'],
	params: idParams,
	answers: { 204: nothing },
})

export const revokeGameSession = route({
	method: 'POST',
	path: '/me/games/:id/revoke',
	summary: `"This wasn't me": sign out, and take no late play either. It works after a sign-out too`,
	access: ['session'],
	params: idParams,
	answers: { 204: nothing },
})
