import { type DownloadLink, followDownloadLink } from '@rhythm/core/contract/pack-sharing'
import { pathOf } from '@rhythm/core/contract/route'
import { and, eq, gt, lte } from 'drizzle-orm'
import { MINUTE } from '#platform/clock'
import type { Db } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import { Refusal } from '#platform/refusal'
import { digest, randomSecret } from '#platform/tokens'
import { sessions, users } from '#schema/accounts'
import { downloadLinks } from '#schema/library'
import type { Viewer } from './pack-access'

/** Time enough to mail it to a computer and walk over. */
export const LINK_LIFETIME = 30 * MINUTE

export async function createDownloadLink(
	db: Db,
	packId: string,
	sessionId: string,
	now: Date,
): Promise<Omit<DownloadLink, 'expiresAt'> & { expiresAt: Date }> {
	const token = randomSecret()
	const expiresAt = new Date(now.getTime() + LINK_LIFETIME)
	await db
		.insert(downloadLinks)
		.values({ tokenHash: digest(token), packId, sessionId, expiresAt })
	return { url: `${pathOf(followDownloadLink, { id: packId })}?token=${token}`, expiresAt }
}

/** A link may fetch no more than its maker may at that moment, and it ends with their session. */
export async function makerOfLink(
	db: Db,
	packId: string,
	token: string,
	now: Date,
): Promise<Viewer> {
	const [maker] = await db
		.select({ playerId: users.id, role: users.role })
		.from(downloadLinks)
		.innerJoin(sessions, eq(sessions.id, downloadLinks.sessionId))
		.innerJoin(users, eq(users.id, sessions.playerId))
		.where(
			and(
				eq(downloadLinks.tokenHash, digest(token)),
				eq(downloadLinks.packId, packId),
				gt(downloadLinks.expiresAt, now),
			),
		)
	if (!maker)
		throw new Refusal(410, 'link_expired', 'This link has expired. Make a new one in the app.')
	return maker
}

export function sweepDownloadLinks(db: Db, now: Date): Promise<void> {
	return sweepRows(db, downloadLinks, lte(downloadLinks.expiresAt, now))
}
