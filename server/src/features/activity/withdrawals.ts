import type { FeedScope } from '@rhythm/core/contract/activity'
import { sql } from 'drizzle-orm'
import { type Db, only, type Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { audienceOf, reaches } from '#visibility/activity'
import { audienceNarrowed, type Narrowing } from './events'
import { relationColumns, type RelationsRow, toRelations, withViewers } from './viewer-relations'

interface NarrowingRow extends RelationsRow {
	blockedId: string | null
	/** The widest audience that any of the player's plays had. */
	formerAudience: number
	audience: number
}

/** For a new block between two players who had none. Each leaves the other's open feed. */
export async function withdrawAcrossBlock(tx: Tx, oneId: string, otherId: string): Promise<void> {
	for (const [playerId, blockedId] of [
		[oneId, otherId],
		[otherId, oneId],
	] as const) {
		const { formerAudience } = only(
			await tx.rows<Pick<Narrowing, 'formerAudience'>>(
				sql`select ${audienceOf(sql`${playerId}`)} as "formerAudience"`,
			),
		)
		tx.announce(audienceNarrowed({ playerId, formerAudience, blockedId }))
	}
}

/**
 * Gives a function that lists the players whose plays one viewer could see and no longer may. A viewer
 * who saw none hears nothing, and a block reads exactly like the player's hiding.
 */
export async function loadWithdrawals(
	db: Db,
	narrowings: Narrowing[],
	viewerIds: string[],
): Promise<(viewerId: string, scope: FeedScope) => string[]> {
	if (narrowings.length === 0) return () => []
	const player = sql`narrowing.player_id`
	const types = { playerId: 'uuid', formerAudience: 'int', blockedId: 'uuid' }
	const rows = await db.rows<NarrowingRow>(sql`
		${withViewers(viewerIds)}
		select ${player} as "playerId", blocked_id as "blockedId", ${relationColumns(player)},
			least(former_audience, widest) as "formerAudience", ${audienceOf(player)} as audience
		from ${records('narrowing', narrowings, types)},
			lateral (select max(audience) as widest from plays where plays.player_id = ${player}) as played
		where widest is not null`)
	const changes = rows.map((row) => ({ ...row, relations: toRelations(row) }))
	return (viewerId, scope) =>
		changes
			.filter(({ blockedId, formerAudience, audience, relations }) => {
				const relation = relations.get(viewerId) ?? 'stranger'
				// A friend's app fetches its feed again when a block ends the friendship.
				const formerRelation = blockedId ? 'stranger' : relation
				if (blockedId && blockedId !== viewerId) return false
				if (scope === 'friends' && formerRelation === 'stranger') return false
				return reaches(formerAudience, formerRelation) && !reaches(audience, relation)
			})
			.map(({ playerId }) => playerId)
}
