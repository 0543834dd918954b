import { sql } from 'drizzle-orm'

/** The plays that count, with their charts: neither the play nor its pack is hidden. */
export const COUNTED_PLAYS = sql.raw(`
	plays join charts on charts.id = plays.chart_id and not plays.hidden
	join songs on songs.id = charts.song_id
	join packs on packs.id = songs.pack_id and packs.status <> 'hidden'`)

/** When a `plays` row reached the server. Ties and replays of a player's plays go by this. */
export const ARRIVED_AT = sql.raw(`(plays.played_at + plays.late_ms * interval '1 ms')`)
