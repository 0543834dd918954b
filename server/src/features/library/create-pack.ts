import { randomUUID } from 'node:crypto'
import type { NewSong, Pack, Song } from '@rhythm/core/contract/library'
import type { Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { charts, packs, songs } from '#schema/library'
import { withSearchKey } from './search-key'

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_INSERT = 2000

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
		subtitle: song.subtitle ?? '',
		charts: song.charts.map(({ hash = null, style = null, name = null, ...chart }) => ({
			variant: null,
			...chart,
			...{ id: randomUUID(), hash, style, name },
		})),
	}))
	await tx
		.insert(songs)
		.values(packSongs.map((song, position) => withSearchKey({ ...song, packId: id, position })))
	const chartRows = packSongs.flatMap((song) =>
		song.charts.map((chart, position) => ({
			...songColumnsOf(song),
			...chart,
			packOfficial: official,
			position,
		})),
	)
	while (chartRows.length > 0)
		await tx.insert(charts).values(chartRows.splice(0, ROWS_PER_INSERT))
	return { id, title, description, status, official, songs: packSongs }
}
