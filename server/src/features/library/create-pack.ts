import { randomUUID } from 'node:crypto'
import type { NewSong, Pack, Song } from '@rhythm/core/contract/library'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { charts, packs, songs } from '#schema/library'
import { withSearchKey } from './search-key'

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_INSERT = 2000

/** What a chart's row keeps of its song. */
export function songColumnsOf(
	song: Omit<Song, 'charts'>,
): Pick<typeof charts.$inferInsert, 'songId' | 'songLength' | 'songBpmMin' | 'songBpmMax'> {
	return {
		songId: song.id,
		songLength: song.lengthSec,
		songBpmMin: song.bpmMin,
		songBpmMax: song.bpmMax,
	}
}

export async function createPack(
	tx: Tx,
	details: Omit<typeof packs.$inferInsert, 'searchKey'>,
	newSongs: NewSong[],
): Promise<Pack> {
	const [pack] = await tx
		.insert(packs)
		.values(withSearchKey(details))
		.onConflictDoNothing()
		.returning()
	if (!pack)
		throw new Refusal(409, 'pack_id_taken', 'Another pack has this id. Make a new one.', 'id')
	const { id, title, description, status, official } = pack
	const packSongs = newSongs.map((song) => ({
		...song,
		id: randomUUID(),
		charts: song.charts.map((chart) => ({ ...chart, id: randomUUID() })),
	}))
	await tx
		.insert(songs)
		.values(packSongs.map((song, position) => withSearchKey({ ...song, packId: id, position })))
	const chartRows = packSongs.flatMap((song) =>
		song.charts.map((chart, position) => ({
			...chart,
			...songColumnsOf(song),
			packOfficial: official,
			position,
		})),
	)
	while (chartRows.length > 0)
		await tx.insert(charts).values(chartRows.splice(0, ROWS_PER_INSERT))
	return { id, title, description, status, official, songs: packSongs }
}
