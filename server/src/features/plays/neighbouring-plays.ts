import type { TimedPlay } from '@rhythm/core/rules/fast-plays'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { records } from '#platform/database/records'
import { ARRIVED_AT } from '#queries/counted-plays'
import type { Play } from '#schema/plays'

const ON_EACH_SIDE = sql.raw('20')

export type PlacedPlay = Pick<Play, 'id' | 'playerId' | 'playedAt'>

export interface Neighbour extends TimedPlay {
	id: string
	arrivedAt: Date
}

/** For each play: itself and its player's plays just before and after it, in the order they ended. */
export async function loadNeighbours(
	db: Db,
	plays: readonly PlacedPlay[],
): Promise<Map<string, Neighbour[]>> {
	const types = { id: 'uuid', playerId: 'uuid', playedAt: 'timestamptz' }
	const rows = await db.rows<Omit<Neighbour, 'endedAt'> & { of: string; playedAt: Date }>(sql`
		select given.id as of, plays.id, device_id as "deviceId", plays.played_at as "playedAt",
			${ARRIVED_AT} as "arrivedAt", score,
			(select song_length from charts where charts.id = chart_id) as "songSeconds"
		from ${records('given', plays, types)}, lateral (
			(select * from plays
				where player_id = given.player_id and (played_at, id) <= (given.played_at, given.id)
				order by played_at desc, id desc limit ${ON_EACH_SIDE})
			union all
			(select * from plays
				where player_id = given.player_id and (played_at, id) > (given.played_at, given.id)
				order by played_at, id limit ${ON_EACH_SIDE})
		) as plays
		order by plays.played_at, plays.id`)
	const neighbours = new Map<string, Neighbour[]>(plays.map(({ id }) => [id, []]))
	for (const { of, playedAt, ...play } of rows)
		neighbours.get(of)?.push({ ...play, endedAt: playedAt.getTime() })
	return neighbours
}
