import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm'
import { before, latestCredible } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { records } from '#platform/database/records'
import type { BusEvent } from '#platform/event-bus'
import type { Platform } from '#platform/platform'
import { presence } from '#schema/presence'
import { presenceChanged } from './events'

interface Seen {
	playerId: string
	phase: typeof presence.$inferSelect.phase
}

/** The condition that a time is older than the window, or was written while the clock was wrong. */
function hasLapsed(time: SQL, window: number, now: Date): SQL {
	return sql`(${time} <= ${before(now, window)} or ${time} > ${latestCredible(now)})`
}

function upsertSeen(players: SQL, now: Date, { inApp }: { inApp: boolean }): SQL {
	return sql`
		insert into presence (player_id, last_seen_at, app_seen_at, phase)
		select id, ${now}, ${inApp ? now : null}, 'arrived' from ${players}
		on conflict (player_id) do update
		set last_seen_at = excluded.last_seen_at,
			app_seen_at = coalesce(excluded.app_seen_at, presence.app_seen_at),
			hidden_until = case when presence.hidden_until is not null
				then least(presence.hidden_until, excluded.last_seen_at) end,
			phase = case
				when presence.phase = 'left'
					or ${hasLapsed(sql`presence.last_seen_at`, ONLINE_WINDOW_MS, now)} then 'arrived'
				when excluded.app_seen_at is not null and presence.app_seen_at is null then 'opened_app'
				else 'stayed' end
		returning player_id as "playerId", phase`
}

function changesIn(seen: Seen[]): BusEvent[] {
	return seen
		.filter(({ phase }) => phase !== 'stayed')
		.map(({ playerId, phase }) => presenceChanged({ playerId, arrived: phase === 'arrived' }))
}

/** For locked players, on a game's sign-in, heartbeat or play. */
export async function markSeen(tx: Tx, playerIds: readonly string[], now: Date): Promise<void> {
	const players = sql`unnest(${idList(playerIds)}) as player (id)`
	const seen = await tx.rows<Seen>(upsertSeen(players, now, { inApp: false }))
	for (const change of changesIn(seen)) tx.announce(change)
}

/**
 * For sockets' connects and pings, many at once. The lock stops a ping from bringing back the row of
 * an account that is being deleted. A lost ping does no harm, so this does not wait for the disk.
 */
export async function markSeenInApp(
	{ db, bus, clock }: Platform,
	playerIds: readonly string[],
): Promise<void> {
	const active = sql`(
		select id from users where id = any(${idList(playerIds)}) and status = 'active'
			and (select set_config('synchronous_commit', 'off', true)) = 'off'
		order by id for share) player`
	const seen = await db.rows<Seen>(upsertSeen(active, clock.now(), { inApp: true }))
	bus.publish(...changesIn(seen))
}

/** The player stays online for the rest of their two minutes, but no longer in the app. */
export async function markAppClosed({ db, bus }: Platform, playerId: string): Promise<void> {
	const closed = await db
		.update(presence)
		.set({ appSeenAt: null })
		.where(and(eq(presence.playerId, playerId), isNotNull(presence.appSeenAt)))
		.returning({ playerId: presence.playerId })
	if (closed.length > 0) bus.publish(presenceChanged({ playerId, arrived: false }))
}

/** Call after `markSeen`. It announces nothing, because the play's own event reaches friends. */
export async function markAtArcades(
	tx: Tx,
	plays: { playerId: string; arcadeId: string | null; playedAt: Date }[],
	now: Date,
): Promise<void> {
	const visits = plays.filter(({ arcadeId }) => arcadeId)
	if (visits.length === 0) return
	const types = { playerId: 'uuid', arcadeId: 'uuid', playedAt: 'timestamptz' }
	await tx.rows(sql`
		update presence set arcade_id = visit.arcade_id, arcade_played_at = ${now}
		from ${records('visit', visits, types)}
		where presence.player_id = visit.player_id and (played_at < hidden_until) is not true`)
}

/**
 * Announces who has gone offline or left the app, whichever process held their socket, and forgets
 * arcades after their hour. It skips locked rows, which are being seen again or swept elsewhere.
 */
export async function sweepPresence(tx: Tx, now: Date): Promise<void> {
	const due = (condition: SQL): SQL => sql`
		player_id = any(array(select player_id from presence where ${condition} for no key update skip locked))`
	const wentOffline = await tx.rows<{ playerId: string }>(sql`
		update presence set phase = 'left', app_seen_at = null,
			last_seen_at = case when last_seen_at <= ${now} then last_seen_at end
		where ${due(sql`phase <> 'left' and ${hasLapsed(sql`last_seen_at`, ONLINE_WINDOW_MS, now)}`)}
		returning player_id as "playerId"`)
	const leftApp = await tx.rows<{ playerId: string }>(sql`
		update presence set app_seen_at = null
		where ${due(hasLapsed(sql`app_seen_at`, ONLINE_WINDOW_MS, now))}
		returning player_id as "playerId"`)
	const leftArcade = await tx.rows<{ playerId: string }>(sql`
		with forgotten as (
			update presence set arcade_id = null, arcade_played_at = null
			where ${due(hasLapsed(sql`arcade_played_at`, ARCADE_WINDOW_MS, now))} returning player_id)
		select player_id as "playerId" from forgotten join profiles using (player_id) where share_arcade`)
	for (const { playerId } of [...wentOffline, ...leftApp, ...leftArcade]) {
		tx.announce(presenceChanged({ playerId, arrived: false }))
	}
}

export async function erasePresence(tx: Tx, playerId: string): Promise<void> {
	await tx.delete(presence).where(eq(presence.playerId, playerId))
}
