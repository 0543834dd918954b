import { sweepDeletedSessions } from '#features/accounts/deleted-sessions'
import { sweepOneTimeCodes } from '#features/accounts/one-time-codes'
import { sweepSessions } from '#features/accounts/sessions'
import { sweepReceipts } from '#features/accounts/sign-in-receipts'
import { sweepAttempts } from '#platform/attempts'
import { MINUTE } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleAccountJobs(platform: Platform): void {
	const { db, clock, jobs } = platform

	jobs.every(10 * MINUTE, 'sweep one-time codes, attempts and sessions', async () => {
		await sweepOneTimeCodes(db, clock.now())
		await sweepAttempts(db, clock.now())
		await sweepSessions(db, clock.now())
		await sweepReceipts(db, clock.now())
		await sweepDeletedSessions(db, clock.now())
	})
}
