import { type SQL, sql } from 'drizzle-orm'
import { addToCounters, type CounterPart } from '#platform/database/counters'
import { type IdRange, isWithin } from '#platform/database/id-range'

/** How many points wide a bucket of `score_counts` is. */
export const BUCKET = sql.raw('1000')

/** A country, or one of its regions. */
export interface Place {
	country: string
	region?: string
}

const COUNTERS = { table: 'score_counts', key: ['chart_id', 'pad_only', 'place', 'bucket'] }

/** The columns of `bests` that decide which counters a row is in. */
export const COUNTED_COLUMNS = sql.raw('chart_id, pad_only, country, region, score')

/** The `place` of a leaderboard's counters, as `countsOf` writes it. */
export function counterKeyOf(place?: Place): string {
	if (!place) return ''
	return place.region === undefined ? place.country : `${place.country}:${place.region}`
}

/** Netted and sorted by key, so that two writers cannot deadlock. */
function countsOf(entries: SQL): SQL {
	return sql`
		select chart_id, pad_only, place collate "C" as place, score / ${BUCKET} as bucket,
			sum(players)::int as players
		from (${entries}) as entries (${COUNTED_COLUMNS}, players),
			lateral (values (''), (country), (country || ':' || region)) as places (place)
		where place is not null
		group by 1, 2, 3, 4 having sum(players) <> 0 order by 1, 2, 3, 4`
}

/**
 * The write that goes with every change to the listed bests. `entries` selects `COUNTED_COLUMNS`, and
 * then 1 or -1. The counters stay locked until the commit: write them once, after
 * `expireCachedPages` and before the ratings.
 */
export function countScores(entries: SQL): SQL {
	return addToCounters(COUNTERS, countsOf(entries))
}

export function scoreCounters(charts: IdRange): CounterPart {
	const part = isWithin('chart_id', charts)
	return {
		...COUNTERS,
		part,
		wanted: countsOf(sql`select ${COUNTED_COLUMNS}, 1 from bests where listed and ${part}`),
	}
}
