import { RESERVED_NAMES } from '@rhythm/core/rules/display-name'
import { foldNameForSearch, foldText } from '@rhythm/core/rules/text'
import { and, eq, ne, or } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { lockKeys } from '#platform/database/lock-keys'
import { Refusal } from '#platform/refusal'
import { profiles } from '#schema/accounts'
import { looksLike, type Skeletons, skeletonsOf } from './look-alikes'

const NOT_A_LETTER_OR_DIGIT = /[^\p{L}\p{M}\p{N}]/gu

interface NameColumns extends Skeletons {
	displayName: string
	nameKey: string
	searchKey: string
}

/** The player who wants another name. */
type Holder = Pick<typeof profiles.$inferSelect, 'playerId' | keyof Skeletons>

export function nameColumns(displayName: string): NameColumns {
	return {
		displayName,
		nameKey: foldText(displayName),
		searchKey: foldNameForSearch(displayName),
		...skeletonsOf(displayName),
	}
}

/** "[Moderator]" poses as well as "Moderator" does. */
function isReserved(name: string): boolean {
	const bare = (text: string): string => text.replace(NOT_A_LETTER_OR_DIGIT, '')
	return RESERVED_NAMES.some(
		(reserved) => looksLike(name, reserved) || looksLike(bare(name), bare(reserved)),
	)
}

export async function requireFreeName(db: Db, name: string, holder?: Holder): Promise<void> {
	if (isReserved(name)) {
		throw new Refusal(400, 'name_reserved', 'That name is reserved.', 'displayName')
	}
	const wanted = nameColumns(name)
	// A look-alike that was stored earlier must not stop a player from changing their name's case.
	const likenesses = (['skeleton', 'foldedSkeleton'] as const)
		.filter((column) => wanted[column] !== holder?.[column])
		.map((column) => eq(profiles[column], wanted[column]))
	const rivals = and(
		or(eq(profiles.nameKey, wanted.nameKey), ...likenesses),
		holder && ne(profiles.playerId, holder.playerId),
	)
	if ((await db.$count(profiles, rivals)) > 0) {
		const message = 'That display name is taken, or looks like one that is.'
		throw new Refusal(409, 'name_taken', message, 'displayName')
	}
}

/** Nobody else can take the name, or one like it, until the transaction ends. */
export async function claimName(tx: Tx, name: string, holder?: Holder): Promise<void> {
	const { nameKey, skeleton, foldedSkeleton } = nameColumns(name)
	await lockKeys(
		tx,
		[nameKey, skeleton, foldedSkeleton].map((key) => `name ${key}`),
	)
	await requireFreeName(tx, name, holder)
}
