import { lockPlayers } from '#features/accounts/lock'
import {
	type CodeGuess,
	isRightCode,
	spendCode,
	wrongCode,
} from '#features/accounts/one-time-codes'
import { hashPassword, isRightPassword, type PasswordGuess } from '#features/accounts/passwords'
import { findReceipt, type SignInRequest } from '#features/accounts/sign-in-receipts'
import { findUserByEmail, loadUser, updateUser, type User } from '#features/accounts/users'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { endAllAccess } from './end-all-access'
import { grantSession, grantSessionAgain, type SignedIn } from './grant-session'

type CodeRequest = CodeGuess & SignInRequest

function wrongCredentials(): Refusal {
	return new Refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong.')
}

/** Reads the account again under its lock: it may have changed while the proof was checked. */
async function lockAccount(tx: Tx, playerId: string): Promise<User> {
	await lockPlayers(tx, [playerId])
	const user = await loadUser(tx, playerId)
	if (user.status === 'suspended') {
		throw new Refusal(403, 'suspended', 'A moderator has suspended this account.')
	}
	if (user.status === 'deleted') throw wrongCredentials()
	return user
}

export async function signInWithPassword(
	platform: Platform,
	guess: PasswordGuess,
): Promise<SignedIn> {
	const found = await findUserByEmail(platform.db, guess.email)
	if (!(await isRightPassword(platform, guess, found?.passwordHash)) || !found)
		throw wrongCredentials()

	return platform.transact(async (tx) => {
		const user = await lockAccount(tx, found.id)
		if (user.passwordHash !== found.passwordHash) throw wrongCredentials()
		return grantSession(tx, user.id, guess, platform.clock.now())
	})
}

/** The id of the account that a right code opens. The code is not spent yet. */
async function accountOpenedBy(platform: Platform, guess: CodeGuess): Promise<string> {
	if (!(await isRightCode(platform, guess))) throw wrongCode(401)
	const found = await findUserByEmail(platform.db, guess.email)
	if (found) return found.id
	throw new Refusal(
		404,
		'no_account',
		'This address has no account yet. Create one with the same code.',
	)
}

export async function signInWithCode(
	platform: Platform,
	request: CodeRequest & { askFirst?: boolean },
): Promise<SignedIn> {
	const { db, clock, transact } = platform
	const now = clock.now()
	const receipt = await findReceipt(db, request, now)
	if (receipt) return transact((tx) => grantSessionAgain(tx, receipt, now))
	const playerId = await accountOpenedBy(platform, request)

	return transact(async (tx) => {
		const { emailConfirmed, passwordHash } = await lockAccount(tx, playerId)
		const spent = await spendCode(tx, request)
		if (!spent) throw wrongCode(401)
		// Someone else may have opened the account on this address, so every earlier way in ends.
		const confirms = spent.provesAddress && !emailConfirmed
		const passwordCleared = confirms && passwordHash !== null
		if (passwordCleared && request.askFirst) {
			throw new Refusal(
				409,
				'would_clear_password',
				'The first sign-in by code clears the password, and ends other sessions and games.',
			)
		}
		if (confirms) {
			await updateUser(tx, playerId, { emailConfirmed: true, passwordHash: null })
			await endAllAccess(tx, playerId)
		}
		return grantSession(tx, playerId, { ...request, passwordCleared }, now)
	})
}

export async function resetPassword(
	platform: Platform,
	{ password, ...request }: CodeRequest & { password: string },
): Promise<SignedIn> {
	const { db, clock, transact } = platform
	const now = clock.now()
	const receipt = await findReceipt(db, request, now)
	const playerId = receipt?.playerId ?? (await accountOpenedBy(platform, request))
	const passwordHash = await hashPassword(password)

	return transact(async (tx) => {
		const { emailConfirmed } = await lockAccount(tx, playerId)
		const spent = receipt ? { provesAddress: false } : await spendCode(tx, request)
		if (!spent) throw wrongCode(401)
		// A retry sets the password again, since the player may have typed another meanwhile.
		await updateUser(tx, playerId, {
			passwordHash,
			emailConfirmed: emailConfirmed || spent.provesAddress,
		})
		await endAllAccess(tx, playerId, receipt?.sessionId)
		return receipt
			? grantSessionAgain(tx, receipt, now)
			: grantSession(tx, playerId, request, now)
	})
}
