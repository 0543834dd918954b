import assert from 'node:assert/strict'
import { WebSocket } from 'ws'
import type { Platform } from '../run.mts'
import { idle } from './idle.mts'

export type Emit = (event: string, payload: unknown) => void

interface Request {
	method: string
	url: string
	headers: Record<string, string> | [string, string][]
	data: { string?: string }
}

/** The native modules under XMLHttpRequest and WebSocket. They reach `server` and nothing else. */
export function networkModules(
	platform: Platform,
	server: string,
	emit: Emit,
	poweredOff: AbortSignal,
): Record<string, object> {
	const sockets = new Map<number, WebSocket>()
	let lastId = 0

	function expectServer(url: string): void {
		assert.ok(url.replace(/^ws/, 'http').startsWith(`${server}/`), `The app called ${url}`)
	}

	async function send(id: number, { method, url, headers, data }: Request): Promise<void> {
		expectServer(url)
		try {
			const answer = await fetch(url, {
				method,
				headers,
				body: data.string,
				signal: poweredOff,
			})
			const text = await answer.text()
			const received = Object.fromEntries(answer.headers)
			emit('didReceiveNetworkResponse', [id, answer.status, received, url])
			emit('didReceiveNetworkData', [id, text])
			emit('didCompleteNetworkResponse', [id, null, false])
		} catch (error) {
			if (!poweredOff.aborted) throw error
		}
	}

	const sendRequest = {
		ios(request: Request, giveId: (id: number) => void): void {
			giveId(++lastId)
			void send(lastId, request)
		},
		android(
			method: string,
			url: string,
			id: number,
			headers: Request['headers'],
			data: Request['data'],
		): void {
			void send(id, { method, url, headers, data })
		},
	}

	function connect(url: string, _protocols: unknown, _options: unknown, id: number): void {
		expectServer(url)
		const socket = new WebSocket(url)
			.on('open', () => emit('websocketOpen', { id, protocol: '' }))
			.on('message', (data: Buffer) =>
				emit('websocketMessage', { id, type: 'text', data: data.toString() }),
			)
			.on('close', (code) => emit('websocketClosed', { id, code, reason: '' }))
			.on('error', ({ message }) => emit('websocketFailed', { id, message }))
		sockets.set(id, socket)
		poweredOff.addEventListener('abort', () => socket.terminate())
	}

	return {
		Networking: idle({ sendRequest: sendRequest[platform] }),
		WebSocketModule: idle({
			connect,
			send: (text: string, id: number) => sockets.get(id)?.send(text),
			close: (code: number, _reason: string, id: number) => sockets.get(id)?.close(code),
		}),
	}
}
