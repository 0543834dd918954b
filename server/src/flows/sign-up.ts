import type { register } from '@rhythm/core/contract/accounts'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { requireFreeEmail } from '#features/accounts/free-email'
import { requireFreeName } from '#features/accounts/names'
import { isRightCode, spendCode, wrongCode } from '#features/accounts/one-time-codes'
import { hashPassword, isRightPassword } from '#features/accounts/passwords'
import { createProfile } from '#features/accounts/profiles'
import { findReceipt } from '#features/accounts/sign-in-receipts'
import { createUser, emailTaken, loadUser } from '#features/accounts/users'
import type { Platform } from '#platform/platform'
import { grantSession, grantSessionAgain, type SignedIn } from './grant-session'

type SignUpRequest = ParsedInput<typeof register>['body'] & { network: string }

/** Undefined unless this very request has made its account already. */
async function repeatSignUp(
	platform: Platform,
	request: SignUpRequest,
): Promise<SignedIn | undefined> {
	const { db, clock, transact } = platform
	const receipt = await findReceipt(db, request, clock.now())
	if (!receipt) return undefined
	const { password } = request
	if (password) {
		const { passwordHash } = await loadUser(db, receipt.playerId)
		const isRight = await isRightPassword(platform, { ...request, password }, passwordHash)
		if (!isRight) throw emailTaken()
	}
	return transact((tx) => grantSessionAgain(tx, receipt, clock.now()))
}

export async function signUp(platform: Platform, request: SignUpRequest): Promise<SignedIn> {
	const repeated = await repeatSignUp(platform, request)
	if (repeated) return repeated

	const { email, password, code, network, displayName, country, region } = request
	const guess = code === undefined ? undefined : { email, code, network }
	if (guess && !(await isRightCode(platform, guess))) throw wrongCode(401)
	// The name comes first. Otherwise a taken name would test any address, and make no account.
	await requireFreeName(platform.db, displayName)
	if (!guess) await requireFreeEmail(platform, request)
	const passwordHash = password ? await hashPassword(password) : null
	const now = platform.clock.now()

	return platform.transact(async (tx) => {
		if (guess && !(await spendCode(tx, guess))) throw wrongCode(401)
		const { id } = await createUser(tx, {
			email,
			emailConfirmed: guess !== undefined,
			passwordHash,
			createdAt: now,
		})
		await createProfile(tx, { playerId: id, displayName, country, region })
		return grantSession(tx, id, request, now)
	})
}
