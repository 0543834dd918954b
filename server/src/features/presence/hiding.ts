import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { eq } from 'drizzle-orm'
import { before } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { presence } from '#schema/presence'
import { maySeeArcade, maySeeStatus, type StatusPrivacy } from '#visibility/rules'
import { privacyChanged } from './events'

type Presence = typeof presence.$inferSelect

/** Keeps only whether the player is online at this moment, which is all that friends may now learn. */
function withoutHiddenTime(stored: Presence, now: Date): Presence {
	const nowIfRecent = (time: Date | null): Date | null =>
		time && time > before(now, ONLINE_WINDOW_MS) ? now : null
	const lastSeenAt = stored.phase === 'left' ? null : nowIfRecent(stored.lastSeenAt)
	return {
		playerId: stored.playerId,
		lastSeenAt,
		appSeenAt: nowIfRecent(stored.appSeenAt),
		phase: lastSeenAt ? 'stayed' : 'left',
		hiddenUntil: now,
		arcadeId: null,
		arcadePlayedAt: null,
	}
}

/**
 * For a locked player whose settings have changed. Friends get a frame only if the status that they
 * see is different, because even a frame that says nothing new shows that the player is active.
 */
export async function applyPrivacyToStatus(
	tx: Tx,
	playerId: string,
	{ former, current }: Record<'former' | 'current', StatusPrivacy>,
	now: Date,
): Promise<void> {
	const flipped = (rule: typeof maySeeArcade): boolean =>
		rule(former, 'friend') !== rule(current, 'friend')
	if (!flipped(maySeeStatus) && !flipped(maySeeArcade)) return

	const isTheirs = eq(presence.playerId, playerId)
	const [stored] = await tx.select().from(presence).where(isTheirs).for('no key update')
	if (!stored) return
	const cameOutOfHiding = !maySeeStatus(former, 'friend')
	const shown = cameOutOfHiding ? withoutHiddenTime(stored, now) : stored
	if (cameOutOfHiding) await tx.update(presence).set(shown).where(isTheirs)

	if ((flipped(maySeeStatus) && shown.lastSeenAt) || (flipped(maySeeArcade) && shown.arcadeId))
		tx.announce(privacyChanged({ playerId }))
}
