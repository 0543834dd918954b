import type { ComparedChart, comparePlayer } from '@rhythm/core/contract/players'
import type { Answer } from '@rhythm/core/contract/route'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { difficulty, id, type PageQuery } from '@rhythm/core/contract/fields'
import { decodeCursor, toPage } from '#platform/cursor'
import { only } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { notFound } from '#platform/refusal'
import {
	TITLED_CHART_COLUMNS,
	TITLED_CHARTS,
	type TitledChartRow,
	toTitledChart,
} from '#queries/charts'
import { loadPresences } from '#queries/presence'
import { requireVisibleProfile } from '#visibility/profiles'
import type { Pair } from './friendships'

const position = z.tuple([difficulty, id])

type SharedRow = TitledChartRow & { mine: number; theirs: number }

function toCompared({ mine, theirs, ...chart }: SharedRow): ComparedChart {
	return {
		chart: toTitledChart(chart),
		mine: { score: mine, grade: gradeOf(mine) },
		theirs: { score: theirs, grade: gradeOf(theirs) },
	}
}

export async function compare(
	{ db, clock }: Platform,
	{ playerId, otherId }: Pair,
	{ cursor, limit }: PageQuery,
): Promise<Answer<typeof comparePlayer>> {
	const after = decodeCursor(position, cursor)
	await requireVisibleProfile(db, playerId, otherId)
	const presences = await loadPresences(db, [playerId, otherId], clock.now())
	const [me, them] = [presences.get(playerId), presences.get(otherId)]
	if (!me || !them) throw notFound('player')

	const shared = sql`${TITLED_CHARTS}
		join bests mine on (mine.player_id, mine.pad_only, mine.chart_id) = (${playerId}, false, charts.id)
		join bests theirs on (theirs.player_id, theirs.pad_only, theirs.chart_id) = (${otherId}, false, charts.id)
		where packs.status <> 'hidden'`
	const { sharedCharts, myLeads, theirLeads } = only(
		await db.rows<Record<'sharedCharts' | 'myLeads' | 'theirLeads', number>>(sql`
			select count(*)::int as "sharedCharts",
				count(*) filter (where mine.score > theirs.score)::int as "myLeads",
				count(*) filter (where mine.score < theirs.score)::int as "theirLeads"
			from ${shared}`),
	)
	const found = await db.rows<SharedRow>(sql`
		select ${TITLED_CHART_COLUMNS}, mine.score as mine, theirs.score as theirs from ${shared}
		${after && sql`and (charts.difficulty, charts.id) < (${after[0]}, ${after[1]})`}
		order by charts.difficulty desc, charts.id desc limit ${limit + 1}`)
	return {
		...toPage(found.map(toCompared), limit, ({ chart }) => [chart.difficulty, chart.id]),
		me: { player: me.player, rating: me.rating, leads: myLeads },
		them: { player: them.player, rating: them.rating, leads: theirLeads },
		sharedCharts,
	}
}
