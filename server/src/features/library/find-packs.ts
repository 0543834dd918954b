import { id, instant } from '@rhythm/core/contract/fields'
import type { ListedPack, listPacks } from '@rhythm/core/contract/library'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, pageLimit, toPage } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { CREDITS_COLUMNS, type CreditsRow, toCredits } from './credits'
import { searchPacks } from './pack-search'

const position = z.tuple([instant, id])

type PackRow = Omit<ListedPack, 'coverUrl' | 'author'> & CreditsRow & { publishedAt: Date }

export async function findPacks(
	db: Db,
	{ cursor, limit, search, source }: ParsedInput<typeof listPacks>['query'],
): Promise<ServedAnswer<typeof listPacks>> {
	const start = decodeCursor(position, cursor)
	const match = await searchPacks(db, search)
	const foundSong = match
		? sql`(select json_build_object('id', id, 'title', title, 'subtitle', subtitle, 'artist', artist) ${match.fromFoundSong})`
		: sql`null`
	const found = await db.rows<PackRow>(sql`
		select title, official, published_at as "publishedAt", ${CREDITS_COLUMNS},
			(select count(*)::int from songs where pack_id = packs.id) as "songCount",
			${foundSong} as "foundSong"
		from (
			select * from packs where status = 'published'
				${source && sql.raw(source === 'official' ? 'and official' : 'and not official')}
				${match && sql`and ${match.matchesPack}`}
				${start && sql`and (published_at, id) < (${start[0]}, ${start[1]})`}
			order by published_at desc, id desc ${pageLimit(limit)}
		) as packs order by published_at desc, id desc`)
	const { rows, next } = toPage(found, limit, (pack) => [pack.publishedAt, pack.id])
	return { rows: rows.map(toListedPack), next }
}

function toListedPack(row: PackRow): ListedPack {
	const { id, title, status, official, songCount, foundSong } = row
	return { id, title, status, official, songCount, foundSong, ...toCredits(row) }
}
