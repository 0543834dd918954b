import { getMe, type Me } from '@rhythm/core/contract/accounts'
import { getServerInfo } from '@rhythm/core/contract/server-info'
import type { Answer } from '@rhythm/core/contract/route'
import type { UseQueryResult } from '@tanstack/react-query'
import { KEPT_LIVE, useRouteQuery } from '@/api/route-hooks'
import { useServer } from '@/stores/session'

export function useMe(): UseQueryResult<Me> {
	return useRouteQuery(getMe, {}, KEPT_LIVE)
}

export function useServerInfo(): UseQueryResult<Answer<typeof getServerInfo>> {
	// A build with no server address has nobody to ask until the player has chosen one.
	const enabled = useServer() !== ''
	return useRouteQuery(getServerInfo, {}, { enabled, meta: { quiet: true } })
}
