import { foldForSearch } from '@rhythm/core/rules/text'
import { type SQL, sql } from 'drizzle-orm'
import { type Db, only } from '#platform/database/db'
import { textList } from '#platform/database/id-list'
import { wordPatterns } from '#platform/database/like'
import { SEARCH_GRAMS } from '#schema/library'

/** With more titles than this, a page is filled sooner by trying each pack in the list's order. */
export const MAX_GATHERED = 500

export interface PackSearch {
	/** Selects from the first song of a row of `packs` that holds every word, in any order. */
	fromFoundSong: SQL
	/** Matches a row of `packs` that has such a song, or such a title. */
	matchesPack: SQL
}

/** The `SEARCH_GRAMS` of any key that holds the word. */
function gramsOf(word: string): string[] {
	const characters = [...word]
	if (characters.length === 1) return characters
	return characters.slice(1).map((character, index) => characters[index] + character)
}

/** Undefined for a blank search. */
export async function searchPacks(db: Db, typed: string): Promise<PackSearch | undefined> {
	const key = foldForSearch(typed)
	if (key === '') return undefined
	const holdsWords = sql`search_key like all(${textList(wordPatterns(key))})`
	const indexed = sql`${SEARCH_GRAMS} @> ${textList(key.split(/\s+/).flatMap(gramsOf))} and ${holdsWords}`
	const most = sql.raw(`${MAX_GATHERED}`)
	const { packIds } = only(
		await db.rows<{ packIds: string | null }>(sql`
		select case when count(*) <= ${most} then coalesce(array_agg(id), '{}')::text end as "packIds" from (
			select id from packs where ${indexed}
			union all select (select pack_id from songs where id = song_id) from song_search_keys
			where ${indexed} limit ${most} + 1
		) as found`),
	)
	// `coalesce` keeps the planner from expecting no match, and so from reading all the songs first.
	const fromFoundSong = sql`
		from songs where pack_id = packs.id and coalesce(${holdsWords}, false) order by position limit 1`
	const matchesPack =
		packIds === null
			? sql`(${holdsWords} or (select true ${fromFoundSong}))`
			: sql`id = any((select ${packIds}::text)::uuid[])`
	return { fromFoundSong, matchesPack }
}
