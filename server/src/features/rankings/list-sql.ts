import type { Scope } from '@rhythm/core/contract/rankings'
import { type SQL, sql } from 'drizzle-orm'
import { COARSE, FINE } from './rating-sql'

/**
 * The SQL of one ranking list. Each part reads a row named `ask`, of viewer, board, country and
 * region, and all but the first go inside a query that starts `with ${members}`.
 */
export interface ListSql {
	/** Defines `members`: the list's rows of `ratings`. */
	members: SQL
	/** Selects the viewer's row of `members`, if there is one. */
	viewer: SQL
	total: SQL
	/** How many members come before the position that the named row holds. */
	countAhead: (row: string) => SQL
	/** Selects the positions of `span.size` members, from rank `span.first` on. */
	slice: SQL
}

export type PlaceScope = Exclude<Scope, 'friends'>

export const ORDER = 'shortfall, reached_at, player_id'
const FINE_PER_COARSE = COARSE / FINE

export function positionOf(row: string): string {
	return `(${row}.shortfall, ${row}.reached_at, ${row}.player_id)`
}

/** A rank is the coarse buckets above, the fine ones above within its own, and a short count. */
function countedList(place: string, inPlace: string): ListSql {
	const buckets = (width: number): string =>
		`rank_counts where board = ask.board and width = ${width} and place = ${place}`
	const sum = (from: string): string => `(select coalesce(sum(players), 0) from ${from})`
	/** The bucket that holds a rank, and how many of its players come before that rank. */
	const bucketOf = (skipped: string, from: string): string => `(
		select bucket::int, ${skipped} - (running - players) as skipped
		from (
			select bucket, players, sum(players) over (order by bucket rows unbounded preceding) as running
			from ${from} order by bucket
		) as sums
		where running > ${skipped} order by sums.bucket limit 1
	)`
	const withinCoarse = `bucket >= coarse.bucket * ${FINE_PER_COARSE}
		and bucket < (coarse.bucket + 1) * ${FINE_PER_COARSE}`

	return {
		members: sql.raw(`members as not materialized (
			select * from ratings where listed and board = ask.board and ${inPlace}
		)`),
		// Fenced, or the planner may look for the player by walking a whole region's index.
		viewer: sql.raw(`
			select * from (
				select * from ratings where player_id = ask.viewer and board = ask.board offset 0
			) as own where listed and ${inPlace}`),
		total: sql.raw(sum(buckets(COARSE))),
		countAhead: (row) =>
			sql.raw(`(
				${sum(`${buckets(COARSE)} and bucket < ${row}.shortfall / ${COARSE}`)}
				+ ${sum(`${buckets(FINE)} and bucket >= ${row}.shortfall / ${COARSE} * ${FINE_PER_COARSE}
					and bucket < ${row}.shortfall / ${FINE}`)}
				+ (select count(*) from members
					where shortfall between ${row}.shortfall / ${FINE} * ${FINE} and ${row}.shortfall
					and (${ORDER}) < ${positionOf(row)})
			)`),
		slice: sql.raw(`
			select found.* from ${bucketOf('(span.first - 1)', buckets(COARSE))} as coarse,
			lateral ${bucketOf('coarse.skipped', `${buckets(FINE)} and ${withinCoarse}`)} as fine,
			lateral (
				select ${ORDER} from members where shortfall >= fine.bucket * ${FINE}
				order by ${ORDER} offset fine.skipped limit span.size
			) as found`),
	}
}

/** At most 1,001 players, so it needs no counters. */
const FRIENDS: ListSql = {
	members: sql.raw(`members as materialized (
		select theirs.* from (
			select other_id from friendships where player_id = ask.viewer and status = 'accepted'
			union all select ask.viewer
		) as circle, lateral (
			select * from ratings where player_id = other_id and board = ask.board limit 1
		) as theirs where listed
	)`),
	viewer: sql.raw('select * from members where player_id = ask.viewer'),
	total: sql.raw('(select count(*) from members)'),
	countAhead: (row) =>
		sql.raw(`(select count(*) from members where (${ORDER}) < ${positionOf(row)})`),
	slice: sql.raw(
		`select ${ORDER} from members order by ${ORDER} offset span.first - 1 limit span.size`,
	),
}

export const LISTS: Record<Scope, ListSql> = {
	world: countedList(`''`, 'true'),
	country: countedList('ask.country', 'country = ask.country'),
	region: countedList(
		`ask.country || ':' || ask.region`,
		'country = ask.country and region = ask.region',
	),
	friends: FRIENDS,
}
