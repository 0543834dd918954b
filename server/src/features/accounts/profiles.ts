import { eq } from 'drizzle-orm'
import { after, DAY } from '#platform/clock'
import { type Db, only, type Tx } from '#platform/database/db'
import { profiles } from '#schema/accounts'
import { accountChanged } from './events'
import { claimName, nameColumns } from './names'

const TIME_BETWEEN_MOVES = 30 * DAY

export type Profile = typeof profiles.$inferSelect

export async function createProfile(
	tx: Tx,
	profile: Pick<Profile, 'playerId' | 'displayName' | 'country' | 'region'>,
): Promise<void> {
	await claimName(tx, profile.displayName)
	await tx.insert(profiles).values({ ...profile, ...nameColumns(profile.displayName) })
}

export async function loadProfile(db: Db, playerId: string): Promise<Profile> {
	return only(await db.select().from(profiles).where(eq(profiles.playerId, playerId)))
}

export async function updateProfile(
	tx: Tx,
	playerId: string,
	changes: Partial<Profile>,
): Promise<void> {
	const name = changes.displayName === undefined ? {} : nameColumns(changes.displayName)
	await tx
		.update(profiles)
		.set({ ...changes, ...name })
		.where(eq(profiles.playerId, playerId))
	tx.announce(accountChanged({ playerId }))
}

/** Null when the player may move now. */
export function nextMoveAt({ movedAt }: Pick<Profile, 'movedAt'>, now: Date): Date | null {
	const next = movedAt && after(movedAt, TIME_BETWEEN_MOVES)
	return next && next > now ? next : null
}
