import { randomUUID } from 'node:crypto'
import type { listGameSessions } from '@rhythm/core/contract/game-sign-in'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { IDLE_LIMITS } from '@rhythm/core/rules/late-plays'
import { and, desc, eq, type SQL, sql } from 'drizzle-orm'
import { after } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { textList } from '#platform/database/id-list'
import { unauthorized } from '#platform/refusal'
import { mintToken } from '#platform/tokens'
import { arcades } from '#schema/arcades'
import { devices, gameSessions } from '#schema/games'
import { type Device, DEVICE_COLUMNS, deviceLabel, toDeviceLabel } from './devices'
import { endGameSessionOn } from './end-game-sessions'
import { gamesChanged, playingChanged } from './events'

export interface GameSession extends Device {
	gameSessionId: string
	playerId: string
	/** False once it has ended or idled out. Its token then serves only to deliver plays. */
	isSignedIn: boolean
}

/** The condition that a `game_sessions` row has neither ended nor idled out. */
export function isSignedInAt(now: Date): SQL {
	return sql`(${gameSessions.signedIn} and ${gameSessions.idleAt} > ${now})`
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
	await endGameSessionOn(tx, deviceId, now)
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
		select game_sessions.token_hash as "tokenHash", game_sessions.id as "gameSessionId",
			player_id as "playerId", ${isSignedInAt(now)} as "isSignedIn", ${DEVICE_COLUMNS}
		from game_sessions join devices on devices.id = device_id
		where game_sessions.token_hash = any(${textList(tokenHashes)})`)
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
		.where(and(eq(gameSessions.playerId, playerId), isSignedInAt(now)))
		.orderBy(desc(gameSessions.startedAt), gameSessions.id)
	return rows.map((row) => ({ id: row.id, startedAt: row.startedAt, device: toDeviceLabel(row) }))
}
