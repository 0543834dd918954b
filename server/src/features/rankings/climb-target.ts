import type { ClimbQuery } from '@rhythm/core/contract/climb'
import type { RankingRow } from '@rhythm/core/contract/rankings'
import { MAX_FRIENDS } from '@rhythm/core/rules/presence'
import { type Db, only } from '#platform/database/db'
import { type FoundStanding, lookUpPages, type PageAsk } from './look-up'
import { toRankingRow } from './rows'
import { toAsk } from './standing'

/** The target's row of the list. It is read as any page is, so it tells no more than the list. */
export async function findTargetRow(
	db: Db,
	viewerId: string,
	query: ClimbQuery,
	standing: FoundStanding,
	now: Date,
): Promise<RankingRow | undefined> {
	const place = { country: standing.country ?? undefined, region: standing.region ?? undefined }
	async function readRows(
		page: Pick<PageAsk, 'viewer' | 'size' | 'rank'>,
	): Promise<RankingRow[]> {
		const ask = { ...toAsk(viewerId, query), ...place, ...page }
		const { entries, firstRank } = only(await lookUpPages(db, query.scope, [ask], now))
		return entries.map((entry, index) => toRankingRow(entry, firstRank + index))
	}

	const { playerId } = query
	if (playerId === undefined) {
		const rank = query.rank ?? (standing.rank ?? 1) - 1
		return rank > 0 ? (await readRows({ viewer: viewerId, size: 1, rank }))[0] : undefined
	}
	// A place's list is the same for everyone, so the page around the target holds their row.
	const rows = await readRows(
		query.scope === 'friends'
			? { viewer: viewerId, size: MAX_FRIENDS + 1, rank: 1 }
			: { viewer: playerId, size: 1 },
	)
	return rows.find(({ player }) => player.id === playerId && playerId !== viewerId)
}
