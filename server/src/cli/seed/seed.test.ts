import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { getRankHistory } from '@rhythm/core/contract/rank-history'
import { BOARD_TYPES, getRankings, getRatingBreakdown } from '@rhythm/core/contract/rankings'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { nameProblem } from '@rhythm/core/rules/display-name'
import { isRegionOf } from '@rhythm/core/rules/places'
import { foldText } from '@rhythm/core/rules/text'
import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { startCli } from '#test/cli'
import { Client } from '#test/client'
import { TestServer } from '#test/server'
import { createStorage } from '#test/storage'
import { sweepRankings } from '../operator/rankings'
import { Names } from './names'
import { pickPlace } from './places'
import { Random } from './random'
import { seedWorld } from './seed-world'

async function startServer(options) {
	const server = await TestServer.start(options)
	onTestFinished(() => server.stop())
	return server
}

async function emptyStorage() {
	const storage = await createStorage()
	onTestFinished(storage.remove)
	return storage
}

const keysAndIndexes = ({ db }) =>
	db.rows(sql`
		select indexdef from pg_indexes where schemaname = 'public'
		union all
		select conname || pg_get_constraintdef(oid) from pg_constraint
		where connamespace = 'public'::regnamespace order by 1`)

test('generated names and places are ones that a player could have chosen', () => {
	const random = new Random(1)
	const names = new Names(random)
	const places = Array.from({ length: 20_000 }, () => pickPlace(random))
	const given = places.map(({ country }) => names.next(country))
	expect(places.filter(({ country, region }) => !isRegionOf(country, region))).toEqual([])
	expect(given.filter(nameProblem)).toEqual([])
	expect(new Set(given.map(foldText)).size).toBe(given.length)
})

test('the command ranks every player, writes private tokens, and seeds only once', async () => {
	const storage = await emptyStorage()
	const file = join(storage.env.DATA_DIR, 'tokens')
	const seed = () => startCli(['seed', '--players', '550', '--tokens', file], storage.env).ended
	writeFileSync(file, 'older tokens', { mode: 0o644 })

	expect(await seed()).toMatchObject({ code: 0, stderr: expect.stringContaining('Ranked 550') })
	const written = readFileSync(file, 'utf8')
	expect(statSync(file).mode & 0o777).toBe(0o600)
	expect(await seed()).toMatchObject({ code: 1, stderr: expect.stringContaining('not empty') })
	expect(readFileSync(file, 'utf8')).toBe(written)

	const server = await startServer({ storage })
	const tokens = written.trim().split('\n')
	expect(tokens).toHaveLength(550)
	for (const token of [tokens[0], tokens.at(-1)]) {
		const player = new Client(server.url, token)
		expect((await player.call(getRankings)).total).toBe(550)
		expect((await player.call(getRankings, { query: { scope: 'friends' } })).total).toBe(201)
	}
	const tied = await server.platform.db.rows(
		sql`select count(*)::int from ratings where board = 0 group by rating order by 1 desc limit 1`,
	)
	expect(tied).toEqual([{ count: 11 }])
	expect(await sweepRankings(server.operator, checkRankings)).toEqual(NO_FAULTS)
}, 180_000)

test.each([
	[['--players', '1.5', '--tokens', 'tokens'], /whole number from 1/],
	[['--players', '10', '--tokens', '/no/such/folder/tokens'], /--tokens cannot be written/],
])('the command refuses %j', async (args, message) => {
	const { code, stderr } = await startCli(['seed', ...args], (await emptyStorage()).env).ended
	expect(code).toBe(1)
	expect(stderr).toMatch(message)
})

test('a rich world fills every board, has a past, and keeps its keys and indexes', async () => {
	const server = await startServer()
	const schema = await keysAndIndexes(server.platform)
	const { players, charts } = await seedWorld(server.platform, {
		players: 600,
		signedIn: 30,
		friendsEach: 8,
		rich: true,
	})
	expect(await keysAndIndexes(server.platform)).toEqual(schema)
	expect(new Set(charts.map((chart) => chart.gameType + chart.difficulty)).size).toBe(
		GAME_TYPES.length * 30,
	)

	const viewer = new Client(server.url, players[0].token)
	for (const type of BOARD_TYPES) {
		for (const padOnly of [false, true]) {
			const { rows } = await viewer.call(getRankings, { query: { type, padOnly } })
			expect(rows[0].movement).toEqual(expect.any(Number))
		}
	}
	const params = (await viewer.call(getRankings)).rows[0].player
	expect((await viewer.call(getRatingBreakdown, { params })).rows).toHaveLength(30)
	expect((await viewer.call(getRankHistory, { params })).days).toHaveLength(90)

	const early = await server.platform.db.rows(sql`
		select player_id from rank_history
		where to_timestamp(least(peak_day, day - cardinality(world_ranks) + 1) * 86400::float8)
			< (select min(played_at) from plays where plays.player_id = rank_history.player_id)`)
	expect(early).toEqual([])
})

test('a seeding that fails leaves the database as it was', async () => {
	const { platform } = await startServer()
	const schema = await keysAndIndexes(platform)
	const onProgress = () => {
		throw new Error('out of disk')
	}
	await expect(seedWorld(platform, { players: 10, onProgress })).rejects.toThrow('out of disk')
	expect(await keysAndIndexes(platform)).toEqual(schema)
	expect((await seedWorld(platform, { players: 1 })).players).toHaveLength(1)
})
