import type { Visibility } from '@rhythm/core/contract/fields'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { toCard } from './cards'
import type { StatusPrivacy } from './rules'

/** A player with their whole presence. Pass it through `statusFor` before anyone sees it. */
export interface Subject extends StatusPrivacy {
	player: PlayerCard
	rating: number | null
	/** The country and region, joined. */
	place: string
	status: PlayerStatus
}

type Playing = NonNullable<PlayerStatus['playing']>
type LastPlay = NonNullable<Playing['lastPlay']>
type StoredPlaying = Omit<Playing, 'lastPlay'> & { lastPlay?: Omit<LastPlay, 'grade'> }

/** What `readSubjects` selects, in its order. */
type Facts = [
	displayName: string,
	avatarKey: string | null,
	place: string,
	profileVisibility: Visibility,
	onlineVisibility: Visibility,
	appearOffline: boolean,
	shareArcade: boolean | null,
	ratingSteps: number | null,
	online: boolean | null,
	lastSeenAt: string | null,
	playing: StoredPlaying | null,
	arcade: PlayerStatus['arcade'] | null,
]

function toPlaying({ lastPlay, ...game }: StoredPlaying): Playing {
	// A hidden pack's chart has no name to show.
	return lastPlay?.chart
		? { ...game, lastPlay: { ...lastPlay, grade: gradeOf(lastPlay.score) } }
		: game
}

function toUtc(time: string): string {
	return new Date(time).toISOString()
}

/** Depends on nothing but its arguments, so equal facts always mean an equal subject. */
export function parseSubject(playerId: string, facts: string): Subject {
	const [
		displayName,
		avatarKey,
		place,
		profileVisibility,
		onlineVisibility,
		appearOffline,
		shareArcade,
		ratingSteps,
		online,
		lastSeenAt,
		playing,
		arcade,
	] = JSON.parse(facts) as Facts
	return {
		player: toCard({ playerId, displayName, avatarKey }),
		rating: ratingSteps === null ? null : ratingOfSteps(ratingSteps),
		place,
		profileVisibility,
		onlineVisibility,
		appearOffline,
		shareArcade,
		status: {
			online: online ?? false,
			lastSeenAt: lastSeenAt ? toUtc(lastSeenAt) : undefined,
			playing: playing ? toPlaying(playing) : undefined,
			arcade: arcade ? { ...arcade, playedAt: toUtc(arcade.playedAt) } : undefined,
		},
	}
}
