import type { Source } from '@rhythm/core/contract/library'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { type SQL, sql } from 'drizzle-orm'
import { mediaUrl } from '#platform/media-url'
import { type CardRow, cardRowOf, toCard } from '#visibility/cards'

export interface CreditsRow {
	coverKey: string | null
	author: CardRow | null
}

/** Selects a `CreditsRow` from `packs`. */
export const CREDITS_COLUMNS = sql`
	case when packs.status <> 'hidden' then packs.cover_key end as "coverKey",
	${cardRowOf(sql`packs.author_id`)} as author`

export function toCredits(row: CreditsRow): { coverUrl: string | null; author: PlayerCard | null } {
	return { coverUrl: mediaUrl(row.coverKey), author: row.author && toCard(row.author) }
}

/** The packs that lists show. */
export function publishedBy(source: Source | undefined): SQL {
	const published = sql`packs.status = 'published'`
	if (!source) return published
	return sql`${published} and ${source === 'official' ? sql`packs.official` : sql`not packs.official`}`
}
