import type { Pass } from '@rhythm/core/contract/rankings'
import { type SQL, sql } from 'drizzle-orm'
import { notify } from '#notifications/notify'
import type { Db, Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { boardAt, boardNumber, BOARDS } from './boards'
import type { Rise } from './write-ratings'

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

/** An array with the aggregate for each board, so that each friend's ratings are read only once. */
function byBoard(aggregate: string): SQL {
	return sql.raw(
		`array[${BOARDS.map((_, board) => `${aggregate} filter (where board = ${board})`).join()}]`,
	)
}

/** The friends that plays took their players past. */
export function findPassed(db: Db, rises: Rise[]): Promise<Passed[]> {
	return db.rows(sql`
		select passed.player_id as "playerId", passer_id as "passerId", board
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
		) as passed`)
}

export function savePasses(tx: Tx, passed: Passed[], now: Date): Promise<void> {
	const notices = passed.map(({ playerId, passerId, board }) => ({
		kind: 'passed' as const,
		recipientId: playerId,
		senderId: passerId,
		...boardAt(board),
	}))
	return notify(tx, notices, now)
}

/** The ids of those who passed the player and are still ahead on that board. */
export async function findStillAhead(
	db: Db,
	playerId: string,
	passes: Pass[],
): Promise<Set<string>> {
	if (passes.length === 0) return new Set()
	const wanted = passes.map((pass) => ({ passerId: pass.player.id, board: boardNumber(pass) }))
	const ahead = await db.rows<{ passerId: string }>(sql`
		select passer_id as "passerId"
		from ${records('pass', wanted, { passerId: 'uuid', board: 'int' })}
		join ratings as own on (own.player_id, own.board) = (${playerId}, pass.board)
		join ratings as theirs on (theirs.player_id, theirs.board) = (passer_id, pass.board)
		where theirs.listed and (theirs.shortfall, theirs.reached_at, theirs.player_id)
			< (own.shortfall, own.reached_at, own.player_id)`)
	return new Set(ahead.map(({ passerId }) => passerId))
}
