import {
	deleteMe,
	getMe,
	logIn,
	oneTimeSignIn,
	register,
	setPassword,
	updateMe,
	type Me,
	type SignedIn,
} from '@rhythm/core/contract/accounts'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { setAnswer } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { dismissPasswordOffer, usePasswordOffer } from '@/stores/password-offer'
import { endSession, startSession } from '@/stores/session'

type BodyOf<R extends typeof register | typeof logIn | typeof updateMe | typeof setPassword> =
	RouteInput<R>['body']

export function keepMe(me: Me): void {
	setAnswer(getMe, {}, () => me)
}

function enter({ token, user, passwordCleared = false }: SignedIn): void {
	keepMe(user)
	usePasswordOffer.setState({ offered: passwordCleared })
	startSession({ token, playerId: user.id })
}

export const createAccount = defineWrite({
	label: () => i18n.t('auth.createAccount'),
	send: (body: BodyOf<typeof register>) => call(register, { body }),
	onDone: enter,
})

export const signIn = defineWrite({
	label: () => i18n.t('auth.signIn'),
	send: async (body: BodyOf<typeof logIn> | { email: string; code: string }) =>
		'code' in body ? await call(oneTimeSignIn, { body }) : await call(logIn, { body }),
	onDone(answer) {
		if ('token' in answer) enter(answer)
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

export const deleteAccount = defineWrite({
	label: () => i18n.t('settings.deletion.submit'),
	send: () => call(deleteMe),
	onDone() {
		endSession()
		showToast('success', i18n.t('settings.deletion.done'))
	},
})
