import type { Scope } from '@rhythm/core/contract/rankings'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import type { CardRow } from '#queries/cards'
import type { Cursor } from './cursors'
import { LISTS, ORDER, positionOf } from './list-sql'
import { bestsOnBoard } from './rating-sql'
import { type Entry, entryOfFound, oldRankIn } from './rows'

/** A viewer's question about one list. Without `country` or `region`, theirs is meant. */
export interface Ask {
	viewer: string
	board: number
	country?: string
	region?: string
}

/** With neither `rank` nor `cursor`, the page is the one around the viewer. */
export interface PageAsk extends Ask {
	size: number
	rank?: number
	cursor?: Cursor
}

export interface FoundStanding {
	epoch: number
	country: string | null
	region: string | null
	total: number
	rank: number | null
	oldRank: number | null
	rating: number | null
	bestCount: number
	ahead: (CardRow & { shortfall: number }) | null
}

export interface FoundPage extends FoundStanding {
	firstRank: number
	entries: Entry[]
}

/** Each `offset 0` stops the planner from working out a value again wherever it is used. */
function standingSource(scope: Scope, now: Date): SQL {
	const { viewer, total, countAhead } = LISTS[scope]
	return sql`
		(select ${total}::int as total offset 0) as list
		left join lateral (
			select rating, best_count from ratings
			where player_id = ask.viewer and board = ask.board limit 1
		) as rated on true
		left join lateral (
			select ${sql.raw(ORDER)}, ${countAhead('member')}::int + 1 as rank,
				${oldRankIn(scope, 'member', now)} as old_rank
			from (${viewer}) as member offset 0
		) as own on true`
}

const STANDING_COLUMNS = sql`
	(select epoch from ranking_state), ask.country, ask.region, total, own.rank,
	own.old_rank as "oldRank", rated.rating,
	coalesce(rated.best_count, (
		select count(*)::int from bests where player_id = ask.viewer and ${bestsOnBoard(sql`ask.board`)}
	)) as "bestCount",
	${sql.raw(`(
		select json_build_object(
			'playerId', player_id, 'displayName', display_name, 'avatarKey', avatar_key, 'shortfall', shortfall
		)
		from members where (${ORDER}) < ${positionOf('own')}
		order by shortfall desc, reached_at desc, player_id desc limit 1
	)`)} as ahead`

/** Turns each way of asking for a page into its first rank and its size. */
function spanOf(scope: Scope): SQL {
	const mark = sql.raw(positionOf('mark'))
	return sql`
		select
			case mark.side
				when 'after' then passed + 1 + (
					select count(*)::int from members
					where player_id = mark.player_id and (${sql.raw(ORDER)}) = ${mark}
				)
				when 'before' then greatest(1, passed - ask.size + 1)
				else coalesce(ask.rank, greatest(1, least(
					coalesce(own.rank, 0) - ask.size / 2, total - ask.size + 1
				)))
			end as first,
			case mark.side when 'before' then least(passed, ask.size) else ask.size end as size
		from (
			select ask.cursor ->> 'side' as side, (ask.cursor ->> 'shortfall')::int as shortfall,
				(ask.cursor ->> 'reachedAt')::timestamptz as reached_at,
				(ask.cursor ->> 'playerId')::uuid as player_id
			offset 0
		) as mark, lateral (
			select case when side is not null then ${LISTS[scope].countAhead('mark')}::int end as passed
			offset 0
		) as counted
		offset 0`
}

/** One statement for many asks, so that each answer is of one instant. */
function answerEach<Row>(db: Db, scope: Scope, asks: readonly Ask[], answer: SQL): Promise<Row[]> {
	const home = (column: 'country' | 'region'): string =>
		scope === 'country' || scope === 'region'
			? `coalesce(asked.${column}, (select ${column} from profiles where player_id = viewer))`
			: 'null::text'
	return db.rows(sql`
		select answer.* from rows from (json_to_recordset(${JSON.stringify(asks)}::text::json) as (
			viewer uuid, board smallint, country text, region text, size int, rank int, cursor json
		)) with ordinality as asked,
		lateral (
			select viewer, board, size, rank, cursor,
				${sql.raw(`${home('country')} as country, ${home('region')} as region`)}
			offset 0
		) as ask,
		lateral (with ${LISTS[scope].members} ${answer} offset 0) as answer
		order by ordinality`)
}

export function lookUpStandings(
	db: Db,
	scope: Scope,
	asks: readonly Ask[],
	now: Date,
): Promise<FoundStanding[]> {
	const answer = sql`select ${STANDING_COLUMNS} from ${standingSource(scope, now)}`
	return answerEach(db, scope, asks, answer)
}

export function lookUpPages(
	db: Db,
	scope: Scope,
	asks: readonly PageAsk[],
	now: Date,
): Promise<FoundPage[]> {
	const answer = sql`
		select ${STANDING_COLUMNS}, span.first as "firstRank", (
			select coalesce(json_agg(entry order by found.shortfall, found.reached_at, found.player_id), '[]')
			from (${LISTS[scope].slice}) as found, lateral (${entryOfFound(scope, now)}) as entry
		) as entries
		from ${standingSource(scope, now)} cross join lateral (${spanOf(scope)}) as span`
	return answerEach(db, scope, asks, answer)
}
