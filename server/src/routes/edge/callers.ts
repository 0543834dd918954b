import type { Route, TokenKind } from '@rhythm/core/contract/route'
import { isDeletedSession } from '#features/accounts/deleted-sessions'
import { findSessions, type Session } from '#features/accounts/sessions'
import { type Device, findDevices } from '#features/game-sign-in/devices'
import { findGameSessions, type GameSession } from '#features/game-sign-in/game-sessions'
import { batched } from '#platform/batch'
import type { Platform } from '#platform/platform'
import { accountDeleted, Refusal, unauthorized } from '#platform/refusal'
import { digest, isSameSecret, TOKEN_PREFIXES } from '#platform/tokens'

interface Callers {
	session: Session & { kind: 'session' }
	moderator: Callers['session']
	device: Device & { kind: 'device' }
	play: GameSession & { kind: 'play' }
	operator: { kind: 'operator' }
	gameKey: { kind: 'gameKey' }
}

export type Caller = Callers[TokenKind]
export type CallerOf<R extends Route> = R['access'] extends readonly TokenKind[]
	? Callers[R['access'][number]]
	: undefined

export type Identify = (
	token: string | undefined,
	access: readonly TokenKind[],
	takesEndedPlayTokens?: boolean,
) => Promise<Caller>

/** The one place where tokens are checked. Each check reads the database; none is cached. */
export function createIdentify({ db, clock, settings }: Platform): Identify {
	function stored<Kind extends keyof typeof TOKEN_PREFIXES, Found extends { tokenHash: string }>(
		kind: Kind,
		find: (tokenHashes: readonly string[]) => Promise<Found[]>,
	): (token: string) => Promise<(Found & { kind: Kind }) | undefined> | undefined {
		const load = batched(async (tokenHashes: readonly string[]) => {
			const found = new Map(
				(await find(tokenHashes)).map((row) => [row.tokenHash, { ...row, kind }]),
			)
			return tokenHashes.map((tokenHash) => found.get(tokenHash))
		})
		return (token) => (token.startsWith(TOKEN_PREFIXES[kind]) ? load(digest(token)) : undefined)
	}

	const session = stored('session', (hashes) => findSessions(db, hashes, clock.now()))
	const checks: Record<
		TokenKind,
		(token: string) => Promise<Caller | undefined> | Caller | undefined
	> = {
		session,
		device: stored('device', (hashes) => findDevices(db, hashes)),
		play: stored('play', (hashes) => findGameSessions(db, hashes, clock.now())),
		operator: (token) =>
			isSameSecret(token, settings.OPERATOR_TOKEN) ? { kind: 'operator' } : undefined,
		gameKey: (token) =>
			isSameSecret(token, settings.GAME_KEY) ? { kind: 'gameKey' } : undefined,
		async moderator(token) {
			const caller = await session(token)
			if (caller?.role === 'player')
				throw new Refusal(403, 'forbidden', 'Only a moderator can do this.')
			return caller
		},
	}

	return async (token, access, takesEndedPlayTokens) => {
		for (const kind of access) {
			const caller = token && (await checks[kind](token))
			if (!caller) continue
			if (caller.kind !== 'play' || caller.isSignedIn || takesEndedPlayTokens) return caller
		}
		const deleted =
			token?.startsWith(TOKEN_PREFIXES.session) && (await isDeletedSession(db, token))
		throw deleted ? accountDeleted() : unauthorized()
	}
}
