import type { Faults, RebuildStep, StepOutcome } from '@rhythm/core/contract/rebuild'
import { type SQL, sql } from 'drizzle-orm'
import {
	derivedArcadeBests,
	derivedAwards,
	derivedBests,
	derivedXp,
	mendBests,
} from '#features/plays/rebuild'
import { scoreCounters } from '#features/plays/score-counts'
import { BOARDS } from '#features/rankings/boards'
import { BANDS, derivedRatings, mendRatings, rankCounters } from '#features/rankings/rebuild'
import { expireCachedPages } from '#features/rankings/shared-state'
import { type CounterPart, countWrongCounters, mendCounters } from '#platform/database/counters'
import type { Db, Tx } from '#platform/database/db'
import {
	HIGHEST_ID,
	type IdRange,
	isWithin,
	LOWEST_ID,
	nextRange,
} from '#platform/database/id-range'
import { addWantedRows, countWrongRows, mendWrongRows } from '#platform/database/reconcile'
import type { Platform } from '#platform/platform'

/** Few enough that their plays wait only a moment, and the embedded database is soon free. */
const PLAYERS_PER_STEP = 100
const PLAYERS_PER_BUILD = 100_000
const CHARTS_PER_STEP = 40
const FIRST_STEP = { afterPlayer: LOWEST_ID }

export const NO_FAULTS: Faults = { bests: 0, xp: 0, awards: 0, ratings: 0, counters: 0 }

/** Each check reads one view of the database, and so needs no lock. */
async function checkPlayers(db: Db, range: IdRange): Promise<Faults> {
	// Those who wait for a recount are known to be behind.
	const players = (column: string): SQL => sql`${isWithin(column, range)} and not exists (
		select from (select player_id as id_waiting from pending_recounts) as waiting
		where id_waiting = ${sql.raw(column)})`
	return {
		...NO_FAULTS,
		bests:
			(await countWrongRows(db, derivedBests(players))) +
			(await countWrongRows(db, derivedArcadeBests(players))),
		xp: await countWrongRows(db, derivedXp(players)),
		awards: await countWrongRows(db, derivedAwards(players)),
		ratings: await countWrongRows(db, derivedRatings(players)),
	}
}

/** Works out the bests, XP, awards and ratings of these players from their plays. */
async function rebuildPlayers(tx: Tx, range: IdRange): Promise<Faults> {
	const players = (column: string): SQL => isWithin(column, range)
	await tx.rows(sql`select from users where ${players('id')} order by id for no key update`)
	return {
		...NO_FAULTS,
		xp: await mendWrongRows(tx, derivedXp(players)),
		awards: await mendWrongRows(tx, derivedAwards(players)),
		bests:
			(await mendWrongRows(tx, derivedArcadeBests(players))) + (await mendBests(tx, players)),
		ratings: await mendRatings(tx, derivedRatings(players)),
	}
}

/** The same from nothing, for a database that holds only plays and that nobody else is using. */
export async function buildAll(tx: Tx, onProgress: (players: number) => void): Promise<void> {
	// If it was ever vacuumed, the planner would take it to stay empty, and scan it for each row.
	await tx.execute('truncate ratings')
	const inOrder = [derivedXp, derivedAwards, derivedArcadeBests, derivedBests, derivedRatings]
	for (let after = LOWEST_ID, done = 0; after !== HIGHEST_ID; done += PLAYERS_PER_BUILD) {
		const range = await nextRange(tx, 'users', after, PLAYERS_PER_BUILD)
		if (done > 0 && range.upTo !== HIGHEST_ID) onProgress(done)
		for (const derived of inOrder)
			await addWantedRows(
				tx,
				derived((column) => isWithin(column, range)),
			)
		after = range.upTo
	}
	for (const board of BOARDS.keys())
		for (let band = 0; band < BANDS; band++) await mendCounters(tx, rankCounters(board, band))
	await mendCounters(tx, scoreCounters({ after: LOWEST_ID, upTo: HIGHEST_ID }))
}

function stepAfterCounters(board: number, band: number): RebuildStep {
	if (band + 1 < BANDS) return { board, band: band + 1 }
	return board + 1 < BOARDS.length ? { board: board + 1 } : { afterChart: LOWEST_ID }
}

async function takeStep<Handle extends Db>(
	db: Handle,
	step: RebuildStep,
	onPlayers: (db: Handle, range: IdRange) => Promise<Faults>,
	onCounters: (db: Handle, counters: CounterPart) => Promise<number>,
): Promise<StepOutcome> {
	if ('board' in step) {
		const { board, band = 0 } = step
		return {
			faults: { ...NO_FAULTS, counters: await onCounters(db, rankCounters(board, band)) },
			next: stepAfterCounters(board, band),
		}
	}
	if ('afterChart' in step) {
		const charts = await nextRange(db, 'charts', step.afterChart, CHARTS_PER_STEP)
		return {
			faults: { ...NO_FAULTS, counters: await onCounters(db, scoreCounters(charts)) },
			next: charts.upTo === HIGHEST_ID ? null : { afterChart: charts.upTo },
		}
	}
	const range = await nextRange(db, 'users', step.afterPlayer, PLAYERS_PER_STEP)
	return {
		faults: await onPlayers(db, range),
		next: range.upTo === HIGHEST_ID ? { board: 0 } : { afterPlayer: range.upTo },
	}
}

export async function checkStep(db: Db, step: RebuildStep = FIRST_STEP): Promise<StepOutcome> {
	return takeStep(db, step, checkPlayers, countWrongCounters)
}

export async function rebuildStep(
	{ transact }: Platform,
	step: RebuildStep = FIRST_STEP,
): Promise<StepOutcome> {
	const outcome = await transact((tx) => takeStep(tx, step, rebuildPlayers, mendCounters))
	// This needs its own transaction: other flows lock the epoch before the counters, so doing it
	// inside the step could deadlock.
	if (Object.values(outcome.faults).some(Boolean)) await transact(expireCachedPages)
	return outcome
}
