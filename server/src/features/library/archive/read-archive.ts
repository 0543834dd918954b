import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import {
	type GuessedEncoding,
	MAX_CHARTS_IN_PACK,
	type SkippedSong,
} from '@rhythm/core/contract/pack-sharing'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import type { Refusal } from '#platform/refusal'
import { readSongWithoutStalling } from './read-song-aside'
import { type ReadSong, tidyText } from './to-song'
import { badArchive, type ChartFile, requireAtMost, withChartFiles } from './zip'

export interface ArchiveContents {
	songs: ReadSong[]
	skipped: SkippedSong[]
	guessedEncodings: GuessedEncoding[]
	/** Equal for zips that are the same byte for byte. */
	sourceDigest: string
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

async function digestOf(path: string): Promise<string> {
	const hash = createHash('sha256')
	await pipeline(createReadStream(path), hash)
	return hash.digest('base64url')
}

/** Reads a pack's songs, in name order. It waits for the disk between files, so others get a turn. */
export function readArchive(path: string): Promise<ArchiveContents> {
	return withChartFiles(path, async (files, unpack) => {
		files.sort((a, b) => compare(a.folder, b.folder) || compare(a.stem, b.stem))
		const songKeyOf = songKeys(files)
		const read = new Map<ChartFile, ReadSong>()
		const readFromSsc = new Set<string>()
		const skipped: SkippedSong[] = []
		const guessedEncodings: GuessedEncoding[] = []
		let chartCount = 0

		for (const file of files.toSorted((a, b) => Number(b.isSsc) - Number(a.isSsc))) {
			if (!file.isSsc && readFromSsc.has(songKeyOf(file))) continue
			try {
				const { song, guessed } = await readSongWithoutStalling(file, await unpack(file))
				requireAtMost((chartCount += song.charts.length), MAX_CHARTS_IN_PACK, 'charts')
				read.set(file, song)
				if (guessed) guessedEncodings.push(guessed)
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
		const songs = files.flatMap((file) => read.get(file) ?? [])
		return { songs, skipped, guessedEncodings, sourceDigest: await digestOf(path) }
	})
}
