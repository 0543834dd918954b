import { type AwardCode, AWARDS, type Measures } from '@rhythm/core/rules/awards'
import { eq, sql } from 'drizzle-orm'
import { type Db, type Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { notFound, Refusal } from '#platform/refusal'
import { countsAs, TITLED_CHARTS } from '#queries/charts'
import { AUDIENCE, type Play, plays } from '#schema/plays'
import { audienceOfNewPlay } from '#visibility/activity'
import { ARRIVED_AT } from '#queries/counted-plays'
import { CLEARED, grantAwards } from './awards'
import { holdChartsSteady } from './counting-lock'
import {
	BEST_COLUMNS,
	JOIN_BEST_KINDS,
	LOCAL_PLACES,
	POINTS,
	REPLACE_BEST,
	XP,
} from './counting-sql'
import { playRecorded } from './events'
import { COUNTED_COLUMNS, countScores } from './score-counts'

export type NewPlay = Omit<Play, 'hidden' | 'audience'> & {
	/** False for a play that came too late to be shown in any feed. */
	isLive: boolean
}

const PLAY_TYPES = {
	id: 'uuid',
	playerId: 'uuid',
	chartId: 'uuid',
	deviceId: 'uuid',
	arcadeId: 'uuid',
	playedAt: 'timestamptz',
	lateMs: 'int',
	score: 'int',
	onPad: 'boolean',
	isLive: 'boolean',
}

export interface Effects extends Measures {
	id: string
	/** The id under which the chart's scores are stored, in place of the one that was sent. */
	chartId: string
	/** A new best score, overall or on a pad: the only kind of play that can move a rating. */
	isBest: boolean
	previousBest: number | null
	previousArrivedAt: Date | null
	difficulty: number
	held: AwardCode[]
}

/** The highest threshold for charts played. Counting on would only cost a veteran time. */
const MOST_CHARTS = sql.raw(`${AWARDS.fullRating.threshold}`)

/** Beside its own writes, a statement still sees the bests as they were. */
const SCORE_MOVES = sql`
	select ${COUNTED_COLUMNS}, 1 from improved
	union all
	select beaten.*, -1 from improved, lateral (
		select ${COUNTED_COLUMNS} from bests
		where (player_id, pad_only, chart_id) = (improved.player_id, improved.pad_only, improved.chart_id)
		limit 1
	) as beaten`

/** Says why a play was not stored, unless it is one that was stored before. */
async function requireRepeat(db: Db, play: NewPlay): Promise<void> {
	const isSameChart = sql<boolean>`${countsAs(sql`plays.chart_id`)} = ${countsAs(play.chartId)}`
	const [stored] = await db
		.select({ playerId: plays.playerId, score: plays.score, isSameChart })
		.from(plays)
		.where(eq(plays.id, play.id))
	if (!stored) throw notFound('chart')
	if (stored.playerId !== play.playerId || stored.score !== play.score || !stored.isSameChart)
		throw new Refusal(409, 'play_id_taken', 'Another play has this id. Make a new one.', 'id')
}

/**
 * Stores one play each for locked players, with the best scores, XP and awards that it earns. Gives
 * those that were not repeats.
 */
export async function storePlays<Sent extends NewPlay>(
	tx: Tx,
	sent: Sent[],
): Promise<(Sent & Effects)[]> {
	await holdChartsSteady(tx)

	// A later statement than the lock, so that it sees any change that it had to wait for.
	const effects = await tx.rows<Effects>(sql`
		with stored as (
			insert into plays (
				id, player_id, chart_id, device_id, arcade_id, played_at, late_ms, score, on_pad, audience
			)
			select id, player_id, counts_as, device_id, arcade_id, played_at, late_ms, score, on_pad,
				case when is_live then ${audienceOfNewPlay(sql`sent.player_id`, sql`sent.played_at`)}
					else ${AUDIENCE.nobody} end
			from ${records('sent', sent, PLAY_TYPES)}, lateral (
				select counts_as from ${TITLED_CHARTS} where charts.id = sent.chart_id and not dormant limit 1
			) as chart
			on conflict do nothing returning *, ${ARRIVED_AT} as arrived_at
		), play as (
			select *, ${CLEARED} as cleared from stored cross join lateral (
				select difficulty, game_type from charts where charts.id = chart_id limit 1
			) as chart left join lateral (
				select country, region from ${LOCAL_PLACES} where player_id = stored.player_id limit 1
			) as home on true
		), earned as (
			insert into progress (player_id, xp) select player_id, ${XP} from play
			on conflict (player_id) do update set xp = progress.xp + excluded.xp
			returning player_id, xp
		), at_arcade as (
			insert into arcade_bests (player_id, arcade_id, chart_id, play_id, arrived_at, score, difficulty)
			select player_id, arcade_id, chart_id, id, arrived_at, score, difficulty
			from play where arcade_id is not null
				and score > coalesce((
					select max(score) from arcade_bests as best
					where (best.player_id, best.arcade_id, best.chart_id)
						= (play.player_id, play.arcade_id, play.chart_id)
				), -1)
		), improved as (
			insert into bests (${BEST_COLUMNS})
			select player_id, pad_only, chart_id, id, arrived_at, late_ms, score, ${POINTS}, game_type, true,
				country, region
			from play ${JOIN_BEST_KINDS}
			${REPLACE_BEST} where excluded.score > bests.score
			returning player_id, ${COUNTED_COLUMNS}
		), counted as (${countScores(SCORE_MOVES)})
		select id, chart_id as "chartId",
			player_id in (select player_id from improved) as "isBest", play.score, cleared,
			xp, difficulty,
			previous.score as "previousBest", previous.arrived_at as "previousArrivedAt",
			1 + (select count(*)::int from (
				select from bests where player_id = play.player_id and not pad_only
				and chart_id <> play.chart_id limit ${MOST_CHARTS}
			) as others) as charts,
			array(select code from awards where player_id = play.player_id) as held
		from play join earned using (player_id) left join lateral (
			select score, arrived_at from bests
			where (player_id, pad_only, chart_id) = (play.player_id, false, play.chart_id) limit 1
		) as previous on true`)

	const stored: (Sent & Effects)[] = []
	for (const play of sent) {
		const effect = effects.find(({ id }) => id === play.id)
		if (effect) stored.push({ ...play, ...effect })
		else await requireRepeat(tx, play)
	}
	await grantAwards(tx, stored)
	for (const { playerId, id, chartId } of stored)
		tx.announce(playRecorded({ playerId, playId: id, chartId }))
	return stored
}
