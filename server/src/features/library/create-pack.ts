import { randomUUID } from 'node:crypto'
import type { NewSong, Song } from '@rhythm/core/contract/library'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { charts, packs, songs, songSearchKeys } from '#schema/library'
import type { PackRow } from './pack-access'
import { withSearchKey } from './search-key'

/** What a chart's row keeps of its song, unless the chart has a tempo of its own. */
export function songColumnsOf(
	song: Pick<Song, 'id' | 'lengthSec' | 'bpmMin' | 'bpmMax'>,
): Pick<typeof charts.$inferInsert, 'songId' | 'songLength' | 'bpmMin' | 'bpmMax'> {
	return {
		songId: song.id,
		songLength: song.lengthSec,
		bpmMin: song.bpmMin,
		bpmMax: song.bpmMax,
	}
}

export async function insertPack(
	tx: Tx,
	details: Omit<typeof packs.$inferInsert, 'searchKey'>,
): Promise<PackRow> {
	const [pack] = await tx
		.insert(packs)
		.values(withSearchKey(details))
		.onConflictDoNothing()
		.returning()
	if (!pack)
		throw new Refusal(409, 'pack_id_taken', 'Another pack has this id. Make a new one.', 'id')
	return pack
}

/** Takes up to 3,000 charts, since a statement holds at most 65,535 parameters. */
export async function insertSongs(
	tx: Tx,
	pack: Pick<PackRow, 'id' | 'official'>,
	newSongs: NewSong[],
	firstPosition = 0,
): Promise<void> {
	const songRows = newSongs.map((song, index) =>
		withSearchKey({
			...song,
			id: randomUUID(),
			packId: pack.id,
			position: firstPosition + index,
		}),
	)
	const chartRows = songRows.flatMap((song) =>
		song.charts.map((chart, position) => ({
			...songColumnsOf(song),
			...chart,
			packOfficial: pack.official,
			position,
		})),
	)
	await tx.insert(songs).values(songRows)
	await tx
		.insert(songSearchKeys)
		.values(songRows.map(({ id, searchKey }) => ({ songId: id, searchKey })))
	await tx.insert(charts).values(chartRows)
}
