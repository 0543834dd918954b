import type { PlayerCard } from '@rhythm/core/contract/player'
import { sql } from 'drizzle-orm'
import { type CardRow, cardRowOf, toCard } from '#queries/cards'
import { type CoveredPack, coverUrlOf } from '#visibility/pictures'

export interface CreditsRow extends CoveredPack {
	author: CardRow | null
}

/** Selects a `CreditsRow` from `packs`. */
export const CREDITS_COLUMNS = sql`
	packs.id, packs.status, packs.cover_key as "coverKey",
	${cardRowOf(sql`packs.author_id`)} as author`

export function toCredits(row: CreditsRow): { coverUrl: string | null; author: PlayerCard | null } {
	return { coverUrl: coverUrlOf(row), author: row.author && toCard(row.author) }
}
