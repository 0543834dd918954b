// Reads the one large chart file that its parent sends, and answers with its song.
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import { readSong } from '../src/features/library/archive/read-song'
import type { SongAnswer, SongQuestion } from '../src/features/library/archive/read-song-aside'

function answer({ file, base64 }: SongQuestion): SongAnswer {
	try {
		return readSong(file, Buffer.from(base64, 'base64'))
	} catch (error) {
		if (error instanceof Unreadable) return { unreadable: error.reason }
		throw error
	}
}

process.on('message', (question: SongQuestion) => process.send?.(answer(question)))
process.on('disconnect', () => process.exit(0))
