import type { Visibility } from '@rhythm/core/contract/fields'
import type { ListedOrDeletedPlayer, ListedPlayer, PlayerCard } from '@rhythm/core/contract/player'
import { DELETED_PLAYER_NAME } from '@rhythm/core/rules/display-name'
import { XP_PER_LEVEL_SQUARED } from '@rhythm/core/rules/scoring'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { mediaUrl } from '#platform/media-url'
import { maySeeProfile } from '#visibility/rules'

export interface CardRow {
	playerId: string
	displayName: string
	avatarKey: string | null
}

export interface ListedRow extends CardRow {
	country: string
	region: string
	level: number
	profileVisibility: Visibility
}

/** Selects a `CardRow` from a query that joins `profiles`. */
export const CARD_COLUMNS = sql.raw(
	'profiles.player_id as "playerId", display_name as "displayName", avatar_key as "avatarKey"',
)

/** An expression that gives a player's `CardRow`, or null once they are deleted. */
export function cardRowOf(player: SQL): SQL {
	return sql`(select to_json(card) from (
		select ${CARD_COLUMNS} from profiles where profiles.player_id = ${player}
	) as card)`
}

/** `levelOf`, for a query that joins `profiles`. */
export const LEVEL = sql.raw(`coalesce((
	select floor(sqrt(xp::float8 / ${XP_PER_LEVEL_SQUARED}))::int from progress
	where progress.player_id = profiles.player_id
), 0) + 1`)

/** Selects a `ListedRow` from a query that joins `profiles`. */
export const LISTED_COLUMNS = sql`${CARD_COLUMNS},
	profiles.country, profiles.region, profile_visibility as "profileVisibility", ${LEVEL} as level`

export const DELETED_PLAYER: ListedOrDeletedPlayer = {
	id: null,
	displayName: DELETED_PLAYER_NAME,
	avatarUrl: null,
}

export function toCard(row: CardRow): PlayerCard {
	return { id: row.playerId, displayName: row.displayName, avatarUrl: mediaUrl(row.avatarKey) }
}

/** A public list shows every viewer what a stranger may see. */
export function toListed(row: ListedRow): ListedPlayer {
	if (!maySeeProfile(row, 'stranger')) return toCard(row)
	const { playerId: id, displayName, avatarKey, country, region, level } = row
	return { id, displayName, avatarUrl: mediaUrl(avatarKey), country, region, level }
}

/** Gives a look-up for the players that a page names. It finds no deleted player. */
export async function loadCards(
	db: Db,
	ids: readonly (string | null)[],
): Promise<(id: string | null) => PlayerCard | null> {
	const rows = await db.rows<CardRow>(sql`
		select ${CARD_COLUMNS} from profiles
		where player_id = any(${idList(ids.filter((id) => id !== null))})`)
	const cards = new Map<string | null, PlayerCard>(rows.map((row) => [row.playerId, toCard(row)]))
	return (id) => cards.get(id) ?? null
}
