import {
	deleteMe,
	getMe,
	logIn,
	oneTimeSignIn,
	register,
	resetPassword,
	setEmail,
	setPassword,
	updateMe,
	type Me,
	type SignedIn,
} from '@rhythm/core/contract/accounts'
import type { DefinitionOf, RouteWith } from '@rhythm/core/contract/route'
import type { z } from 'zod'
import { accountWasDeleted, call } from '@/api/client'
import { setAnswer } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { noteCodeSignIn } from '@/stores/code-sign-in'
import { dismissPasswordOffer, usePasswordOffer } from '@/stores/password-offer'
import { startSession } from '@/stores/session'
import { randomId } from '@/utils/random-id'

type BodyOf<R extends RouteWith<'body'>> = z.input<DefinitionOf<R>['body']>
type CodeSignIn = BodyOf<typeof oneTimeSignIn> & { code: string }

/** With the address and the proof, it tells the server a retry from a new request. */
const requestId = randomId()

export function keepMe(me: Me): void {
	setAnswer(getMe, {}, () => me)
}

function enter(
	{ token, user, passwordCleared = false }: SignedIn,
	{ code }: { email: string; code?: string },
): void {
	keepMe(user)
	if (code) noteCodeSignIn()
	usePasswordOffer.setState({ offered: passwordCleared })
	startSession({ token, playerId: user.id })
}

export const createAccount = defineWrite({
	label: () => i18n.t('auth.createAccount'),
	send: (body: BodyOf<typeof register>) => call(register, { body: { ...body, requestId } }),
	onDone: enter,
})

export const signIn = defineWrite({
	label: () => i18n.t('auth.signIn'),
	send: async (body: BodyOf<typeof logIn> | CodeSignIn) =>
		'code' in body
			? await call(oneTimeSignIn, { body: { ...body, requestId } })
			: await call(logIn, { body }),
	onDone(answer, body) {
		if ('token' in answer) enter(answer, body)
	},
})

export const replacePassword = defineWrite({
	label: () => i18n.t('auth.saveAndSignIn'),
	send: (body: BodyOf<typeof resetPassword>) =>
		call(resetPassword, { body: { ...body, requestId } }),
	onDone(answer, body) {
		enter(answer, body)
		showToast('success', i18n.t('settings.passwordSaved'))
	},
})

export const sendOneTimeCode = defineWrite({
	label: () => i18n.t('auth.sendCode'),
	send: (email: string) => call(oneTimeSignIn, { body: { email } }),
	onDone: (_, email) => showToast('success', i18n.t('auth.codeSent', { email })),
})

/** For a form. A setting that saves on a tap uses `useSetting`. */
export const saveAccount = defineWrite({
	label: () => i18n.t('common.save'),
	send: (body: BodyOf<typeof updateMe>) => call(updateMe, { body }),
	refreshes: [getMe],
	onDone: keepMe,
})

export const savePassword = defineWrite({
	label: () => i18n.t('settings.newPassword'),
	send: (body: BodyOf<typeof setPassword>) => call(setPassword, { body }),
	refreshes: [getMe],
	onDone() {
		dismissPasswordOffer()
		showToast('success', i18n.t('settings.passwordSaved'))
	},
})

export const saveEmail = defineWrite({
	label: () => i18n.t('settings.changeEmail'),
	send: (body: BodyOf<typeof setEmail>) => call(setEmail, { body }),
	refreshes: [getMe],
	onDone(me) {
		keepMe(me)
		showToast('success', i18n.t('settings.emailSaved', { email: me.email }))
	},
})

export const deleteAccount = defineWrite({
	label: () => i18n.t('settings.deletion.submit'),
	send: () => call(deleteMe),
	onDone: accountWasDeleted,
})
