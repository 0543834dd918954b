import { useIsFocused } from '@react-navigation/native'
import type { Message } from '@rhythm/core/contract/chat'
import { useState } from 'react'
import { useIsForeground } from '@/services/foreground'
import { useMyId } from '@/stores/session'
import { unreadAfter } from './use-unread'

/**
 * When the reader comes back to several new messages, this becomes the `seq` at which they left.
 * The list then starts again from there, since staying at its end would pass them unseen.
 */
export function useBacklogStart(newestFirst: Message[] | undefined, atEnd: boolean): number {
	const myId = useMyId()
	const focused = useIsFocused()
	const present = useIsForeground() && focused
	const [leftAt, setLeftAt] = useState<number>()
	const [start, setStart] = useState(0)
	const newestSeq = newestFirst?.[0]?.seq

	if (leftAt === undefined) {
		if (!present && atEnd && newestSeq !== undefined) setLeftAt(newestSeq)
	} else if (present && newestSeq !== leftAt) {
		if (unreadAfter(newestFirst ?? [], leftAt, myId).length > 1) setStart(leftAt)
		setLeftAt(undefined)
	}
	return start
}
