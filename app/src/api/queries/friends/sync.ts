import { listFriends, type FriendList } from '@rhythm/core/contract/friends'
import { create } from 'zustand'
import { call } from '@/api/client'
import { setAnswer } from '@/api/route-hooks'
import { useIsOffline } from '@/stores/connection'
import { onSessionEnd } from '@/stores/session'
import { applyFrame, type FriendFrame } from './changes'

/** Frames are drawn a few at a time, so that a burst never holds up a tap or a scroll. */
const BATCH_MS = 50
const BATCH_SIZE = 3
/** A longer queue is drawn at once, or its last change would be more than half a second late. */
const LONGEST_QUEUE = 30
/** Statuses stand for this long without a socket, so that a quick reconnection does not flicker. */
const GRACE_MS = 5000

const useSync = create(() => ({ current: false }))
/** The frames that have arrived during each fetch now under way. */
const recordings = new Set<FriendFrame[]>()
let waiting: FriendFrame[] = []
let connected = false
let expiry: ReturnType<typeof setTimeout> | undefined

function draw(frames: FriendFrame[]): void {
	if (frames.length === 0) return
	setAnswer(listFriends, {}, (list) => list && frames.reduce(applyFrame, list))
}

function drawBatch(): void {
	draw(waiting.splice(0, waiting.length > LONGEST_QUEUE ? waiting.length : BATCH_SIZE))
	if (waiting.length > 0) setTimeout(drawBatch, BATCH_MS)
}

function expireSoon(): void {
	expiry ??= setTimeout(() => useSync.setState({ current: false }), GRACE_MS)
}

function setCurrent(current: boolean): void {
	clearTimeout(expiry)
	expiry = undefined
	useSync.setState({ current })
}

onSessionEnd(() => {
	waiting = []
	connected = false
	setCurrent(false)
})

export function receiveFriendFrame(frame: FriendFrame): void {
	for (const recording of recordings) recording.push(frame)
	if (waiting.push(frame) === 1) setTimeout(drawBatch, BATCH_MS)
}

export function noteSocket(open: boolean): void {
	connected = open
	if (!open && useSync.getState().current) expireSoon()
}

/** The snapshot with every frame that overtook it on top, so that no change falls between. */
export async function fetchFriends({ signal }: { signal: AbortSignal }): Promise<FriendList> {
	draw(waiting.splice(0))
	const recording: FriendFrame[] = []
	recordings.add(recording)
	try {
		const snapshot = await call(listFriends, {}, { signal })
		setCurrent(true)
		if (!connected) expireSoon()
		return recording.reduce(applyFrame, snapshot)
	} finally {
		recordings.delete(recording)
	}
}

/** False while statuses may be old: before the first answer, offline, or without a socket. */
export function useIsPresenceLive(): boolean {
	const offline = useIsOffline()
	return useSync((state) => state.current) && !offline
}
