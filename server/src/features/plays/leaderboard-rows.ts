import type { getLeaderboard } from '@rhythm/core/contract/plays'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { type SQL, sql } from 'drizzle-orm'
import { type Db, only } from '#platform/database/db'
import {
	BEST_PLAYED_AT,
	BEST_SCORE_COLUMNS,
	type BestScoreRow,
	toBestScore,
} from '#queries/best-scores'
import { DELETED_PLAYER, LISTED_COLUMNS, type ListedRow, toListed } from '#queries/cards'
import { countsAs } from '#queries/charts'
import { BUCKET, counterKeyOf, type Place } from './score-counts'

export type LeaderboardRow = ServedAnswer<typeof getLeaderboard>['rows'][number]

export interface Leaderboard {
	/** The id of any copy of the chart. */
	chartId: string
	padOnly: boolean
	/** Absent for the world. */
	place?: Place
}

export interface FoundRows {
	total: number
	rows: LeaderboardRow[]
	me: LeaderboardRow | null
	myPlayedAt: Date | null
}

type Entry = BestScoreRow & { rank: number; exactTime: Date } & (ListedRow | { playerId: null })

const TOP_ROWS = 100
const TOP = sql.raw(`${TOP_ROWS}`)
const BEST_FIRST = sql.raw('order by score desc, arrived_at, play_id')
const ENTRY_COLUMNS = sql`${BEST_SCORE_COLUMNS}, ${BEST_PLAYED_AT} as "exactTime"`

function toRow(entry: Entry): LeaderboardRow {
	const player = entry.playerId === null ? DELETED_PLAYER : toListed(entry)
	return { rank: entry.rank, player, ...toBestScore(entry) }
}

function toOwn(entry: Entry | undefined): Pick<FoundRows, 'me' | 'myPlayedAt'> {
	return entry
		? { me: toRow(entry), myPlayedAt: entry.exactTime }
		: { me: null, myPlayedAt: null }
}

/**
 * Defines `entries`, `counts` and `own`: a leaderboard's bests, its counters, and one player's best
 * with its rank. That rank is the counters of the higher buckets, plus a count within their own.
 */
function withOwnRank({ chartId, padOnly, place }: Leaderboard, playerId: string | null): SQL {
	// As a subquery, a value is hidden from the planner, which then keeps one plan for every board.
	const isBoard = sql`chart_id = (table chart) and pad_only = (select ${padOnly}::boolean)`
	const inCountry = place && sql`and country = (select ${place.country}::text)`
	const inRegion =
		place?.region === undefined ? undefined : sql`and region = (select ${place.region}::text)`
	// `limit 1` keeps the player's best a look-up by key. Otherwise it may be sought in the whole board.
	return sql`
		with chart as materialized ${countsAs(chartId)},
		entries as not materialized (
			select player_id, play_id, score, arrived_at, late_ms from bests
			where ${isBoard} and listed ${inCountry} ${inRegion}
		), counts as materialized (
			select bucket, players from score_counts
			where ${isBoard} and place = (select ${counterKeyOf(place)}::text)
		), own as (
			select player_id, play_id, score, arrived_at, late_ms, 1 + (
				select coalesce(sum(players), 0) from counts where bucket > own.score / ${BUCKET}
			) + (
				select count(*) from entries
				where score > own.score and score < (own.score / ${BUCKET} + 1) * ${BUCKET}
			) + (
				select count(*) from entries
				where score = own.score and (arrived_at, play_id) < (own.arrived_at, own.play_id)
			) as rank
			from (
				select * from bests where player_id = ${playerId} and ${isBoard} limit 1
			) as own where listed ${inCountry} ${inRegion}
		)`
}

const TOTAL = sql.raw('(select coalesce(sum(players), 0)::int from counts)')

/** The rank of a player's best on a chart's world leaderboard, and the size of that board. */
export async function loadChartPlace(
	db: Db,
	playerId: string,
	chartId: string,
): Promise<{ rank: number | null; total: number }> {
	return only(
		await db.rows(sql`${withOwnRank({ chartId, padOnly: false }, playerId)}
			select (select rank::int from own), ${TOTAL} as total`),
	)
}

/**
 * Reads the world's, a country's or a region's board in one statement. `version` changes with the
 * plays in the top 100, and with anybody's name, picture, place or privacy. If it is the known one,
 * `rows` is left empty.
 */
export async function loadPublicRows(
	db: Db,
	board: Leaderboard,
	viewerId: string | null,
	knownVersion = '',
): Promise<FoundRows & { version: string }> {
	// The version takes from `top` only what an index holds, and so never visits the table.
	// With no entry to give, there is one row that has only the version and the total.
	const found = await db.rows<
		{ version: string; total: number } & ((Entry & { part: 'top' | 'own' }) | { part: null })
	>(sql`${withOwnRank(board, viewerId)},
		top as not materialized (
			select *, row_number() over (${BEST_FIRST}) as rank
			from (select * from entries ${BEST_FIRST} limit ${TOP}) as first
		), state as materialized (
			select ${TOTAL} as total,
				concat((select epoch from ranking_state), ' ', md5(string_agg(uuid_send(play_id), ''))) as version
			from top
		)
		select * from state left join (
			select part, rank::int, ${ENTRY_COLUMNS}, ${LISTED_COLUMNS} from (
				select 'top' as part, * from top where (select version from state) <> ${knownVersion}
				union all select 'own', * from own
			) as bests left join profiles using (player_id)
		) as found on true order by rank`)
	const entriesOf = (part: 'top' | 'own'): Entry[] =>
		found.flatMap((row) => (row.part === part ? row : []))
	const { version, total } = only(found)
	return { version, total, rows: entriesOf('top').map(toRow), ...toOwn(entriesOf('own')[0]) }
}

/** The board of the viewer and their friends. */
export async function loadFriendsRows(
	db: Db,
	{ chartId, padOnly }: Leaderboard,
	viewerId: string,
): Promise<FoundRows> {
	// `limit 1` keeps each of these a look-up by key, however large the chart's board is.
	const found = await db.rows<Entry & { total: number }>(sql`
		with chart as materialized ${countsAs(chartId)}, ranked as (
			select best.*, row_number() over (${BEST_FIRST})::int as rank, count(*) over ()::int as total
			from (
				select other_id as player_id from friendships
				where player_id = (select ${viewerId}::uuid) and status = 'accepted'
				union all select ${viewerId}::uuid
			) as circle, lateral (
				select player_id, play_id, score, arrived_at, late_ms, listed from bests
				where (player_id, pad_only, chart_id) = (circle.player_id, ${padOnly}, (table chart)) limit 1
			) as best
			where listed
		)
		select rank, total, ${ENTRY_COLUMNS}, card.*
		from ranked as bests, lateral (
			select ${LISTED_COLUMNS} from profiles where profiles.player_id = bests.player_id limit 1
		) as card
		where rank <= ${TOP} or bests.player_id = ${viewerId} order by rank`)
	return {
		total: found[0]?.total ?? 0,
		rows: found.filter(({ rank }) => rank <= TOP_ROWS).map(toRow),
		...toOwn(found.find(({ playerId }) => playerId === viewerId)),
	}
}
