import type { Alert, AlertKind } from '@rhythm/core/contract/alerts'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { DAY, MINUTE } from '#platform/clock'
import { maySeeStatus, type Privacy, type Relation } from '#visibility/rules'

type WithSenderId<Each> = Each extends { player: PlayerCard }
	? Omit<Each, 'player'> & { senderId: string }
	: Each & { senderId?: undefined }

/** An alert as a feature asks for it: for one recipient, with an id in place of its player. */
export type Notice = WithSenderId<Alert> & { recipientId: string }

/** The player who caused an alert, as its recipient stands to them. */
export interface Sender extends Privacy {
	relation: Relation
	favourite: boolean
}

export interface Policy<Of = Notice> {
	/** Whether the recipient may be told. Nobody is ever told of a blocked or suspended sender. */
	mayTell?: (sender: Sender) => boolean
	/** What the alert is about, if not its sender. The rate holds for each, and a newer one replaces an older. */
	about?: (notice: Of) => string
	/** The shortest time between two alerts about the same thing. */
	atMostEvery?: number
	/** Keeps the alert until the recipient's app has shown it. */
	waits?: boolean
}

/** What a friend does live gives away that they are online. */
export function isVisibleFriend(sender: Sender): boolean {
	return sender.relation === 'friend' && maySeeStatus(sender, 'friend')
}

const ARRIVAL: Policy = {
	mayTell: (sender) => sender.favourite && isVisibleFriend(sender),
	atMostEvery: 30 * MINUTE,
}

const POLICIES: { [Kind in AlertKind]: Policy<Extract<Notice, { kind: Kind }>> } = {
	online: ARRIVAL,
	playing: ARRIVAL,
	request: { atMostEvery: 30 * DAY },
	passed: { mayTell: isVisibleFriend, waits: true },
	packReviewed: { about: ({ packId }) => packId, waits: true },
	beaten: { mayTell: isVisibleFriend, waits: true, about: ({ chartId }) => chartId },
	message: {},
}

/** No alert waits, or holds back another, for longer than this. */
export const ALERT_LIFETIME = 30 * DAY

export function policyOf({ kind }: Notice): Policy {
	return POLICIES[kind] as Policy
}
