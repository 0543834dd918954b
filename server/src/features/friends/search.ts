import type { ListedPlayer } from '@rhythm/core/contract/player'
import { foldNameForSearch } from '@rhythm/core/rules/text'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { likeLiteral } from '#platform/database/like'
import { LISTED_COLUMNS, type ListedRow, toListed } from '#queries/cards'

const MAX_FOUND = 30
/** The trigram index needs three characters to search inside a name. */
const HAS_TRIGRAM = /.{3}/u
const LAST_CODE_POINT = '\u{10FFFF}'

/** Blocks make no difference: a missing name would tell the blocked player. */
export async function findPlayers(
	db: Db,
	viewerId: string,
	typed: string,
): Promise<ListedPlayer[]> {
	const key = foldNameForSearch(typed)
	if (key === '') return []
	const find = (match: SQL, limit: number): Promise<ListedRow[]> =>
		db.rows(sql`
			select ${LISTED_COLUMNS} from profiles join users on users.id = profiles.player_id
			where users.status = 'active' and users.id <> ${viewerId} and ${match} limit ${limit}`)

	const startsWith = sql`search_key >= ${key} and search_key < ${key + LAST_CODE_POINT}`
	const found = await find(sql`${startsWith} order by search_key`, MAX_FOUND)
	if (found.length < MAX_FOUND && HAS_TRIGRAM.test(key)) {
		const pattern = `%${likeLiteral(key)}%`
		// Unsorted, so that the search can stop at the limit however many names match.
		const holding = await find(
			sql`search_key like ${pattern} and not (${startsWith})`,
			MAX_FOUND - found.length,
		)
		found.push(...holding.sort((a, b) => a.displayName.localeCompare(b.displayName, 'en')))
	}
	return found.map(toListed)
}
