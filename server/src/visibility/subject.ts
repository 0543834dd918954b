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

/**
 * What `readSubjects` selects, one a line, with null as an empty one. That takes the database half
 * the time of JSON. No name holds a line break, and the JSON parts escape theirs.
 */
type Facts = [
	avatarKey: string,
	place: string,
	profileVisibility: Visibility,
	onlineVisibility: Visibility,
	appearOffline: Flag,
	shareArcade: Flag,
	ratingSteps: string,
	online: Flag,
	lastSeenAt: string,
	playingJson: string,
	arcadeJson: string,
	displayName: string,
]
type Flag = 't' | 'f' | ''

function toPlaying(json: string): Playing {
	const { lastPlay, ...game } = JSON.parse(json) as StoredPlaying
	// A hidden pack's chart has no name to show.
	return lastPlay?.chart
		? { ...game, lastPlay: { ...lastPlay, grade: gradeOf(lastPlay.score) } }
		: game
}

function toUtc(time: string): string {
	return new Date(time).toISOString()
}

function toArcade(json: string): PlayerStatus['arcade'] {
	const arcade = JSON.parse(json) as NonNullable<PlayerStatus['arcade']>
	return { ...arcade, playedAt: toUtc(arcade.playedAt) }
}

/** Depends on nothing but its arguments, so equal facts always mean an equal subject. */
export function parseSubject(playerId: string, facts: string): Subject {
	const [
		avatarKey,
		place,
		profileVisibility,
		onlineVisibility,
		appearOffline,
		shareArcade,
		ratingSteps,
		online,
		lastSeenAt,
		playingJson,
		arcadeJson,
		displayName,
	] = facts.split('\n') as Facts
	return {
		player: toCard({ playerId, displayName, avatarKey: avatarKey || null }),
		rating: ratingSteps ? ratingOfSteps(Number(ratingSteps)) : null,
		place,
		profileVisibility,
		onlineVisibility,
		appearOffline: appearOffline === 't',
		shareArcade: shareArcade === 't',
		status: {
			online: online === 't',
			lastSeenAt: lastSeenAt ? toUtc(lastSeenAt) : undefined,
			playing: playingJson ? toPlaying(playingJson) : undefined,
			arcade: arcadeJson ? toArcade(arcadeJson) : undefined,
		},
	}
}
