import type { ReactElement } from 'react'
import { useRequestCount } from '@/api/queries/friends'
import { TabIcon } from '@/components/Shell/tab-icon'

export function FriendsTabIcon({ focused }: { focused: boolean }): ReactElement {
	return <TabIcon name='account-group' focused={focused} badge={useRequestCount()} />
}
