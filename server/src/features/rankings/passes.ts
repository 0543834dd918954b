import type { Pass } from '@rhythm/core/contract/rankings'
import { and, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { sweepRows } from '#platform/database/sweep'
import { type CardRow, toCard } from '#queries/cards'
import { passes } from '#schema/rankings'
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

/** An array of the aggregate on each board, so that one look-up a friend serves them all. */
function byBoard(aggregate: string): SQL {
	return sql.raw(
		`array[${BOARDS.map((_, board) => `${aggregate} filter (where board = ${board})`).join()}]`,
	)
}

/** The friends that plays took their players past, and who may know that those are playing. */
export async function findPassed(db: Db, rises: Rise[]): Promise<Passed[]> {
	const rows = await db.rows<Passed & Privacy>(sql`
		select passed.player_id as "playerId", passer.player_id as "passerId", board, ${PASSER_PRIVACY}
		from (
			select player_id as passer_id, ${byBoard('max(rating)')} as ratings,
				${byBoard('min(old_rating)')} as old_ratings, ${byBoard('min(old_reached_at)')} as old_times,
				min(old_rating) as lowest, max(rating) as highest
			from ${records('rise', rises, RISE_TYPES)} group by player_id
		) as risen, lateral (
			select player_id, min(board) as board from ratings
			where player_id = any(array(
					select other_id from friendships where player_id = passer_id and status = 'accepted'
				))
				and rating between lowest and highest
				and rating < risen.ratings[board + 1] and rating >= old_ratings[board + 1] and listed
				and (rating > old_ratings[board + 1] or (reached_at, player_id) < (old_times[board + 1], passer_id))
			group by player_id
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
