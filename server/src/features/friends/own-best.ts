import { and, eq } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { countsAs } from '#queries/charts'
import { bests } from '#schema/plays'

export async function loadOwnBest(
	db: Db,
	playerId: string,
	chartId: string,
): Promise<number | null> {
	const [best] = await db
		.select({ score: bests.score })
		.from(bests)
		.where(
			and(
				eq(bests.playerId, playerId),
				eq(bests.padOnly, false),
				eq(bests.chartId, countsAs(chartId)),
			),
		)
	return best?.score ?? null
}
