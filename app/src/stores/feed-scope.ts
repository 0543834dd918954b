import type { FeedScope } from '@rhythm/core/contract/activity'
import { createAccountStore } from './account-store'

export const useFeedScope = createAccountStore<{ scope: FeedScope }>('feed-scope', {
	scope: 'everyone',
})
