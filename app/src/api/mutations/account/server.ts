import { getServerInfo, serverInfo } from '@rhythm/core/contract/server-info'
import { call } from '@/api/client'
import { ApiError } from '@/api/errors'
import { setAnswer } from '@/api/route-hooks'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { setServer, useSessionStore } from '@/stores/session'
import { signOut } from './sign-out'

async function moveTo(address: string): Promise<void> {
	const info = await call(getServerInfo, {}, { baseURL: address }).catch(() => undefined)
	if (!serverInfo.safeParse(info).success) {
		throw new ApiError(404, { code: 'no_such_server', message: address, field: 'address' })
	}
	if (address === useSessionStore.getState().server) return
	signOut()
	setServer(address)
	setAnswer(getServerInfo, {}, () => info)
}

/** Moves to another server once it has answered as one of ours, signing out of this one first. */
export const changeServer = defineWrite({ label: () => i18n.t('auth.connect'), send: moveTo })
