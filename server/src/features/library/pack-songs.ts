import { setImmediate } from 'node:timers/promises'
import type { Song } from '@rhythm/core/contract/library'
import type { SharedPack } from '@rhythm/core/contract/pack-sharing'
import { type SQL, sql } from 'drizzle-orm'
import { coalesced } from '#platform/coalesced'
import type { Db } from '#platform/database/db'
import { Json } from '#platform/json'

const SONGS_READ_AT_ONCE = 25

/** Gives a `Song` from a row of `songs`. Its charts take further `'name', value` pairs. */
export function songJson(chartFields?: SQL): SQL {
	return sql`json_build_object(
		'id', songs.id, 'title', songs.title, 'subtitle', subtitle, 'artist', artist,
		'lengthSec', length_sec, 'bpmMin', songs.bpm_min, 'bpmMax', songs.bpm_max,
		'charts', (
			select json_agg(json_build_object(
				'id', id, 'gameType', game_type, 'difficulty', difficulty, 'noteCount', note_count,
				'hash', hash, 'style', style, 'name', name, 'variant', variant
				${chartFields && sql`, ${chartFields}`}
			) order by position) from charts where song_id = songs.id
		))`
}

const REVIEWED_CHART_FIELDS = sql`'clampedFrom', clamped_from,
	'notesPerSecond', round(note_count::numeric / greatest(length_sec, 1), 2)`

/** A pack may hold 20,000 charts, so this reads a few songs at a time and lets other requests in between. */
async function loadSongs<Read extends object>(
	db: Db,
	packId: string,
	song: SQL,
): Promise<Json<Read[]>> {
	const read: Json<Read>[] = []
	for (;;) {
		const rows = await db.rows<{ song: Read }>(sql`
			select ${song} as song from songs
			where pack_id = ${packId} and position >= ${read.length}
				and position < ${read.length + SONGS_READ_AT_ONCE}
			order by position`)
		read.push(...rows.map((row) => Json.of(row.song)))
		if (rows.length < SONGS_READ_AT_ONCE) return Json.array(read)
		await setImmediate()
	}
}

export interface SongReader {
	songsOf: (packId: string) => Promise<Json<Song[]>>
	reviewedSongsOf: (packId: string) => Promise<Json<SharedPack['songs']>>
}

/** Requests for one pack at one time share the reading and its JSON. The caller checks who asks. */
export function createSongReader(db: Db): SongReader {
	return {
		songsOf: coalesced((packId) => loadSongs(db, packId, songJson())),
		reviewedSongsOf: coalesced((packId) =>
			loadSongs(db, packId, songJson(REVIEWED_CHART_FIELDS)),
		),
	}
}
