import type { Chart } from '@rhythm/core/contract/chart'
import { sql } from 'drizzle-orm'
import { expireCachedPages } from '#features/rankings/shared-state'
import { buildAll } from '#flows/rebuild-rankings'
import { before, DAY } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { OperatorError } from '#platform/refusal'
import { plays } from '#schema/plays'
import { insertAll, withoutIndexes } from './bulk-load'
import { seedCatalogue } from './catalogue'
import { seedHistory } from './history'
import { seedMachines } from './machines'
import { Names } from './names'
import { befriend, type GeneratedPlayer, insertPlayers, makePlayer, signIn } from './players'
import { PlayMaker } from './plays'
import { Random } from './random'

const LOADED_AT_ONCE = 1000
const REPORT_EVERY = 100_000
const WORLD_AGE = 180 * DAY

export interface SeedOptions {
	players: number
	/** How many of the first players get a session, and friends among each other. */
	signedIn?: number
	/** An even number. */
	friendsEach?: number
	/** For a small world that people will look at: many plays each, and 90 days of rank history. */
	rich?: boolean
	/** The stored pictures of the first players. */
	avatarKeys?: readonly (string | null)[]
	seed?: number
	onProgress?: (message: string) => void
}

export interface SeededWorld {
	/** The first players. */
	players: (GeneratedPlayer & { token: string })[]
	charts: Chart[]
}

async function refuseUnlessEmpty(db: Db): Promise<void> {
	const found = await db.rows(sql`
		select from users union all select from packs union all select from arcades
		union all select from devices limit 1`)
	if (found.length > 0)
		throw new OperatorError('The database is not empty, so nothing was seeded.')
}

async function fill(tx: Tx, now: Date, options: SeedOptions): Promise<SeededWorld> {
	const { players: total, signedIn = 2000, friendsEach = 200, rich = false, seed = 1 } = options
	const report = (what: string, done: number): void =>
		options.onProgress?.(`${what} ${done.toLocaleString('en')} players`)
	const random = new Random(seed)
	const names = new Names(random)
	const since = before(now, WORLD_AGE)
	const charts = await seedCatalogue(tx, random, since)
	const playMaker = new PlayMaker(random, charts, await seedMachines(tx, random, since), rich)

	const first: GeneratedPlayer[] = []
	let loading: Promise<void> | undefined
	for (let done = 0; done < total; done += LOADED_AT_ONCE) {
		const players = Array.from({ length: Math.min(LOADED_AT_ONCE, total - done) }, (_, at) =>
			makePlayer(random, names, {
				index: done + at,
				total,
				now,
				avatarKey: options.avatarKeys?.[done + at],
			}),
		)
		const played = players.flatMap((player) => playMaker.playsOf(player))
		first.push(...players.slice(0, signedIn - first.length))
		await loading
		await insertPlayers(tx, players, since)
		// The database takes these in while the next are made.
		loading = insertAll(tx, plays, played)
		if (done > 0 && done % REPORT_EVERY === 0) report('Generated', done)
	}
	await loading
	report('Generated', total)
	await befriend(tx, first, friendsEach, since)

	await tx.execute('analyze users, profiles, plays, charts, songs, packs')
	await buildAll(tx, (done) => report('Ranked', done))
	report('Ranked', total)
	if (rich) await seedHistory(tx, random, now)
	options.onProgress?.('Building the indexes')
	return { players: await signIn(tx, first, now), charts }
}

/** Fills an empty database with a generated world, wholly or not at all. */
export async function seedWorld(
	{ db, transact, clock }: Platform,
	options: SeedOptions,
): Promise<SeededWorld> {
	// Once before any table is locked, which would stall a server in use, and once after.
	await refuseUnlessEmpty(db)
	const world = await transact(async (tx) => {
		await tx.execute(`set local work_mem = '128MB'`)
		await tx.execute(`set local maintenance_work_mem = '256MB'`)
		return withoutIndexes(tx, async () => {
			await refuseUnlessEmpty(tx)
			await expireCachedPages(tx)
			return fill(tx, clock.now(), options)
		})
	})
	// Ranks are counted from the indexes alone only on pages that a vacuum has seen.
	options.onProgress?.('Vacuuming')
	await db.execute('vacuum analyze')
	return world
}
