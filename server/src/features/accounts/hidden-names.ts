import { randomBytes } from 'node:crypto'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { looksLike } from './look-alikes'
import { claimName } from './names'
import type { Profile } from './profiles'

/** The changes that put a neutral name in place of one that a moderator has hidden. */
export function withNameHidden({
	displayName,
	nameHidden,
	hiddenNames,
}: Profile): Partial<Profile> {
	if (nameHidden) return {}
	return {
		displayName: `Player ${randomBytes(5).toString('hex')}`,
		nameHidden: true,
		hiddenNames: [...hiddenNames, displayName],
	}
}

/** The changes that follow from a player's own choice of name. A hidden one cannot be taken back. */
export async function withNameChosen(
	tx: Tx,
	profile: Profile,
	chosen = profile.displayName,
): Promise<Partial<Profile>> {
	if (chosen === profile.displayName) return {}
	if (profile.hiddenNames.some((hidden) => looksLike(hidden, chosen))) {
		throw new Refusal(
			409,
			'name_hidden',
			'A moderator has hidden that name. Choose another.',
			'displayName',
		)
	}
	await claimName(tx, chosen, profile)
	return { nameHidden: false }
}
