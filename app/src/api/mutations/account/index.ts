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
import { useIsMutating } from '@tanstack/react-query'
import { call } from '@/api/client'
import { keyOf, refresh, setAnswer, useRouteMutation, type RouteMutation } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { dismissPasswordOffer, usePasswordOffer } from '@/stores/password-offer'
import { endSession, startSession } from '@/stores/session'

type BodyOf<R extends typeof register | typeof logIn | typeof updateMe | typeof setPassword> =
	RouteInput<R>['body']

function keepMe(me: Me): void {
	setAnswer(getMe, {}, () => me)
}

function enter({ token, user, passwordCleared = false }: SignedIn): void {
	keepMe(user)
	usePasswordOffer.setState({ offered: passwordCleared })
	startSession({ token, playerId: user.id })
}

export async function createAccount(body: BodyOf<typeof register>): Promise<void> {
	enter(await call(register, { body }))
}

export async function signInWithPassword(body: BodyOf<typeof logIn>): Promise<void> {
	enter(await call(logIn, { body }))
}

export async function sendOneTimeCode(email: string): Promise<void> {
	await call(oneTimeSignIn, { body: { email } })
}

export async function signInWithCode(body: { email: string; code: string }): Promise<void> {
	const answer = await call(oneTimeSignIn, { body })
	if ('token' in answer) enter(answer)
}

export async function saveAccount(body: BodyOf<typeof updateMe>): Promise<void> {
	keepMe(await call(updateMe, { body }))
}

export async function savePassword(body: BodyOf<typeof setPassword>): Promise<void> {
	await call(setPassword, { body })
	dismissPasswordOffer()
	void refresh(getMe)
}

/** For a setting that saves on a tap. A form uses `saveAccount`. */
export function useUpdateMe(): RouteMutation<typeof updateMe> {
	return useRouteMutation(updateMe, { onSuccess: keepMe })
}

export function useDeleteAccount(): RouteMutation<typeof deleteMe> {
	return useRouteMutation(deleteMe, {
		mutationKey: keyOf(deleteMe),
		onSuccess: () => {
			endSession()
			showToast('success', i18n.t('settings.deletion.done'))
		},
	})
}

export function useIsDeletingAccount(): boolean {
	return useIsMutating({ mutationKey: keyOf(deleteMe) }) > 0
}
