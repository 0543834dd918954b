import type { Profile } from '@rhythm/core/contract/players'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { maySeeProfile, statusFor } from './rules'
import { requireSight } from './sights'
import { loadSubjects } from './subjects'

/** The relation is read last, so that nothing that happened after a block gets through. */
export async function loadProfileFor(
	db: Db,
	viewerId: string,
	playerId: string,
	now: Date,
): Promise<Profile> {
	const subject = (await loadSubjects(db, [playerId], now)).get(playerId)
	if (!subject) throw notFound('player')
	const sight = await requireSight(db, viewerId, playerId)
	const { country, region, level, relation } = sight
	if (!maySeeProfile(sight, relation)) return subject.player
	return { ...subject.player, country, region, level, ...statusFor(subject, relation) }
}
