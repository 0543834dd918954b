import { getPlayer } from '@rhythm/core/contract/players'
import type { Invitation } from '@rhythm/core/rules/invitation'
import { call } from '@/api/client'
import { hasStatus } from '@/api/errors'
import { useSessionStore } from '@/stores/session'

/**
 * One server may have several addresses, such as one at home and one outside. So a link to another
 * address is tried on our own server. The link's server is never called.
 */
export async function isOnOwnServer({ server, playerId }: Invitation): Promise<boolean> {
	if (server === useSessionStore.getState().server) return true
	try {
		await call(getPlayer, { params: { id: playerId } })
		return true
	} catch (error) {
		if (hasStatus(error, 404)) return false
		throw error
	}
}
