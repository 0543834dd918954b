import { MAX_CHARTS_IN_PACK, type SkippedSong } from '@rhythm/core/contract/pack-sharing'
import { readSimfile } from '@rhythm/core/simfile/simfile'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import { decodeText } from '#platform/decode-text'
import type { Refusal } from '#platform/refusal'
import { type ReadSong, tidyText, toSong } from './to-song'
import { badArchive, type ChartFile, requireAtMost, withChartFiles } from './zip'

export interface ArchiveContents {
	songs: ReadSong[]
	skipped: SkippedSong[]
}

const { compare } = new Intl.Collator('en', { numeric: true, sensitivity: 'base' })

/**
 * Gives the files of one song the same key. A folder is one song's, unless it is the top of the zip
 * or holds more than two names: then it is a pack zipped with no folders for its songs.
 */
function songKeys(files: ChartFile[]): (file: ChartFile) => string {
	const stems = new Map<string, Set<string>>()
	for (const { folder, stem } of files)
		stems.set(folder, (stems.get(folder) ?? new Set<string>()).add(stem.toLowerCase()))
	return ({ folder, stem }) =>
		folder === '' || (stems.get(folder)?.size ?? 0) > 2
			? `${folder}//${stem.toLowerCase()}`
			: folder
}

function noPlayableChart([first, ...others]: SkippedSong[]): Refusal {
	const more = others.length > 0 ? ` ${others.length} more were skipped.` : ''
	const cause = first ? `${first.file}: ${first.message}${more}` : 'It has no .sm or .ssc file.'
	return badArchive('no_playable_chart', `The zip has no playable chart. ${cause}`)
}

/** Reads a pack's songs, in name order. It waits for the disk between files, so others get a turn. */
export function readArchive(path: string): Promise<ArchiveContents> {
	return withChartFiles(path, async (files, unpack) => {
		files.sort((a, b) => compare(a.folder, b.folder) || compare(a.stem, b.stem))
		const songKeyOf = songKeys(files)
		const read = new Map<ChartFile, ReadSong>()
		const readFromSsc = new Set<string>()
		const skipped: SkippedSong[] = []
		let chartCount = 0

		for (const file of files.toSorted((a, b) => Number(b.isSsc) - Number(a.isSsc))) {
			if (!file.isSsc && readFromSsc.has(songKeyOf(file))) continue
			try {
				const folderName = file.folder.split('/').at(-1) ?? ''
				const song = toSong(readSimfile(decodeText(await unpack(file))), [
					folderName,
					file.stem,
				])
				requireAtMost((chartCount += song.charts.length), MAX_CHARTS_IN_PACK, 'charts')
				read.set(file, song)
				if (file.isSsc) readFromSsc.add(songKeyOf(file))
			} catch (error) {
				if (!(error instanceof Unreadable)) throw error
				skipped.push({
					file: tidyText(file.name),
					reason: error.reason,
					message: error.message,
				})
			}
		}
		if (read.size === 0) throw noPlayableChart(skipped)
		return { songs: files.flatMap((file) => read.get(file) ?? []), skipped }
	})
}
