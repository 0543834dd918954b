// The one statement that reads a ranking list. Every part of its SQL is in this file: `statementFor`
// is the outline, `LISTS` says how each scope is counted, and `FIRST_ROW` where each page starts.
//
// Each `offset 0` is a fence. It stops the planner from merging a subquery into the one around it,
// which would work a count out again at each use, or find one player by walking a region's index.
import type { Scope } from '@rhythm/core/contract/rankings'
import { type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { Db } from '#platform/database/db'
import { ENTRY_FIELDS } from '#schema/rankings'
import { mayBeOnLocalLists } from '#visibility/local-lists'
import type { Position } from './cursors'
import { bestsOnBoard, NARROWEST, WIDEST, WIDTHS } from './rating-sql'
import type { Entry, FoundRows } from './rows'

export interface ListRequest {
	/** Whose friends are meant, and whose country or region unless the request names one. */
	viewer: string
	/** Whose standing is wanted. Usually the viewer's. */
	player: string
	board: number
	country?: string
	region?: string
}

export type PageStart = 'top' | 'rank' | 'around' | 'after' | 'before'

export interface PageRequest extends ListRequest {
	size: number
	/** For a page that starts at a rank. */
	rank?: number
	/** For a page after or before a position. */
	cursor?: Position
}

const AHEAD_FIELDS = ['playerId', 'displayName', 'avatarKey', 'rating'] as const

export interface FoundStanding {
	/** A counter that `expireCachedPages` raises. A page cached under an older value is not sent. */
	epoch: number
	/** The list's place. Null where its scope has none. */
	country: string | null
	region: string | null
	leftOffAsPrivate: boolean
	total: number
	rank: number | null
	/** In steps. */
	rating: number | null
	bestCount: number
	ahead: Pick<Entry, (typeof AHEAD_FIELDS)[number]> | null
}

export interface FoundPage extends FoundStanding {
	/** Null if no row is there, or if the page is around a player who is not on the list. */
	rows: FoundRows | null
}

/** A list's order. A row's values in these three columns are its position. */
const ORDER = 'shortfall, reached_at, player_id'
const BACKWARDS = 'shortfall desc, reached_at desc, player_id desc'
const CURSOR = `((request.cursor ->> 'shortfall')::int, (request.cursor ->> 'reachedAt')::timestamptz,
	(request.cursor ->> 'playerId')::uuid)`

function positionOf(row: string): string {
	return `(${row}.shortfall, ${row}.reached_at, ${row}.player_id)`
}

function jsonOf(fields: readonly string[], valueOf = (column: string): string => column): string {
	const pairs = fields.map((field) => `'${field}', ${valueOf(toSnakeCase(field))}`)
	return `json_build_object(${pairs.join(', ')})`
}

interface ListSql {
	/** Selects one row: the list's country and region, and whether privacy keeps the viewer off it. */
	place: SQL
	/** Defines `members`, the list's rows of `ratings`. */
	members: string
	/** The condition that a row of `ratings` on the board is a member. */
	isMember: string
	total: string
	/** The rank of the member that has this name in the query. */
	rankOf: (row: string) => string
	/** Selects the position of the member at `request.rank`. */
	atRank: string
}

const NO_PLACE = sql.raw('select null::text as country, null::text as region, false as left_off')

function localPlace(region: string, isHome: string): SQL {
	return sql`
		select place.*, ${sql.raw(isHome)} and not ${mayBeOnLocalLists()} as left_off
		from profiles, lateral (
			select coalesce(request.country, profiles.country) as country, ${sql.raw(region)} as region
		) as place
		where profiles.player_id = request.viewer offset 0`
}

/**
 * `rank_counts` holds a list's players in buckets of three widths. A rank is the sum of the buckets
 * above the player at each width, inside their own bucket of the next wider one, plus a count inside
 * their narrowest bucket. Going to a rank takes the same steps down.
 */
function countedList(place: SQL, counterKey: string, isMember: string): ListSql {
	const buckets = (width: number): string =>
		`rank_counts where board = request.board and width = ${width} and place = ${counterKey}`

	function sumAbove(row: string, width: number, wider?: number): string {
		const first = wider ? `${row}.shortfall / ${wider} * ${wider / width}` : '0'
		return `(
			select coalesce(sum(players), 0) from ${buckets(width)}
				and bucket >= ${first} and bucket < ${row}.shortfall / ${width}
		)`
	}

	/** Narrows `start`, the bucket that holds the rank, and `skipped`, those in it who come before. */
	function stepDown(width: number, level: number): string {
		const [outer, wider] = [`step${level}`, WIDTHS[level - 1]]
		return `lateral (
			select bucket::int * ${width} as start, ${outer}.skipped - (running - players) as skipped
			from (
				select bucket, players, sum(players) over (order by bucket rows unbounded preceding) as running
				from ${buckets(width)} and bucket >= ${outer}.start / ${width}
					${wider ? `and bucket < (${outer}.start + ${wider}) / ${width}` : ''}
				order by bucket
			) as sums
			where running > ${outer}.skipped order by sums.bucket limit 1
		) as step${level + 1}`
	}
	const lastStep = `step${WIDTHS.length}`

	return {
		place,
		isMember,
		members: `members as not materialized (
			select * from ratings where board = request.board and ${isMember}
		)`,
		total: `(select coalesce(sum(players), 0) from ${buckets(WIDEST)})`,
		rankOf: (row) => `(
			1 + ${WIDTHS.map((width, level) => sumAbove(row, width, WIDTHS[level - 1])).join(' + ')} + (
				select count(*) from members
				where shortfall >= ${row}.shortfall / ${NARROWEST} * ${NARROWEST}
					and (${ORDER}) < ${positionOf(row)}
			)
		)`,
		atRank: `
			select found.* from (select 0 as start, request.rank - 1 as skipped) as step0,
			${WIDTHS.map(stepDown).join(', ')},
			lateral (
				select ${ORDER} from members where shortfall >= ${lastStep}.start
				order by ${ORDER} offset ${lastStep}.skipped limit 1
			) as found`,
	}
}

const LISTS: Record<Scope, ListSql> = {
	world: countedList(NO_PLACE, `''`, 'listed'),
	country: countedList(
		localPlace('null::text', 'place.country = profiles.country'),
		'list.country',
		'listed and country = list.country',
	),
	region: countedList(
		localPlace(
			'coalesce(request.region, profiles.region)',
			'(place.country, place.region) = (profiles.country, profiles.region)',
		),
		`list.country || ':' || list.region`,
		'listed and country = list.country and region = list.region',
	),
	// At most 1,001 players, so it needs no counters.
	friends: {
		place: NO_PLACE,
		members: `members as materialized (
			select theirs.* from (
				select other_id from friendships where player_id = request.viewer and status = 'accepted'
				union all select request.viewer
			) as circle, lateral (
				select * from ratings where player_id = other_id and board = request.board limit 1
			) as theirs where listed
		)`,
		isMember: '(select count(*) from members where player_id = request.player) > 0',
		total: '(select count(*) from members)',
		rankOf: (row) => `(select 1 + count(*) from members where (${ORDER}) < ${positionOf(row)})`,
		atRank: `select ${ORDER} from members order by ${ORDER} offset request.rank - 1 limit 1`,
	},
}

/** Each selects the position and rank of a page's first row, and the page's size. */
const FIRST_ROW: Record<PageStart, (list: ListSql) => string> = {
	// No shortfall is negative, so this position is above everyone's.
	top: () => `
		select -1 as shortfall, now() as reached_at, request.viewer as player_id, 1 as rank, request.size`,
	rank: ({ atRank }) => `select found.*, request.rank, request.size from (${atRank}) as found`,
	// The player is in the middle, unless an end of the list is too near.
	around: () => `
		select found.*, centred.rank, request.size from (
			select greatest(1, least(own.rank - request.size / 2, total - request.size + 1)) as rank
			where own.rank is not null
		) as centred, lateral (
			select ${ORDER} from members where (${ORDER}) <= ${positionOf('own')}
			order by ${BACKWARDS} offset greatest(0, own.rank - centred.rank) limit 1
		) as found`,
	after: ({ rankOf }) => `
		select found.*, ${rankOf('found')} as rank, request.size from (
			select ${ORDER} from members where (${ORDER}) > ${CURSOR} order by ${ORDER} limit 1
		) as found`,
	before: ({ rankOf }) => `
		select found.*, ${rankOf('found')} as rank from (
			select *, count(*) over () as size from (
				select ${ORDER} from members where (${ORDER}) < ${CURSOR}
				order by ${BACKWARDS} limit request.size
			) as earlier order by ${ORDER} limit 1
		) as found`,
}

function rowsFrom(firstRow: string): string {
	return `(
		select json_build_object(
			'firstRank', first.rank, 'columns', columns,
			'firstReachedAt', times[1], 'lastReachedAt', times[cardinality(times)]
		)
		from (${firstRow} offset 0) as first, lateral (
			select ${jsonOf(ENTRY_FIELDS, (column) => `json_agg(${column})`)} as columns,
				array_agg(reached_at) as times
			from (
				select * from members where (${ORDER}) >= ${positionOf('first')}
				order by ${ORDER} limit first.size
			) as page having count(*) > 0
		) as gathered
	)`
}

/** Joins each `request` with its `answer`. */
function statementFor(scope: Scope, start?: PageStart): SQL {
	const list = LISTS[scope]
	return sql`
		lateral (${list.place}) as list,
		lateral (
			with ${sql.raw(list.members)}
			select (select epoch from ranking_state), list.country, list.region,
				list.left_off as "leftOffAsPrivate", total, own.rank, rated.rating,
				coalesce(rated.best_count, (
					select count(*)::int from bests
					where player_id = request.player and ${bestsOnBoard(sql`request.board`)}
				)) as "bestCount",
				${sql.raw(`(
					select ${jsonOf(AHEAD_FIELDS)} from members where (${ORDER}) < ${positionOf('own')}
					order by ${BACKWARDS} limit 1
				) as ahead
				${start ? `, ${rowsFrom(FIRST_ROW[start](list))} as rows` : ''}
			from (select ${list.total}::int as total offset 0) as counted
			left join lateral (
				select * from ratings where player_id = request.player and board = request.board offset 0
			) as rated on true
			left join lateral (
				select ${ORDER}, ${list.rankOf('rated')}::int as rank
				from (select rated.*) as candidate where ${list.isMember} offset 0
			) as own on true`)}
			offset 0
		) as answer`
}

const statements = new Map<string, SQL>()

/** Answers many requests at once. One statement reads one instant, so an answer's parts agree. */
function answerEach<Answer>(
	db: Db,
	requests: readonly ListRequest[],
	scope: Scope,
	start?: PageStart,
): Promise<Answer[]> {
	const name = `${scope} ${start}`
	if (!statements.has(name)) statements.set(name, statementFor(scope, start))
	return db.rows(sql`
		select answer.* from rows from (json_to_recordset(${JSON.stringify(requests)}::text::json) as (
			viewer uuid, player uuid, board smallint, country text, region text,
			size int, rank int, cursor json
		)) with ordinality as request, ${statements.get(name)}
		order by ordinality`)
}

export function queryStandings(
	db: Db,
	scope: Scope,
	requests: readonly ListRequest[],
): Promise<FoundStanding[]> {
	return answerEach(db, requests, scope)
}

export function queryPages(
	db: Db,
	scope: Scope,
	start: PageStart,
	requests: readonly PageRequest[],
): Promise<FoundPage[]> {
	return answerEach(db, requests, scope, start)
}
