import { render, waitFor } from '@testing-library/react-native'
import { sendFrame } from '@/services/socket'
import { startSession } from '@/stores/session'
import { type Player, World } from '../../server/test/world'
import { App } from '../App'

const { SERVER_URL, OPERATOR_TOKEN, GAME_KEY } = process.env as Record<string, string>

/** Fills the real server. Every test file shares it, so assert only on what you made. */
export const world = new World(SERVER_URL, { OPERATOR_TOKEN, GAME_KEY })

/** Renders the phone version of the whole app: signed in as the player, or else on Welcome. */
export function openApp(player?: Player) {
	if (player) startSession({ token: player.token, playerId: player.id })
	render(<App />)
}

/** A change made elsewhere before this reaches the app by a fetch, not as a frame. */
export function socketOpened() {
	return waitFor(() => expect(sendFrame({ type: 'presence.ping' })).toBe(true))
}
