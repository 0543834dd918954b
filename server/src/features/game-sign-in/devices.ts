import type { GameType, LocationType } from '@rhythm/core/contract/fields'
import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import { and, eq, sql } from 'drizzle-orm'
import { type Db, only } from '#platform/database/db'
import { textList } from '#platform/database/id-list'
import { brokenConstraint } from '#platform/database/errors'
import { notFound } from '#platform/refusal'
import { mintToken } from '#platform/tokens'
import { arcades } from '#schema/arcades'
import { devices } from '#schema/games'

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
	arcadeName: arcades.name,
}

export function toDeviceLabel(
	row: Omit<SignInCode['device'], 'arcadeName'> & { arcadeName: string | null },
): SignInCode['device'] {
	const { name, gameType, locationType, arcadeName } = row
	return { name, gameType, locationType, arcadeName: arcadeName ?? undefined }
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

/** The row stays, since plays name it. */
export async function revokeMachineToken(db: Db, deviceId: string): Promise<void> {
	const revoked = await db
		.update(devices)
		.set({ tokenHash: null })
		.where(and(eq(devices.id, deviceId), eq(devices.locationType, 'arcade')))
		.returning({ id: devices.id })
	if (revoked.length === 0) throw notFound('machine')
}
