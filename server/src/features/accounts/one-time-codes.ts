import { randomInt } from 'node:crypto'
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm'
import { type AttemptLimit, spendAttempt } from '#platform/attempts'
import { after, HOUR, MINUTE } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { digest } from '#platform/tokens'
import { oneTimeCodes } from '#schema/accounts'

export const CODE_LIFETIME = 10 * MINUTE
const MAX_WRONG_TRIES = 5

// Each new code brings new tries, so this bounds guessing as well as mail.
const CODE_REQUESTS: AttemptLimit = {
	name: 'one-time code',
	max: 10,
	window: HOUR,
	message: 'Too many codes were sent to this address. Try again in an hour.',
}

export interface CodeGuess {
	email: string
	code: string
}

export function wrongCode(status: 401 | 403): Refusal {
	return new Refusal(status, 'wrong_code', 'That code is wrong or has expired.', 'code')
}

function hashesOf({ email, code }: CodeGuess): { emailHash: string; codeHash: string } {
	return { emailHash: digest(email), codeHash: digest(`${email} ${code}`) }
}

/** Mails any address, with or without an account, so the answer says nothing about which. */
export async function sendOneTimeCode(platform: Platform, email: string): Promise<void> {
	const { sendMail, db, clock, log } = platform
	if (!sendMail) {
		throw new Refusal(403, 'codes_unavailable', 'This server cannot send mail. Use a password.')
	}
	await spendAttempt(platform, CODE_REQUESTS, email)
	const code = String(randomInt(100_000_000)).padStart(8, '0')
	const row = {
		...hashesOf({ email, code }),
		wrongTries: 0,
		expiresAt: after(clock.now(), CODE_LIFETIME),
	}
	await db
		.insert(oneTimeCodes)
		.values(row)
		.onConflictDoUpdate({ target: oneTimeCodes.emailHash, set: row })
	await sendMail({
		to: email,
		subject: 'Your Rhythm Companion code',
		text: `Your code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this message.\n`,
	}).catch(({ code: reason }: NodeJS.ErrnoException) => {
		// A mail server's message may quote the address.
		log.error({ reason }, 'mail was not sent')
		throw new Refusal(
			503,
			'mail_failed',
			'The e-mail could not be sent. Check the address, or try later.',
		)
	})
}

/** Runs outside the caller's transaction, so that a wrong try is counted when that rolls back. */
export async function isRightCode(db: Db, guess: CodeGuess, now: Date): Promise<boolean> {
	const { emailHash, codeHash } = hashesOf(guess)
	const [stored] = await db
		.update(oneTimeCodes)
		.set({ wrongTries: sql`wrong_tries + (code_hash <> ${codeHash})::int` })
		.where(
			and(
				eq(oneTimeCodes.emailHash, emailHash),
				lt(oneTimeCodes.wrongTries, MAX_WRONG_TRIES),
				gt(oneTimeCodes.expiresAt, now),
			),
		)
		.returning()
	return stored?.codeHash === codeHash
}

/** False if another request used the code first. */
export async function spendCode(tx: Tx, guess: CodeGuess): Promise<boolean> {
	const { emailHash, codeHash } = hashesOf(guess)
	const spent = await tx
		.delete(oneTimeCodes)
		.where(and(eq(oneTimeCodes.emailHash, emailHash), eq(oneTimeCodes.codeHash, codeHash)))
		.returning()
	return spent.length > 0
}

export async function sweepOneTimeCodes(db: Db, now: Date): Promise<void> {
	await sweepRows(db, oneTimeCodes, lte(oneTimeCodes.expiresAt, now))
}
