import { sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'

/** Call on a socket's connect or ping, and on a game's sign-in, heartbeat or play. */
export async function markSeen(tx: Tx, playerId: string, now: Date): Promise<void> {
	await tx.rows(sql`
		insert into presence (player_id, last_seen_at) values (${playerId}, ${now})
		on conflict (player_id) do update
		set last_seen_at = greatest(presence.last_seen_at, excluded.last_seen_at)`)
}
