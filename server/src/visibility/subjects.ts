import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { type SQL, sql } from 'drizzle-orm'
import { before } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { parseSubject, type Subject } from './subject'

export interface SubjectRow {
	playerId: string
	/** For `parseSubject`. */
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
	where f.player_id = users.id and f.status = 'accepted')`)

/**
 * One statement, so that a status, the settings that guard it and the friends who may get it are
 * all of one moment. Suspended and deleted players are left out.
 */
export function readSubjects(
	db: Db,
	playerIds: readonly string[],
	now: Date,
	{ withFriends = false } = {},
): Promise<SubjectRow[]> {
	const onlineSince = before(now, ONLINE_WINDOW_MS)
	return db.rows(sql`
		select users.id as "playerId", ${withFriends ? FRIEND_IDS : sql`null`} as "friendIds",
			json_build_array(
				display_name, avatar_key, country || region,
				profile_visibility, online_visibility, appear_offline, share_arcade,
				(select rating from ratings where ratings.player_id = users.id and board = 0),
				last_seen_at > ${onlineSince}, last_seen_at,
				case when last_seen_at > ${onlineSince} then (
					select ${PLAYING} from game_sessions g join devices on devices.id = g.device_id
					where g.player_id = users.id and g.last_heard_at > ${onlineSince} and g.idle_at > ${now}
					order by g.chart_id is null, g.started_at desc, g.id limit 1
				) end,
				case when arcade_played_at > ${before(now, ARCADE_WINDOW_MS)} then (
					select json_build_object('id', id, 'name', name, 'playedAt', arcade_played_at)
					from arcades where arcades.id = presence.arcade_id
				) end
			)::text as facts
		from users join profiles on profiles.player_id = users.id
			left join presence on presence.player_id = users.id
		where users.id = any(${idList(playerIds)}) and users.status = 'active'`)
}

/** `friendIds` is empty unless it is asked for. */
export async function loadSubjects(
	...wanted: Parameters<typeof readSubjects>
): Promise<Map<string, Subject & { friendIds: string[] }>> {
	return new Map(
		(await readSubjects(...wanted)).map(({ playerId, facts, friendIds }) => [
			playerId,
			{ ...parseSubject(playerId, facts), friendIds: friendIds?.split(',') ?? [] },
		]),
	)
}
