import { once } from 'node:events'
import {
	type FrameToApp,
	frameToApp,
	type FrameToServer,
	SOCKET_PATH,
} from '@rhythm/core/contract/frames'
import { type ClientOptions, WebSocket } from 'ws'
import { assertMatches, type Client } from './client'

type FrameOf<Type> = Extract<FrameToApp, { type: Type }>

const PATIENCE = 10_000

/** An app's socket. It keeps every frame that it receives. */
export class TestSocket {
	readonly frames: FrameToApp[] = []
	/** Resolves to the close code. */
	readonly closed: Promise<number>
	private readonly taken = new Set<FrameToApp>()

	private constructor(readonly socket: WebSocket) {
		this.closed = new Promise((resolve) => socket.on('close', resolve))
		socket.on('message', (data: Buffer) => {
			const frame = JSON.parse(data.toString()) as FrameToApp
			assertMatches(frameToApp, frame)
			this.frames.push(frame)
		})
	}

	static async open({ url, token }: Client, options?: ClientOptions): Promise<TestSocket> {
		const opened = new TestSocket(new WebSocket(`${url}${SOCKET_PATH}?token=${token}`, options))
		await once(opened.socket, 'open')
		return opened
	}

	send(frame: FrameToServer): void {
		this.socket.send(JSON.stringify(frame))
	}

	/** Waits for the first matching frame that no earlier call has given. */
	async next<Type extends FrameToApp['type']>(
		type: Type,
		matches: (frame: FrameOf<Type>) => boolean = (): boolean => true,
	): Promise<FrameOf<Type>> {
		const signal = AbortSignal.timeout(PATIENCE)
		for (;;) {
			const found = this.frames.find(
				(frame) =>
					frame.type === type &&
					!this.taken.has(frame) &&
					matches(frame as FrameOf<Type>),
			)
			if (found) {
				this.taken.add(found)
				return found as FrameOf<Type>
			}
			await once(this.socket, 'message', { signal }).catch(() => {
				throw new Error(`No ${type} frame came. Received: ${JSON.stringify(this.frames)}`)
			})
		}
	}
}
