import type { ReactElement } from 'react'
import { useUnreadCount } from '@/api/queries/chat'
import { useRequestCount } from '@/api/queries/friends'
import { TabIcon } from '@/components/Shell/tab-icon'

export function FriendsTabIcon({ focused }: { focused: boolean }): ReactElement {
	const waiting = useRequestCount() + useUnreadCount()
	return <TabIcon name='account-group' focused={focused} badge={waiting} />
}
