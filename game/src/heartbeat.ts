import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { isRefusal, tryOnce } from './api'

// Every 30 seconds is enough. The stand-in is quicker so that a sign-out from the phone shows soon.
const INTERVAL_MS = 10_000

export interface Heartbeat {
	/** Aborts when the server stops taking the token. */
	refused: AbortSignal
	/** Tells the server at once which chart is being played, if any. */
	setChart(chartId: string | null): Promise<void>
	stop(): void
}

/** A heartbeat that is lost is never sent again, since the next one takes its place. */
export function startHeartbeat(token: string): Heartbeat {
	const refusal = new AbortController()
	let chartId: string | null = null

	async function beat(): Promise<void> {
		try {
			await tryOnce(sendHeartbeat, token, { body: { chartId } })
		} catch (error) {
			if (isRefusal(error, 401)) refusal.abort(error)
		}
	}

	const timer = setInterval(() => void beat(), INTERVAL_MS)
	void beat()
	return {
		refused: refusal.signal,
		setChart(id) {
			chartId = id
			return beat()
		},
		stop: () => clearInterval(timer),
	}
}
