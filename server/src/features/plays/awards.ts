import type { listAwards } from '@rhythm/core/contract/awards'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import {
	AWARD_CODES,
	type AwardCode,
	AWARDS,
	awardsReached,
	CLEARING_SCORE,
	type Measures,
} from '@rhythm/core/rules/awards'
import { type SQL, sql } from 'drizzle-orm'
import { type Db, list, type Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#queries/charts'
import { ARRIVED_AT, COUNTED_PLAYS } from '#queries/counted-plays'
import type { plays } from '#schema/plays'
import { XP } from './counting-sql'

type Award = ServedAnswer<typeof listAwards>['rows'][number]

/** The `cleared` measure, for a row of a play and its chart. */
export const CLEARED = sql.raw(`case when score >= ${CLEARING_SCORE} then difficulty else 0 end`)

const THRESHOLDS = sql.raw(
	Object.entries(AWARDS)
		.map(([code, { measure, threshold }]) => `('${code}', ${measure} >= ${threshold})`)
		.join(', '),
)

type MeasuredPlay = Pick<typeof plays.$inferSelect, 'id' | 'playerId' | 'playedAt'> &
	Measures & { held: AwardCode[] }

/** Gives locked players what their newest play has earned. Most earn nothing, and cost nothing. */
export async function grantAwards(tx: Tx, measured: MeasuredPlay[]): Promise<void> {
	const earned = measured.flatMap((play) =>
		awardsReached(play)
			.filter((code) => !play.held.includes(code))
			.map((code) => ({ ...play, code })),
	)
	if (earned.length === 0) return
	const types = { playerId: 'uuid', code: 'text', id: 'uuid', playedAt: 'timestamptz' }
	await tx.rows(sql`
		insert into awards (player_id, code, play_id, earned_at)
		select * from ${records('earned', earned, types)}`)
}

/** The `awards` rows that the `plays` rows that meet a condition earn, taken in order of arrival. */
export function awardsOfPlays(condition: SQL): SQL {
	return sql`
		select distinct on (player_id, code) player_id, code, id as play_id, played_at as earned_at
		from (
			select player_id, id, played_at, arrived_at, score, cleared,
				sum(gained) over so_far as xp, count(*) filter (where attempt = 1) over so_far as charts
			from (
				select plays.player_id, plays.id, played_at, ${ARRIVED_AT} as arrived_at, score,
					${CLEARED} as cleared, ${XP} as gained,
					row_number() over (partition by plays.player_id, chart_id order by ${ARRIVED_AT}, plays.id)
						as attempt
				from ${COUNTED_PLAYS} where ${condition}
			) as counted
			window so_far as (partition by player_id order by arrived_at, id rows unbounded preceding)
		) as measured, lateral (values ${THRESHOLDS}) as thresholds (code, reached)
		where reached order by player_id, code, arrived_at, id`
}

/** Those earned on a chart with no live copy are left out at once. A recount then hands them on. */
export async function loadAwards(db: Db, playerId: string, viewerId: string): Promise<Award[]> {
	// Others get the day alone, as the time tells who was online.
	const earnedAt = viewerId === playerId ? sql`earned_at` : sql`date_trunc('day', earned_at)`
	const rows = await db.rows<Omit<Award, 'chart'> & { chart: TitledChartRow }>(sql`
		select code, ${earnedAt} as "earnedAt", play_id as "playId", score,
			to_json(chart) as chart
		from awards join plays on plays.id = play_id, lateral (
			select ${TITLED_CHART_COLUMNS} from ${TITLED_CHARTS}
			where charts.id = plays.chart_id
		) as chart
		where awards.player_id = ${playerId}
		order by earned_at desc, array_position(${list(AWARD_CODES)}::text[], code) desc`)
	return rows.map((row) => ({ ...row, chart: toTitledChart(row.chart) }))
}
