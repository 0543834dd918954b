import type { Pass } from '@rhythm/core/contract/rankings'
import { and, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import { type Db, list, type Tx } from '#platform/database/db'
import { sweepRows } from '#platform/database/sweep'
import { passes } from '#schema/rankings'
import { type CardRow, toCard } from '#visibility/cards'
import { maySeeStatus, type Privacy } from '#visibility/rules'
import { boardAt, BOARDS } from './boards'
import { friendPassed } from './events'
import type { Rise } from './write-ratings'

const KEPT_FOR = 30 * DAY

const PASSER_PRIVACY = sql.raw(`
	passer.profile_visibility as "profileVisibility", passer.online_visibility as "onlineVisibility",
	passer.appear_offline as "appearOffline"`)

export interface Passed {
	playerId: string
	board: number
}

/** The friends that a play took its player past, and who may know that the player is playing. */
export async function findPassed(db: Db, passerId: string, rises: Rise[]): Promise<Passed[]> {
	const byBoard = BOARDS.map((_, number) => rises.find(({ board }) => board === number))
	/** A field of the rise on the row's own board. The subquery keeps one plan for every call. */
	const rise = (field: keyof Rise, type: 'int' | 'timestamptz'): SQL => {
		const values = list(byBoard.map((each) => each?.[field] ?? null))
		return sql`(select ${values}::${sql.raw(type)}[])[board + 1]`
	}
	const rows = await db.rows<Passed & Privacy>(sql`
		select passed.*, ${PASSER_PRIVACY} from (
			select player_id as "playerId", min(board) as board from ratings
			where player_id = any(array(
					select other_id from friendships where player_id = ${passerId} and status = 'accepted'
				))
				and rating < ${rise('rating', 'int')} and listed
				and (-rating, reached_at, player_id)
					< (-${rise('oldRating', 'int')}, ${rise('oldReachedAt', 'timestamptz')}, ${passerId})
			group by player_id
		) as passed join profiles as passer on passer.player_id = ${passerId}`)
	return rows.filter((privacy) => maySeeStatus(privacy, 'friend'))
}

/** Keeps the news for those who want it. */
export async function savePasses(
	tx: Tx,
	passerId: string,
	passed: Passed[],
	now: Date,
): Promise<void> {
	const told = await tx.rows<{ playerId: string }>(sql`
		insert into passes (player_id, passer_id, board, passed_at)
		select player_id, ${passerId}, board, ${now}
		from unnest(
			${list(passed.map(({ playerId }) => playerId))}::uuid[],
			${list(passed.map(({ board }) => board))}::int[]
		) as passed (player_id, board)
		join profiles using (player_id)
		where not 'friendPassed' = any(muted_alerts) order by player_id
		on conflict (player_id, passer_id) do update
		set (board, passed_at) = (excluded.board, excluded.passed_at)
		returning player_id as "playerId"`)
	for (const { playerId } of told) tx.announce(friendPassed({ playerId, passerId }))
}

/** Newest first. Friendship, privacy and the lead are all checked again, as they may have ended. */
export async function loadPasses(db: Db, playerId: string): Promise<Pass[]> {
	const rows = await db.rows<CardRow & Privacy & { board: number }>(sql`
		select passer_id as "playerId", passer.display_name as "displayName",
			passer.avatar_key as "avatarKey", passes.board, ${PASSER_PRIVACY}
		from passes
		join friendships f on (f.player_id, f.other_id, f.status) = (passes.player_id, passer_id, 'accepted')
		join profiles as viewer on viewer.player_id = passes.player_id
		join profiles as passer on passer.player_id = passer_id
		join ratings as own on (own.player_id, own.board) = (passes.player_id, passes.board)
		join ratings as theirs on (theirs.player_id, theirs.board) = (passer_id, passes.board)
		where passes.player_id = ${playerId} and not 'friendPassed' = any(viewer.muted_alerts)
			and theirs.listed and (theirs.shortfall, theirs.reached_at, theirs.player_id)
				< (own.shortfall, own.reached_at, own.player_id)
		order by passed_at desc, passer_id`)
	return rows
		.filter((privacy) => maySeeStatus(privacy, 'friend'))
		.map((row) => ({ ...boardAt(row.board), player: toCard(row) }))
}

export async function dropSeenPasses(db: Db, playerId: string, passerIds: string[]): Promise<void> {
	await db
		.delete(passes)
		.where(and(eq(passes.playerId, playerId), inArray(passes.passerId, passerIds)))
}

export async function dropPassesOf(tx: Tx, playerId: string): Promise<void> {
	await tx.delete(passes).where(or(eq(passes.playerId, playerId), eq(passes.passerId, playerId)))
}

export async function sweepPasses(db: Db, now: Date): Promise<void> {
	await sweepRows(db, passes, lt(passes.passedAt, before(now, KEPT_FOR)))
}
