import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { getMe, logIn } from '@rhythm/core/contract/accounts'
import { listCharts } from '@rhythm/core/contract/library'
import { getLeaderboard, listPlayerBests } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { listQualifierScores, listTournaments } from '@rhythm/core/contract/tournaments'
import { readSimfile } from '@rhythm/core/simfile/simfile'
import { eq, sql } from 'drizzle-orm'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { restoreBackup } from '#cli/backup/restore'
import { sweepRankings } from '#cli/operator/rankings'
import { openPlatform } from '#platform/platform'
import { packs } from '#schema/library'
import { pendingRecounts, plays } from '#schema/plays'
import { blankTarget, removeScratch } from '#test/backups'
import { Client } from '#test/client'
import { smFile } from '#test/pack-files'
import { TestServer } from '#test/server'
import { PASSWORD } from '#test/world'
import { NO_FAULTS } from './rebuild-rankings'
import { rereadPacks } from './reread-packs'

afterAll(removeScratch)

/*
 * A backup that release 0.1.0 made. Farmer leads the world with one chart, played in the packs
 * "Copy 1" (meter 12) to "Copy 5" (meter 30) for 960,000 to 1,000,000. A qualifier uses the third,
 * and a sixth copy awaits review. Regular has 900,000 on each of five songs with meter 10. A moderator
 * corrected a later copy of the fifth to 5. A hidden pack has Regular's perfect scores on a copy of
 * the first, and on a song of its own.
 */
const WITH_TWINS = join(import.meta.dirname, '../../test/upgrades/twins-in-0.1.0.tar.gz')
const RELEASED = join(import.meta.dirname, '../../test/fixtures/0.1.0.tar.gz')

const hashAt = (bpm) => readSimfile(smFile({ bpm })).charts[0].hash

/** `meanwhile` gets the upgraded database before any job has run on it. */
async function upgrade(backup, meanwhile?) {
	const storage = await blankTarget()
	const manifest = await restoreBackup(storage.settings, backup)
	if (meanwhile) {
		const platform = await openPlatform(storage.settings)
		await meanwhile(platform).finally(platform.close)
	}
	const server = await TestServer.start({ storage })
	onTestFinished(() => server.stop())
	await server.passTime(0)
	const { db } = server.platform
	expect(await db.$count(plays)).toBe(manifest.tables.plays)
	expect(await db.$count(pendingRecounts)).toBe(0)
	expect(await sweepRankings(server.operator, checkRankings)).toEqual(NO_FAULTS)
	return server
}

async function signIn(server, email) {
	const { token, user } = await server.guest.call(logIn, { body: { email, password: PASSWORD } })
	return Object.assign(new Client(server.url, token), { id: user.id })
}

function chartIdsIn({ platform }, title) {
	return platform.db.rows(sql`
		select charts.id from charts join songs on songs.id = song_id join packs on packs.id = pack_id
		where packs.title like ${title} order by packs.title, songs.position`)
}

test("the released fixture's zips give their charts a hash", async () => {
	const server = await upgrade(RELEASED)
	const { rows } = await server.operator.call(listCharts, { query: { hash: hashAt(120) } })
	expect(rows).toMatchObject([{ style: 'dance-single', name: 'Hard', difficulty: 8 }])
})

test('twins are merged, though the job is broken off again and again', async () => {
	const server = await upgrade(WITH_TWINS, async (platform) => {
		for (const steps of [1, 3, 2, 1]) {
			let checks = 0
			await rereadPacks(platform, {
				get aborted() {
					return checks++ >= steps
				},
			})
		}
		expect(await platform.db.$count(packs, eq(packs.needsReading, true))).toBe(7)
	})
	const farmer = await signIn(server, 'farmer@example.com')
	const regular = await signIn(server, 'regular@example.com')

	expect((await farmer.call(getRankings)).me).toMatchObject({ rank: null, bestCount: 1 })
	expect((await farmer.call(getMe)).xp).toBe((96 + 97 + 98 + 99 + 100) * 12)
	const copies = await chartIdsIn(server, 'Copy _')
	expect(copies).toHaveLength(5)
	for (const params of copies) {
		expect(
			await farmer.call(getLeaderboard, { params, query: { scope: 'region' } }),
		).toMatchObject({
			chart: { id: params.id, difficulty: 12, hash: hashAt(200) },
			total: 1,
			me: { score: 1_000_000 },
		})
	}
	const [pending] = await chartIdsIn(server, 'Pending')
	expect((await farmer.send(getLeaderboard, { params: pending })).status).toBe(404)
	const [cup] = (await farmer.call(listTournaments)).rows
	expect((await farmer.call(listQualifierScores, { params: cup })).rows).toMatchObject([
		{ chartId: copies[2].id, score: 980_000 },
	])

	const { rows } = await regular.call(listPlayerBests, { params: regular })
	expect(
		rows.map(({ chart, score }) => `${chart.title} ${chart.difficulty} ${score}`).sort(),
	).toEqual([
		'Song 1 10 1000000',
		'Song 2 10 900000',
		'Song 3 10 900000',
		'Song 4 10 900000',
		'Song 5 5 900000',
	])
	expect((await regular.call(getRankings)).me).toMatchObject({ rank: 1, rating: 8.3 })
	await (await server.game(regular)).play(copies[4].id, 500_000)
	expect((await regular.call(getLeaderboard, { params: copies[0] })).me.rank).toBe(2)
})

test('a lost zip leaves its chart standing alone, and holds up no other', async () => {
	const server = await upgrade(WITH_TWINS, async ({ db, media }) => {
		const [pack] = await db.select().from(packs).where(eq(packs.title, 'Copy 1'))
		await rm(join(media.folder, pack.archiveKey))
	})
	const farmer = await signIn(server, 'farmer@example.com')
	const { rows } = await farmer.call(listPlayerBests, { params: farmer })
	expect(rows).toMatchObject([
		{ score: 1_000_000, chart: { difficulty: 30, hash: hashAt(200) } },
		{ score: 960_000, chart: { difficulty: 12, hash: null } },
	])
})
