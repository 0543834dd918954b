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
	where f.player_id = profiles.player_id and f.status = 'accepted')`)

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
	const playing = sql`case when last_seen_at > ${onlineSince} then (
		select ${PLAYING} from game_sessions g join devices on devices.id = g.device_id
		where g.player_id = profiles.player_id and g.last_heard_at > ${onlineSince} and g.idle_at > ${now}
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
