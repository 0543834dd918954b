import type { getArcade, listArcades } from '@rhythm/core/contract/arcades'
import { id, text } from '@rhythm/core/contract/fields'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { foldForSearch } from '@rhythm/core/rules/text'
import { and, sql } from 'drizzle-orm'
import { z } from 'zod'
import { before } from '#platform/clock'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, list, only } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { arcades } from '#schema/arcades'
import { loadUpcomingEvents } from './calendar'

type Page = ServedAnswer<typeof listArcades>
type Details = ServedAnswer<typeof getArcade>

const position = z.tuple([text(1000), id])

/** A revoked machine has no token. */
const MACHINES = sql.raw('devices where arcade_id = arcades.id and token_hash is not null')

export async function addArcade(
	db: Db,
	arcade: Omit<typeof arcades.$inferInsert, 'searchKey'>,
): Promise<{ id: string }> {
	const row = { ...arcade, searchKey: foldForSearch(arcade.name) }
	return only(await db.insert(arcades).values(row).returning({ id: arcades.id }))
}

/** Each typed word must be in the name, in any order. */
function wordPatterns(typed: string): string[] {
	const words = foldForSearch(typed).split(/\s+/)
	return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
}

export async function findArcades(
	db: Db,
	{ search, country, region, cursor, limit }: ParsedInput<typeof listArcades>['query'],
): Promise<Page> {
	const last = cursor ? decodeCursor(position, cursor) : undefined
	const patterns = search ? wordPatterns(search) : []
	const conditions = and(
		// The trigram index serves a plain `like`, and not `like all`.
		search
			? sql`search_key like ${patterns[0]} and search_key like all(${list(patterns)})`
			: undefined,
		country ? sql`country = ${country}` : undefined,
		region ? sql`region = ${region}` : undefined,
		last && sql`(search_key, id) > (${last[0]}, ${last[1]})`,
	)
	const found = await db.rows<Page['rows'][number] & { searchKey: string }>(sql`
		select id, name, country, region, search_key as "searchKey",
			(select count(*)::int from ${MACHINES}) as "machineCount"
		from arcades where ${conditions ?? sql`true`} order by search_key, id limit ${limit + 1}`)
	const { rows, next } = toPage(found, limit, (row) => [row.searchKey, row.id])
	return { rows: rows.map(({ searchKey: _, ...row }) => row), next }
}

export async function loadArcade(db: Db, arcadeId: string, now: Date): Promise<Details> {
	const [arcade] = await db.rows<Omit<Details, 'events'>>(sql`
		select id, name, country, region, lat, lng, to_json(array(
			select json_build_object(
				'id', id, 'name', name, 'model', model, 'gameType', game_type,
				'online', coalesce(last_heard_at > ${before(now, ONLINE_WINDOW_MS)}, false))
			from ${MACHINES} order by name, id
		)) as machines
		from arcades where id = ${arcadeId}`)
	if (!arcade) throw notFound('arcade')
	return { ...arcade, events: await loadUpcomingEvents(db, arcadeId, now) }
}
