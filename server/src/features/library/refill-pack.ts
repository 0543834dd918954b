import { and, asc, eq, isNotNull, isNull, sql } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { charts, packs, songs, songSearchKeys } from '#schema/library'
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

async function loadStoredSongs(db: Db, packId: string): Promise<StoredSong[]> {
	const rows = await db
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

/** A stored song, and what a new reading of its file gives. */
export interface Reread {
	stored: StoredSong
	read: ReadSong
}

/** The pack that was published first among those whose zip an upgrade has left to be read again. */
export async function findPackToRead(
	db: Db,
): Promise<{ id: string; archiveKey: string | null } | undefined> {
	const [pack] = await db
		.select({ id: packs.id, archiveKey: packs.archiveKey })
		.from(packs)
		.where(sql`${packs.needsReading}`)
		.orderBy(packs.publishedAt)
		.limit(1)
	return pack
}

/** A song that the zip no longer gives is left out, and so stays as it is. */
export async function matchSongs(db: Db, packId: string, readSongs: ReadSong[]): Promise<Reread[]> {
	const unmatched = new Map<string, ReadSong[]>()
	for (const song of readSongs) {
		const shape = shapeOf(song)
		if (!unmatched.get(shape)?.push(song)) unmatched.set(shape, [song])
	}
	return (await loadStoredSongs(db, packId)).flatMap((stored) => {
		const read = unmatched.get(shapeOf(stored))?.shift()
		return read ? { stored, read } : []
	})
}

/** Writes the song's texts and tempos, and each chart's hash and names. It is safe to repeat. */
export async function refillSong(tx: Tx, { stored, read }: Reread): Promise<void> {
	const { title, subtitle, artist, bpmMin, bpmMax, searchKey } = withSearchKey(read)
	await tx
		.update(songs)
		.set({ title, subtitle, artist, bpmMin, bpmMax, searchKey })
		.where(eq(songs.id, stored.id))
	await tx.update(songSearchKeys).set({ searchKey }).where(eq(songSearchKeys.songId, stored.id))
	for (const [index, { id }] of stored.charts.entries()) {
		const {
			hash,
			style,
			name,
			variant,
			bpmMin,
			bpmMax,
			difficulty: meter,
		} = read.charts[index]!
		// Release 0.1.0 wrote a moderator's correction over the meter, so a difference shows one.
		const correction = sql`coalesce(${charts.correction}, nullif(${charts.difficulty}, ${meter}))`
		await tx
			.update(charts)
			.set({ hash, style, name, variant, bpmMin, bpmMax, meter, correction })
			.where(and(eq(charts.id, id), isNull(charts.hash)))
	}
}

/** `contents` is absent if the zip could not be read. */
export async function markPackRead(
	tx: Tx,
	packId: string,
	contents?: ArchiveContents,
): Promise<void> {
	const isIt = eq(packs.id, packId)
	await tx.update(packs).set({ needsReading: false }).where(isIt)
	if (!contents) return
	const { guessedEncodings, sourceDigest } = contents
	// A deleted author's pack keeps nothing of its zip.
	await tx
		.update(packs)
		.set({ guessedEncodings, sourceDigest })
		.where(and(isIt, isNotNull(packs.archiveKey)))
}
