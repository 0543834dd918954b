import { id, instant } from '@rhythm/core/contract/fields'
import type { ListedPack, listPacks } from '@rhythm/core/contract/library'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { foldForSearch } from '@rhythm/core/rules/text'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, list } from '#platform/database/db'
import { wordPatterns } from '#platform/database/like'
import { CREDITS_COLUMNS, type CreditsRow, publishedBy, toCredits } from './browse-sql'

/** What the trigram index serves, whatever the database's locale. */
const INDEXED_RUNS = /[a-z0-9]{3,}/g

const position = z.tuple([instant, id])

type PackRow = Omit<ListedPack, 'coverUrl' | 'author'> & CreditsRow & { publishedAt: Date }

/** Matches a `search_key` that holds every word, in any order. Null for a blank search. */
function holdsWords(typed: string): SQL | null {
	const key = foldForSearch(typed)
	if (key === '') return null
	const everyWord = sql`search_key like all(${list(wordPatterns(key))})`
	const [longest] = key.match(INDEXED_RUNS)?.sort((a, b) => b.length - a.length) ?? []
	return longest ? sql`search_key like ${`%${longest}%`} and ${everyWord}` : everyWord
}

export async function findPacks(
	db: Db,
	{ cursor, limit, search, source }: ParsedInput<typeof listPacks>['query'],
): Promise<ServedAnswer<typeof listPacks>> {
	const start = decodeCursor(position, cursor)
	const match = holdsWords(search)
	const foundSong = match
		? sql`(select json_build_object('id', id, 'title', title, 'artist', artist) from songs
				where pack_id = packs.id and (${match}) is true order by position limit 1)`
		: sql`null`
	const found = await db.rows<PackRow>(sql`
		select title, official, published_at as "publishedAt", ${CREDITS_COLUMNS},
			(select count(*)::int from songs where pack_id = packs.id) as "songCount",
			${foundSong} as "foundSong"
		from (
			select * from packs where ${publishedBy(source)}
				${match ? sql`and (${match} or id in (select pack_id from songs where ${match}))` : sql``}
				${start ? sql`and (published_at, id) < (${start[0]}, ${start[1]})` : sql``}
			order by published_at desc, id desc limit ${limit + 1}
		) as packs order by published_at desc, id desc`)
	const { rows, next } = toPage(found, limit, (pack) => [pack.publishedAt, pack.id])
	return { rows: rows.map(toListedPack), next }
}

function toListedPack(row: PackRow): ListedPack {
	const { id, title, status, official, songCount, foundSong } = row
	return { id, title, status, official, songCount, foundSong, ...toCredits(row) }
}
