import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import type { getTournament } from '@rhythm/core/contract/tournaments'
import { type BracketMatch, placingsOf } from '@rhythm/core/rules/bracket'
import { sql } from 'drizzle-orm'
import { batched } from '#platform/batch'
import type { Db } from '#platform/database/db'
import type { Json } from '#platform/json'
import { JsonCache } from '#platform/json-cache'
import { notFound } from '#platform/refusal'
import { type CardRow, DELETED_PLAYER, toCard } from '#queries/cards'
import { loadTitledCharts } from '#queries/charts'
import { IS_SHOWN } from './lock'
import { STANDING_ORDER } from './qualifiers'

type Detail = ServedAnswer<typeof getTournament>

type EntryRow = (CardRow | { playerId: null }) & {
	qualifierScore: number | null
	seed: number | null
}

interface DetailRow extends Omit<Detail, 'charts' | 'entries' | 'matches'> {
	entries: EntryRow[]
	matches: (BracketMatch & { id: string })[]
}

const CACHE_BYTES = 16_000_000

/** One statement, so that the status, the seeds and the bracket are all of one moment. */
async function loadDetail(db: Db, id: string, charts: TitledChart[]): Promise<Detail | undefined> {
	const [found] = await db.rows<DetailRow>(sql`
			select id, name, description, status, pad_only as "padOnly", starts_at as "startsAt",
				entrant_count as "entrantCount",
				to_json(array(
					select json_build_object(
						'playerId', player_id, 'displayName', display_name, 'avatarKey', avatar_key,
						'qualifierScore', qualifier_score, 'seed', seed)
					from entries left join profiles using (player_id)
					where tournament_id = ${id} and ${IS_SHOWN} order by seed, ${STANDING_ORDER}
				)) as entries,
				to_json(array(
					select json_build_object(
						'id', id, 'round', round, 'slot', slot, 'seedA', seed_a, 'seedB', seed_b,
						'winnerSeed', winner_seed, 'walkover', walkover)
					from matches where tournament_id = ${id} order by round, slot
				)) as matches
			from tournaments where id = ${id}`)
	if (!found) return undefined
	const { entries, matches, ...summary } = found
	const placings = placingsOf(matches)
	const idOf = (seed: number | null): string | null =>
		seed === null ? null : (entries[seed - 1]?.playerId ?? null)
	return {
		...summary,
		charts,
		entries: entries.map((row) => ({
			player: row.playerId === null ? DELETED_PLAYER : toCard(row),
			qualifierScore: row.qualifierScore,
			seed: row.seed,
			placing: row.seed === null ? null : (placings.get(row.seed) ?? null),
		})),
		matches: matches.map((match) =>
			Object.assign(match, {
				playerA: idOf(match.seedA),
				playerB: idOf(match.seedB),
				winner: idOf(match.winnerSeed),
			}),
		),
	}
}

/** The version changes whenever the detail does. The epoch in it rises with any new name or picture. */
async function loadState(
	db: Db,
	id: string,
): Promise<{ version: string; charts: TitledChart[] } | undefined> {
	const [found] = await db.rows<{ revision: number; epoch: number; chartIds: string[] }>(sql`
		select revision, (select epoch from ranking_state), chart_ids as "chartIds"
		from tournaments where id = ${id}`)
	if (!found) return undefined
	const titled = await loadTitledCharts(db, found.chartIds)
	const charts = found.chartIds.flatMap((chartId) => titled.get(chartId) ?? [])
	return { version: JSON.stringify([found.revision, found.epoch, charts]), charts }
}

/**
 * A full bracket is 400 KB of JSON and the same for every viewer, so its bytes are kept. They are
 * sent only after the database has shown, since the request arrived, that they still hold.
 */
export function createDetailReader(db: Db): (id: string) => Promise<Json<Detail>> {
	const cache = new JsonCache<Detail>({ maxBytes: CACHE_BYTES })

	async function read(id: string): Promise<Json<Detail> | undefined> {
		const state = await loadState(db, id)
		if (!state) return undefined
		const cached = cache.get(id, state.version)
		if (cached) return cached.json
		const detail = await loadDetail(db, id, state.charts)
		return detail && cache.set(id, state.version, detail).json
	}

	const readTogether = batched((ids: readonly string[]) => {
		const reads = new Map([...new Set(ids)].map((id) => [id, read(id)]))
		return Promise.all(ids.map(async (id) => reads.get(id)))
	})

	return async (id) => {
		const json = await readTogether(id)
		if (!json) throw notFound('tournament')
		return json
	}
}
