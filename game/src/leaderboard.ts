import { getLeaderboard, type LeaderboardRow } from '@rhythm/core/contract/plays'
import { tryOnce } from './api'
import { element, setText } from './page'

const ROWS_SHOWN = 10

let latestRequest = 0

function rowOf({ rank, player, score, grade }: LeaderboardRow, isOwn: boolean): HTMLElement {
	const row = document.createElement('tr')
	if (isOwn) row.ariaCurrent = 'true'
	for (const text of [`#${rank}`, player.displayName, score.toLocaleString('en'), grade])
		row.insertCell().textContent = text
	return row
}

/** Shows the top of a chart's world board. With a play token, the answer has the player's row too. */
export async function showLeaderboard(playToken: string, chartId: string | null): Promise<void> {
	const request = ++latestRequest
	element('board').replaceChildren()
	setText('board-note', 'Loading…')
	const board = chartId
		? await tryOnce(getLeaderboard, playToken, { params: { id: chartId }, query: {} }).catch(
				() => null,
			)
		: null
	if (request !== latestRequest) return
	if (!board) return setText('board-note', 'The leaderboard could not be loaded.')

	const { rows, me, total } = board
	const shown = [...rows.slice(0, ROWS_SHOWN), ...(me && me.rank > ROWS_SHOWN ? [me] : [])]
	element('board').replaceChildren(...shown.map((row) => rowOf(row, row.playId === me?.playId)))
	if (me) setText('board-note', `You are #${me.rank} of ${total.toLocaleString('en')}.`)
	else setText('board-note', total === 0 ? 'No scores yet.' : 'You have no score here yet.')
}
