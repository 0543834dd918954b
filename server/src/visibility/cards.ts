import type { Visibility } from '@rhythm/core/contract/fields'
import type { ListedOrDeletedPlayer, ListedPlayer, PlayerCard } from '@rhythm/core/contract/player'
import { DELETED_PLAYER_NAME } from '@rhythm/core/rules/display-name'
import { levelOf } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { idList } from '#platform/database/id-list'
import { mediaUrl } from '#platform/media-url'
import { maySeeProfile } from './rules'

export interface CardRow {
	playerId: string
	displayName: string
	avatarKey: string | null
}

export interface ListedRow extends CardRow {
	country: string
	region: string
	xp: number
	profileVisibility: Visibility
}

/** Selects a `ListedRow` from a query that joins `profiles`. */
export const LISTED_COLUMNS = sql.raw(`
	profiles.player_id as "playerId", display_name as "displayName", avatar_key as "avatarKey",
	profiles.country, profiles.region, profile_visibility as "profileVisibility",
	coalesce((select xp from progress where progress.player_id = profiles.player_id), 0) as xp`)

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
	// A spread with further keys takes a slow path in Node 20.
	const { country, region } = row
	return Object.assign(toCard(row), { country, region, level: levelOf(row.xp) })
}

/** Deleted players are absent from the map. */
export async function loadListed(
	db: Db,
	ids: readonly string[],
): Promise<Map<string, ListedPlayer>> {
	const rows = await db.rows<ListedRow>(
		sql`select ${LISTED_COLUMNS} from profiles where player_id = any(${idList(ids)})`,
	)
	return new Map(rows.map((row) => [row.playerId, toListed(row)]))
}
