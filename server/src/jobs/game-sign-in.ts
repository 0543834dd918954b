import { sweepCodes } from '#features/game-sign-in/codes'
import { sweepHomeDevices } from '#features/game-sign-in/devices'
import {
	endIdleGameSessions,
	sweepEndedGameSessions,
} from '#features/game-sign-in/end-game-sessions'
import { HOUR, MINUTE, SECOND } from '#platform/clock'
import type { Platform } from '#platform/platform'

export function scheduleGameSignInJobs(platform: Platform): void {
	const { db, clock, transact, jobs } = platform

	jobs.every(15 * SECOND, 'end idle game sign-ins', () =>
		transact((tx) => endIdleGameSessions(tx, clock.now())),
	)
	jobs.every(10 * MINUTE, 'sweep game codes', () => sweepCodes(db, clock.now()))
	jobs.every(HOUR, 'sweep ended game sign-ins', () => sweepEndedGameSessions(db, clock.now()))
	jobs.every(HOUR, 'sweep unused home devices', () => sweepHomeDevices(db, clock.now()))
}
