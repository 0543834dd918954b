import { updateMe } from '@rhythm/core/contract/accounts'
import type { Alert } from '@rhythm/core/contract/alerts'
import type { FrameToApp } from '@rhythm/core/contract/frames'
import {
	acceptFriend,
	type Friend,
	listFriends,
	requestFriend,
	updateFriend,
} from '@rhythm/core/contract/friends'
import type { RouteInput } from '@rhythm/core/contract/route'
import { type PlayerStatus, playerStatus } from '@rhythm/core/contract/status'
import type { TestServer } from './server'
import { TestSocket } from './socket'
import type { Player } from './world'

export async function befriend(asker: Player, ...others: Player[]): Promise<void> {
	for (const other of others) {
		await asker.call(requestFriend, { body: { playerId: other.id } })
		await other.call(acceptFriend, { params: { playerId: asker.id } })
	}
}

export async function makeFavourite(viewer: Player, { id }: Player): Promise<void> {
	await viewer.call(updateFriend, { params: { playerId: id }, body: { favourite: true } })
}

export async function changeSettings(
	player: Player,
	body: RouteInput<typeof updateMe>['body'],
): Promise<void> {
	await player.call(updateMe, { body })
}

export async function rowOf(viewer: Player, { id }: Player): Promise<Friend | undefined> {
	return (await viewer.call(listFriends)).friends.find(({ player }) => player.id === id)
}

/** Resolves once the server has handled all that the socket sent, and its earlier frames are here. */
export async function ping(socket: TestSocket): Promise<void> {
	socket.send({ type: 'presence.ping', echo: true })
	await socket.next('presence.pong')
}

/** Opens a socket and waits until the player counts as online. */
export async function comeOnline(player: Player): Promise<TestSocket> {
	const socket = await TestSocket.open(player)
	await ping(socket)
	return socket
}

/** Takes every frame that the server owes the socket, so that a test can also show that none came. */
export async function takeFrames(server: TestServer, socket: TestSocket): Promise<FrameToApp[]> {
	await ping(socket)
	await server.platform.bus.settled()
	await ping(socket)
	return socket.frames.splice(0).filter(({ type }) => type !== 'presence.pong')
}

/** Takes every frame like `takeFrames`, and gives the alerts among them. */
export async function takeAlerts(server: TestServer, socket: TestSocket): Promise<Alert[]> {
	const frames = await takeFrames(server, socket)
	return frames.flatMap((frame) =>
		frame.type === 'alerts' ? frame.rows.map(({ alert }) => alert) : [],
	)
}

interface Onlooker {
	viewer: Player
	friend: Player
	socket: TestSocket
	/** The frames since the last call. */
	frames: () => Promise<FrameToApp[]>
	/** Of those frames, the statuses. */
	statuses: () => Promise<PlayerStatus[]>
}

/** A connected viewer, and a friend of theirs who has never been online. */
export async function onlooker(server: TestServer): Promise<Onlooker> {
	const [viewer, friend] = await Promise.all([server.player(), server.player()])
	await befriend(viewer, friend)
	await server.platform.bus.settled()
	const socket = await comeOnline(viewer)
	const frames = (): Promise<FrameToApp[]> => takeFrames(server, socket)
	const statuses = async (): Promise<PlayerStatus[]> =>
		(await frames())
			.filter((frame) => frame.type === 'presence.update')
			.map((frame) => playerStatus.encode(playerStatus.parse(frame)))
	return { viewer, friend, socket, frames, statuses }
}
