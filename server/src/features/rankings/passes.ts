import type { Pass } from '@rhythm/core/contract/rankings'
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { sweepRows } from '#platform/database/sweep'
import { passes } from '#schema/rankings'
import { type CardRow, toCard } from '#visibility/cards'
import { maySeeStatus, type Privacy } from '#visibility/rules'
import { boardAt } from './boards'
import { friendPassed } from './events'
import type { Rise } from './write-ratings'

const KEPT_FOR = 30 * DAY

const PASSER_PRIVACY = sql.raw(`
	passer.profile_visibility as "profileVisibility", passer.online_visibility as "onlineVisibility",
	passer.appear_offline as "appearOffline"`)

export interface Passed {
	playerId: string
	passerId: string
	board: number
}

const RISE_TYPES = {
	playerId: 'uuid',
	board: 'int',
	rating: 'int',
	oldRating: 'int',
	oldReachedAt: 'timestamptz',
}

/** The friends that plays took their players past, and who may know that those are playing. */
export async function findPassed(db: Db, rises: Rise[]): Promise<Passed[]> {
	const rows = await db.rows<Passed & Privacy>(sql`
		select passed.player_id as "playerId", passer.player_id as "passerId", board, ${PASSER_PRIVACY}
		from (
			select theirs.player_id, rise.player_id as passer_id, min(board) as board
			from ${records('rise', rises, RISE_TYPES)}, lateral (
				select player_id from ratings
				where player_id = any(array(
						select other_id from friendships where player_id = rise.player_id and status = 'accepted'
					))
					and board = rise.board and rating < rise.rating and listed
					and (-rating, reached_at, player_id) < (-old_rating, old_reached_at, rise.player_id)
				offset 0
			) as theirs
			group by 1, 2
		) as passed, lateral (select * from profiles where player_id = passer_id limit 1) as passer`)
	return rows.filter((privacy) => maySeeStatus(privacy, 'friend'))
}

/** Keeps the news for those who want it. */
export async function savePasses(tx: Tx, passed: Passed[], now: Date): Promise<void> {
	const types = { playerId: 'uuid', passerId: 'uuid', board: 'int' }
	const told = await tx.rows<Omit<Passed, 'board'>>(sql`
		insert into passes (player_id, passer_id, board, passed_at)
		select passed.*, ${now} from ${records('passed', passed, types)}
		where (select 'friendPassed' <> all(muted_alerts) from profiles where player_id = passed.player_id)
		order by player_id, passer_id
		on conflict (player_id, passer_id) do update
		set (board, passed_at) = (excluded.board, excluded.passed_at)
		returning player_id as "playerId", passer_id as "passerId"`)
	for (const pass of told) tx.announce(friendPassed(pass))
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
