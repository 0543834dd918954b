import type { Conversation, Message } from '@rhythm/core/contract/chat'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NextPage, QueryList, YStack } from '@/components/common'
import { useOutbox, type Outgoing } from '@/stores/chat'
import { useMyId } from '@/stores/session'
import { Bubble } from './bubble'
import { JumpButton } from './chat-buttons'
import { MessageRow } from './message-row'
import type { FollowEnd } from './use-follow-end'
import { useReading } from './use-reading'
import { unreadAfter, useUnread } from './use-unread'

interface MessageListProps {
	conversationId: string
	conversation: Conversation | undefined
	query: UseInfiniteQueryResult<Message[]>
	/** The saved copies have been replaced, or cannot be. */
	settled: boolean
	follow: FollowEnd
	/** The reader has seen up to here, whatever the server has been told so far. */
	seenSeq: number
}

type Row = Message | Outgoing

const HALF_IN_VIEW = { itemVisiblePercentThreshold: 50 }
/** In screens. `atEnd` decides when to follow, however tall the new rows are. */
const ANY_DISTANCE = 1000

/** Oldest at the top, where earlier pages load; what is still being sent comes last. */
export function MessageList(props: MessageListProps): ReactElement {
	const { conversationId, conversation, query, settled, follow, seenSeq } = props
	const { list, atEnd, setAtEnd, onScroll, goToEnd } = follow
	const { t } = useTranslation()
	const myId = useMyId()
	const waiting = useOutbox((outbox) => outbox.waiting)
	const stored = query.data && [...query.data].reverse()
	const rows: Row[] | undefined = stored && [
		...stored,
		...waiting.filter((outgoing) => outgoing.conversationId === conversationId),
	]

	// A chat opens at its first unread message, so that none is passed unseen.
	const [opening, setOpening] = useState<{ readSeq: number; index?: number }>()
	if (!opening && settled && stored && conversation) {
		const readSeq = Math.max(conversation.readSeq, seenSeq)
		const [first] = unreadAfter(stored, readSeq, myId)
		const index = first && first !== stored.at(-1) ? stored.indexOf(first) : undefined
		setOpening({ readSeq, index })
	}

	const [visibleSeq, setVisibleSeq] = useState<number>()
	const following = atEnd && (opening?.index === undefined || visibleSeq !== undefined)
	const { lastSeen, unseenCount, lineSeq } = useUnread({
		messages: opening && stored,
		readSeq: opening?.readSeq ?? 0,
		atEnd: following,
		visibleSeq: visibleSeq ?? 0,
	})
	useReading(conversationId, lastSeen?.id)

	function noteVisible({ viewableItems }: { viewableItems: { item: Row }[] }): void {
		if (!opening || viewableItems.length === 0) return
		const newest = Math.max(...viewableItems.map(({ item }) => ('seq' in item ? item.seq : 0)))
		const showsLast = newest === stored?.at(-1)?.seq
		if (showsLast || (visibleSeq === undefined && opening.index !== undefined))
			setAtEnd(showsLast)
		setVisibleSeq(newest)
	}

	function loadEarlier(): void {
		// Asking during a fetch of the newest pages would cancel it.
		if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
	}

	return (
		<YStack flex={1}>
			<QueryList
				// The list finds its first position when it mounts, so it mounts again when that changes.
				key={rows?.length ? `from-${opening?.index}` : 'blank'}
				ref={list}
				testID='messages'
				query={query}
				rows={rows}
				keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
				renderRow={(row, index) =>
					'id' in row ? (
						<MessageRow
							message={row}
							previous={stored?.[index - 1]}
							conversation={conversation}
							firstUnread={row.seq === lineSeq}
						/>
					) : (
						<Bubble
							own
							testID='sending'
							text={row.text}
							note={t('chat.state.sending')}
						/>
					)
				}
				empty={{
					icon: 'message-outline',
					title: t('chat.empty'),
					hint: t('chat.emptyHint'),
				}}
				alignItemsAtEnd={Boolean(rows?.length)}
				initialScrollAtEnd={opening?.index === undefined}
				initialScrollIndex={opening?.index}
				maintainScrollAtEnd={following}
				maintainScrollAtEndThreshold={ANY_DISTANCE}
				maintainVisibleContentPosition
				viewabilityConfig={HALF_IN_VIEW}
				onViewableItemsChanged={noteVisible}
				onScroll={onScroll}
				onStartReached={loadEarlier}
				onEndReached={undefined}
				onRefresh={undefined}
				ListHeaderComponent={<NextPage query={query} />}
				ListFooterComponent={null}
			/>
			{!atEnd && <JumpButton unread={unseenCount} onPress={goToEnd} />}
		</YStack>
	)
}
