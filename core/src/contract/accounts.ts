import { z } from 'zod'
import { ALERT_SWITCHES } from './alerts'
import {
	country,
	displayName,
	email,
	id,
	instant,
	newEmail,
	nothing,
	region,
	regionInCountry,
	ROLES,
	visibility,
} from './fields'
import { playerCard } from './player'
import { route } from './route'

export const password = z.string().min(8, 'password_length').max(200, 'password_length')
export const passwordAttempt = z.string().min(1, 'required').max(200, 'password_length')

/** Also how long a session that began with a code needs no other proof. */
export const ONE_TIME_CODE_LIFETIME_MS = 10 * 60_000

/** 8 digits, or 16 for an address that is being flooded with requests. */
export const oneTimeCode = z
	.string()
	.overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
	.regex(/^(\d{8}){1,2}$/, 'one_time_code_format')

const requestId = id.optional().meta({
	description:
		'Random, and the same on each retry. A retry within an hour then gets the session whose answer was lost',
})

export const me = playerCard.extend({
	email: z.string(),
	role: z.enum(ROLES),
	hasPassword: z.boolean(),
	/** A moderator has replaced the name, and the player has not chosen another yet. */
	nameHidden: z.boolean(),
	country: z.string(),
	region: z.string(),
	/** When the player may next change country or region; null if they may now. */
	nextMoveAt: instant.nullable(),
	level: z.int(),
	xp: z.int(),
	profileVisibility: visibility,
	onlineVisibility: visibility,
	/** Hides online status while keeping `onlineVisibility` for later. */
	appearOffline: z.boolean(),
	/** Whether friends see the arcade's name; null until the player has been asked. */
	shareArcade: z.boolean().nullable(),
	/** Puts a profile that is not public on its country's and region's lists. A public one always is. */
	listedLocally: z.boolean(),
	alerts: z.record(z.enum(ALERT_SWITCHES), z.boolean()),
})
export type Me = z.input<typeof me>

const signedIn = z.object({
	token: z.string(),
	user: me,
	/** True when this sign-in confirmed the address and so cleared the account's password. */
	passwordCleared: z.boolean().optional(),
})
export type SignedIn = z.input<typeof signedIn>

export const register = route({
	method: 'POST',
	path: '/auth/register',
	summary: 'Create an account with a password or a one-time code',
	access: 'none',
	body: z
		.object({
			email: newEmail,
			password: password.optional(),
			code: oneTimeCode.optional(),
			displayName,
			country,
			region: region.default(''),
			requestId,
		})
		.check(regionInCountry)
		.refine((body) => (body.password === undefined) !== (body.code === undefined), {
			path: ['password'],
			error: 'password_or_code',
		}),
	answers: { 201: signedIn },
})

export const logIn = route({
	method: 'POST',
	path: '/auth/login',
	summary: 'Sign in with a password',
	access: 'none',
	body: z.object({ email, password: passwordAttempt }),
	answers: { 200: signedIn },
})

export const oneTimeSignIn = route({
	method: 'POST',
	path: '/auth/otp',
	summary:
		'Without a code, e-mail one (202). With it, sign in; 404 keeps it good for registering',
	access: 'none',
	body: z.object({
		email,
		code: oneTimeCode.optional(),
		askFirst: z.boolean().optional().meta({
			description:
				'Answer 409 `would_clear_password`, keeping the code good, where signing in would clear the password',
		}),
		requestId,
	}),
	answers: { 200: signedIn, 202: z.object({ sent: z.literal(true) }) },
})

export const resetPassword = route({
	method: 'POST',
	path: '/auth/reset',
	summary: 'Set a new password with a one-time code, end every session and game, and sign in',
	access: 'none',
	body: z.object({ email, code: oneTimeCode, password, requestId }),
	answers: { 200: signedIn },
})

export const logOut = route({
	method: 'POST',
	path: '/auth/logout',
	summary: 'End this session and close its sockets',
	access: ['session'],
	answers: { 204: nothing },
})

export const getMe = route({
	method: 'GET',
	path: '/me',
	summary: 'Your account and settings',
	access: ['session'],
	answers: { 200: me },
})

export const updateMe = route({
	method: 'PATCH',
	path: '/me',
	summary: 'Change your name, place, privacy or alerts. A move is allowed once in 30 days',
	access: ['session'],
	body: z
		.object({
			displayName,
			country,
			region,
			profileVisibility: visibility,
			onlineVisibility: visibility,
			appearOffline: z.boolean(),
			shareArcade: z.boolean(),
			listedLocally: z.boolean(),
			alerts: z.partialRecord(z.enum(ALERT_SWITCHES), z.boolean()),
		})
		.partial(),
	answers: { 200: me },
})

export const setPassword = route({
	method: 'PUT',
	path: '/me/password',
	summary:
		'Set the password and end your other sessions and your games. Needs the old password or a one-time code, ' +
		'unless this session began with a code in the last 10 minutes',
	access: ['session'],
	body: z.object({
		password,
		oldPassword: passwordAttempt.optional(),
		code: oneTimeCode.optional(),
	}),
	answers: { 204: nothing },
})

export const setEmail = route({
	method: 'PUT',
	path: '/me/email',
	summary:
		'Change your address. Needs the same proof as a new password, and where the server sends ' +
		'mail, `newEmailCode`: a one-time code that was sent to the new address',
	access: ['session'],
	body: z.object({
		newEmail,
		newEmailCode: oneTimeCode.optional(),
		oldPassword: passwordAttempt.optional(),
		code: oneTimeCode.optional(),
	}),
	answers: { 200: me },
})

export const deleteMe = route({
	method: 'DELETE',
	path: '/me',
	summary: 'Delete your account. Your plays stay, as "Deleted player"',
	access: ['session'],
	answers: { 204: nothing },
})

/** Whose account it is, so that the operator notices a wrong address. */
const namedAccount = z.object({
	id,
	email: z.string(),
	displayName: z.string(),
	emailConfirmed: z.boolean(),
})

export const issueOneTimeCode = route({
	method: 'POST',
	path: '/operator/one-time-codes',
	summary: 'Make a one-time code for an account, to pass on yourself',
	access: ['operator'],
	body: z.object({ email }),
	answers: { 201: namedAccount.extend({ code: z.string(), expiresAt: instant }) },
})

export const grantModerator = route({
	method: 'POST',
	path: '/operator/moderators',
	summary: 'Give an account the moderator role',
	access: ['operator'],
	body: z.object({ email }),
	answers: { 200: namedAccount },
})

export const revokeModerator = route({
	...grantModerator,
	path: '/operator/moderators/revoke',
	summary: 'Take the moderator role from an account',
})
