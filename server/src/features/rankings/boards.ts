import { type Board, BOARD_TYPES } from '@rhythm/core/contract/rankings'
import { only } from '#platform/database/db'

/** A board is stored as its index here, so the order is fixed. The broadest come first. */
export const BOARDS: readonly Board[] = BOARD_TYPES.flatMap((type) => [
	{ type, padOnly: false },
	{ type, padOnly: true },
])

export function boardNumber({ type, padOnly }: Board): number {
	return BOARDS.findIndex((board) => board.type === type && board.padOnly === padOnly)
}

export function boardAt(number: number): Board {
	return only(BOARDS.slice(number))
}
