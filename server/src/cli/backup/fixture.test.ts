import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { getMe, logIn } from '@rhythm/core/contract/accounts'
import { getArcade, listArcades } from '@rhythm/core/contract/arcades'
import { listAwards } from '@rhythm/core/contract/awards'
import { listConversations } from '@rhythm/core/contract/chat'
import { listBlocks, listFriends } from '@rhythm/core/contract/friends'
import { listMyPacks } from '@rhythm/core/contract/pack-sharing'
import { getRankHistory } from '@rhythm/core/contract/rank-history'
import { getRankings, listPasses } from '@rhythm/core/contract/rankings'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { listModeratorActions, listReports } from '@rhythm/core/contract/reports'
import { getTournament, listTournaments } from '@rhythm/core/contract/tournaments'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { blankTarget, contentsAt, removeScratch } from '#test/backups'
import { textsOf } from '#test/chat'
import { Client } from '#test/client'
import { TestClock } from '#test/clock'
import { ADA, AWKWARD_TEXT, BO, MODERATOR_EMAIL } from '#test/lived-in-world'
import { report } from '#test/reports'
import { TestServer } from '#test/server'
import { PASSWORD } from '#test/world'
import product from '../../../../package.json' with { type: 'json' }
import { sweepRankings } from '../operator/rankings'
import { restoreBackup } from './restore'

afterAll(removeScratch)

const FIXTURES = join(import.meta.dirname, '../../../test/fixtures')
const releases = readdirSync(FIXTURES)

/** The tables whose rows a later release has moved to another. */
const MOVED_TO = { passes: 'alerts' }

test('this release has a fixture: `npm run fixture` makes it', () => {
	expect(releases).toContain(`${product.version}.tar.gz`)
})

test.each(releases)('the database in %s opens whole', async (release) => {
	const storage = await blankTarget()
	const manifest = await restoreBackup(storage.settings, join(FIXTURES, release))
	const contents = await contentsAt(storage)
	for (const [table, count] of Object.entries(manifest.tables)) {
		expect(count, table).toBeGreaterThan(0)
		const { length } = contents[MOVED_TO[table] ?? table]
		// An upgrade may queue more players.
		if (table === 'pending_recounts') expect(length).toBeGreaterThanOrEqual(count)
		else expect(length, table).toBe(count)
	}

	const clock = new TestClock()
	clock.advance(Date.parse(manifest.takenAt) - Date.now())
	const server = await TestServer.start({ storage, clock })
	onTestFinished(() => server.stop())
	await server.passTime(0)
	const signIn = async (email) => {
		const { token } = await server.guest.call(logIn, { body: { email, password: PASSWORD } })
		return new Client(server.url, token)
	}
	const [ada, bo, moderator] = await Promise.all(
		[ADA.email, BO.email, MODERATOR_EMAIL].map(signIn),
	)
	const rowsOf = async (client, route, params?) => (await client.call(route, { params })).rows
	const me = await ada.call(getMe)

	await expect(server.player({ displayName: '\u0410da' })).rejects.toThrow('name_taken')
	const ranking = await rowsOf(ada, getRankings)
	expect(ranking.map(({ player }) => player.displayName)).toEqual([
		ADA.displayName,
		BO.displayName,
	])
	expect(await sweepRankings(server.operator, checkRankings)).toEqual(NO_FAULTS)
	expect((await ada.call(getRankHistory, { params: me })).days.at(-2).rank).toBe(2)
	expect(await rowsOf(bo, listPasses)).toHaveLength(1)
	expect(await rowsOf(ada, listAwards, me)).not.toEqual([])
	expect((await ada.call(listFriends)).friends).toHaveLength(1)
	expect(await rowsOf(ada, listBlocks)).toHaveLength(1)
	const [chat] = await rowsOf(bo, listConversations)
	expect(await textsOf(bo, chat.id)).toEqual([AWKWARD_TEXT])

	const [tournament] = await rowsOf(ada, listTournaments)
	expect((await ada.call(getTournament, { params: tournament })).matches).toMatchObject([
		{ winner: me.id },
	])
	const [arcade] = await rowsOf(ada, listArcades)
	expect(await ada.call(getArcade, { params: arcade })).toMatchObject({
		machines: [{ gameType: 'pad' }],
		events: [{ title: 'Late session' }],
	})

	const [pack] = await rowsOf(ada, listMyPacks)
	for (const path of [me.avatarUrl, pack.coverUrl, `/packs/${pack.id}/archive`]) {
		const headers = { authorization: `Bearer ${ada.token}` }
		const response = await fetch(server.url + path, { headers })
		expect(response.status, path).toBe(200)
		expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(100)
	}

	// A new report comes last in the queue only if its sequence was restored too.
	await report(bo, 'pack', pack.id)
	expect(await rowsOf(moderator, listReports)).toMatchObject([
		{ targetId: me.id },
		{ targetId: pack.id },
	])
	expect(await rowsOf(moderator, listModeratorActions)).not.toEqual([])
	expect(server.gameKey.token).toBe('fixture-game-key')
})
