import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { getMe } from '@rhythm/core/contract/accounts'
import { checkRankings } from '@rhythm/core/contract/rebuild'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { create, extract } from 'tar'
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest'
import { NO_FAULTS } from '#flows/rebuild-rankings'
import { giveAvatar } from '#test/avatars'
import {
	backUp,
	blankTarget,
	contentsAt,
	contentsOf,
	newFolder,
	removeScratch,
} from '#test/backups'
import { startCli } from '#test/cli'
import { Client } from '#test/client'
import { fillEveryTable } from '#test/lived-in-world'
import { storedFiles } from '#test/packs'
import { playerWithScore } from '#test/rankings'
import { TestServer } from '#test/server'
import { useServer } from '#test/use-server'
import { MIGRATIONS_FOLDER } from '../../../migrations-folder'
import { sweepRankings } from '../operator/rankings'
import { restoreBackup } from './restore'

afterAll(removeScratch)

const server = await useServer()
const ada = await fillEveryTable(server)
const original = await contentsOf(server.platform.db)
const originalFiles = storedFiles(server)
const backup = await backUp(server)
const operatorEnv = { OPERATOR_TOKEN: server.operator.token }

async function serve(storage) {
	const restored = await TestServer.start({ storage })
	onTestFinished(() => restored.stop())
	return restored
}

async function saved(bytes) {
	const file = join(await newFolder(), 'changed.tar.gz')
	await writeFile(file, bytes)
	return file
}

/** A sound archive, with one of its files changed or left out. */
async function repacked(name, change) {
	const cwd = await newFolder()
	await extract({ file: backup, cwd })
	if (change) await writeFile(join(cwd, name), change(await readFile(join(cwd, name), 'utf8')))
	else await rm(join(cwd, name))
	return saved(await create({ cwd, gzip: true }, await readdir(cwd)).concat())
}

test('the commands carry every row, file and key to a new server, owner-only', async () => {
	const file = join(await newFolder(), 'backup.tar.gz')
	const taken = await startCli(['backup', file, '--url', server.url], operatorEnv).ended
	expect(taken).toMatchObject({ code: 0, stdout: expect.stringContaining('Saved') })
	expect((await stat(file)).mode & 0o777).toBe(0o600)
	await vi.waitFor(async () => expect(await server.platform.media.scratchKeys()).toEqual([]))

	const target = await blankTarget()
	// On the embedded engine, the command also has to make the database.
	await rm(target.env.DATA_DIR, { recursive: true })
	expect(await startCli(['restore', file], target.env).ended).toMatchObject({ code: 0 })
	expect(await contentsAt(target)).toEqual(original)
	const restored = await serve(target)
	expect((await new Client(restored.url, ada.token).call(getMe)).id).toBe(ada.id)
	expect(restored.gameKey.token).toBe(server.gameKey.token)
	expect(storedFiles(restored)).toEqual(originalFiles)
	for (const key of originalFiles) {
		const [from, to] = [server, restored].map(({ platform }) =>
			join(platform.media.folder, key),
		)
		expect(await readFile(to)).toEqual(await readFile(from))
		expect((await stat(to)).mode & 0o777).toBe(0o600)
	}
})

test('a backup never overwrites a file', async () => {
	const file = await saved('precious')
	const { code, stderr } = await startCli(['backup', file, '--url', server.url], operatorEnv)
		.ended
	expect([code, stderr]).toEqual([1, expect.stringContaining('already exists')])
	expect(await readFile(file, 'utf8')).toBe('precious')
})

