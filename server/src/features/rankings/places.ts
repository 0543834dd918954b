import type { Board } from '@rhythm/core/contract/rankings'
import { COUNTRY_CODES, regionsOf } from '@rhythm/core/rules/places'
import { sql } from 'drizzle-orm'
import { type Db, list } from '#platform/database/db'
import { boardNumber } from './boards'
import { WIDEST } from './rating-sql'

/** The countries that have ranked players or, given one, its regions that do. Largest first. */
export function countPlayersByPlace(
	db: Db,
	{ country, ...board }: Board & { country?: string },
): Promise<{ code: string; players: number }[]> {
	const codes = country ? regionsOf(country).map(({ code }) => code) : COUNTRY_CODES
	return db.rows(sql`
		select code, players from unnest(${list(codes)}::text[]) as code, lateral (
			select sum(players)::int as players from rank_counts
			where board = ${boardNumber(board)} and width = ${WIDEST}
				and place = ${country ? `${country}:` : ''} || code
		) as counted
		where players > 0 order by players desc, code`)
}
