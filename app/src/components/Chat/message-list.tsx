import type { LegendListRef } from '@legendapp/list/react-native'
import type { Conversation, Message } from '@rhythm/core/contract/chat'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { NextPage, QueryList } from '@/components/common'
import { useOutbox, type Outgoing } from '@/stores/chat'
import { Bubble } from './bubble'
import { MessageRow } from './message-row'

interface MessageListProps {
	conversationId: string
	conversation: Conversation | undefined
	query: UseInfiniteQueryResult<Message[]>
	ref: Ref<LegendListRef>
}

/** Oldest at the top, where earlier pages load; what is still being sent comes last. */
export function MessageList({
	conversationId,
	conversation,
	query,
	ref,
}: MessageListProps): ReactElement {
	const { t } = useTranslation()
	const waiting = useOutbox((outbox) => outbox.waiting)
	const stored = query.data && [...query.data].reverse()
	const rows: (Message | Outgoing)[] | undefined = stored && [
		...stored,
		...waiting.filter((outgoing) => outgoing.conversationId === conversationId),
	]

	function loadEarlier(): void {
		// Asking during a fetch of the newest pages would cancel it.
		if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
	}

	return (
		<QueryList
			// The list finds its end when it mounts, so it mounts again once it has rows.
			key={rows?.length ? 'messages' : 'blank'}
			ref={ref}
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
					/>
				) : (
					<Bubble own testID='sending' text={row.text} note={t('chat.state.sending')} />
				)
			}
			empty={{ icon: 'message-outline', title: t('chat.empty'), hint: t('chat.emptyHint') }}
			alignItemsAtEnd={Boolean(rows?.length)}
			initialScrollAtEnd
			maintainScrollAtEnd
			maintainVisibleContentPosition
			onStartReached={loadEarlier}
			onEndReached={undefined}
			onRefresh={undefined}
			ListHeaderComponent={<NextPage query={query} />}
			ListFooterComponent={null}
		/>
	)
}
