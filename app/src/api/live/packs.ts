import { getPackReview, listMyPacks } from '@rhythm/core/contract/pack-sharing'
import { refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'

export function usePacksLive(): void {
	useFrame('alerts', ({ rows }) => {
		if (rows.some(({ alert }) => alert.kind === 'packReviewed'))
			void refresh(listMyPacks, getPackReview)
	})
}
