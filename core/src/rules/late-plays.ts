const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS

/** A play token ends after this many milliseconds with no play and no song in progress. */
export const IDLE_LIMITS = { arcade: 10 * MINUTE_MS, home: 30 * DAY_MS }

/** How long after its end a game may still deliver a play. */
export const MAX_SECONDS_AGO = (7 * DAY_MS) / 1000

/** A play that is later than this is in no feed, and marks nobody online. */
export const LIVE_SECONDS_AGO = 120
