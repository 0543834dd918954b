import { z } from 'zod'
import { titledChart } from './chart'
import {
	grade,
	id,
	idParams,
	instant,
	locationType,
	nothing,
	pageOf,
	pageQuery,
	playerIdParams,
	score,
	text,
} from './fields'
import { playerCard } from './player'
import { route } from './route'

export const TARGET_TYPES = ['user', 'message', 'pack', 'play'] as const
export type TargetType = (typeof TARGET_TYPES)[number]
export const REASONS = ['spam', 'abuse', 'cheating_score', 'inappropriate_pack', 'other'] as const
export type Reason = (typeof REASONS)[number]
export const RESOLUTIONS = ['hide', 'dismiss', 'suspend'] as const
export type Resolution = (typeof RESOLUTIONS)[number]
export const MODERATOR_ACTIONS = [...RESOLUTIONS, 'lift', 'publish', 'reject', 'correct'] as const
export const MAX_NOTE_LENGTH = 500

const targetType = z.enum(TARGET_TYPES)
const target = z.object({ targetType, targetId: id })
export type ReportTarget = z.input<typeof target>

export const complaint = z.object({
	reason: z.enum(REASONS),
	note: text(MAX_NOTE_LENGTH).nullish(),
})

export const createReport = route({
	method: 'POST',
	path: '/reports',
	summary:
		'Report something that you can see. 409 while your earlier report on it is open, unless it has the same `id`',
	access: ['session'],
	body: target.extend({ ...complaint.shape, id: id.optional() }),
	answers: { 201: z.object({ id }) },
})

export const reportedContent = z.discriminatedUnion('type', [
	z.object({
		type: z.literal('user'),
		displayName: z.string(),
		avatarUrl: z.string().nullable(),
	}),
	z.object({ type: z.literal('message'), text: z.string(), sentAt: instant }),
	z.object({
		type: z.literal('pack'),
		title: z.string(),
		description: z.string(),
		coverUrl: z.string().nullable(),
		official: z.boolean(),
		/** The names of the unfinished tournaments that use one of its charts. */
		tournaments: z.array(z.string()),
	}),
	z.object({
		type: z.literal('play'),
		score,
		grade,
		locationType,
		/** Null once its pack is hidden. */
		chart: titledChart.nullable(),
	}),
])
export type ReportedContent = z.input<typeof reportedContent>

const openReport = target.extend({
	id,
	reason: z.enum(REASONS),
	note: z.string().nullable(),
	createdAt: instant,
	/** Null once their account is deleted, and on the server's own report. */
	reporter: playerCard.nullable(),
	/** On the server's own report: so many plays ended within `seconds`. `note` says so in English. */
	fastPlays: z.object({ plays: z.int(), seconds: z.number(), songSeconds: z.int() }).nullable(),
	/** Whose content it is. Null for an official pack or a deleted account. */
	author: playerCard.nullable(),
	/** As it was when it was reported. Null when it no longer exists. */
	content: reportedContent.nullable(),
	/** Whether its author has changed it since. */
	editedSince: z.boolean(),
	/** Open reports on the same target, with this one. Resolving one resolves them all. */
	openCount: z.int(),
})
export type OpenReport = z.input<typeof openReport>

export const listReports = route({
	method: 'GET',
	path: '/reports',
	summary: 'The open reports, oldest first, each with the reported content',
	access: ['moderator'],
	query: pageQuery,
	answers: { 200: pageOf(openReport) },
})

export const getReportedPicture = route({
	method: 'GET',
	path: '/reports/:id/picture',
	summary: 'The avatar or cover as it was when it was reported, while the report is open',
	access: ['moderator'],
	params: idParams,
	answers: { 200: z.file().mime('image/jpeg') },
})

export const resolveReport = route({
	method: 'POST',
	path: '/reports/:id/resolve',
	summary: 'Resolve every open report on this target. `suspend` also hides. 409 if resolved',
	access: ['moderator'],
	params: idParams,
	body: z.object({ action: z.enum(RESOLUTIONS) }),
	answers: { 200: z.object({ resolved: z.int() }) },
})

const moderatorAction = z.object({
	id,
	action: z.enum(MODERATOR_ACTIONS),
	targetType,
	takenAt: instant,
	/** Null once their account is deleted. */
	moderator: playerCard.nullable(),
	/** Whose content or account it was. */
	player: playerCard.nullable(),
	/** Null once its author's account is deleted. */
	targetId: id.nullable(),
	/** That content as it is now. */
	content: reportedContent.nullable(),
})
export type ModeratorAction = z.input<typeof moderatorAction>

export const listModeratorActions = route({
	method: 'GET',
	path: '/moderator-actions',
	summary: 'What moderators have done, newest first',
	access: ['moderator'],
	query: pageQuery,
	answers: { 200: pageOf(moderatorAction) },
})

const suspension = moderatorAction.pick({ takenAt: true, moderator: true }).extend({
	player: playerCard,
	/** The name that the player is known by, where a moderator has replaced it. */
	hiddenName: z.string().nullable(),
})
export type Suspension = z.input<typeof suspension>

export const listSuspensions = route({
	method: 'GET',
	path: '/suspensions',
	summary: 'The suspended players, latest first',
	access: ['moderator'],
	query: pageQuery,
	answers: { 200: pageOf(suspension) },
})

export const endSuspension = route({
	method: 'DELETE',
	path: '/suspensions/:playerId',
	summary: 'Lift a suspension. Hidden content stays hidden',
	access: ['moderator'],
	params: playerIdParams,
	answers: { 204: nothing },
})
