import { type SQL, sql } from 'drizzle-orm'
import { addToCounters, type CounterPart } from '#platform/database/counters'
import { type IdRange, isWithin } from '#platform/database/id-range'

/** How many points wide a bucket of `score_counts` is. */
export const BUCKET = sql.raw('1000')

const COUNTERS = { table: 'score_counts', key: ['chart_id', 'pad_only', 'bucket'] }

/** Netted and sorted by key, so that two writers cannot deadlock. */
function countsOf(entries: SQL): SQL {
	return sql`
		select chart_id, pad_only, score / ${BUCKET} as bucket, sum(players)::int as players
		from (${entries}) as entries (chart_id, pad_only, score, players)
		group by 1, 2, 3 having sum(players) <> 0 order by 1, 2, 3`
}

/**
 * The write that goes with every change to the listed bests. `entries` selects chart_id, pad_only,
 * score, and 1 or -1. The counters stay locked until the commit: write them once, after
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
		wanted: countsOf(
			sql`select chart_id, pad_only, score, 1 from bests where listed and ${part}`,
		),
	}
}
