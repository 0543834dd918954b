import * as api from '@rhythm/core/contract/accounts'
import { mailOneTimeCode } from '#features/accounts/mail'
import { loadMe } from '#features/accounts/me'
import { endSession } from '#features/accounts/sessions'
import { changeEmail } from '#flows/change-email'
import { changePassword } from '#flows/change-password'
import { deleteAccount } from '#flows/delete-account'
import { editProfile } from '#flows/edit-profile'
import { issueCode } from '#flows/issue-code'
import { setRole } from '#flows/set-role'
import { resetPassword, signInWithCode, signInWithPassword } from '#flows/sign-in'
import { signUp } from '#flows/sign-up'
import type { Edge } from './edge/edge'
import { networkOf } from './edge/http'

/** An arcade or a school is one address, and each of its players may need several calls. */
const OPEN_ROUTE_LIMIT = { perMinute: 300 }

export function accountRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact } = platform

	edge.handle(
		api.register,
		({ body, request }) => signUp(platform, { ...body, network: networkOf(request) }),
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(
		api.logIn,
		({ body, request }) =>
			signInWithPassword(platform, { ...body, network: networkOf(request) }),
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(
		api.oneTimeSignIn,
		async ({ body: { code, ...body }, request, reply }) => {
			const network = networkOf(request)
			if (code) return signInWithCode(platform, { ...body, code, network })
			await mailOneTimeCode(platform, body.email, network)
			reply.code(202)
			return { sent: true as const }
		},
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(
		api.resetPassword,
		({ body, request }) => resetPassword(platform, { ...body, network: networkOf(request) }),
		OPEN_ROUTE_LIMIT,
	)

	edge.handle(api.logOut, ({ caller }) => transact((tx) => endSession(tx, caller)))

	edge.handle(api.getMe, ({ caller }) => loadMe(db, caller.playerId, clock.now()))

	edge.handle(api.updateMe, ({ caller, body }) => editProfile(platform, caller.playerId, body))

	edge.handle(api.deleteMe, ({ caller }) => deleteAccount(platform, caller.playerId))

	edge.handle(api.setPassword, ({ caller, body, request }) =>
		changePassword(platform, caller, { ...body, network: networkOf(request) }),
	)

	edge.handle(api.setEmail, async ({ caller, body, request }) => {
		await changeEmail(platform, caller, { ...body, network: networkOf(request) })
		return loadMe(db, caller.playerId, clock.now())
	})

	edge.handle(api.issueOneTimeCode, ({ body }) => issueCode(platform, body.email))

	edge.handle(api.grantModerator, ({ body }) => setRole(platform, body.email, 'moderator'))
	edge.handle(api.revokeModerator, ({ body }) => setRole(platform, body.email, 'player'))
}
