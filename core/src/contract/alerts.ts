import { z } from 'zod'
import { id, nothing } from './fields'
import { playerCard } from './player'
import { pass } from './rankings'
import { route } from './route'

/** The switches in Settings, by which a player mutes alerts. */
export const ALERT_SWITCHES = [
	'favourites',
	'friendRequests',
	'friendPassed',
	'scoreBeaten',
	'messages',
	'packs',
] as const
export type AlertSwitch = (typeof ALERT_SWITCHES)[number]

/** One thing that a player is told. `player` is who did it. */
const alert = z.discriminatedUnion('kind', [
	z.object({ kind: z.literal('online'), player: playerCard }),
	z.object({ kind: z.literal('playing'), player: playerCard }),
	z.object({ kind: z.literal('request'), player: playerCard }),
	pass.extend({ kind: z.literal('passed') }),
	z.object({ kind: z.literal('beaten'), player: playerCard, chartId: id, title: z.string() }),
	z.object({
		kind: z.literal('message'),
		player: playerCard,
		conversationId: id,
		excerpt: z.string(),
	}),
	z.object({
		kind: z.literal('packReviewed'),
		packId: id,
		title: z.string(),
		outcome: z.enum(['published', 'rejected']),
	}),
])
export type Alert = z.input<typeof alert>
export type AlertKind = Alert['kind']

export const SWITCH_OF: Record<AlertKind, AlertSwitch> = {
	online: 'favourites',
	playing: 'favourites',
	request: 'friendRequests',
	passed: 'friendPassed',
	beaten: 'scoreBeaten',
	message: 'messages',
	packReviewed: 'packs',
}

/** An alert with an `id` waits in `GET /me/alerts` until it is marked seen. */
const raisedAlert = z.object({ id: id.optional(), alert })
export type RaisedAlert = z.input<typeof raisedAlert>

export const alertFramesToApp = [
	/** Show these as one notification. The server has applied switches, privacy and rates. */
	z.object({ type: z.literal('alerts'), rows: z.array(raisedAlert) }),
] as const

export const listAlerts = route({
	method: 'GET',
	path: '/me/alerts',
	summary: 'Up to 100 alerts that wait for you and still hold, newest first',
	access: ['session'],
	answers: { 200: z.object({ rows: z.array(raisedAlert) }) },
})

export const markAlertsSeen = route({
	method: 'POST',
	path: '/me/alerts/seen',
	summary: 'Say that you have been shown these alerts',
	access: ['session'],
	body: z.object({ ids: z.array(id).max(1000) }),
	answers: { 204: nothing },
})
