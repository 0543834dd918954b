import type { TitledChart } from '@rhythm/core/contract/chart'
import type { GameType } from '@rhythm/core/contract/fields'
import type { ServedFriend } from '@rhythm/core/contract/friends'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ServedStatus } from '@rhythm/core/contract/status'
import { ARCADE_WINDOW_MS, ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import { before, latestCredible } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { statusFor, type StatusPrivacy } from '#visibility/rules'
import { isSuspended } from '#visibility/suspension'
import { CARD_COLUMNS, type CardRow, toCard } from './cards'
import { loadTitledCharts } from './charts'

/** A player with their whole status. Pass it through `statusFor` before anyone sees it. */
export interface PlayerPresence extends StatusPrivacy {
	player: PlayerCard
	rating: number | null
	status: ServedStatus
	/** Changes whenever anything above does, except `playing` and `arcade`. */
	version: string
}

/** A presence with the friends who must be told when it changes. */
export interface PresenceWithFriends extends PlayerPresence {
	country: string
	region: string
	friendIds: string[]
}

interface GameRow {
	gameType: GameType
	chartId: string | null
	lastPlay: { chartId: string; score: number } | null
}

interface VersionRow {
	playerId: string
	rowVersion: string
	ratingSteps: number | null
}

interface PresenceRow extends VersionRow, CardRow, StatusPrivacy {
	/** Milliseconds since 1970, which are much quicker to read than a date. */
	lastSeenMs: number | null
	online: boolean | null
	inApp: boolean | null
	game: GameRow | null
	arcade: { id: string; name: string; playedAt: string } | null
}

type Charts = ReadonlyMap<string, TitledChart>

const RATING_STEPS = sql.raw(
	'(select rating from ratings where ratings.player_id = profiles.player_id and board = 0)',
)

/** A time in the future was written while the clock was wrong, and does not count. */
function isWithin(window: number, time: string, now: Date): SQL {
	const column = sql.raw(time)
	return sql`(${column} > ${before(now, window)} and ${column} <= ${latestCredible(now)})`
}

function isOnline(now: Date): SQL {
	return sql`(phase <> 'left' and ${isWithin(ONLINE_WINDOW_MS, 'last_seen_at', now)})`
}

function isInApp(now: Date): SQL {
	return isWithin(ONLINE_WINDOW_MS, 'app_seen_at', now)
}

/** PostgreSQL gives a row a new `xmin` whenever it is written. The flags also change with time. */
function rowVersion(now: Date): SQL {
	return sql`concat_ws(' ', profiles.xmin, presence.xmin, ${isOnline(now)}, ${isInApp(now)})`
}

/** Suspended and deleted players are left out. */
function fromPlayers(playerIds: readonly string[]): SQL {
	return sql`from profiles left join presence using (player_id)
		where player_id = any(${idList(playerIds)}) and not ${isSuspended(sql`player_id`)}`
}

/** One statement, so that a status and the settings that guard it are of the same moment. */
function selectPresences(playerIds: readonly string[], now: Date, moreColumns?: SQL): SQL {
	return sql`
		select ${CARD_COLUMNS},
			profile_visibility as "profileVisibility", online_visibility as "onlineVisibility",
			appear_offline as "appearOffline", share_arcade as "shareArcade",
			${rowVersion(now)} as "rowVersion", ${RATING_STEPS} as "ratingSteps",
			case when last_seen_at <= ${latestCredible(now)}
				then (date_part('epoch', last_seen_at) * 1000)::int8 end as "lastSeenMs",
			${isOnline(now)} as online, ${isInApp(now)} as "inApp",
			case when ${isOnline(now)} then (
				select json_build_object('gameType', game_type, 'chartId', game.chart_id, 'lastPlay', (
					select json_build_object('chartId', plays.chart_id, 'score', score) from plays
					where plays.id = last_play_id and (played_at < hidden_until) is not true))
				from game_sessions game join devices on devices.id = game.device_id
				where game.player_id = profiles.player_id and signed_in and idle_at > ${now}
					and ${isWithin(ONLINE_WINDOW_MS, 'game.last_heard_at', now)}
				order by game.chart_id is null, started_at desc, game.id limit 1
			) end as game,
			case when ${isWithin(ARCADE_WINDOW_MS, 'arcade_played_at', now)} then (
				select json_build_object('id', id, 'name', name, 'playedAt', arcade_played_at)
				from arcades where arcades.id = presence.arcade_id
			) end as arcade
			${moreColumns && sql`, ${moreColumns}`}
		${fromPlayers(playerIds)}`
}

async function loadChartsOf(db: Db, rows: PresenceRow[]): Promise<Charts> {
	const ids = rows
		.flatMap(({ game }) => (game ? [game.chartId, game.lastPlay?.chartId] : []))
		.filter((id) => typeof id === 'string')
	return ids.length > 0 ? loadTitledCharts(db, ids) : new Map()
}

/** A chart that has been hidden meanwhile is left out. */
function toPlaying(
	{ gameType, chartId, lastPlay }: GameRow,
	charts: Charts,
): ServedStatus['playing'] {
	const chart = chartId ? charts.get(chartId) : undefined
	const lastChart = lastPlay && charts.get(lastPlay.chartId)
	if (!lastChart) return { gameType, chart }
	const { score } = lastPlay
	return { gameType, chart, lastPlay: { chart: lastChart, score, grade: gradeOf(score) } }
}

function toVersion({ rowVersion, ratingSteps }: VersionRow): string {
	return `${rowVersion} ${ratingSteps}`
}

function toPresence(row: PresenceRow, charts: Charts): PlayerPresence {
	const { profileVisibility, onlineVisibility, appearOffline, shareArcade } = row
	const { ratingSteps, lastSeenMs, game, arcade } = row
	return {
		version: toVersion(row),
		player: toCard(row),
		rating: ratingSteps === null ? null : ratingOfSteps(ratingSteps),
		profileVisibility,
		onlineVisibility,
		appearOffline,
		shareArcade,
		status: {
			online: row.online === true,
			inApp: row.inApp || undefined,
			lastSeenAt: lastSeenMs === null ? undefined : new Date(lastSeenMs),
			playing: game ? toPlaying(game, charts) : undefined,
			arcade: arcade ? { ...arcade, playedAt: new Date(arcade.playedAt) } : undefined,
		},
	}
}

export async function loadPresences(
	db: Db,
	playerIds: readonly string[],
	now: Date,
): Promise<Map<string, PlayerPresence>> {
	const rows = await db.rows<PresenceRow>(selectPresences(playerIds, now))
	const charts = await loadChartsOf(db, rows)
	return new Map(rows.map((row) => [row.playerId, toPresence(row, charts)]))
}

/** Each player's `PlayerPresence.version`, for about half the cost of the whole. */
export async function loadPresenceVersions(
	db: Db,
	playerIds: readonly string[],
	now: Date,
): Promise<{ playerId: string; version: string }[]> {
	const rows = await db.rows<VersionRow>(sql`
		select player_id as "playerId", ${rowVersion(now)} as "rowVersion", ${RATING_STEPS} as "ratingSteps"
		${fromPlayers(playerIds)}`)
	return rows.map((row) => ({ playerId: row.playerId, version: toVersion(row) }))
}

const PLACE_AND_FRIENDS = sql.raw(`country, region, (
	select coalesce(json_agg(other_id), '[]') from friendships
	where friendships.player_id = profiles.player_id and status = 'accepted') as "friendIds"`)

/** The friends come from the same statement, so none gets a status from after their friendship ended. */
export async function loadPresencesWithFriends(
	db: Db,
	playerIds: readonly string[],
	now: Date,
): Promise<Map<string, PresenceWithFriends>> {
	type Row = PresenceRow & Omit<PresenceWithFriends, keyof PlayerPresence>
	const rows = await db.rows<Row>(selectPresences(playerIds, now, PLACE_AND_FRIENDS))
	const charts = await loadChartsOf(db, rows)
	return new Map(
		rows.map(({ country, region, friendIds, ...row }) => [
			row.playerId,
			{ ...toPresence(row, charts), country, region, friendIds },
		]),
	)
}

/** A friend as the list and its frames both show them. */
export function toFriend(presence: PlayerPresence, favourite: boolean): ServedFriend {
	const { online, inApp, lastSeenAt, playing, arcade } = statusFor(presence, 'friend')
	const { player, rating } = presence
	return { player, online, inApp, lastSeenAt, playing, arcade, favourite, rating }
}
