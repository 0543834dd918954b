import { listActivity } from '@rhythm/core/contract/activity'
import { queryClient } from '@/api/query-client'
import { keyOf, refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

/** The feed that is not chosen is dropped, so that it cannot show a blocked player for a moment. */
function reloadFeeds(): void {
	queryClient.removeQueries({ queryKey: keyOf(listActivity), type: 'inactive' })
	void refresh(listActivity)
}

export function useFeedLive(): void {
	useFrame('blocks.changed', reloadFeeds)
	useFrame('friendship.update', reloadFeeds)
	useFrame('me.changed', reloadFeeds)
}
