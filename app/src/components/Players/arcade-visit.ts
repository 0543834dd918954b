import type { PlayerStatus } from '@rhythm/core/contract/status'
import { ARCADE_WINDOW_MS } from '@rhythm/core/rules/presence'

const MINUTE_MS = 60_000

export type ArcadeVisit = NonNullable<PlayerStatus['arcade']>

/** The hour is checked on the phone too, because a saved list gets no frame when it ends. */
export function isRecentVisit({ playedAt }: ArcadeVisit, now: number): boolean {
	return now - Date.parse(playedAt) < ARCADE_WINDOW_MS
}

export function minutesSince(time: string, now: number): number {
	return Math.floor((now - Date.parse(time)) / MINUTE_MS)
}
