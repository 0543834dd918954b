import { sql } from 'drizzle-orm'

/** The plays that count, with their charts: the play is not hidden, and its chart has a live copy. */
export const COUNTED_PLAYS = sql.raw(
	'plays join charts on charts.id = plays.chart_id and not plays.hidden and not charts.dormant',
)

/** When a `plays` row reached the server. Ties and replays of a player's plays go by this. */
export const ARRIVED_AT = sql.raw(`(plays.played_at + plays.late_ms * interval '1 ms')`)
