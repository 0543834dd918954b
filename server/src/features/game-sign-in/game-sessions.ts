import { randomUUID } from 'node:crypto'
import type { listGameSessions } from '@rhythm/core/contract/game-sign-in'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { and, desc, eq, gt, lte, type SQL, sql } from 'drizzle-orm'
import { after, DAY, MINUTE } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { batchOf } from '#platform/database/sweep'
import { textList } from '#platform/database/id-list'
import { unauthorized } from '#platform/refusal'
import { mintToken } from '#platform/tokens'
import { arcades } from '#schema/arcades'
import { devices, gameSessions } from '#schema/games'
import { dropCodesApprovedBy } from './codes'
import { type Device, DEVICE_COLUMNS, deviceLabel, toDeviceLabel } from './devices'
import { gamesChanged, playingChanged } from './events'

export const IDLE_LIMITS = { arcade: 10 * MINUTE, home: 30 * DAY }

export interface GameSession extends Device {
	gameSessionId: string
	playerId: string
}

async function endWhere(tx: Tx, condition: SQL | undefined): Promise<number> {
	const ended = await tx
		.delete(gameSessions)
		.where(condition)
		.returning({ playerId: gameSessions.playerId, live: gameSessions.live })
	for (const { playerId, live } of ended) {
		tx.announce(gamesChanged({ playerId }))
		if (live) tx.announce(playingChanged({ playerId, started: false }))
	}
	return ended.length
}

/** Signs out whoever was on the device, and gives the new play token. */
export async function startGameSession(
	tx: Tx,
	device: Device,
	playerId: string,
	now: Date,
): Promise<string> {
	const { deviceId, locationType } = device
	const { token, tokenHash } = mintToken('play')
	// Two claims on one device take turns, and one that a revocation overtook fails.
	const locked = await tx.rows(
		sql`select from devices where id = ${deviceId} and token_hash is not null for no key update`,
	)
	if (locked.length === 0) throw unauthorized()
	await endGameSessionOn(tx, deviceId)
	await tx.insert(gameSessions).values({
		id: randomUUID(),
		tokenHash,
		deviceId,
		playerId,
		startedAt: now,
		lastHeardAt: now,
		idleAt: after(now, IDLE_LIMITS[locationType]),
	})
	tx.announce(gamesChanged({ playerId }))
	tx.announce(playingChanged({ playerId, started: true }))
	return token
}

export async function findGameSessions(
	db: Db,
	tokenHashes: readonly string[],
	now: Date,
): Promise<(GameSession & { tokenHash: string })[]> {
	return db.rows(sql`
		select g.token_hash as "tokenHash", g.id as "gameSessionId", g.player_id as "playerId", ${DEVICE_COLUMNS}
		from game_sessions g join devices on devices.id = g.device_id
		where g.token_hash = any(${textList(tokenHashes)}) and g.idle_at > ${now}`)
}

export async function loadGameSessions(
	db: Db,
	playerId: string,
	now: Date,
): Promise<ServedAnswer<typeof listGameSessions>['rows']> {
	const rows = await db
		.select({ id: gameSessions.id, startedAt: gameSessions.startedAt, ...deviceLabel })
		.from(gameSessions)
		.innerJoin(devices, eq(devices.id, gameSessions.deviceId))
		.leftJoin(arcades, eq(arcades.id, devices.arcadeId))
		.where(and(eq(gameSessions.playerId, playerId), gt(gameSessions.idleAt, now)))
		.orderBy(desc(gameSessions.startedAt), gameSessions.id)
	return rows.map((row) => ({ id: row.id, startedAt: row.startedAt, device: toDeviceLabel(row) }))
}

/** False if the player has no such session. */
export async function endOwnGameSession(tx: Tx, playerId: string, id: string): Promise<boolean> {
	return (
		(await endWhere(tx, and(eq(gameSessions.id, id), eq(gameSessions.playerId, playerId)))) > 0
	)
}

export async function endGameSessionOn(tx: Tx, deviceId: string): Promise<void> {
	await endWhere(tx, eq(gameSessions.deviceId, deviceId))
}

/** Ends the player's play tokens, and the approvals that could still become one. */
export async function endGameSessionsOf(tx: Tx, playerId: string): Promise<void> {
	await dropCodesApprovedBy(tx, playerId)
	await endWhere(tx, eq(gameSessions.playerId, playerId))
}

export async function endIdleGameSessions(tx: Tx, now: Date): Promise<void> {
	await endWhere(tx, batchOf(gameSessions, lte(gameSessions.idleAt, now)))
}
