import type { logIn } from '@rhythm/core/contract/accounts'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { lockPlayers } from '#features/accounts/lock'
import { loadMe } from '#features/accounts/me'
import {
	type CodeGuess,
	isRightCode,
	spendCode,
	wrongCode,
} from '#features/accounts/one-time-codes'
import { isRightPassword, type PasswordGuess } from '#features/accounts/passwords'
import { openSession } from '#features/accounts/sessions'
import { findUserByEmail, loadUser, updateUser, type User } from '#features/accounts/users'
import type { Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { endAllAccess } from './end-all-access'

type SignedIn = ServedAnswer<typeof logIn>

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
	const now = platform.clock.now()

	return platform.transact(async (tx) => {
		const user = await lockAccount(tx, found.id)
		if (user.passwordHash !== found.passwordHash) throw wrongCredentials()
		return {
			token: await openSession(tx, user.id, now, { openedByCode: false }),
			user: await loadMe(tx, user.id, now),
		}
	})
}

export async function signInWithCode(
	{ db, clock, transact }: Platform,
	guess: CodeGuess,
): Promise<SignedIn> {
	const now = clock.now()
	if (!(await isRightCode(db, guess, now))) throw wrongCode(401)
	const found = await findUserByEmail(db, guess.email)
	if (!found) {
		throw new Refusal(
			404,
			'no_account',
			'This address has no account yet. Create one with the same code.',
		)
	}

	return transact(async (tx) => {
		const { id, emailConfirmed } = await lockAccount(tx, found.id)
		if (!(await spendCode(tx, guess))) throw wrongCode(401)
		// Someone else may have opened the account on this address, so every earlier way in ends.
		if (!emailConfirmed) {
			await updateUser(tx, id, { emailConfirmed: true, passwordHash: null })
			await endAllAccess(tx, id)
		}
		return {
			token: await openSession(tx, id, now, { openedByCode: true }),
			user: await loadMe(tx, id, now),
			passwordCleared: !emailConfirmed,
		}
	})
}
