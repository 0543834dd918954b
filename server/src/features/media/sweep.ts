import { rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import { before, DAY } from '#platform/clock'
import { type Db, list } from '#platform/database/db'
import { SWEPT_AT_ONCE } from '#platform/database/sweep'
import { NAMED_KEYS } from '#platform/media/named-keys'
import type { Platform } from '#platform/platform'

async function unnamedKeys(db: Db, keys: string[]): Promise<string[]> {
	const rows = await db.rows<{ key: string }>(
		sql`${NAMED_KEYS} and key = any(${list(keys)}::text[])`,
	)
	const named = new Set(rows.map(({ key }) => key))
	return keys.filter((key) => !named.has(key))
}

/** A replaced picture stays for as long as a report keeps it. */
export async function removeReleased({ db, media }: Platform, keys: string[]): Promise<void> {
	await media.remove(await unnamedKeys(db, keys))
}

/** Removes what a kill left behind. What is young may belong to an upload or a backup under way. */
export async function sweepMedia(
	{ db, clock, media }: Platform,
	stopped: AbortSignal,
): Promise<void> {
	const settled = before(clock.now(), DAY)
	const isSettled = async (key: string): Promise<boolean> => {
		// Another process may have swept it meanwhile.
		const found = await stat(join(media.folder, key)).catch(() => undefined)
		return found !== undefined && found.mtime < settled
	}
	const keys = await media.storedKeys()
	while (keys.length > 0 && !stopped.aborted) {
		for (const key of await unnamedKeys(db, keys.splice(0, SWEPT_AT_ONCE)))
			if (await isSettled(key)) await media.remove([key])
		await setImmediate()
	}
	for (const key of await media.scratchKeys())
		if (await isSettled(key))
			await rm(join(media.folder, key), { recursive: true, force: true })
}
