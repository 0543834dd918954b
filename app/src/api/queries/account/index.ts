import { getMe, type Me } from '@rhythm/core/contract/accounts'
import { getServerInfo } from '@rhythm/core/contract/server-info'
import type { Answer } from '@rhythm/core/contract/route'
import type { UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, useRouteQuery } from '@/api/route-hooks'

export function useMe(): UseQueryResult<Me> {
	return useRouteQuery(getMe, {}, KEPT_LIVE)
}

export function useServerInfo(): UseQueryResult<Answer<typeof getServerInfo>> {
	return useRouteQuery(getServerInfo, {}, { meta: { quiet: true } })
}
