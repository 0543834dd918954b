import { getRankings, type RankingRow } from '@rhythm/core/contract/rankings'
import { useMe } from '@/api/queries/account'
import { SHORT_LIVED, useRouteQuery } from '@/api/route-hooks'
import { useBlocks } from '.'

const ROWS = 7

/**
 * The players around you in your region's ranking, or its leaders until you are on it. That list is
 * public, so a suggestion reveals nothing of anyone's friends or arcade visits.
 */
export function useNearbyPlayers(enabled: boolean): RankingRow[] {
	const me = useMe().data
	const blocked = useBlocks().data?.rows ?? []
	const scope = me?.region ? 'region' : 'country'
	const { data } = useRouteQuery(
		getRankings,
		{ query: { scope, around: 'me', limit: ROWS } },
		{ ...SHORT_LIVED, enabled: enabled && me !== undefined },
	)
	const unwanted = [me?.id, ...blocked.map(({ player }) => player.id)]
	return enabled && data ? data.rows.filter(({ player }) => !unwanted.includes(player.id)) : []
}
