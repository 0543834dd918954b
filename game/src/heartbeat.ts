import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { call } from './api'

// Every 30 seconds is enough. The stand-in is quicker so that a sign-out from the phone shows soon.
const INTERVAL_MS = 10_000

export interface Heartbeat {
	/** Aborts when the server stops taking the token. */
	refused: AbortSignal
	/** Tells the server at once which chart is being played, if any. */
	setChart(chartId: string | null): Promise<void>
	stop(): void
}

export function startHeartbeat(token: string): Heartbeat {
	const refusal = new AbortController()
	let chartId: string | null = null
	let timer: number | undefined
	let stopped = false

	async function beat(): Promise<void> {
		try {
			await call(sendHeartbeat, token, { body: { chartId } })
			clearTimeout(timer)
			if (!stopped) timer = window.setTimeout(() => void beat(), INTERVAL_MS)
		} catch (error) {
			refusal.abort(error)
		}
	}

	void beat()
	return {
		refused: refusal.signal,
		setChart(id) {
			chartId = id
			return beat()
		},
		stop() {
			stopped = true
			clearTimeout(timer)
		},
	}
}
