import type { getLeaderboard } from '@rhythm/core/contract/plays'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { type Db, only } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { BEST_SCORE_COLUMNS, type BestScoreRow, toBestScore } from '#queries/best-scores'
import { DELETED_PLAYER, LISTED_COLUMNS, type ListedRow, toListed } from '#queries/cards'
import { countsAs, requireTitledChart } from '#queries/charts'
import { BUCKET } from './score-counts'

const TOP = sql.raw('100')
const MAX_KEPT = 200
/** A level is the one thing in a row that can change while the mark stays. */
const MAX_AGE = 900

interface Ask {
	viewerId: string
	chartId: string
	padOnly: boolean
}

type Entry = BestScoreRow & { rank: number } & (ListedRow | { playerId: null })
/** With no entry to give, there is one row that has only the mark. */
type Row = { mark: string } & ((Entry & { part: 'top' | 'own' }) | { part: null })

function toRow(entry: Entry): ServedAnswer<typeof getLeaderboard>['rows'][number] {
	const player = entry.playerId === null ? DELETED_PLAYER : toListed(entry)
	return { rank: entry.rank, player, ...toBestScore(entry) }
}

/**
 * Gives the viewer's entry, and the top too unless its mark is the known one. The epoch rises with any
 * change of name, picture, place or privacy. The viewer's rank is the counters of the higher buckets,
 * plus a count within their own.
 */
function loadRows(db: Db, { viewerId, chartId, padOnly }: Ask, knownMark = ''): Promise<Row[]> {
	return db.rows(sql`
		with entries as not materialized (
			select player_id, play_id, score, arrived_at, late_ms from bests
			where chart_id = ${countsAs(chartId)} and pad_only = ${padOnly} and listed
		), top as (
			select *, row_number() over (order by score desc, arrived_at, play_id) as rank
			from (select * from entries order by score desc, arrived_at, play_id limit ${TOP}) as first
		), state as materialized (
			select concat((select epoch from ranking_state), ' ', md5(string_agg(uuid_send(play_id), ''))) as mark
			from top
		), own as (
			select *, 1 + (
				select coalesce(sum(players), 0) from score_counts
				where chart_id = ${countsAs(chartId)} and pad_only = ${padOnly} and bucket > own.score / ${BUCKET}
			) + (
				select count(*) from entries
				where score > own.score and score < (own.score / ${BUCKET} + 1) * ${BUCKET}
			) + (
				select count(*) from entries
				where score = own.score and (arrived_at, play_id) < (own.arrived_at, own.play_id)
			) as rank
			from entries as own where player_id = ${viewerId}
		)
		select * from state left join (
			select part, rank::int, ${BEST_SCORE_COLUMNS}, ${LISTED_COLUMNS} from (
				select 'top' as part, * from top where (table state) <> ${knownMark}
				union all select 'own', * from own
			) as bests left join profiles using (player_id)
		) as found on true order by rank`)
}

/**
 * Gives the answer as JSON. The top 100 is the same for every viewer, so it is kept, and is sent
 * again only when the statement that reads the viewer's entry shows that it still holds.
 */
export function createLeaderboardReader({ db, clock }: Platform): (ask: Ask) => Promise<string> {
	const kept = new LRUCache<string, { mark: string; json: string; readAt: number }>({
		max: MAX_KEPT,
	})

	return async (ask) => {
		const chart = await requireTitledChart(db, ask.chartId)
		const key = `${ask.chartId} ${ask.padOnly}`
		const now = clock.now().getTime()
		let top = kept.get(key)
		if (top && Math.abs(now - top.readAt) > MAX_AGE) top = undefined

		const rows = await loadRows(db, ask, top?.mark)
		const rowsOf = (part: Row['part']): object[] =>
			rows.flatMap((row) => (row.part && row.part === part ? toRow(row) : []))
		const { mark } = only(rows)
		if (top?.mark !== mark) {
			top = { mark, json: JSON.stringify(rowsOf('top')), readAt: now }
			kept.set(key, top)
		}
		const [me = null] = rowsOf('own')
		return `{"chart":${JSON.stringify(chart)},"rows":${top.json},"me":${JSON.stringify(me)}}`
	}
}
