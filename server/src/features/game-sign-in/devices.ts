import type { GameType, LocationType } from '@rhythm/core/contract/fields'
import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import { type Db, only } from '#platform/database/db'
import { batchOf, sweepRows } from '#platform/database/sweep'
import { textList } from '#platform/database/id-list'
import { brokenConstraint } from '#platform/database/errors'
import { notFound } from '#platform/refusal'
import { mintToken } from '#platform/tokens'
import { arcades } from '#schema/arcades'
import { devices } from '#schema/games'

const KEPT_UNUSED_FOR = 365 * DAY

export interface Device {
	deviceId: string
	gameType: GameType
	locationType: LocationType
	arcadeId: string | null
}

export const DEVICE_COLUMNS = sql.raw(`
	devices.id as "deviceId", devices.game_type as "gameType",
	devices.location_type as "locationType", devices.arcade_id as "arcadeId"`)

/** What a player is shown of a device. Select it from `devices` left-joined to `arcades`. */
export const deviceLabel = {
	name: devices.name,
	gameType: devices.gameType,
	locationType: devices.locationType,
	arcadeId: devices.arcadeId,
	arcadeName: arcades.name,
}

type ArcadeField = 'arcadeId' | 'arcadeName'

export function toDeviceLabel(
	row: Omit<SignInCode['device'], ArcadeField> & Record<ArcadeField, string | null>,
): SignInCode['device'] {
	const { name, gameType, locationType, arcadeId, arcadeName } = row
	return {
		name,
		gameType,
		locationType,
		arcadeId: arcadeId ?? undefined,
		arcadeName: arcadeName ?? undefined,
	}
}

export async function createDevice(
	db: Db,
	device: Omit<typeof devices.$inferInsert, 'tokenHash'>,
): Promise<{ id: string; token: string }> {
	const { token, tokenHash } = mintToken('device')
	const created = await db
		.insert(devices)
		.values({ ...device, tokenHash })
		.returning({ id: devices.id })
		.catch((error: unknown) => {
			throw brokenConstraint(error)?.startsWith('devices_arcade_id')
				? notFound('arcade')
				: error
		})
	return { id: only(created).id, token }
}

export async function findDevices(
	db: Db,
	tokenHashes: readonly string[],
): Promise<(Device & { tokenHash: string })[]> {
	return db.rows(sql`
		select token_hash as "tokenHash", ${DEVICE_COLUMNS}
		from devices where token_hash = any(${textList(tokenHashes)})`)
}

export async function markDeviceHeard(db: Db, deviceId: string, now: Date): Promise<void> {
	await db.update(devices).set({ lastHeardAt: now }).where(eq(devices.id, deviceId))
}

function homeDeviceUnheardSince(time: Date): SQL {
	return sql`location_type = 'home' and coalesce(last_heard_at, created_at) < ${time}`
}

/** A home device is in use when it shows a code, and for as long as someone is signed in to it. */
export async function sweepHomeDevices(db: Db, now: Date): Promise<void> {
	const signedIn = sql`exists (select from game_sessions where device_id = devices.id and signed_in)`
	const hasSession = sql`exists (select from game_sessions where device_id = devices.id)`
	const hasCode = sql`exists (select from sign_in_codes where device_id = devices.id)`
	const due = sql`${homeDeviceUnheardSince(before(now, 30 * DAY))} and ${signedIn}`
	await db.rows(sql`update devices set last_heard_at = ${now} where ${batchOf(devices, due)}`)
	const unused = homeDeviceUnheardSince(before(now, KEPT_UNUSED_FOR))
	await sweepRows(db, devices, sql`${unused} and not ${hasSession} and not ${hasCode}`)
}

/** The row stays, since plays name it. */
export async function revokeMachineToken(db: Db, deviceId: string): Promise<void> {
	const revoked = await db
		.update(devices)
		.set({ tokenHash: null })
		.where(and(eq(devices.id, deviceId), eq(devices.locationType, 'arcade')))
		.returning({ id: devices.id })
	if (revoked.length === 0) throw notFound('machine')
}
