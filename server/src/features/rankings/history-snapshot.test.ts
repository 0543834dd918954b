import { deleteMe } from '@rhythm/core/contract/accounts'
import { sql } from 'drizzle-orm'
import { afterAll, expect, test } from 'vitest'
import { seedWorld } from '#cli/seed/seed-world'
import { DAY } from '#platform/clock'
import { frozenRatings, rankSnapshots } from '#schema/rank-history'
import { Client } from '#test/client'
import { TestClock } from '#test/clock'
import { TestServer } from '#test/server'
import { createStorage, ON_POSTGRES } from '#test/storage'
import { dayOf } from './history-days'
import { advanceSnapshot, PLAYERS_PER_STEP } from './history-snapshot'

const clock = new TestClock()
clock.freeze()
const storage = await createStorage()
let server = await TestServer.start({ clock, storage })
const { players, charts } = await seedWorld(server.platform, {
	players: PLAYERS_PER_STEP + 100,
	signedIn: 2,
})
afterAll(async () => {
	await server.stop()
	await storage.remove()
})

const countedRanks = () =>
	server.platform.db.rows(sql`
		select player_id, board, rating,
			row_number() over (partition by board order by rating desc, reached_at, player_id) as world,
			row_number() over (partition by board, country order by rating desc, reached_at, player_id)
				as country,
			row_number() over (
				partition by board, country, region order by rating desc, reached_at, player_id
			) as region
		from ratings order by 1, 2`)
const snapshotRanks = () =>
	server.platform.db.rows(sql`
		select player_id, board, ratings[1] as rating, world_ranks[1] as world,
			country_ranks[1] as country, region_ranks[1] as region
		from rank_history where day = ${dayOf(clock.now())} order by 1, 2`)

async function advanceUntilRanking() {
	const { db, transact } = server.platform
	do await transact((tx) => advanceSnapshot(tx, clock.now()))
	while (!(await db.select().from(rankSnapshots)).some(({ progress }) => progress?.tally?.['']))
}

const ratingVersions = () =>
	server.platform.db.rows(
		sql`select xmin::text, ctid::text from ratings order by player_id, board`,
	)

test('records every rank once, however many processes run the job, and rewrites no rating', async () => {
	const versions = await ratingVersions()
	const others = ON_POSTGRES ? [await TestServer.start({ clock, storage })] : []
	await Promise.all([server, ...others].map((each) => each.passTime(0)))
	await server.passTime(0)
	await Promise.all(others.map((other) => other.stop()))

	const { db } = server.platform
	expect(await snapshotRanks()).toEqual(await countedRanks())
	expect(await db.rows(sql`select distinct cardinality(world_ranks) from rank_history`)).toEqual([
		{ cardinality: 1 },
	])
	expect(await db.$count(frozenRatings)).toBe(0)
	expect(await ratingVersions()).toEqual(versions)
})

test('goes on after a restart, unmoved by plays and a deletion in the middle', async () => {
	clock.advance(DAY)
	const atStart = await countedRanks()
	await advanceUntilRanking()
	await server.stop()
	server = await TestServer.start({ clock, storage })

	const [climber, leaver] = players
	const game = await server.game(new Client(server.url, climber.token))
	for (const { id } of charts.filter(({ difficulty }) => difficulty === 30).slice(0, 20))
		await game.play(id, 1_000_000)
	await new Client(server.url, leaver.token).call(deleteMe)
	await server.passTime(0)

	expect(await snapshotRanks()).toEqual(atStart.filter((row) => row.player_id !== leaver.id))
})

test("finishes an interrupted day before it takes today's", async () => {
	clock.advance(DAY)
	await advanceUntilRanking()
	await server.passTime(2 * DAY)

	const { db } = server.platform
	expect(await snapshotRanks()).toEqual(await countedRanks())
	expect(await db.rows(sql`select from rank_history where world_ranks[3] is null`)).toEqual([])
})

test('a process gives the snapshot up once another has taken a step of it', async () => {
	clock.advance(DAY)
	const advance = (lastStep) =>
		server.platform.transact((tx) => advanceSnapshot(tx, clock.now(), lastStep))
	const ours = await advance(await advance())
	const theirs = await advance()
	expect(await advance(ours)).toBeUndefined()
	expect(await advance(theirs)).toBeDefined()
	await server.passTime(0)
})

test('drops a snapshot that a wrong clock began in the future', async () => {
	clock.advance(20 * DAY)
	await advanceUntilRanking()
	await server.passTime(-19 * DAY)
	expect(await snapshotRanks()).toEqual(await countedRanks())
})
