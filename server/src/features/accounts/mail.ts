import { ONE_TIME_CODE_LIFETIME_MS } from '@rhythm/core/contract/accounts'
import { type AttemptLimit, spendAttemptsOrReserve } from '#platform/attempts'
import { after, DAY, HOUR } from '#platform/clock'
import type { Mail } from '#platform/mail'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { hasLongCodeUntil, randomCode, storeCode } from './one-time-codes'

const TOO_MANY_CODES = 'Too many codes were asked for.'

const CODES_FOR_ADDRESS_FROM_NETWORK: AttemptLimit = {
	name: 'one-time code from network',
	max: 10,
	window: HOUR,
	message: TOO_MANY_CODES,
}
// Each short code brings new tries, so this bounds guessing. It refuses nobody: long codes follow.
const SHORT_CODES_FOR_ADDRESS: AttemptLimit = {
	name: 'short one-time code',
	max: 100,
	window: DAY,
	message: TOO_MANY_CODES,
}
const CODES_FROM_NETWORK: AttemptLimit = {
	name: 'mail from network',
	max: 1000,
	window: HOUR,
	message: TOO_MANY_CODES,
	isFloodLimit: true,
}

async function deliver({ sendMail, log }: Platform, mail: Mail): Promise<boolean> {
	try {
		await sendMail?.(mail)
		return true
	} catch (error) {
		// A mail server's message may quote the address.
		log.error({ reason: (error as NodeJS.ErrnoException).code }, 'mail was not sent')
		return false
	}
}

/** Mails any address, with or without an account, so the answer says nothing about which. */
export async function mailOneTimeCode(
	platform: Platform,
	email: string,
	network: string,
): Promise<void> {
	if (!platform.sendMail) {
		throw new Refusal(403, 'codes_unavailable', 'This server cannot send mail. Use a password.')
	}
	const fromNetwork = [
		{ limit: CODES_FOR_ADDRESS_FROM_NETWORK, subject: `${network} ${email}` },
		{ limit: CODES_FROM_NETWORK, subject: network },
	]
	const { refund, usedReserve: flooded } = await spendAttemptsOrReserve(platform, {
		usual: [...fromNetwork, { limit: SHORT_CODES_FOR_ADDRESS, subject: email }],
		reserve: fromNetwork,
	})
	// The newest mail in a flooded inbox serves whoever asks, while it has half its time left.
	const halfLife = after(platform.clock.now(), ONE_TIME_CODE_LIFETIME_MS / 2)
	if (flooded && (await hasLongCodeUntil(platform.db, email, halfLife))) return

	const kind = flooded ? 'long' : 'mailed'
	const code = randomCode(kind)
	const sent = await deliver(platform, {
		to: email,
		subject: 'Your Rhythm Companion code',
		text: `Your code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this message.\n`,
	})
	if (!sent) {
		await refund()
		throw new Refusal(
			503,
			'mail_failed',
			'The e-mail could not be sent. Check the address, or try later.',
		)
	}
	await storeCode(platform, { email, code, kind, network: flooded ? undefined : network })
}

/** So that the owner hears of it if someone else made the change. A failure is only logged. */
export async function mailAddressChanged(platform: Platform, formerEmail: string): Promise<void> {
	const contact = platform.settings.CONTACT ?? 'whoever runs the server'
	await deliver(platform, {
		to: formerEmail,
		subject: 'Your Rhythm Companion address has changed',
		text: `Your account now uses another e-mail address.\n\nIf you did not change it, contact ${contact}.\n`,
	})
}
