import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import type { getTournament } from '@rhythm/core/contract/tournaments'
import { type BracketMatch, placingsOf } from '@rhythm/core/rules/bracket'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { batched } from '#platform/batch'
import { type Db, only } from '#platform/database/db'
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
async function loadDetail(db: Db, id: string, charts: TitledChart[]): Promise<Detail> {
	const { entries, matches, ...summary } = only(
		await db.rows<DetailRow>(sql`
			select id, name, status, starts_at as "startsAt", entrant_count as "entrantCount",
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
			from tournaments where id = ${id}`),
	)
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

/** A mark that changes whenever the detail does. The epoch rises with any new name or picture. */
async function loadState(
	db: Db,
	id: string,
): Promise<{ mark: string; charts: TitledChart[] } | undefined> {
	const [found] = await db.rows<{ revision: number; epoch: number; chartIds: string[] }>(sql`
		select revision, (select epoch from ranking_state), chart_ids as "chartIds"
		from tournaments where id = ${id}`)
	if (!found) return undefined
	const titled = await loadTitledCharts(db, found.chartIds)
	const charts = found.chartIds.flatMap((chartId) => titled.get(chartId) ?? [])
	return { mark: JSON.stringify([found.revision, found.epoch, charts]), charts }
}

/**
 * A full bracket is 400 KB of JSON and the same for every viewer, so its bytes are kept. They are
 * sent only after the database has shown, since the request arrived, that they still hold.
 */
export function createDetailReader(db: Db): (id: string) => Promise<Buffer> {
	const kept = new LRUCache<string, { mark: string; json: Buffer }>({
		maxSize: CACHE_BYTES,
		sizeCalculation: ({ mark, json }): number => mark.length + json.length,
	})

	async function read(id: string): Promise<Buffer | undefined> {
		const state = await loadState(db, id)
		if (!state) return undefined
		const known = kept.get(id)
		if (known?.mark === state.mark) return known.json
		const json = Buffer.from(JSON.stringify(await loadDetail(db, id, state.charts)))
		kept.set(id, { mark: state.mark, json })
		return json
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
