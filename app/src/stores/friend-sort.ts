import { createAccountStore } from './account-store'

export const FRIEND_SORTS = ['recent', 'name', 'rank'] as const
export type FriendSort = (typeof FRIEND_SORTS)[number]

export const useFriendSort = createAccountStore<{ sort: FriendSort }>('friend-sort', {
	sort: 'recent',
})
