import type { Visibility } from '@rhythm/core/contract/fields'
import type { ServedStatus } from '@rhythm/core/contract/status'

export interface Privacy {
	profileVisibility: Visibility
	onlineVisibility: Visibility
	appearOffline: boolean
}

export interface StatusPrivacy extends Privacy {
	shareArcade: boolean | null
}

/** How a viewer stands to a player. `blocked` is a block in either direction. */
export type Relation = 'self' | 'friend' | 'stranger' | 'blocked'

function allows(setting: Visibility, relation: Relation): boolean {
	return setting === 'everyone' || (setting === 'friends' && relation === 'friend')
}

/** A blocked player sees what a stranger does, because a smaller profile would reveal the block. */
export function maySeeProfile(
	privacy: Pick<Privacy, 'profileVisibility'>,
	relation: Relation,
): boolean {
	return relation === 'self' || allows(privacy.profileVisibility, relation)
}

/** Online status, and whatever gives it away, such as a play as it happens. */
export function maySeeStatus(privacy: Privacy, relation: Relation): boolean {
	if (relation === 'self') return true
	return (
		relation !== 'blocked' &&
		!privacy.appearOffline &&
		maySeeProfile(privacy, relation) &&
		allows(privacy.onlineVisibility, relation)
	)
}

export function maySeeArcade(privacy: StatusPrivacy, relation: Relation): boolean {
	return (
		relation !== 'stranger' && privacy.shareArcade === true && maySeeStatus(privacy, relation)
	)
}

/** The part of a status that a viewer gets. Hidden is the same as never having been online. */
export function statusFor(
	presence: StatusPrivacy & { status: ServedStatus },
	relation: Relation,
): ServedStatus {
	const { status } = presence
	if (!maySeeStatus(presence, relation)) return { online: false }
	if (relation === 'stranger') return { online: status.online }
	return maySeeArcade(presence, relation) ? status : { ...status, arcade: undefined }
}
