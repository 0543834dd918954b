import { foldForSearch, foldText } from '@rhythm/core/rules/text'
import { eq } from 'drizzle-orm'
import { after, DAY } from '#platform/clock'
import { type Db, only, type Tx } from '#platform/database/db'
import { brokenConstraint } from '#platform/database/errors'
import { Refusal } from '#platform/refusal'
import { profiles } from '#schema/accounts'
import { accountChanged } from './events'

const TIME_BETWEEN_MOVES = 30 * DAY

export type Profile = typeof profiles.$inferSelect

export function nameColumns(
	displayName: string,
): Pick<Profile, 'displayName' | 'nameKey' | 'searchKey'> {
	return { displayName, nameKey: foldText(displayName), searchKey: foldForSearch(displayName) }
}

function refuseTakenName(error: unknown): never {
	if (brokenConstraint(error) !== 'profiles_name_unique') throw error
	throw new Refusal(409, 'name_taken', 'That display name is taken.', 'displayName')
}

export async function createProfile(
	tx: Tx,
	profile: Pick<Profile, 'playerId' | 'displayName' | 'country' | 'region'>,
): Promise<void> {
	await tx
		.insert(profiles)
		.values({ ...profile, ...nameColumns(profile.displayName) })
		.catch(refuseTakenName)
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
		.catch(refuseTakenName)
	tx.announce(accountChanged({ playerId }))
}

/** Null when the player may move now. */
export function nextMoveAt({ movedAt }: Pick<Profile, 'movedAt'>, now: Date): Date | null {
	const next = movedAt && after(movedAt, TIME_BETWEEN_MOVES)
	return next && next > now ? next : null
}
