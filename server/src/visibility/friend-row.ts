import type { Friend } from '@rhythm/core/contract/friends'
import { statusFor } from './rules'
import type { Subject } from './subject'

/** A friend as the list and its frames both show them. */
export function toFriend(subject: Subject, favourite: boolean): Friend {
	const { online, lastSeenAt, playing, arcade } = statusFor(subject, 'friend')
	const { player, rating } = subject
	return { player, online, lastSeenAt, playing, arcade, favourite, rating }
}
