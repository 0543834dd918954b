import type { getPlayer } from '@rhythm/core/contract/players'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { loadPresences } from '#queries/presence'
import { requireViewedPlayer } from '#queries/viewed-players'
import { maySeeProfile, statusFor } from '#visibility/rules'

/** The relation is read after the status, so a viewer never gets a status from after they were blocked. */
export async function loadProfileFor(
	db: Db,
	viewerId: string,
	playerId: string,
	now: Date,
): Promise<ServedAnswer<typeof getPlayer>> {
	const presence = (await loadPresences(db, [playerId], now)).get(playerId)
	if (!presence) throw notFound('player')
	const player = await requireViewedPlayer(db, viewerId, playerId)
	const { country, region, level, relation } = player
	if (!maySeeProfile(player, relation)) return presence.player
	return { ...presence.player, country, region, level, ...statusFor(presence, relation) }
}
