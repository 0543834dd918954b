import { existsSync } from 'node:fs'
import { link, mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { Readable } from 'node:stream'
import { sql } from 'drizzle-orm'
import { create } from 'tar'
import { countRows, tableNames } from '#platform/database/copy'
import type { Snapshot } from '#platform/database/db'
import type { Media } from '#platform/media/media'
import { NAMED_KEYS } from '#platform/media/named-keys'
import type { Platform } from '#platform/platform'
import product from '../../../../package.json' with { type: 'json' }
import { type Manifest, MANIFEST_FILE, tableFile } from './manifest'

const TRIES = 3

/** Hard links cost no space, and keep a file that is released while the archive is being sent. */
async function pinFiles(
	snapshot: Snapshot,
	media: Media,
	folder: string,
): Promise<{ files: string[]; missing: string[] }> {
	const files: string[] = []
	const missing: string[] = []
	for (const { key } of await snapshot.rows<{ key: string }>(NAMED_KEYS)) {
		const pinned = join(folder, key)
		await mkdir(dirname(pinned), { recursive: true })
		try {
			if (!existsSync(pinned)) await link(join(media.folder, key), pinned)
			files.push(key)
		} catch (error) {
			if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
			missing.push(key)
		}
	}
	return { files, missing }
}

async function copyTables(
	snapshot: Snapshot,
	folder: string,
): Promise<Pick<Manifest, 'tables' | 'sequences' | 'migrations'>> {
	const tables: Manifest['tables'] = {}
	for (const name of await tableNames(snapshot)) {
		await snapshot.copyTableOut(name, join(folder, tableFile(name)))
		tables[name] = await countRows(snapshot, name)
	}
	const sequences = await snapshot.rows<{ name: string; value: number }>(sql`
		select sequencename::text as name, last_value::float8 as value from pg_sequences
		where schemaname = 'public' and last_value is not null`)
	const migrations = await snapshot.rows<{ time: number }>(
		sql`select created_at::float8 as time from drizzle.__drizzle_migrations order by 1`,
	)
	return {
		tables,
		sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
		migrations: migrations.map(({ time }) => time),
	}
}

async function saveSnapshot(
	platform: Platform,
	folder: string,
	triesLeft: number,
): Promise<Manifest> {
	const { readSnapshot, media, clock, settings, log } = platform
	const takenAt = clock.now().toISOString()
	const manifest = await readSnapshot(folder, async (snapshot): Promise<Manifest | undefined> => {
		const { files, missing } = await pinFiles(snapshot, media, folder)
		if (missing.length > 0) {
			// Another process may have released it just after the snapshot. The next one will not name it.
			if (triesLeft > 1) return undefined
			log.warn({ missing }, 'stored files are missing, and so are not in the backup')
		}
		return {
			product: 'rhythm-companion',
			version: product.version,
			takenAt,
			...(await copyTables(snapshot, folder)),
			files,
			gameKey: settings.GAME_KEY,
		}
	})
	return manifest ?? saveSnapshot(platform, folder, triesLeft - 1)
}

/** The snapshot goes to disk first, so that a slow reader keeps no transaction open. */
export async function streamBackup(platform: Platform): Promise<Readable> {
	const folder = await platform.media.scratch()
	const discard = (): Promise<void> =>
		rm(folder, { recursive: true, force: true }).catch((err: unknown) =>
			platform.log.warn({ err }, 'scratch folder not removed'),
		)
	try {
		const manifest = await platform.media.keepingFiles(() =>
			saveSnapshot(platform, folder, TRIES),
		)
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
