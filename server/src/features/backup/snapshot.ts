import { link, mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { Readable } from 'node:stream'
import { sql } from 'drizzle-orm'
import { create } from 'tar'
import { copyTableOut, countRows, tableNames } from '#platform/database/copy'
import type { Tx } from '#platform/database/db'
import type { Media } from '#platform/media/media'
import { NAMED_KEYS } from '#platform/media/named-keys'
import type { Platform } from '#platform/platform'
import product from '../../../../package.json' with { type: 'json' }
import { type Manifest, MANIFEST_FILE, tableFile } from './manifest'

const TRIES = 3

/** Hard links cost no space, and keep a file that is released while the archive is being sent. */
async function pinFiles(
	tx: Tx,
	media: Media,
	folder: string,
): Promise<{ files: string[]; missing: string[] }> {
	const files: string[] = []
	const missing: string[] = []
	for (const { key } of await tx.rows<{ key: string }>(NAMED_KEYS)) {
		await mkdir(dirname(join(folder, key)), { recursive: true })
		try {
			await link(join(media.folder, key), join(folder, key))
			files.push(key)
		} catch (error) {
			const { code } = error as NodeJS.ErrnoException
			if (code === 'ENOENT') missing.push(key)
			// An earlier try pinned it.
			else if (code === 'EEXIST') files.push(key)
			else throw error
		}
	}
	return { files, missing }
}

async function copyTables(
	tx: Tx,
	names: string[],
	folder: string,
): Promise<Pick<Manifest, 'tables' | 'sequences' | 'migrations'>> {
	const tables: Manifest['tables'] = {}
	for (const name of names) {
		await copyTableOut(tx, name, join(folder, tableFile(name)))
		tables[name] = await countRows(tx, name)
	}
	const sequences = await tx.rows<{ name: string; value: number }>(sql`
		select sequencename::text as name, last_value::float8 as value from pg_sequences
		where schemaname = 'public' and last_value is not null`)
	const migrations = await tx.rows<{ time: number }>(
		sql`select created_at::float8 as time from drizzle.__drizzle_migrations order by 1`,
	)
	return {
		tables,
		sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
		migrations: migrations.map(({ time }) => time),
	}
}

async function snapshot(platform: Platform, folder: string, triesLeft: number): Promise<Manifest> {
	const { db, transact, media, clock, settings, log } = platform
	const names = await tableNames(db)
	const manifest = await transact(async (tx): Promise<Manifest | undefined> => {
		await tx.execute('set transaction isolation level repeatable read, read only')
		// Before the first read, since a TRUNCATE would empty a table even for an older snapshot.
		const tables = sql.join(
			names.map((name) => sql.identifier(name)),
			sql`, `,
		)
		await tx.execute(sql`lock ${tables} in access share mode`)
		const takenAt = clock.now().toISOString()
		const { files, missing } = await pinFiles(tx, media, folder)
		if (missing.length > 0) {
			// A file that was released just after the snapshot is not named by the next one.
			if (triesLeft > 1) return undefined
			log.warn({ missing }, 'stored files are missing, and so are not in the backup')
		}
		return {
			product: 'rhythm-companion',
			version: product.version,
			takenAt,
			...(await copyTables(tx, names, folder)),
			files,
			gameKey: settings.GAME_KEY,
		}
	})
	return manifest ?? snapshot(platform, folder, triesLeft - 1)
}

/** The snapshot goes to disk first, so that a slow reader keeps no transaction open. */
export async function streamBackup(platform: Platform): Promise<Readable> {
	const folder = await platform.media.scratch()
	const discard = (): Promise<void> =>
		rm(folder, { recursive: true, force: true }).catch((err: unknown) =>
			platform.log.warn({ err }, 'scratch folder not removed'),
		)
	try {
		const manifest = await snapshot(platform, folder, TRIES)
		await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest), { mode: 0o600 })
		const entries = [
			MANIFEST_FILE,
			...Object.keys(manifest.tables).map(tableFile),
			...manifest.files,
		]
		const archive = create(
			{ cwd: folder, gzip: { level: 3 }, portable: true, strict: true },
			entries,
		)
		return Readable.from(archive).once('close', () => void discard())
	} catch (error) {
		await discard()
		throw error
	}
}
