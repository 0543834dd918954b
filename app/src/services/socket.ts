import {
	SESSION_ENDED,
	SOCKET_PATH,
	type FrameToApp,
	type FrameToServer,
} from '@rhythm/core/contract/frames'
import { useEffect, useEffectEvent } from 'react'

const PING_MS = 60_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 20_000

/** `socket.opened` is the app's own: the moment to repeat whatever the last socket was told. */
type Frame = FrameToApp | { type: 'socket.opened' }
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
export function retryDelay(failures: number): number {
	const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS)
	return longest * (1 - Math.random() / 2)
}

/** Connects now, and again after each drop, until the returned function is called. */
export function keepSocketOpen(options: SocketOptions): () => void {
	const url = `${options.server.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${options.token}`
	let socket: WebSocket
	let retry: ReturnType<typeof setTimeout> | undefined
	let failures = 0

	function connect(): void {
		socket = new WebSocket(url)
		socket.onopen = () => {
			openSocket = socket
			announce({ type: 'socket.opened' })
		}
		socket.onmessage = ({ data }) => announce(JSON.parse(String(data)) as FrameToApp)
		socket.onclose = ({ code }) => {
			if (code === SESSION_ENDED) return options.onSessionEnded()
			options.onDropped()
			retry = setTimeout(connect, retryDelay(failures++))
		}
	}

	connect()
	// The backoff starts over only once a socket has lasted, not when one opens and drops at once.
	const ping = setInterval(() => {
		if (sendFrame({ type: 'presence.ping' })) failures = 0
	}, PING_MS)

	return () => {
		clearInterval(ping)
		clearTimeout(retry)
		socket.onopen = socket.onmessage = socket.onclose = null
		socket.close()
	}
}
