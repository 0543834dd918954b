import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { PING_INTERVAL_MS } from '@rhythm/core/rules/presence'
import { keepSocketOpen, sendFrame } from './socket'

let sockets: ScriptedSocket[]

class ScriptedSocket {
	static OPEN = 1
	readyState = 0
	sent: unknown[] = []
	onopen?: () => void
	onmessage?: (event: { data: string }) => void
	onclose?: (event: { code: number }) => void

	constructor() {
		sockets.push(this)
	}

	open() {
		this.readyState = ScriptedSocket.OPEN
		this.onopen?.()
	}

	drop(code = 1006) {
		this.close()
		this.onclose?.({ code })
	}

	send(text: string) {
		this.sent.push(JSON.parse(text))
	}

	close() {
		this.readyState = 3
	}
}

const latest = () => sockets[sockets.length - 1] as ScriptedSocket
const onSessionEnded = jest.fn()
let stop: () => void

beforeEach(() => {
	jest.useFakeTimers()
	jest.spyOn(Math, 'random').mockReturnValue(0)
	Object.assign(globalThis, { WebSocket: ScriptedSocket })
	sockets = []
	stop = keepSocketOpen({ server: 'http://x', token: 't', onDropped() {}, onSessionEnded })
})

afterEach(() => {
	stop()
	jest.restoreAllMocks()
	jest.useRealTimers()
})

function waitForNextSocket() {
	const [before, start] = [sockets.length, Date.now()]
	while (sockets.length === before && Date.now() - start < 100_000) jest.advanceTimersByTime(50)
	return Date.now() - start
}

function waitAfterDrop() {
	latest().drop()
	return waitForNextSocket()
}

test('waits twice as long after each failure, up to 20 seconds', () => {
	const waits = Array.from({ length: 7 }, waitAfterDrop)
	expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, 20_000, 20_000])
})

test('chance shortens a wait by up to half', () => {
	jest.spyOn(Math, 'random').mockReturnValue(1)
	expect([waitAfterDrop(), waitAfterDrop()]).toEqual([500, 1000])
})

test('the backoff starts over only after a socket has lasted', () => {
	waitAfterDrop()
	latest().open()
	expect(waitAfterDrop()).toBe(2000)
	latest().open()
	jest.advanceTimersByTime(PING_INTERVAL_MS)
	expect(waitAfterDrop()).toBe(1000)
})

test('pings once a minute, and keeps a socket that answers', () => {
	latest().open()
	for (let minute = 1; minute <= 3; minute++) {
		jest.advanceTimersByTime(60_000)
		expect(latest().sent).toEqual(Array(minute).fill({ type: 'presence.ping', echo: true }))
		latest().onmessage?.({ data: '{"type":"resync"}' })
	}
	expect(sockets).toHaveLength(1)
})

test('replaces a socket that leaves a ping unanswered, or never opens', () => {
	const silent = latest()
	silent.open()
	expect(waitForNextSocket()).toBe(60_000 + 10_000 + 1000)
	expect(silent.readyState).not.toBe(ScriptedSocket.OPEN)
	expect(sendFrame({ type: 'presence.ping' })).toBe(false)
	expect(waitForNextSocket()).toBe(10_000 + 2000)
})

test('does not come back once the session has ended', () => {
	latest().open()
	latest().drop(SESSION_ENDED)
	jest.advanceTimersByTime(5 * PING_INTERVAL_MS)
	expect(onSessionEnded).toHaveBeenCalledTimes(1)
	expect(sockets).toHaveLength(1)
})

test('stopping cancels a retry that is waiting', () => {
	latest().drop()
	stop()
	jest.advanceTimersByTime(5 * PING_INTERVAL_MS)
	expect(sockets).toHaveLength(1)
})

test('a socket that opens after it was given up is closed', () => {
	const abandoned = latest()
	stop()
	abandoned.open()
	expect(abandoned.readyState).not.toBe(ScriptedSocket.OPEN)
})
