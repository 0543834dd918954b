import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useConversations } from '@/api/queries/chat'
import { ConversationRow } from '@/components/Chat/conversation-row'
import { QueryList } from '@/components/common'
import { useNow } from '@/hooks/use-now'

export function ConversationsScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const query = useConversations()
	const now = useNow()
	return (
		<QueryList
			testID='conversations'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={(conversation) => <ConversationRow conversation={conversation} now={now} />}
			empty={{
				icon: 'message-outline',
				title: t('chat.none'),
				hint: t('chat.noneHint'),
				action: {
					testID: 'first-conversation',
					label: t('chat.start.title'),
					onPress: () => navigation.navigate('NewConversation'),
				},
			}}
		/>
	)
}
