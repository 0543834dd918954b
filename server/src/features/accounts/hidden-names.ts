import { randomBytes } from 'node:crypto'
import { foldText } from '@rhythm/core/rules/text'
import { Refusal } from '#platform/refusal'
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
export function withNameChosen(profile: Profile, chosen = profile.displayName): Partial<Profile> {
	if (chosen === profile.displayName) return {}
	if (profile.hiddenNames.map(foldText).includes(foldText(chosen))) {
		throw new Refusal(
			409,
			'name_hidden',
			'A moderator has hidden that name. Choose another.',
			'displayName',
		)
	}
	return { nameHidden: false }
}
