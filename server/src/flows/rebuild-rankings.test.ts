import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import { checkRankings, rebuildRankings } from '@rhythm/core/contract/rebuild'
import { beforeAll, expect, test } from 'vitest'
import { sweepRankings } from '#cli/operator/rankings'
import { Random } from '#cli/seed/random'
import { startCli } from '#test/cli'
import { useServer } from '#test/use-server'
import { hidePack, hidePlay } from './hide-scores'
import { NO_FAULTS } from './rebuild-rankings'
import { suspendPlayer } from './suspend-player'

const server = await useServer()
const { db, transact, settings } = server.platform
const random = new Random(7)
const check = () => sweepRankings(server.operator, checkRankings)
const rebuild = () => sweepRankings(server.operator, rebuildRankings)

const DERIVED = {
	bests: 'select * from bests order by player_id, pad_only, chart_id',
	xp: 'select * from progress where xp > 0 order by player_id',
	awards: 'select * from awards order by player_id, code',
	scores: 'select * from score_counts where players <> 0 order by chart_id, pad_only, place, bucket',
	ratings: `select player_id, board, rating, best_count, listed, country, region
		from ratings order by 1, 2`,
	counters: 'select * from rank_counts where players <> 0 order by board, width, place, bucket',
}
async function derivedRows() {
	const tables = {}
	for (const [name, query] of Object.entries(DERIVED))
		tables[name] = (await db.execute(query)).rows
	return tables
}

const charts = await server.charts(
	...Array.from({ length: 36 }, (_, index) => ({
		gameType: ['pad', 'pad', 'keyboard', 'touch'][index % 4],
		difficulty: random.between(1, 30),
	})),
)
const games = []
const playAtRandom = (game) => game.play(random.pick(charts).id, random.between(0, 20) * 50_000)

beforeAll(async () => {
	const [doomed] = await server.charts(30)
	const players = []
	for (const plays of [70, 25, 25, 15, 15, 15, 3]) {
		const player = await server.player()
		const pad = await server.game(player)
		const keyboard = await server.game(player, await server.device({ gameType: 'keyboard' }))
		for (let count = 0; count < plays; count++) await playAtRandom(random.pick([pad, keyboard]))
		await pad.play(doomed.id, 999_999)
		players.push({ player, pad })
	}
	const [veteran, cheat, mover, suspended, leaver, ...others] = players
	const faked = await cheat.pad.play(charts[0].id, 1_000_000)
	await transact((tx) => hidePlay(tx, faked))
	await mover.player.call(updateMe, { body: { country: 'JP', region: 'JP-13' } })
	await transact((tx) => suspendPlayer(tx, suspended.player.id))
	await leaver.player.call(deleteMe)
	await transact((tx) => hidePack(tx, doomed.packId))
	await server.passTime(0)
	games.push(...[veteran, cheat, mover, ...others].map(({ pad }) => pad))
})

test('finds nothing wrong with what the play path wrote, and changes nothing', async () => {
	const ratings = async () => (await db.execute('select * from ratings order by 1, board')).rows
	const before = await ratings()
	expect(await check()).toEqual(NO_FAULTS)
	expect(await rebuild()).toEqual(NO_FAULTS)
	expect(await ratings()).toEqual(before)
})

test('rebuilds from the plays alone what the play path wrote', async () => {
	const played = await derivedRows()
	await db.execute('truncate awards, score_counts, bests, progress, ratings, rank_counts')
	expect(await rebuild()).toEqual({
		bests: played.bests.length,
		xp: played.xp.length,
		awards: played.awards.length,
		ratings: played.ratings.length,
		counters: 0,
	})
	expect(played.ratings.length).toBeGreaterThan(10)
	expect(await derivedRows()).toEqual(played)
})

const oneRow = (table) => `ctid = (select ctid from ${table} limit 1)`

test.each([
	['bests', `update bests set score = score + 1 where ${oneRow('bests')}`],
	['bests', `update bests set play_id = gen_random_uuid() where ${oneRow('bests')}`],
	['bests', `update bests set listed = not listed where ${oneRow('bests')}`],
	['bests', `delete from bests where ${oneRow('bests')}`],
	['bests', `update bests set chart_id = gen_random_uuid() where ${oneRow('bests')}`],
	['xp', `update progress set xp = xp + 1 where ${oneRow('progress')}`],
	['xp', `delete from progress where ${oneRow('progress')}`],
	['xp', `insert into progress select id, 5 from users where status = 'deleted'`],
	['ratings', `update ratings set rating = rating + 5000 where ${oneRow('ratings')}`],
	['ratings', `update ratings set best_count = 99 where ${oneRow('ratings')}`],
	['ratings', `update ratings set region = 'US-NY' where ${oneRow('ratings')}`],
	['ratings', `update ratings set display_name = 'Stale' where ${oneRow('ratings')}`],
	['ratings', `update ratings set level = 0 where ${oneRow('ratings')}`],
	['ratings', `update ratings set listed = not listed where ${oneRow('ratings')}`],
	['ratings', `delete from ratings where ${oneRow('ratings')}`],
	['ratings', `update ratings set player_id = gen_random_uuid() where ${oneRow('ratings')}`],
	['awards', `update awards set play_id = gen_random_uuid() where ${oneRow('awards')}`],
	['awards', `delete from awards where ${oneRow('awards')}`],
	['counters', `update score_counts set players = players + 1 where ${oneRow('score_counts')}`],
	['counters', `delete from score_counts where pad_only`],
	['counters', `update rank_counts set players = players + 1 where ${oneRow('rank_counts')}`],
	['counters', `delete from rank_counts where board = 1`],
	['counters', `insert into rank_counts values (7, 32, 9, 3, 'FI')`],
])('notices and mends wrong %s: %s', async (kind, damage) => {
	const sound = await derivedRows()
	await db.execute(damage)
	const damaged = await derivedRows()
	expect((await check())[kind]).toBeGreaterThan(0)
	expect(await derivedRows()).toEqual(damaged)

	expect((await rebuild())[kind]).toBeGreaterThan(0)
	expect(await derivedRows()).toEqual(sound)
})

test('two rebuilds at once leave everything right while plays arrive', async () => {
	await db.execute('update ratings set rating = rating / 2')
	await db.execute('update rank_counts set players = players + 2')
	let isRebuilding = true
	const playing = games.map(async (game) => {
		while (isRebuilding) await playAtRandom(game)
	})
	await Promise.all([rebuild(), rebuild()])
	const checkedDuringPlay = await check()
	isRebuilding = false
	await Promise.all(playing)
	expect(checkedDuringPlay).toEqual(NO_FAULTS)
	expect(await check()).toEqual(NO_FAULTS)
})

test('only the operator may check or rebuild', async () => {
	const moderator = await server.moderator()
	for (const route of [checkRankings, rebuildRankings])
		expect((await moderator.send(route)).status).toBe(401)
})

test('the command fails on damage until it is told to rebuild', async () => {
	const run = (...args) =>
		startCli(['check-rankings', '--url', server.url, ...args], { DATA_DIR: settings.DATA_DIR })
			.ended
	await db.execute(`update progress set xp = 1 where ${oneRow('progress')}`)
	expect(await run()).toMatchObject({ code: 1, stderr: expect.stringContaining('XP 1,') })
	expect(await run('--rebuild')).toMatchObject({
		code: 0,
		stdout: expect.stringContaining('XP 1,'),
	})
	expect(await run()).toMatchObject({ code: 0, stdout: 'Everything agrees with the plays.\n' })
})
