import type { Profile } from '@rhythm/core/contract/players'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { loadPresences } from '#queries/presence'
import { requireViewedPlayer } from '#queries/viewed-players'
import { maySeeProfile, statusFor } from '#visibility/rules'

/** The relation is read last, so that nothing that happened after a block gets through. */
export async function loadProfileFor(
	db: Db,
	viewerId: string,
	playerId: string,
	now: Date,
): Promise<Profile> {
	const presence = (await loadPresences(db, [playerId], now)).get(playerId)
	if (!presence) throw notFound('player')
	const player = await requireViewedPlayer(db, viewerId, playerId)
	const { country, region, level, relation } = player
	if (!maySeeProfile(player, relation)) return presence.player
	return { ...presence.player, country, region, level, ...statusFor(presence, relation) }
}
