import type { getArcade, listArcades } from '@rhythm/core/contract/arcades'
import { id, text } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { foldForSearch } from '@rhythm/core/rules/text'
import { and, eq, like, sql } from 'drizzle-orm'
import { z } from 'zod'
import { before } from '#platform/clock'
import { decodeCursor, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { wordPatterns } from '#platform/database/like'
import { notFound } from '#platform/refusal'
import { arcades } from '#schema/arcades'
import { loadUpcomingEvents } from './calendar'

type Page = ServedAnswer<typeof listArcades>
type Details = ServedAnswer<typeof getArcade>

const position = z.tuple([text(1000), id])

/** A revoked machine has no token. */
const MACHINES = sql.raw('devices where arcade_id = arcades.id and token_hash is not null')

export async function findArcades(
	db: Db,
	{ search, country, region, cursor, limit }: ParsedInput<typeof listArcades>['query'],
): Promise<Page> {
	const last = decodeCursor(position, cursor)
	// Planned anew for each call: a kept plan would sort every match of a common word.
	const found = await db
		.select({
			id: arcades.id,
			name: arcades.name,
			country: arcades.country,
			region: arcades.region,
			searchKey: arcades.searchKey,
			machineCount: sql<number>`(select count(*)::int from ${MACHINES})`,
		})
		.from(arcades)
		.where(
			and(
				...(search ? wordPatterns(foldForSearch(search)) : []).map((word) =>
					like(arcades.searchKey, word),
				),
				country ? eq(arcades.country, country) : undefined,
				region ? eq(arcades.region, region) : undefined,
				last && sql`(search_key, id) > (${last[0]}, ${last[1]})`,
			),
		)
		.orderBy(arcades.searchKey, arcades.id)
		.limit(limit + 1)
	const { rows, next } = toPage(found, limit, (row) => [row.searchKey, row.id])
	return { rows: rows.map(({ searchKey: _, ...row }) => row), next }
}

export async function loadArcade(db: Db, arcadeId: string, now: Date): Promise<Details> {
	const [arcade] = await db.rows<Omit<Details, 'events'>>(sql`
		select id, name, address, country, region, lat, lng, to_json(array(
			select json_build_object(
				'id', id, 'name', name, 'model', model, 'gameType', game_type,
				'online', coalesce(last_heard_at > ${before(now, ONLINE_WINDOW_MS)}, false))
			from ${MACHINES} order by name, id
		)) as machines
		from arcades where id = ${arcadeId}`)
	if (!arcade) throw notFound('arcade')
	return { ...arcade, events: await loadUpcomingEvents(db, arcadeId, now) }
}
