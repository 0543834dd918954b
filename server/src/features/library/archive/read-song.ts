import type { GuessedEncoding } from '@rhythm/core/contract/pack-sharing'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { readSimfile } from '@rhythm/core/simfile/simfile'
import { decodeSimfile } from './decode-simfile'
import { type ReadSong, tidyText, toSong } from './to-song'
import type { ChartFile } from './zip'

export type FileNames = Pick<ChartFile, 'name' | 'folder' | 'stem' | 'hasUnicodeName'>

export interface SongInFile {
	song: ReadSong
	guessed?: GuessedEncoding
}

/** Throws only `Unreadable`. */
export function readSong(file: FileNames, bytes: Buffer): SongInFile {
	const { text, guesses } = decodeSimfile(bytes)
	const simfile = readSimfile(text)
	const song = toSong(simfile, [file.folder.split('/').at(-1) ?? '', file.stem])
	const isNamedByZip = tidyText(simfile.title) === '' && /\P{ASCII}/u.test(song.title)
	if (isNamedByZip && !file.hasUnicodeName) guesses.push('CP437')
	if (guesses.length === 0) return { song }
	const encoding = guesses.join(', ')
	const title = [songTitle(song), song.artist].filter(Boolean).join(' / ')
	const message = `The song's name is not in UTF-8. Its encoding was guessed as ${encoding}, which gives "${title}". If that is wrong, put the name in the file and save it as UTF-8.`
	return { song, guessed: { file: tidyText(file.name), encoding, title, message } }
}
