import { setImmediate } from 'node:timers/promises'
import type { PublishedTwin } from '@rhythm/core/contract/pack-sharing'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { records } from '#platform/database/records'
import { IS_LIVE } from '#queries/charts'
import { charts, songs } from '#schema/library'

const CHARTS_LOOKED_UP_AT_ONCE = 500
const MAX_PACKS_NAMED = 3

/** Those of a pack's charts that another pack has published, whether or not it is hidden by now. */
export async function findPublishedTwins(db: Db, packId: string): Promise<PublishedTwin[]> {
	const waiting = await db
		.selectDistinct({ hash: charts.hash, style: charts.style })
		.from(charts)
		.innerJoin(songs, eq(songs.id, charts.songId))
		.where(and(eq(songs.packId, packId), isNotNull(charts.hash)))
	const twins: PublishedTwin[] = []
	while (waiting.length > 0) {
		const some = waiting.splice(0, CHARTS_LOOKED_UP_AT_ONCE)
		const found = await db.rows<PublishedTwin>(sql`
			select own.hash, own.style, max(twin.difficulty) as difficulty,
				coalesce(bool_or(${IS_LIVE} or correction is not null), false) as "keepsDifficulty",
				coalesce(jsonb_agg(distinct jsonb_build_object('id', packs.id, 'title', packs.title))
					filter (where ${IS_LIVE}), '[]') as packs,
				bool_or(dormant and exists (
					select from plays where chart_id = twin.counts_as and not hidden
				)) as "bringsBackPlays"
			from ${records('own', some, { hash: 'text', style: 'text' })}
			join charts as twin on twin.hash = own.hash and twin.style is not distinct from own.style
			join songs on songs.id = twin.song_id join packs on packs.id = songs.pack_id
			where packs.published_at is not null and packs.id <> ${packId}
			group by own.hash, own.style`)
		twins.push(
			...found.map((twin) => ({ ...twin, packs: twin.packs.slice(0, MAX_PACKS_NAMED) })),
		)
		await setImmediate()
	}
	return twins
}
