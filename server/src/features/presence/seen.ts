import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { type SQL, sql } from 'drizzle-orm'
import { before } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { idList } from '#platform/database/id-list'
import type { Platform } from '#platform/platform'
import { presenceChanged } from './events'

interface Seen {
	playerId: string
	arrived: boolean
}

function upsertSeen(players: SQL, now: Date): SQL {
	return sql`
		insert into presence (player_id, last_seen_at, phase) select id, ${now}, 'arrived' from ${players}
		on conflict (player_id) do update
		set last_seen_at = greatest(presence.last_seen_at, excluded.last_seen_at),
			phase = case
				when presence.phase = 'left' or presence.last_seen_at <= ${before(now, ONLINE_WINDOW_MS)}
				then 'arrived' else 'stayed' end
		returning player_id as "playerId", phase = 'arrived' as arrived`
}

/** For locked players, on a game's sign-in, heartbeat or play. */
export async function markSeen(tx: Tx, playerIds: readonly string[], now: Date): Promise<void> {
	const seen = await tx.rows<Seen>(
		upsertSeen(sql`unnest(${idList(playerIds)}) as player (id)`, now),
	)
	for (const player of seen) if (player.arrived) tx.announce(presenceChanged(player))
}

/**
 * For sockets' connects and pings, many at once. The lock keeps a deletion from being undone. Nobody
 * is promised that a ping lasts, so the statement does not wait for the disk.
 */
export async function markSocketsSeen(
	{ db, bus, clock }: Platform,
	playerIds: readonly string[],
): Promise<void> {
	const active = sql`(
		select id from users where id = any(${idList(playerIds)}) and status = 'active'
			and (select set_config('synchronous_commit', 'off', true)) = 'off'
		order by id for share) player`
	const seen = await db.rows<Seen>(upsertSeen(active, clock.now()))
	bus.publish(...seen.filter(({ arrived }) => arrived).map(presenceChanged))
}

/** Call after `markSeen`. The play's own event tells friends. */
export async function markAtArcades(
	tx: Tx,
	plays: { playerId: string; arcadeId: string | null }[],
	now: Date,
): Promise<void> {
	const visits = plays.filter(({ arcadeId }) => arcadeId)
	if (visits.length === 0) return
	await tx.rows(sql`
		update presence set arcade_id = visit.arcade_id, arcade_played_at = ${now}
		from ${records('visit', visits, { playerId: 'uuid', arcadeId: 'uuid' })}
		where presence.player_id = visit.player_id`)
}

/**
 * Announces who has gone offline, whichever process held their socket, and forgets arcades after
 * their hour. A locked row is being seen again, or swept by another process.
 */
export async function sweepPresence(tx: Tx, now: Date): Promise<void> {
	const due = (condition: SQL): SQL => sql`
		player_id = any(array(select player_id from presence where ${condition} for no key update skip locked))`
	const left = await tx.rows<{ playerId: string }>(sql`
		update presence set phase = 'left'
		where ${due(sql`phase <> 'left' and last_seen_at <= ${before(now, ONLINE_WINDOW_MS)}`)}
		returning player_id as "playerId"`)
	const leftArcade = await tx.rows<{ playerId: string }>(sql`
		with forgotten as (
			update presence set arcade_id = null, arcade_played_at = null
			where ${due(sql`arcade_played_at <= ${before(now, ARCADE_WINDOW_MS)}`)} returning player_id)
		select player_id as "playerId" from forgotten join profiles using (player_id) where share_arcade`)
	for (const { playerId } of [...left, ...leftArcade]) {
		tx.announce(presenceChanged({ playerId, arrived: false }))
	}
}

/** Whether the player has anything that a change of privacy could show or hide. */
export async function loadTraces(
	tx: Tx,
	playerId: string,
): Promise<{ everSeen: boolean; atArcade: boolean }> {
	const [row] = await tx.rows<{ atArcade: boolean }>(
		sql`select arcade_id is not null as "atArcade" from presence where player_id = ${playerId}`,
	)
	return { everSeen: row !== undefined, atArcade: row?.atArcade ?? false }
}

export async function erasePresence(tx: Tx, playerId: string): Promise<void> {
	await tx.rows(sql`delete from presence where player_id = ${playerId}`)
}
