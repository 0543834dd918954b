import { createAccountStore } from './account-store'

/** A message that the server has neither acknowledged nor refused. */
export interface Outgoing {
	clientId: string
	conversationId: string
	text: string
}

export const useOutbox = createAccountStore<{ waiting: Outgoing[] }>('chat-outbox', { waiting: [] })

/** By conversation. */
const useDrafts = createAccountStore<Record<string, string>>('chat-drafts', {})

export function useDraft(conversationId: string): string {
	return useDrafts((drafts) => drafts[conversationId] ?? '')
}

export function setDraft(conversationId: string, text: string): void {
	const drafts = { ...useDrafts.getState(), [conversationId]: text }
	if (text === '') delete drafts[conversationId]
	useDrafts.setState(drafts, true)
}
