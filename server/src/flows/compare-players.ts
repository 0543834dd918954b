import type { PlayerCard } from '@rhythm/core/contract/player'
import type { comparePlayer } from '@rhythm/core/contract/players'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { loadProfile } from '#features/accounts/profiles'
import { loadStanding, toOwnStanding } from '#features/rankings/standing'
import { type CompareQuery, countLeads, loadComparedCharts } from '#features/results/compare'
import type { Platform } from '#platform/platform'
import { toCard } from '#queries/cards'
import { requireVisibleProfile } from '#visibility/profiles'

interface Side {
	player: PlayerCard
	rating: number | null
	bestCount: number
}

export async function comparePlayers(
	{ db, clock }: Platform,
	players: { playerId: string; otherId: string },
	query: CompareQuery,
): Promise<ServedAnswer<typeof comparePlayer>> {
	const { playerId, otherId } = players
	await requireVisibleProfile(db, playerId, otherId)

	async function sideOf(id: string): Promise<Side> {
		const list = { type: query.type, padOnly: query.padOnly, scope: 'world' } as const
		const { rating, bestCount } = toOwnStanding(await loadStanding(db, id, list, clock.now()))
		return { player: toCard(await loadProfile(db, id)), rating, bestCount }
	}

	const [page, leads, me, them] = await Promise.all([
		loadComparedCharts(db, players, query),
		countLeads(db, players, query),
		sideOf(playerId),
		sideOf(otherId),
	])
	return {
		...page,
		me: { ...me, leads: leads.mine },
		them: { player: them.player, rating: them.rating, leads: leads.theirs },
		sharedCharts: leads.shared,
	}
}
