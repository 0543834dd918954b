import { Saved } from './saved'

const CHECK_MS = 1000

const lastActiveAt = new Saved<number>(sessionStorage, 'game.last-active-at')

export class Idle extends Error {}

/** Call it at sign-in, and when a song starts or ends. */
export function markActive(): void {
	lastActiveAt.write(Date.now())
}

/**
 * Aborts once the player has been idle for the limit. The server does the same, but a game that has
 * lost its network would not hear of it, and the next person would play under this player's name.
 */
export function watchIdle(limitMs: number): { idled: AbortSignal; stop: () => void } {
	const idling = new AbortController()
	function check(): void {
		if (Date.now() - (lastActiveAt.read() ?? 0) >= limitMs) idling.abort(new Idle())
	}
	const timer = setInterval(check, CHECK_MS)
	check()
	return { idled: idling.signal, stop: () => clearInterval(timer) }
}
