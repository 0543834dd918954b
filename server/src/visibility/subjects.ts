import type { PlayerCard } from '@rhythm/core/contract/player'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { before } from '#platform/clock'
import { type Db, list } from '#platform/database/db'
import { type CardRow, toCard } from './cards'
import type { StatusPrivacy } from './rules'

/** A player with their whole presence. Pass it through `statusFor` before anyone sees it. */
export interface Subject extends StatusPrivacy {
	player: PlayerCard
	rating: number | null
	/** The country and region, joined. */
	place: string
	status: PlayerStatus
	/** Empty unless it was asked for. */
	friendIds: string[]
}

type Playing = NonNullable<PlayerStatus['playing']>
type LastPlay = NonNullable<Playing['lastPlay']>

interface SubjectRow extends CardRow, StatusPrivacy {
	rating: number | null
	place: string
	lastSeen: number | null
	playing: (Omit<Playing, 'lastPlay'> & { lastPlay?: Omit<LastPlay, 'grade'> }) | null
	arcade: PlayerStatus['arcade'] | null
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
	where f.player_id = users.id and f.status = 'accepted')`)

function toPlaying({ lastPlay, ...game }: NonNullable<SubjectRow['playing']>): Playing {
	return lastPlay?.chart
		? { ...game, lastPlay: { ...lastPlay, grade: gradeOf(lastPlay.score) } }
		: game
}

function toSubject(row: SubjectRow, onlineSince: number): Subject {
	const { lastSeen, playing, arcade } = row
	return {
		player: toCard(row),
		rating: row.rating === null ? null : ratingOfSteps(row.rating),
		profileVisibility: row.profileVisibility,
		onlineVisibility: row.onlineVisibility,
		appearOffline: row.appearOffline,
		shareArcade: row.shareArcade,
		place: row.place,
		friendIds: row.friendIds?.split(',') ?? [],
		status: {
			online: lastSeen !== null && lastSeen > onlineSince,
			lastSeenAt: lastSeen === null ? undefined : new Date(lastSeen).toISOString(),
			playing: playing ? toPlaying(playing) : undefined,
			arcade: arcade
				? { ...arcade, playedAt: new Date(arcade.playedAt).toISOString() }
				: undefined,
		},
	}
}

/**
 * One statement, so that a status, the settings that guard it and the friends who may get it are
 * all of one moment. Suspended and deleted players are absent from the map.
 */
export async function loadSubjects(
	db: Db,
	playerIds: readonly string[],
	now: Date,
	{ withFriends = false } = {},
): Promise<Map<string, Subject>> {
	const onlineSince = before(now, ONLINE_WINDOW_MS)
	const rows = await db.rows<SubjectRow>(sql`
		select users.id as "playerId", display_name as "displayName", avatar_key as "avatarKey",
			profile_visibility as "profileVisibility", online_visibility as "onlineVisibility",
			appear_offline as "appearOffline", share_arcade as "shareArcade", country || region as place,
			(select rating from ratings where ratings.player_id = users.id and board = 0) as rating,
			round(date_part('epoch', last_seen_at) * 1000) as "lastSeen",
			case when last_seen_at > ${onlineSince} then (
				select ${PLAYING} from game_sessions g join devices on devices.id = g.device_id
				where g.player_id = users.id and g.last_heard_at > ${onlineSince} and g.idle_at > ${now}
				order by g.chart_id is null, g.started_at desc, g.id limit 1
			) end as playing,
			case when arcade_played_at > ${before(now, ARCADE_WINDOW_MS)} then (
				select json_build_object('id', id, 'name', name, 'playedAt', arcade_played_at)
				from arcades where arcades.id = presence.arcade_id
			) end as arcade,
			${withFriends ? FRIEND_IDS : sql`null`} as "friendIds"
		from users join profiles on profiles.player_id = users.id
			left join presence on presence.player_id = users.id
		where users.id = any(${list(playerIds)}) and users.status = 'active'`)
	return new Map(rows.map((row) => [row.playerId, toSubject(row, onlineSince.getTime())]))
}
