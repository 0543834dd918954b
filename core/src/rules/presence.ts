/** A player is online, and a game is live, for this long after it was last heard from. */
export const ONLINE_WINDOW_MS = 120_000
export const PING_INTERVAL_MS = 60_000
/** Friends see the arcade for this long after a play there. */
export const ARCADE_WINDOW_MS = 3_600_000

export const MAX_FRIENDS = 1000
