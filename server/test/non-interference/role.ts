import { SECOND } from '#platform/clock'
import { say, startChat } from '../chat'
import { comeOnline } from '../friends'
import type { TestServer } from '../server'
import type { Player, TestDevice } from '../world'

interface Role {
	player: Player
	arcadeIds: string[]
	cabinets: TestDevice[]
	home: TestDevice
	conversationId: string
	messageId: string
	playIds: string[]
}

/** A player for one story, with two arcades and a chat in which the stranger has written. */
export async function castRole(
	server: TestServer,
	stranger: Player,
	number: number,
): Promise<Role> {
	const player = await server.player({
		displayName: `Secret ${number}`,
		country: 'DE',
		region: 'DE-BE',
	})
	const arcadeIds = [await server.arcade(`Near ${number}`), await server.arcade(`Far ${number}`)]
	const cabinets = await Promise.all(arcadeIds.map((arcadeId) => server.device({ arcadeId })))
	const conversationId = await startChat(stranger, player)
	const socket = await comeOnline(stranger)
	const message = await say(socket, conversationId, 'Hello')
	socket.socket.terminate()
	server.clock.advance(SECOND)
	const home = await server.device()
	return { player, arcadeIds, cabinets, home, conversationId, messageId: message.id, playIds: [] }
}
