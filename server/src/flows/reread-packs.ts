import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'
import { type ArchiveContents, readArchive } from '#features/library/archive/read-archive'
import { findPackToRead, markPackRead, matchSongs, refillSong } from '#features/library/refill-pack'
import type { Platform } from '#platform/platform'
import { Refusal } from '#platform/refusal'
import { settlePack } from './settle-charts'

const SONGS_AT_ONCE = 10

/** A zip that is lost or damaged is given up, so that it holds up no other. */
async function tryToRead(
	{ media, log }: Platform,
	packId: string,
	archiveKey: string,
): Promise<ArchiveContents | undefined> {
	try {
		return await readArchive(join(media.folder, archiveKey))
	} catch (err) {
		if (!(err instanceof Refusal) && (err as NodeJS.ErrnoException).code !== 'ENOENT') throw err
		log.warn({ err, packId }, "the pack's zip cannot be read, so its charts get no hash")
		return undefined
	}
}

/**
 * After an upgrade, reads the stored zips again for their charts' hashes, and merges the twins. A
 * pack is ticked off only when all of it is written, so a restart takes up the one that it broke off.
 */
export async function rereadPacks(platform: Platform, stopped: AbortSignal): Promise<void> {
	const { db, transact } = platform
	while (!stopped.aborted) {
		const pack = await findPackToRead(db)
		if (!pack) return
		const contents = pack.archiveKey
			? await tryToRead(platform, pack.id, pack.archiveKey)
			: undefined
		const songs = await matchSongs(db, pack.id, contents?.songs ?? [])
		for (let done = 0; done < songs.length; done += SONGS_AT_ONCE) {
			if (stopped.aborted) return
			await transact(async (tx) => {
				for (const song of songs.slice(done, done + SONGS_AT_ONCE))
					await refillSong(tx, song)
			})
			// The embedded database never yields to the event loop by itself.
			await setImmediate()
		}
		await transact(async (tx) => {
			await markPackRead(tx, pack.id, contents)
			await settlePack(tx, pack.id)
		})
	}
}
