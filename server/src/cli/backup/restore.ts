import { existsSync } from 'node:fs'
import { mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator'
import type { Manifest } from '#features/backup/manifest'
import { tableNames } from '#platform/database/copy'
import type { Tx } from '#platform/database/db'
import { rootCause } from '#platform/database/errors'
import { flush } from '#platform/flush'
import type { Media } from '#platform/media/media'
import { openPlatform, type Platform } from '#platform/platform'
import { OperatorError } from '#platform/refusal'
import { SECRET_FILES, type Settings } from '#platform/settings'
import { MIGRATIONS_FOLDER } from '../../../migrations-folder'
import { loadTables } from './load-tables'
import { unpack } from './unpack'

async function refuseUnlessEmpty(tx: Tx): Promise<void> {
	// A server that starts meanwhile waits here, and then finds the tables made.
	await tx.execute(`select pg_advisory_xact_lock(hashtext('migrations'))`)
	if ((await tableNames(tx)).length === 0) return
	throw new OperatorError(
		'The database is not empty, so nothing was restored. Use one that no server has started on.',
	)
}

function refuseIfNewer({ migrations, version }: Manifest, known: MigrationMeta[]): void {
	if (migrations.every((time, index) => time === known[index]?.folderMillis)) return
	throw new OperatorError(
		`The backup is newer than this release, so nothing was restored. Install ${version} or later.`,
	)
}

/** Gives the files that are still to be moved in: a restore that was killed may have moved some. */
async function filesToAdd(media: Media, { files }: Manifest): Promise<string[]> {
	const wanted = new Set(files)
	// They belong to some other database, and the restored server would sweep them away.
	if ((await media.storedKeys()).some((key) => !wanted.has(key))) {
		throw new OperatorError(
			`${media.folder} holds other files, so nothing was restored. Use a new DATA_DIR.`,
		)
	}
	return files.filter((key) => !existsSync(join(media.folder, key)))
}

async function moveIn(from: string, to: string, keys: string[]): Promise<void> {
	const folders = new Set(keys.map((key) => dirname(join(to, key))))
	for (const folder of folders) await mkdir(folder, { recursive: true, mode: 0o700 })
	for (const key of keys) {
		await flush(join(from, key))
		await rename(join(from, key), join(to, key))
	}
	for (const folder of folders) await flush(folder)
}

async function restoreInto(
	{ transact, media, settings }: Platform,
	file: string,
	migrations: MigrationMeta[],
): Promise<Manifest> {
	return transact(async (tx) => {
		await refuseUnlessEmpty(tx)
		const folder = await media.scratch('restore')
		let added: string[] = []
		try {
			const manifest = await unpack(file, folder)
			refuseIfNewer(manifest, migrations)
			added = await filesToAdd(media, manifest)
			await loadTables(tx, folder, manifest, migrations)
			await moveIn(folder, media.folder, added)
			const keyFile = join(settings.DATA_DIR, SECRET_FILES.GAME_KEY)
			await writeFile(keyFile, `${manifest.gameKey}\n`, { mode: 0o600, flush: true })
			return manifest
		} catch (error) {
			await media.remove(added)
			if (error instanceof OperatorError) throw error
			throw new OperatorError(`Nothing was restored: ${rootCause(error).message}`)
		} finally {
			await rm(folder, { recursive: true, force: true })
		}
	})
}

/** One transaction makes and fills the tables, so a failure leaves a database with none. */
export async function restoreBackup(
	settings: Settings,
	file: string,
	migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }),
): Promise<Manifest> {
	if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`)
	const platform = await openPlatform(settings, { migrated: false })
	try {
		await platform.jobs.stop()
		const manifest = await restoreInto(platform, file, migrations)
		// Ranks are counted from the indexes alone only on pages that a vacuum has seen.
		await platform.db.execute('vacuum analyze')
		return manifest
	} finally {
		await platform.close()
	}
}
