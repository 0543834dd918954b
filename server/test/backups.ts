import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { ApiClient } from '#cli/api-client'
import { saveBackup } from '#cli/backup/commands'
import { tableNames } from '#platform/database/copy'
import type { Db } from '#platform/database/db'
import { openPlatform } from '#platform/platform'
import { loadSettings, type Settings } from '#platform/settings'
import { createStorage, type Storage } from './storage'
import type { World } from './world'

const removals: Storage['remove'][] = []

/** For `afterAll`: removes the folders and targets that were made here. */
export async function removeScratch(): Promise<void> {
	await Promise.all(removals.splice(0).map((remove) => remove()))
}

export async function newFolder(): Promise<string> {
	const folder = await mkdtemp(join(tmpdir(), 'rhythm-test-'))
	removals.push(() => rm(folder, { recursive: true, force: true }))
	return folder
}

export type Target = Storage & { settings: Settings }

/** A place that no server has started on, by default on the engine under test. */
export async function blankTarget(postgres?: string): Promise<Target> {
	const storage = await createStorage({ postgres, migrated: false })
	removals.push(storage.remove)
	return { ...storage, settings: loadSettings({ ...storage.env, LOG_LEVEL: 'error' }) }
}

export async function backUp({ url, operator }: World): Promise<string> {
	const file = join(await newFolder(), 'backup.tar.gz')
	await saveBackup(new ApiClient(url, operator.token), file)
	return file
}

/** Every row of every table, read without COPY. */
export async function contentsOf(db: Db): Promise<Record<string, string[]>> {
	const contents: Record<string, string[]> = {}
	for (const table of await tableNames(db)) {
		const rows = await db.rows<{ row: string }>(
			sql`select to_jsonb(t)::text as row from ${sql.identifier(table)} t`,
		)
		contents[table] = rows.map(({ row }) => row).sort()
	}
	return contents
}

/** The same for a database that no server has open. It is not migrated. */
export async function contentsAt({ settings }: Target): Promise<Record<string, string[]>> {
	const platform = await openPlatform(settings, { migrated: false })
	return contentsOf(platform.db).finally(platform.close)
}