describe('a refused restore leaves nothing behind', async () => {
	const target = await blankTarget()
	const bytes = await readFile(backup)
	const flipped = (at) => saved(bytes.map((byte, index) => (index === at ? byte ^ 1 : byte)))
	const newer = (text) => text.replace(/("migrations":\[.*?)]/, '$1,9999999999999]')

	test.each([
		['cut short', () => saved(bytes.subarray(0, -20)), /is damaged/],
		['with a flipped bit', () => flipped(bytes.length >> 1), /is damaged/],
		['with a wrong checksum', () => flipped(bytes.length - 6), /is damaged/],
		['of another kind', () => saved('hello'), /not a backup/],
		['that is empty', () => saved(''), /not a backup/],
		['with no manifest', () => repacked('manifest.json'), /no manifest/],
		['that lacks a picture', () => repacked(originalFiles.at(-1)), /is missing/],
		['that lacks rows', () => repacked('plays.tsv', () => ''), /plays lacks rows/],
		[
			'with a broken row',
			() => repacked('users.tsv', (text) => `x${text}`),
			/Nothing was restored/,
		],
		['from a newer release', () => repacked('manifest.json', newer), /newer than this release/],
	])('for a file %s', async (_, make, message) => {
		await expect(restoreBackup(target.settings, await make())).rejects.toThrow(message)
		expect(await contentsAt(target)).toEqual({})
		expect(await readdir(join(target.env.DATA_DIR, 'media'), { recursive: true })).toEqual([
			'scratch',
		])
	})

	test("for a folder with another server's files", async () => {
		const other = join(target.env.DATA_DIR, 'media/covers/other.jpg')
		await mkdir(join(other, '..'))
		await writeFile(other, '')
		await expect(restoreBackup(target.settings, backup)).rejects.toThrow(/holds other files/)
		expect(existsSync(other)).toBe(true)
		await rm(other)
	})

	test('so that the same place then takes a sound backup, once', async () => {
		await restoreBackup(target.settings, backup)
		await expect(restoreBackup(target.settings, backup)).rejects.toThrow(/not empty/)
		expect(await contentsAt(target)).toEqual(original)
	})
})

test('a later release restores the old tables, and then migrates their rows', async () => {
	const later = {
		sql: [
			'alter table arcades rename name to title',
			'create table shouts as select upper(title) as shout from arcades',
		],
		folderMillis: 9_999_999_999_999,
		hash: 'later',
	}
	const target = await blankTarget()
	const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })
	await restoreBackup(target.settings, backup, [...known, later])
	expect(await contentsAt(target)).toMatchObject({
		shouts: ['{"shout": "TEST ARCADE"}'],
		plays: original.plays,
	})
})

test('a backup taken during play agrees with itself, and has every picture that it names', async () => {
	const busy = await serve()
	const charts = await busy.charts(3, 6, 9, 12, 15)
	const player = await playerWithScore(busy, charts, 1000)
	let running = true
	const repeat = async (act) => {
		for (let turn = 1; running; turn++) await act(turn)
	}
	const traffic = Promise.all([
		repeat((turn) => player.game.play(charts[turn % 5].id, 1000 + turn * 100)),
		repeat(() => giveAvatar(player)),
	])
	await giveAvatar(player)
	const file = await backUp(busy).finally(() => (running = false))
	await traffic

	const target = await blankTarget()
	await restoreBackup(target.settings, file)
	const restored = await serve(target)
	expect(await sweepRankings(restored.operator, checkRankings)).toEqual(NO_FAULTS)
	const { avatarUrl } = await new Client(restored.url, player.token).call(getMe)
	expect(storedFiles(restored).map((key) => `/media/${key}`)).toEqual([avatarUrl])
})

test('a file that the disk has lost does not stop a backup', async () => {
	await rm(join(server.platform.media.folder, originalFiles[0]))
	const { files } = await restoreBackup((await blankTarget()).settings, await backUp(server))
	expect(files.sort()).toEqual(originalFiles.slice(1))
})

test('a restore clears away what a killed one had unpacked', async () => {
	const target = await blankTarget()
	const scratch = join(target.env.DATA_DIR, 'media', 'scratch')
	await mkdir(join(scratch, 'restore'), { recursive: true })
	await writeFile(join(scratch, 'restore', 'plays.tsv'), 'half a tab')
	await startCli(['restore', backup], target.env).ended
	expect(await readdir(scratch)).toEqual([])
	expect(await contentsAt(target)).toEqual(original)
})
