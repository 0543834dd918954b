import {
	getUnread,
	leaveGroup,
	listConversations,
	startConversation,
} from '@rhythm/core/contract/chat'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { defineWrite } from '@/api/write'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'

export const openConversation = defineWrite({
	label: () => i18n.t('chat.start.title'),
	send: (body: RouteInput<typeof startConversation>['body']) => call(startConversation, { body }),
	refreshes: [listConversations],
})

export const leaveConversation = defineWrite({
	label: () => i18n.t('chat.members.leave'),
	send: (id: string) => call(leaveGroup, { params: { id } }),
	refreshes: [listConversations, getUnread],
	onDone: () => showToast('info', i18n.t('chat.members.youLeft')),
})
