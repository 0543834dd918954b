import type { StoredFile } from '#platform/media/media'
import { readArchive } from './archive/read-archive'
import type { ReadSong } from './archive/to-song'
import type { PackRow } from './pack-access'

/** An uploaded zip: its songs, and what its pack's row keeps of it. */
export interface ReadZip {
	songs: ReadSong[]
	columns: Pick<PackRow, 'skipped' | 'guessedEncodings' | 'archiveBytes'> & {
		archiveKey: string
		sourceDigest: string
	}
}

export async function readZip({ path, key, bytes }: StoredFile): Promise<ReadZip> {
	const { songs, ...findings } = await readArchive(path)
	return { songs, columns: { ...findings, archiveKey: key, archiveBytes: bytes } }
}
