import type { SkipReason } from '@rhythm/core/contract/pack-sharing'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import { forkProgram } from '../../../../fork-program'
import { type FileNames, readSong, type SongInFile } from './read-song'

/** A file of this size takes about a tenth of a second to read, and a process longer to start. */
const MOST_BYTES_READ_HERE = 1_000_000

export interface SongQuestion {
	file: FileNames
	base64: string
}
export type SongAnswer = SongInFile | { unreadable: SkipReason }

/** One process runs at a time, so that several uploads at once cannot use up the memory. */
let lastInLine: Promise<unknown> = Promise.resolve()

async function readInProcess(
	{ name, folder, stem, hasUnicodeName }: FileNames,
	bytes: Buffer,
): Promise<SongInFile> {
	const { child, ended } = forkProgram('read-song')
	const answers: SongAnswer[] = []
	child.once('message', (answer: SongAnswer) => {
		answers.push(answer)
		child.kill('SIGKILL')
	})
	const file = { name, folder, stem, hasUnicodeName }
	// A process that has ended takes no message, and its complaint says why.
	child.send({ file, base64: bytes.toString('base64') } satisfies SongQuestion, () => undefined)
	const { complaint } = await ended
	const [answer] = answers
	if (!answer) throw new Error(complaint)
	if ('unreadable' in answer) throw new Unreadable(answer.unreadable)
	return answer
}

/** Does `readSong`, in another process if the file is large enough to hold up other requests. */
export async function readSongWithoutStalling(file: FileNames, bytes: Buffer): Promise<SongInFile> {
	if (bytes.length <= MOST_BYTES_READ_HERE) return readSong(file, bytes)
	const read = lastInLine.then(() => readInProcess(file, bytes))
	lastInLine = Promise.allSettled([read])
	return read
}
