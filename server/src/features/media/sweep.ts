import { existsSync } from 'node:fs'
import { readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import { type Db, list } from '#platform/database/db'
import { MEDIA_EXTENSIONS } from '#platform/media/media'
import type { Platform } from '#platform/platform'

const KEYS_PER_QUERY = 1000

async function unnamedKeys(db: Db, keys: string[]): Promise<string[]> {
	const rows = await db.rows<{ key: string }>(sql`
		select key from unnest(${list(keys)}::text[]) as key
		where not exists (select from profiles where avatar_key = key)
			and not exists (select from packs where cover_key = key)
			and not exists (select from packs where archive_key = key)`)
	return rows.map(({ key }) => key)
}

/** Removes what a kill left behind. A young file may belong to an upload that is under way. */
export async function sweepMedia(
	{ db, clock, media }: Platform,
	stopped: AbortSignal,
): Promise<void> {
	const settled = before(clock.now(), DAY)
	for (const kind of Object.keys(MEDIA_EXTENSIONS)) {
		const folder = join(media.folder, kind)
		const keys = existsSync(folder)
			? (await readdir(folder)).map((name) => `${kind}/${name}`)
			: []
		while (keys.length > 0 && !stopped.aborted) {
			for (const key of await unnamedKeys(db, keys.splice(0, KEYS_PER_QUERY))) {
				// Another process may have swept it meanwhile.
				const file = await stat(join(media.folder, key)).catch(() => undefined)
				if (file && file.mtime < settled) await media.remove([key])
			}
			await new Promise(setImmediate)
		}
	}
}
