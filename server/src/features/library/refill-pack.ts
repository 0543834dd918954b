import { and, asc, eq, isNotNull } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { charts, packs, songs } from '#schema/library'
import type { ArchiveContents } from './archive/read-archive'
import type { ReadSong } from './archive/to-song'
import { withSearchKey } from './search-key'

interface StoredSong {
	id: string
	lengthSec: number
	charts: { id: string; noteCount: number }[]
}

/** Titles and file names may read differently than they once did, so a song is known by its notes. */
function shapeOf(song: StoredSong | ReadSong): string {
	return [song.lengthSec, ...song.charts.map(({ noteCount }) => noteCount)].join()
}

async function loadStoredSongs(tx: Tx, packId: string): Promise<StoredSong[]> {
	const rows = await tx
		.select({
			song: { id: songs.id, lengthSec: songs.lengthSec },
			chart: { id: charts.id, noteCount: charts.noteCount },
		})
		.from(songs)
		.innerJoin(charts, eq(charts.songId, songs.id))
		.where(eq(songs.packId, packId))
		.orderBy(asc(songs.position), asc(charts.position))
	const stored: StoredSong[] = []
	for (const { song, chart } of rows) {
		if (stored.at(-1)?.id !== song.id) stored.push({ ...song, charts: [] })
		stored.at(-1)?.charts.push(chart)
	}
	return stored
}

async function refillSong(tx: Tx, stored: StoredSong, read: ReadSong): Promise<void> {
	const { title, subtitle, artist, bpmMin, bpmMax, searchKey } = withSearchKey(read)
	await tx
		.update(songs)
		.set({ title, subtitle, artist, bpmMin, bpmMax, searchKey })
		.where(eq(songs.id, stored.id))
	for (const [index, { id }] of stored.charts.entries()) {
		const { hash, style, name, variant, bpmMin, bpmMax } = read.charts[index]!
		await tx
			.update(charts)
			.set({ hash, style, name, variant, bpmMin, bpmMax })
			.where(eq(charts.id, id))
	}
}

/**
 * Writes what a new reading of a pack's zip gives into the pack's rows: texts, tempos, and each chart's
 * hash, style and name. Ids and difficulties stay, and so does any song that the zip no longer gives.
 */
export async function refillPack(tx: Tx, packId: string, contents: ArchiveContents): Promise<void> {
	const { guessedEncodings, sourceDigest } = contents
	// A deleted author's pack keeps nothing of its zip.
	await tx
		.update(packs)
		.set({ guessedEncodings, sourceDigest })
		.where(and(eq(packs.id, packId), isNotNull(packs.archiveKey)))
	const unmatched = new Map<string, ReadSong[]>()
	for (const song of contents.songs) {
		const shape = shapeOf(song)
		if (!unmatched.get(shape)?.push(song)) unmatched.set(shape, [song])
	}
	for (const stored of await loadStoredSongs(tx, packId)) {
		const read = unmatched.get(shapeOf(stored))?.shift()
		if (read) await refillSong(tx, stored, read)
	}
}
