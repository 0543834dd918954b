import type { PageQuery } from '@rhythm/core/contract/fields'
import type {
	listModeratorActions,
	listSuspensions,
	ReportTarget,
} from '@rhythm/core/contract/reports'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { decodeCursor, toPage } from '#platform/cursor'
import { type Db, only, type Tx } from '#platform/database/db'
import { loadCards, toCard } from '#queries/cards'
import { profiles, users } from '#schema/accounts'
import { moderatorActions } from '#schema/moderation'
import { loadReportedContent } from './reported-content'

const IS_LATEST_SUSPENSION = sql`moderator_actions.action = 'suspend' and moderator_actions.seq = (
	select max(seq) from moderator_actions other
	where other.player_id = moderator_actions.player_id and other.action = 'suspend')`

export async function recordAction(
	tx: Tx,
	action: typeof moderatorActions.$inferInsert & ReportTarget,
): Promise<string> {
	return only(await tx.insert(moderatorActions).values(action).returning()).id
}

export async function lastActionOn(
	db: Db,
	targetId: string,
): Promise<typeof moderatorActions.$inferSelect | undefined> {
	const [last] = await db
		.select()
		.from(moderatorActions)
		.where(eq(moderatorActions.targetId, targetId))
		.orderBy(desc(moderatorActions.seq))
		.limit(1)
	return last
}

function beforeCursor(query: PageQuery): SQL | undefined {
	const seq = decodeCursor(z.int32(), query.cursor)
	return seq === undefined ? undefined : lt(moderatorActions.seq, seq)
}

export async function loadActions(
	db: Db,
	query: PageQuery,
): Promise<ServedAnswer<typeof listModeratorActions>> {
	const found = await db
		.select()
		.from(moderatorActions)
		.where(beforeCursor(query))
		.orderBy(desc(moderatorActions.seq))
		.limit(query.limit + 1)
	const { rows, next } = toPage(found, query.limit, ({ seq }) => seq)
	const cardOf = await loadCards(
		db,
		rows.flatMap(({ moderatorId, playerId }) => [moderatorId, playerId]),
	)
	const contentOf = await loadReportedContent(
		db,
		rows.flatMap(({ targetType, targetId }) => (targetId ? { targetType, targetId } : [])),
	)
	return {
		next,
		rows: rows.map(({ id, action, targetType, targetId, takenAt, moderatorId, playerId }) => ({
			id,
			action,
			targetType,
			takenAt,
			moderator: cardOf(moderatorId),
			player: cardOf(playerId),
			targetId,
			content: targetId ? (contentOf({ targetType, targetId })?.content ?? null) : null,
		})),
	}
}

export async function loadSuspensions(
	db: Db,
	query: PageQuery,
): Promise<ServedAnswer<typeof listSuspensions>> {
	const found = await db
		.select({ taken: moderatorActions, profile: profiles })
		.from(moderatorActions)
		.innerJoin(users, eq(users.id, moderatorActions.playerId))
		.innerJoin(profiles, eq(profiles.playerId, users.id))
		.where(and(eq(users.status, 'suspended'), IS_LATEST_SUSPENSION, beforeCursor(query)))
		.orderBy(desc(moderatorActions.seq))
		.limit(query.limit + 1)
	const { rows, next } = toPage(found, query.limit, ({ taken }) => taken.seq)
	const cardOf = await loadCards(
		db,
		rows.map(({ taken }) => taken.moderatorId),
	)
	return {
		next,
		rows: rows.map(({ taken, profile }) => ({
			player: toCard(profile),
			hiddenName: profile.nameHidden ? (profile.hiddenNames.at(-1) ?? null) : null,
			moderator: cardOf(taken.moderatorId),
			takenAt: taken.takenAt,
		})),
	}
}
