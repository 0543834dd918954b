import type { pageQuery } from '@rhythm/core/contract/fields'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { z } from 'zod'
import { decodeCursor } from '#platform/cursor'
import type { Db } from '#platform/database/db'
import { loadListed } from '#visibility/cards'

export type PageQuery = z.output<typeof pageQuery>

/** Both moderation tables are paged by their `seq`. */
export function seqOf({ cursor }: PageQuery): number | undefined {
	return cursor === undefined ? undefined : decodeCursor(z.int32(), cursor)
}

/** Gives a look-up for the players that a page names. A moderator too sees only name and avatar. */
export async function loadCards(
	db: Db,
	ids: readonly (string | null)[],
): Promise<(id: string | null) => PlayerCard | null> {
	const players = await loadListed(
		db,
		ids.filter((id) => id !== null),
	)
	return (id) => {
		const player = id === null ? undefined : players.get(id)
		return player
			? { id: player.id, displayName: player.displayName, avatarUrl: player.avatarUrl }
			: null
	}
}
