import { FIELD_PROBLEMS } from '@rhythm/core/contract/field-problems'
import { requireFreeEmail } from '#features/accounts/free-email'
import { mailAddressChanged } from '#features/accounts/mail'
import {
	type CodeGuess,
	dropCodesOf,
	isRightCode,
	spendCode,
	wrongCode,
} from '#features/accounts/one-time-codes'
import type { Session } from '#features/accounts/sessions'
import { emailTaken, loadUser, updateUser } from '#features/accounts/users'
import { brokenConstraint } from '#platform/database/errors'
import type { Platform } from '#platform/platform'
import { invalidInput, unauthorized } from '#platform/refusal'
import { type OwnerProof, proveOwner } from './prove-owner'

type EmailChange = OwnerProof & { newEmail: string; newEmailCode?: string }

/** Gives the code that proves the new address, or nothing on a server that cannot send one. */
async function checkNewAddress(
	platform: Platform,
	{ newEmail: email, newEmailCode: code, network }: EmailChange,
): Promise<CodeGuess | undefined> {
	if (!platform.sendMail) {
		await requireFreeEmail(platform, { email, network }, 'newEmail')
		return undefined
	}
	if (!code) throw invalidInput('newEmailCode', FIELD_PROBLEMS.required)
	const guess = { email, code, network }
	if (!(await isRightCode(platform, guess))) throw wrongCode(403, 'newEmailCode')
	return guess
}

export async function changeEmail(
	platform: Platform,
	session: Session,
	change: EmailChange,
): Promise<void> {
	const { id, email: formerEmail, emailConfirmed } = await loadUser(platform.db, session.playerId)
	if (!formerEmail) throw unauthorized()
	// The retry after a lost answer ends here, though its codes are spent.
	if (formerEmail === change.newEmail) return
	const spendProof = await proveOwner(platform, session, change)
	const guess = await checkNewAddress(platform, change)

	await platform.transact(async (tx) => {
		await spendProof(tx)
		if (guess && !(await spendCode(tx, guess))) throw wrongCode(403, 'newEmailCode')
		await dropCodesOf(tx, formerEmail)
		const address = { email: change.newEmail, emailConfirmed: guess !== undefined }
		await updateUser(tx, id, address).catch((error: unknown) => {
			throw brokenConstraint(error) === 'users_email_unique' ? emailTaken('newEmail') : error
		})
	})
	// An unconfirmed address gets no mail, since it may be mistyped and belong to someone else.
	if (emailConfirmed) await mailAddressChanged(platform, formerEmail)
}
