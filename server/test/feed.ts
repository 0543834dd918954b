import { type FeedScope, listActivity } from '@rhythm/core/contract/activity'
import { takeFrames } from './friends'
import type { TestServer } from './server'
import { TestSocket } from './socket'
import type { Player } from './world'

/** The ids of the plays in a viewer's feed, read to its end in small pages. */
export async function feedOf(viewer: Player, scope: FeedScope, limit = 3): Promise<string[]> {
	const ids: string[] = []
	let cursor: string | undefined
	do {
		const { rows, next } = await viewer.call(listActivity, { query: { scope, cursor, limit } })
		ids.push(...rows.map(({ id }) => id))
		cursor = next ?? undefined
	} while (cursor)
	return ids
}

export interface OpenFeed {
	socket: TestSocket
	/** The play ids of each frame since the last call. */
	frames: () => Promise<string[][]>
}

export async function openFeed(
	server: TestServer,
	viewer: Player,
	scope: FeedScope,
): Promise<OpenFeed> {
	const socket = await TestSocket.open(viewer)
	socket.send({ type: 'feed.watch', scope })
	await socket.next('feed.watching')
	async function frames(): Promise<string[][]> {
		await server.platform.bus.settled()
		await server.passTime(0)
		return (await takeFrames(server, socket))
			.filter((frame) => frame.type === 'feed.plays')
			.map(({ rows }) => rows.map(({ id }) => id))
	}
	return { socket, frames }
}
