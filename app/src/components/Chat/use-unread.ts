import type { Message } from '@rhythm/core/contract/chat'
import { useState } from 'react'
import { useMyId } from '@/stores/session'

interface UnreadOptions {
	/** Oldest first. Undefined until they and `readSeq` are fresh. */
	messages: Message[] | undefined
	readSeq: number
	/** The list shows its last row, and keeps it in view. */
	atEnd: boolean
	/** The newest message that is on screen. */
	visibleSeq: number
}

interface Unread {
	/** The newest message that has been on screen. */
	lastSeen: Message | undefined
	unseenCount: number
	/** The message above which the "New messages" line stands. */
	lineSeq: number | undefined
}

/** Follows how far the reader has got. The line stays where it is until they have caught up. */
export function useUnread({ messages = [], readSeq, atEnd, visibleSeq }: UnreadOptions): Unread {
	const myId = useMyId()
	const [furthest, setFurthest] = useState(0)
	const [line, setLine] = useState<{ seq: number; caughtUp: boolean }>()

	const onScreen = atEnd ? (messages.at(-1)?.seq ?? 0) : visibleSeq
	if (onScreen > furthest) setFurthest(onScreen)
	const seenSeq = Math.max(furthest, onScreen)
	const unseen = unreadAfter(messages, Math.max(seenSeq, readSeq), myId)

	if (unseen[0] && (line?.caughtUp ?? true)) setLine({ seq: unseen[0].seq, caughtUp: false })
	if (!unseen[0] && line?.caughtUp === false) setLine({ ...line, caughtUp: true })

	return {
		lastSeen: messages.filter(({ seq }) => seq <= seenSeq).at(-1),
		unseenCount: unseen.length,
		lineSeq: line?.seq,
	}
}

export function unreadAfter(
	messages: Message[],
	readSeq: number,
	myId: string | undefined,
): Message[] {
	return messages.filter(
		({ seq, senderId, kind }) => seq > readSeq && senderId !== myId && kind === 'text',
	)
}
