import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { lockCaller, lockPlayers } from '#features/accounts/lock'
import { loadProfile } from '#features/accounts/profiles'
import type { Session } from '#features/accounts/sessions'
import {
	advanceCode,
	CODE_ATTEMPTS,
	deadCode,
	expireApproval,
	loadCode,
} from '#features/game-sign-in/codes'
import type { Device } from '#features/game-sign-in/devices'
import { markGamesHeard } from '#features/game-sign-in/game-activity'
import { type GameSession, startGameSession } from '#features/game-sign-in/game-sessions'
import { markSeen } from '#features/presence/seen'
import { spendAttempt } from '#platform/attempts'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'
import { toCard } from '#queries/cards'
import { loadTitledCharts } from '#queries/charts'
import { lockSession } from './lock-session'

export async function lookUpCode(
	platform: Platform,
	playerId: string,
	code: string,
): Promise<SignInCode> {
	await spendAttempt(platform, CODE_ATTEMPTS, playerId, code)
	const { shown, deciderId } = await loadCode(platform.db, code, platform.clock.now())
	if (shown.status !== 'pending' && deciderId !== playerId) throw deadCode()
	return shown
}

export async function decideCode(
	platform: Platform,
	session: Session,
	code: string,
	status: 'approved' | 'denied',
): Promise<SignInCode> {
	const shown = await lookUpCode(platform, session.playerId, code)
	await platform.transact(async (tx) => {
		await lockSession(tx, session)
		await advanceCode(
			tx,
			code,
			{ from: 'pending', to: status, deciderId: session.playerId },
			platform.clock.now(),
		)
	})
	return { ...shown, status }
}

/** A game that wakes up later must not sign in a player who was told that it did not respond. */
export async function withdrawApproval(
	platform: Platform,
	playerId: string,
	code: string,
): Promise<SignInCode> {
	const { status } = await lookUpCode(platform, playerId, code)
	if (status === 'pending') throw deadCode()
	await expireApproval(platform.db, code)
	return (await loadCode(platform.db, code, platform.clock.now())).shown
}

export async function claimCode(
	{ db, clock, transact }: Platform,
	device: Device,
	code: string,
): Promise<{ token: string; player: PlayerCard } | 'pending'> {
	const now = clock.now()
	const { shown, deviceId, deciderId } = await loadCode(db, code, now)
	if (deviceId !== device.deviceId) throw deadCode()
	if (shown.status === 'pending') return 'pending'
	if (!deciderId) throw deadCode()

	return transact(async (tx) => {
		await lockPlayers(tx, [deciderId])
		await advanceCode(tx, code, { from: 'approved', to: 'consumed' }, now)
		const token = await startGameSession(tx, device, deciderId, now)
		await markSeen(tx, [deciderId], now)
		return { token, player: toCard(await loadProfile(tx, deciderId)) }
	})
}

export async function recordHeartbeat(
	{ db, clock, transact }: Platform,
	session: GameSession,
	chartId: string | null,
): Promise<void> {
	if (chartId && !(await loadTitledCharts(db, [chartId])).has(chartId)) throw notFound('chart')
	await transact(async (tx) => {
		await lockCaller(tx, session.playerId)
		await markGamesHeard(tx, [{ ...session, chartId }], clock.now())
		await markSeen(tx, [session.playerId], clock.now())
	})
}
