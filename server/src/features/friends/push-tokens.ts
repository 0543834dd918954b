import { sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'

/** A token names a phone, so it moves to whoever signed in there last. */
export async function keepPushToken(tx: Tx, sessionId: string, token: string): Promise<void> {
	await tx.rows(sql`delete from push_tokens where session_id = ${sessionId}`)
	await tx.rows(sql`
		insert into push_tokens (token, session_id) values (${token}, ${sessionId})
		on conflict (token) do update set session_id = excluded.session_id`)
}
