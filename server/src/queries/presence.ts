import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { type SQL, sql } from 'drizzle-orm'
import { before } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import type { Visibility } from '@rhythm/core/contract/fields'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { statusFor, type StatusPrivacy } from '#visibility/rules'
import { toCard } from './cards'
import type { Friend } from '@rhythm/core/contract/friends'

/** A player with their whole presence. Pass it through `statusFor` before anyone sees it. */
export interface PlayerPresence extends StatusPrivacy {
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
 * What `readPresences` selects, one a line, with null as an empty one. That takes the database half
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

/** Depends on nothing but its arguments, so equal facts always mean an equal presence. */
export function parsePresence(playerId: string, facts: string): PlayerPresence {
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

export interface PresenceRow {
	playerId: string
	/** For `parsePresence`. */
	facts: string
	/** Joined by commas, when asked for. */
	friendIds: string | null
}

function namedChart(chartId: string): SQL {
	return sql.raw(`(
		select json_build_object('id', charts.id, 'difficulty', difficulty, 'title', songs.title)
		from charts join songs on songs.id = charts.song_id join packs on packs.id = songs.pack_id
		where charts.id = ${chartId} and packs.status <> 'hidden')`)
}

const PLAYING = sql`
	json_strip_nulls(json_build_object(
		'gameType', devices.game_type,
		'chart', ${namedChart('g.chart_id')},
		'lastPlay', (
			select json_build_object('chart', ${namedChart('plays.chart_id')}, 'score', score)
			from plays where plays.id = g.last_play_id)))`

const FRIEND_IDS = sql.raw(`(
	select string_agg(other_id::text, ',') from friendships f
	where f.player_id = profiles.player_id and f.status = 'accepted')`)

/**
 * One statement, so that a status, the settings that guard it and the friends who may get it are
 * all of one moment. Suspended and deleted players are left out.
 */
export function readPresences(
	db: Db,
	playerIds: readonly string[],
	now: Date,
	{ withFriends = false } = {},
): Promise<PresenceRow[]> {
	const onlineSince = before(now, ONLINE_WINDOW_MS)
	const playing = sql`case when last_seen_at > ${onlineSince} then (
		select ${PLAYING} from game_sessions g join devices on devices.id = g.device_id
		where g.player_id = profiles.player_id and g.last_heard_at > ${onlineSince}
			and g.signed_in and g.idle_at > ${now}
		order by g.chart_id is null, g.started_at desc, g.id limit 1
	) end`
	const arcade = sql`case when arcade_played_at > ${before(now, ARCADE_WINDOW_MS)} then (
		select json_build_object('id', id, 'name', name, 'playedAt', arcade_played_at)
		from arcades where arcades.id = presence.arcade_id
	) end`
	return db.rows(sql`
		select player_id as "playerId", ${withFriends ? FRIEND_IDS : sql`null`} as "friendIds",
			concat(
				avatar_key, '\n', country, region, '\n', profile_visibility, '\n', online_visibility, '\n',
				appear_offline, '\n', share_arcade, '\n',
				(select rating from ratings where ratings.player_id = profiles.player_id and board = 0), '\n',
				last_seen_at > ${onlineSince}, '\n', last_seen_at, '\n',
				${playing}, '\n', ${arcade}, '\n', display_name
			) as facts
		from profiles left join presence using (player_id)
		where player_id = any(${idList(playerIds)})
			and not exists (select from users where id = player_id and status = 'suspended')`)
}

/** `friendIds` is empty unless it is asked for. */
export async function loadPresences(
	...wanted: Parameters<typeof readPresences>
): Promise<Map<string, PlayerPresence & { friendIds: string[] }>> {
	return new Map(
		(await readPresences(...wanted)).map(({ playerId, facts, friendIds }) => [
			playerId,
			{ ...parsePresence(playerId, facts), friendIds: friendIds?.split(',') ?? [] },
		]),
	)
}

/** A friend as the list and its frames both show them. */
export function toFriend(presence: PlayerPresence, favourite: boolean): Friend {
	const { online, lastSeenAt, playing, arcade } = statusFor(presence, 'friend')
	const { player, rating } = presence
	return { player, online, lastSeenAt, playing, arcade, favourite, rating }
}
