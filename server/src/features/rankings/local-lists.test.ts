import { join } from 'node:path'
import { logIn } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/rankings'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { restoreBackup } from '#cli/backup/restore'
import { sweepRankings } from '#cli/operator/rankings'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { openPlatform } from '#platform/platform'
import { blankTarget, removeScratch } from '#test/backups'
import { Client } from '#test/client'
import { befriend, changeSettings } from '#test/friends'
import { ADA, BO } from '#test/lived-in-world'
import { idsOf, playerWithScore } from '#test/rankings'
import { TestServer } from '#test/server'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'
import { MIGRATIONS_FOLDER } from '../../../migrations-folder'

afterAll(removeScratch)

const server = await useServer()
const charts = await server.charts(10, 10, 10, 10, 10)

const LOCAL_SCOPES = ['country', 'region']

async function neighbours(country, region) {
	const players = []
	for (const score of [950_000, 940_000, 930_000])
		players.push(await playerWithScore(server, charts, score, { country, region }))
	return players
}

test.each([
	['nobody', 'DE', 'DE-BY'],
	['friends', 'FR', 'FR-BRE'],
])(
	'a profile set to %s leaves its local lists until it opts in',
	async (setting, country, region) => {
		const [first, hidden, third] = await neighbours(country, region)
		await befriend(hidden, third)

		async function expectListed(players) {
			const isOn = players.includes(hidden)
			for (const scope of LOCAL_SCOPES) {
				const page = await third.call(api.getRankings, { query: { scope } })
				expect(idsOf(page)).toEqual(players.map(({ id }) => id))
				expect(page.rows.map(({ rank }) => rank)).toEqual(
					players.map((_, index) => index + 1),
				)
				expect([page.total, page.me.rank]).toEqual([players.length, players.length])
				expect(page.me.ahead.player.id).toBe(players.at(-2).id)

				const query = { scope, name: hidden.displayName }
				expect(idsOf(await third.call(api.searchRankings, { query }))).toEqual(
					isOn ? [hidden.id] : [],
				)
				const { me } = await hidden.call(api.getRankings, {
					query: { scope, around: 'me' },
				})
				expect(me).toMatchObject({
					rank: isOn ? 2 : null,
					rating: 9.4,
					leftOffAsPrivate: !isOn,
				})
				const [ranks] = (await hidden.call(api.getPlayerRanks, { params: hidden })).rows
				expect(ranks[scope]).toEqual(isOn ? { rank: 2, total: 3, movement: null } : null)
			}
			for (const [query, code] of [
				[{}, country],
				[{ country }, region],
			]) {
				const { rows } = await third.call(api.listRankingPlaces, { query })
				expect(rows).toContainEqual({ code, players: players.length })
			}
			for (const scope of ['world', 'friends'])
				expect(idsOf(await third.call(api.getRankings, { query: { scope } }))).toContain(
					hidden.id,
				)
		}

		await expectListed([first, hidden, third])
		await changeSettings(hidden, { profileVisibility: setting })
		await expectListed([first, third])
		await changeSettings(hidden, { listedLocally: true })
		await expectListed([first, hidden, third])
	},
)

test('privacy is given as the reason only on your own lists, and before you are ranked too', async () => {
	const player = await server.player({ country: 'US', region: 'US-TX' })
	await changeSettings(player, { profileVisibility: 'nobody' })
	const reasonOn = async (query) =>
		(await player.call(api.getRankings, { query })).me.leftOffAsPrivate

	expect(await reasonOn({ scope: 'country', country: 'US' })).toBe(true)
	expect(await reasonOn({ scope: 'region' })).toBe(true)
	expect(await reasonOn({ scope: 'region', region: 'US-CA' })).toBe(false)
	expect(await reasonOn({ scope: 'country', country: 'JP' })).toBe(false)
	expect(await reasonOn({ scope: 'world' })).toBe(false)
})

test('the upgrade from 0.1.0 takes private players off local lists, and leaves no gap', async () => {
	const storage = await blankTarget()
	const released = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).slice(0, 2)
	const fixture = join(import.meta.dirname, '../../../test/fixtures/0.1.0.tar.gz')
	await restoreBackup(storage.settings, fixture, released)
	const old = await openPlatform(storage.settings, { migrated: false })
	for (const table of ['profiles', 'ratings']) {
		await old.db.execute(
			`update ${table} set profile_visibility = 'nobody' where display_name = '${ADA.displayName}'`,
		)
	}
	await old.close()

	const upgraded = await TestServer.start({ storage })
	onTestFinished(() => upgraded.stop())
	const signIn = async ({ email }) => {
		const { token } = await upgraded.guest.call(logIn, { body: { email, password: PASSWORD } })
		return new Client(upgraded.url, token)
	}
	const ada = await signIn(ADA)
	for (const scope of LOCAL_SCOPES) {
		const { me, rows, total } = await ada.call(api.getRankings, { query: { scope } })
		expect(me).toMatchObject({ rank: null, leftOffAsPrivate: true })
		expect(rows.map(({ rank, player }) => [rank, player.displayName])).toEqual([
			[1, BO.displayName],
		])
		expect(total).toBe(1)
	}
	expect((await ada.call(api.getRankings)).me.rank).toBe(1)
	expect(await sweepRankings(upgraded.operator, checkRankings)).toEqual(NO_FAULTS)
})
