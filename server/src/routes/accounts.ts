import * as api from '@rhythm/core/contract/accounts'
import { loadMe } from '#features/accounts/me'
import { sendOneTimeCode } from '#features/accounts/one-time-codes'
import { endSession } from '#features/accounts/sessions'
import { changePassword } from '#flows/change-password'
import { deleteAccount } from '#flows/delete-account'
import { editProfile } from '#flows/edit-profile'
import { setRole } from '#flows/set-role'
import { signInWithCode, signInWithPassword } from '#flows/sign-in'
import { signUp } from '#flows/sign-up'
import type { Edge } from './edge/edge'

/** A whole arcade may share one address. */
const OPEN_ROUTE_LIMIT = { perMinute: 60 }

export function accountRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact } = platform

	edge.handle(api.register, ({ body }) => signUp(platform, body), OPEN_ROUTE_LIMIT)

	edge.handle(
		api.logIn,
		({ body, request }) => signInWithPassword(platform, { ...body, address: request.ip }),
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(
		api.oneTimeSignIn,
		async ({ body: { email, code }, reply }) => {
			if (code) return signInWithCode(platform, { email, code })
			await sendOneTimeCode(platform, email)
			reply.code(202)
			return { sent: true as const }
		},
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(api.logOut, ({ caller }) => transact((tx) => endSession(tx, caller)))

	edge.handle(api.getMe, ({ caller }) => loadMe(db, caller.playerId, clock.now()))

	edge.handle(api.updateMe, ({ caller, body }) => editProfile(platform, caller.playerId, body))

	edge.handle(api.deleteMe, ({ caller }) => deleteAccount(platform, caller.playerId))

	edge.handle(api.setPassword, ({ caller, body, request }) =>
		changePassword(platform, caller, body, request.ip),
	)

	edge.handle(api.grantModerator, ({ body }) => setRole(platform, body.email, 'moderator'))
	edge.handle(api.revokeModerator, ({ body }) => setRole(platform, body.email, 'player'))
}
