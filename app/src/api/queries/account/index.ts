import { getMe, type Me } from '@rhythm/core/contract/accounts'
import { getServerInfo } from '@rhythm/core/contract/server-info'
import type { Answer } from '@rhythm/core/contract/route'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRouteQuery } from '@/api/route-hooks'

export function useMe(): UseQueryResult<Me> {
	return useRouteQuery(getMe)
}

export function useServerInfo(): UseQueryResult<Answer<typeof getServerInfo>> {
	return useRouteQuery(getServerInfo, {}, { meta: { quiet: true } })
}
