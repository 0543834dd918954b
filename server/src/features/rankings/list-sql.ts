import type { Scope } from '@rhythm/core/contract/rankings'
import { type SQL, sql } from 'drizzle-orm'
import { NARROWEST, WIDEST, WIDTHS } from './rating-sql'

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
	/** Selects `span.size` members in order, from rank `span.first` on. */
	slice: SQL
}

export type PlaceScope = Exclude<Scope, 'friends'>

export const ORDER = 'shortfall, reached_at, player_id'

export function positionOf(row: string): string {
	return `(${row}.shortfall, ${row}.reached_at, ${row}.player_id)`
}

/** The first shortfall of the bucket that holds this one. With no width, of the whole list. */
function startOf(shortfall: string, width?: number): string {
	return width ? `${shortfall} / ${width} * ${width}` : '0'
}

/**
 * A rank is the buckets above at each width, within the player's own wider bucket, and then a short
 * count. Going to a rank takes the same steps down.
 */
function countedList(place: string, inPlace: string): ListSql {
	const buckets = (width: number, from: string): string => `
		rank_counts where board = ask.board and width = ${width} and place = ${place}
			and bucket >= ${from} / ${width}`
	const sum = (from: string): string => `(select coalesce(sum(players), 0) from ${from})`
	const above = (shortfall: string): string[] =>
		WIDTHS.map((width, level) => {
			const from = startOf(shortfall, WIDTHS[level - 1])
			return sum(`${buckets(width, from)} and bucket < ${shortfall} / ${width}`)
		})
	/** Each gives the start of the bucket that holds the rank, and how many in it come before. */
	const steps = WIDTHS.map((width, level) => {
		const outer = `step${level}`
		const end =
			level > 0 ? `and bucket < (${outer}.start + ${WIDTHS[level - 1]}) / ${width}` : ''
		return `lateral (
			select bucket::int * ${width} as start, ${outer}.skipped - (running - players) as skipped
			from (
				select bucket, players, sum(players) over (order by bucket rows unbounded preceding) as running
				from ${buckets(width, `${outer}.start`)} ${end} order by bucket
			) as sums
			where running > ${outer}.skipped order by sums.bucket limit 1
		) as step${level + 1}`
	})
	const last = `step${WIDTHS.length}`

	return {
		members: sql.raw(`members as not materialized (
			select * from ratings where listed and board = ask.board and ${inPlace}
		)`),
		// Fenced, or the planner may look for the player by walking a whole region's index.
		viewer: sql.raw(`
			select * from (
				select * from ratings where player_id = ask.viewer and board = ask.board offset 0
			) as own where listed and ${inPlace}`),
		total: sql.raw(sum(buckets(WIDEST, '0'))),
		countAhead: (row) =>
			sql.raw(`(${above(`${row}.shortfall`).join(' + ')} + (
				select count(*) from members
				where shortfall between ${startOf(`${row}.shortfall`, NARROWEST)} and ${row}.shortfall
					and (${ORDER}) < ${positionOf(row)}
			))`),
		slice: sql.raw(`
			select found.* from (select 0 as start, span.first - 1 as skipped) as step0, ${steps.join()},
			lateral (
				select ${ORDER} from members where shortfall >= ${last}.start
				order by ${ORDER} offset ${last}.skipped limit 1
			) as first,
			lateral (
				select * from members where (${ORDER}) >= ${positionOf('first')}
				order by ${ORDER} limit span.size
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
	slice: sql.raw(`select * from members order by ${ORDER} offset span.first - 1 limit span.size`),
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
