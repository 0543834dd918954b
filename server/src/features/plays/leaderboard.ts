import type { getLeaderboard } from '@rhythm/core/contract/plays'
import type { ParsedInput, ServedAnswer } from '@rhythm/core/contract/route'
import { Json } from '#platform/json'
import { JsonCache } from '#platform/json-cache'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { requireTitledChart } from '#queries/charts'
import { findLocalPlace } from './leaderboard-place'
import {
	type Leaderboard,
	type LeaderboardRow,
	loadFriendsRows,
	loadPublicRows,
} from './leaderboard-rows'
import { counterKeyOf } from './score-counts'

const CACHE_BYTES = 8_000_000
/** A level is the one thing in a row that can change while the version stays the same. */
const CACHED_FOR_MS = 900

type Answer = ServedAnswer<typeof getLeaderboard>
type Rows = Pick<Answer, 'total' | 'me' | 'myPlayedAt'> & { rows: Json<LeaderboardRow[]> }

export interface LeaderboardViewer {
	/** Null for a game with nobody signed in. */
	playerId: string | null
	/** A game shows its screen in public, so it may read only the world's board. */
	isGame: boolean
}

type ReadLeaderboard = (
	viewer: LeaderboardViewer,
	input: ParsedInput<typeof getLeaderboard>,
) => Promise<Answer | Json<Answer>>

/**
 * The top 100 of the world or a place is the same for every viewer, so it is kept. It is sent again
 * only when the statement that reads the viewer's own row shows that it still holds.
 */
export function createLeaderboardReader({ db, clock }: Platform): ReadLeaderboard {
	const tops = new JsonCache<LeaderboardRow[]>({
		maxBytes: CACHE_BYTES,
		expiry: { clock, afterMs: CACHED_FOR_MS },
	})

	async function readPublic(board: Leaderboard, viewerId: string | null): Promise<Rows> {
		const key = `${board.chartId} ${board.padOnly} ${counterKeyOf(board.place)}`
		const readAt = clock.now()
		const kept = tops.latest(key)
		const { version, rows, ...standing } = await loadPublicRows(
			db,
			board,
			viewerId,
			kept?.version,
		)
		const top = kept?.version === version ? kept : tops.set(key, version, rows, readAt)
		return { ...standing, rows: top.json }
	}

	return async ({ playerId, isGame }, { params, query }) => {
		const board = { chartId: params.id, padOnly: query.padOnly }
		const chart = await requireTitledChart(db, params.id)
		const common = { chart, leftOffAsPrivate: false }
		if (query.scope === 'world')
			return Json.object<Answer>({ ...common, ...(await readPublic(board, playerId)) })
		if (isGame || !playerId)
			throw new Refusal(403, 'forbidden', "A game can read only the world's board.", 'scope')
		if (query.scope === 'friends')
			return { ...common, ...(await loadFriendsRows(db, board, playerId)) }

		const { place, leftOffAsPrivate } = await findLocalPlace(db, playerId, query)
		const found = await readPublic({ ...board, place }, playerId)
		return Json.object<Answer>({ chart, leftOffAsPrivate, ...found })
	}
}
