import {
	SESSION_ENDED,
	SOCKET_PATH,
	type FrameToApp,
	type FrameToServer,
} from '@rhythm/core/contract/frames'
import { PING_INTERVAL_MS } from '@rhythm/core/rules/presence'
import { useEffect, useEffectEvent } from 'react'

/** A socket that takes longer to open or to answer a ping has died without a word. */
const PATIENCE_MS = 10_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 20_000

/** The last two are the app's own. On `socket.opened`, repeat whatever the last socket was told. */
type Frame = FrameToApp | { type: 'socket.opened' } | { type: 'socket.closed' }
export type FrameOf<Type extends Frame['type']> = Extract<Frame, { type: Type }>

interface SocketOptions {
	server: string
	token: string
	onDropped: () => void
	onSessionEnded: () => void
}

const listeners = new Set<(frame: Frame) => void>()
let openSocket: WebSocket | undefined

function announce(frame: Frame): void {
	for (const listener of listeners) listener(frame)
}

/** Returns false, having sent nothing, while there is no open socket. */
export function sendFrame(frame: FrameToServer): boolean {
	if (openSocket?.readyState !== WebSocket.OPEN) return false
	openSocket.send(JSON.stringify(frame))
	return true
}

export function useFrame<Type extends Frame['type']>(
	type: Type,
	handler: (frame: FrameOf<Type>) => void,
): void {
	const onFrame = useEffectEvent((frame: Frame) => {
		if (frame.type === type) handler(frame as FrameOf<Type>)
	})
	useEffect(() => {
		const listener = (frame: Frame): void => onFrame(frame)
		listeners.add(listener)
		return () => void listeners.delete(listener)
	}, [])
}

/** Random within its upper half, so that a restarted server is not met by every phone at once. */
function retryDelay(failures: number): number {
	const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS)
	return longest * (1 - Math.random() / 2)
}

/** Connects now, and again after each drop, until the returned function is called. */
export function keepSocketOpen(options: SocketOptions): () => void {
	const url = `${options.server.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${options.token}`
	let socket: WebSocket
	let retry: ReturnType<typeof setTimeout> | undefined
	let watchdog: ReturnType<typeof setTimeout> | undefined
	let failures = 0

	function discard(): void {
		clearTimeout(watchdog)
		const discarded = socket
		discarded.onmessage = discarded.onclose = null
		// Android ignores the close of a socket that is still connecting, and opens it later.
		discarded.onopen = () => discarded.close()
		discarded.close()
		announce({ type: 'socket.closed' })
	}

	function reconnectLater(): void {
		discard()
		options.onDropped()
		retry = setTimeout(connect, retryDelay(failures++))
	}

	function expectAnswer(): void {
		clearTimeout(watchdog)
		watchdog = setTimeout(reconnectLater, PATIENCE_MS)
	}

	function connect(): void {
		socket = new WebSocket(url)
		expectAnswer()
		socket.onopen = () => {
			clearTimeout(watchdog)
			openSocket = socket
			announce({ type: 'socket.opened' })
		}
		socket.onmessage = ({ data }) => {
			clearTimeout(watchdog)
			announce(JSON.parse(String(data)) as FrameToApp)
		}
		socket.onclose = ({ code }) =>
			code === SESSION_ENDED ? options.onSessionEnded() : reconnectLater()
	}

	connect()
	const ping = setInterval(() => {
		if (!sendFrame({ type: 'presence.ping', echo: true })) return
		// The backoff starts over only once a socket has lasted, not when one opens and drops at once.
		failures = 0
		expectAnswer()
	}, PING_INTERVAL_MS)

	return () => {
		clearInterval(ping)
		clearTimeout(retry)
		discard()
	}
}
