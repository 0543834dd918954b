import { BOARD_TYPES } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS, POINTS_PER_STEP } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { LEVEL } from '#queries/cards'
import type { Rating } from '#schema/rankings'
import { mayBeOnLocalLists } from '#visibility/local-lists'

/** Each list's players are counted in buckets of each of these widths, in rating steps. */
export const WIDTHS = [16_384, 1024, 32] as const
export const [WIDEST, , NARROWEST] = WIDTHS

export const RANK_COUNTERS = { table: 'rank_counts', key: ['board', 'width', 'place', 'bucket'] }

/**
 * Where each stored column of `ratings` comes from: `earned`, which is the player's row of
 * `ratingsOfBests`, or their account. A new column does not compile until it is here.
 */
const SOURCES: Record<Exclude<keyof Rating, 'playerId' | 'board' | 'shortfall'>, SQL> = {
	rating: sql`earned.rating`,
	// A rating that has not changed keeps its place in a tie.
	reachedAt: sql`coalesce((
		select kept.reached_at from ratings as kept
		where (kept.player_id, kept.board, kept.rating) = (earned.player_id, earned.board, earned.rating)
	), earned.reached_at)`,
	bestCount: sql`earned.best_count`,
	listed: sql`users.status = 'active'`,
	level: LEVEL,
	country: sql`case when ${mayBeOnLocalLists()} then profiles.country end`,
	region: sql`case when ${mayBeOnLocalLists()} then profiles.region end`,
	displayName: sql`profiles.display_name`,
	avatarKey: sql`profiles.avatar_key`,
	profileVisibility: sql`profiles.profile_visibility`,
}

export const RATING_VALUES = Object.keys(SOURCES).map(toSnakeCase)

const SOURCED_VALUES = sql.join(
	Object.entries(SOURCES).map(
		([field, source]) => sql`${source} as ${sql.raw(toSnakeCase(field))}`,
	),
	sql`, `,
)

const TYPES = `array['${BOARD_TYPES.join("', '")}']`

/**
 * `ratingSteps` over the `bests` rows that meet a condition. Selects player_id, board, rating,
 * best_count and reached_at. A property test holds the two to the same results.
 */
export function ratingsOfBests(condition: SQL): SQL {
	const divisor = `(count(*) * ${POINTS_PER_STEP})`
	return sql`
		select player_id, board, max(best_count)::int as best_count, max(arrived_at) as reached_at,
			${sql.raw(`((sum(points) + ${divisor} / 2) / ${divisor})::int`)} as rating
		from (
			select player_id, board, points, arrived_at,
				row_number() over by_value as position, count(*) over by_value as best_count
			from bests, lateral (values
				(pad_only::int),
				((array_position(${sql.raw(TYPES)}, game_type) - 1) * 2 + pad_only::int)
			) as boards (board)
			where ${condition}
			window by_value as (
				partition by player_id, board order by points desc, arrived_at
				rows between unbounded preceding and unbounded following
			)
		) as valued
		where ${sql.raw(`position <= ${COUNTED_BESTS} and best_count >= ${BESTS_TO_RANK}`)}
		group by player_id, board`
}

/** The key and `RATING_VALUES` that `ratings` should hold for the players who meet a condition. */
export function wantedRatings(players: SQL): SQL {
	return sql`
		select earned.player_id, earned.board, sourced.*
		from (${ratingsOfBests(players)}) as earned, lateral (
			select ${SOURCED_VALUES} from users join profiles on profiles.player_id = users.id
			where users.id = earned.player_id limit 1
		) as sourced`
}

/**
 * The `rank_counts` rows for a relation of board, country, region, shortfall and players (1, or -1
 * to take one away). They are netted and sorted by key, so that two writers cannot deadlock.
 */
export function countsOf(entries: SQL): SQL {
	return sql`
		select board, width, place collate "C" as place, shortfall / width as bucket,
			sum(players)::int as players
		from ${entries} as entries,
			lateral (values (''), (country), (country || ':' || region)) as places (place),
			${sql.raw(`(values (${WIDTHS.join('), (')}))`)} as widths (width)
		where place is not null
		group by 1, 2, 3, 4 having sum(players) <> 0
		order by 1, 2, 3, 4`
}

/** The condition on `bests` for one board, given as its number. */
export function bestsOnBoard(board: SQL): SQL {
	return sql`bests.pad_only = (${board} % 2 = 1)
		and (${sql.raw(TYPES)})[${board} / 2 + 1] in ('all', bests.game_type)`
}
