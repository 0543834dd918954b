import { getOwnBest } from '@rhythm/core/contract/friends'
import { KEPT_LIVE, SHORT_LIVED, useRouteQuery } from '@/api/route-hooks'

/** Null if you have no score on the chart, and undefined until that is known. */
export function useOwnBest(chartId: string): number | null | undefined {
	return useRouteQuery(getOwnBest, { params: { chartId } }, { ...SHORT_LIVED, ...KEPT_LIVE }).data
		?.score
}
