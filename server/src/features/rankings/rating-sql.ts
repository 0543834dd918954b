import { BOARD_TYPES } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS, POINTS_PER_STEP } from '@rhythm/core/rules/rating'
import { type SQL, sql } from 'drizzle-orm'
import { LEVEL } from '#queries/cards'

/** Each list's players are counted in buckets of each of these widths, in rating steps. */
export const WIDTHS = [16_384, 1024, 32] as const
export const [WIDEST, , NARROWEST] = WIDTHS

export const RANK_COUNTERS = { table: 'rank_counts', key: ['board', 'width', 'place', 'bucket'] }

const FROM_PROFILE = ['country', 'region', 'display_name', 'avatar_key', 'profile_visibility']

/** The columns of `ratings` that follow from the player's bests and account. */
export const RATING_VALUES = [
	'rating',
	'reached_at',
	'best_count',
	'listed',
	'level',
	...FROM_PROFILE,
]

const TYPES = `array['${BOARD_TYPES.join("', '")}']`

/**
 * `ratingSteps` over the `bests` rows that meet a condition. Selects player_id, board, rating,
 * best_count and reached_at.
 */
function ratingsOfBests(condition: SQL): SQL {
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

/**
 * The key and `RATING_VALUES` that `ratings` should hold for the players who meet a condition. A
 * rating that has not changed keeps its place in a tie.
 */
export function wantedRatings(players: SQL): SQL {
	return sql`
		select player_id, board, rating, best_count, owner.*, coalesce((
			select kept.reached_at from ratings as kept
			where (kept.player_id, kept.board, kept.rating) = (earned.player_id, earned.board, earned.rating)
		), reached_at) as reached_at
		from (${ratingsOfBests(players)}) as earned, lateral (
			select status = 'active' as listed, ${LEVEL} as level, ${sql.raw(FROM_PROFILE.join())}
			from users join profiles on profiles.player_id = users.id
			where users.id = earned.player_id limit 1
		) as owner`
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
		group by 1, 2, 3, 4 having sum(players) <> 0
		order by 1, 2, 3, 4`
}

/** The condition on `bests` for one board, given as its number. */
export function bestsOnBoard(board: SQL): SQL {
	return sql`bests.pad_only = (${board} % 2 = 1)
		and (${sql.raw(TYPES)})[${board} / 2 + 1] in ('all', bests.game_type)`
}
