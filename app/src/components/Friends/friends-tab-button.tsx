import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs'
import { PlatformPressable } from '@react-navigation/elements'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnreadCount } from '@/api/queries/chat'
import { useRequestCount } from '@/api/queries/friends'

/** Says aloud what the tab's badge shows. */
export function FriendsTabButton(props: BottomTabBarButtonProps): ReactElement {
	const { t } = useTranslation()
	const requests = useRequestCount()
	const unread = useUnreadCount()
	const label = [
		t('friends.title'),
		requests > 0 && t('friends.requestCount', { count: requests }),
		unread > 0 && t('chat.unread', { count: unread }),
	]
	return <PlatformPressable {...props} aria-label={label.filter(Boolean).join(', ')} />
}
