import { isUtf8 } from 'node:buffer'
import { crc32 } from 'node:zlib'
import { Unreadable } from '@rhythm/core/simfile/unreadable'
import yauzl, { type Entry, type ZipFile } from 'yauzl'
import { Refusal } from '#platform/refusal'

const MAX_ENTRIES = 20_000
const MAX_INDEX_BYTES = 10_000_000
const MAX_UNPACKED_BYTES = 1_000_000_000
const MAX_CHART_FILES = 2000
const MAX_CHART_FILE_BYTES = 8_000_000
const MAX_CHART_BYTES = 100_000_000

const UTF8_FLAG = 0x800
const UNICODE_NAME_FIELD = 0x7075
const METHOD_NAMES: Record<number, string> = {
	9: 'Deflate64',
	12: 'BZip2',
	14: 'LZMA',
	93: 'Zstandard',
	95: 'XZ',
	98: 'PPMd',
}

/** Its names are only ever shown, and never reach the file system. */
export interface ChartFile {
	name: string
	/** Empty at the top of the zip. */
	folder: string
	stem: string
	isSsc: boolean
	/** False where the zip gives the name in its maker's code page, which is read as CP437. */
	hasUnicodeName: boolean
	entry: Entry
}

export function badArchive(code: string, problem: string): Refusal {
	return new Refusal(400, code, `archive: ${problem}`, 'archive')
}

export function requireAtMost(amount: number, limit: number, unit: string): void {
	if (amount > limit)
		throw badArchive(
			'zip_too_big',
			`A pack may hold at most ${limit.toLocaleString('en')} ${unit}.`,
		)
}

function encrypted(): Refusal {
	return badArchive('zip_encrypted', 'The zip has a password. Zip it again without one.')
}

function refuseZip(error: unknown): never {
	// A failed system call is our disk's fault and not the zip's.
	if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) throw error
	if (/encryption/.test((error as Error).message)) throw encrypted()
	throw badArchive('not_a_zip', 'This is not a zip file, or it is damaged or incomplete.')
}

function requireUnpackable(entry: Entry): void {
	if (entry.isEncrypted()) throw encrypted()
	if (entry.canDecodeFileData() || entry.uncompressedSize === 0) return
	const method = METHOD_NAMES[entry.compressionMethod] ?? `method ${entry.compressionMethod}`
	throw badArchive(
		'zip_compression',
		`The zip's compression, ${method}, is not supported. Zip it again with Deflate.`,
	)
}

function toChartFile(entry: Entry): ChartFile | undefined {
	// macOS and Linux write UTF-8 names without saying so.
	const flags = isUtf8(entry.fileNameRaw) ? UTF8_FLAG : 0
	const name = yauzl.getFileNameLowLevel(flags, entry.fileNameRaw, entry.extraFields, false)
	if (!/\.(sm|ssc)$/i.test(name) || /(^|\/)(__MACOSX\/|\._)/i.test(name)) return undefined
	const folders = name.split('/').filter((part) => part !== '' && part !== '.')
	const stem = folders.pop()?.replace(/\.\w+$/, '') ?? ''
	const hasUnicodeName =
		flags !== 0 || entry.extraFields.some(({ id }) => id === UNICODE_NAME_FIELD)
	return { name, folder: folders.join('/'), stem, isSsc: /c$/i.test(name), hasUnicodeName, entry }
}

/** Checks every limit from the zip's index, so that a bomb is refused with nothing unpacked. */
async function listChartFiles(zip: ZipFile): Promise<ChartFile[]> {
	requireAtMost(zip.entryCount, MAX_ENTRIES, 'files and folders')
	const files: ChartFile[] = []
	let indexBytes = 0
	let unpackedBytes = 0
	let chartBytes = 0
	for await (const entry of zip.eachEntry()) {
		requireUnpackable(entry)
		indexBytes += entry.fileNameLength + entry.extraFieldLength + entry.fileCommentLength
		requireAtMost(indexBytes / 1e6, MAX_INDEX_BYTES / 1e6, 'MB of file names')
		unpackedBytes += entry.uncompressedSize
		requireAtMost(unpackedBytes / 1e6, MAX_UNPACKED_BYTES / 1e6, 'MB when unpacked')
		const file = toChartFile(entry)
		if (!file) continue
		chartBytes += entry.uncompressedSize
		requireAtMost(chartBytes / 1e6, MAX_CHART_BYTES / 1e6, 'MB of chart files when unpacked')
		requireAtMost(files.push(file), MAX_CHART_FILES, 'chart files')
	}
	return files
}

/** yauzl ends the stream with an error once it passes the size that the index gave. */
async function unpack(zip: ZipFile, { entry }: ChartFile): Promise<Buffer> {
	if (entry.uncompressedSize > MAX_CHART_FILE_BYTES) throw new Unreadable('too_large')
	const bytes = Buffer.alloc(entry.uncompressedSize)
	try {
		let filled = 0
		for await (const chunk of await zip.openReadStreamPromise(entry))
			filled += (chunk as Buffer).copy(bytes, filled)
	} catch (error) {
		throw (error as NodeJS.ErrnoException).syscall ? error : new Unreadable('damaged')
	}
	if (crc32(bytes) !== entry.crc32) throw new Unreadable('damaged')
	return bytes
}

export async function withChartFiles<Result>(
	path: string,
	work: (files: ChartFile[], unpack: (file: ChartFile) => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
	// Undecoded, because yauzl would refuse the whole zip for one name such as `../x` or `C:\x`.
	const zip = await yauzl
		.openPromise(path, { autoClose: false, decodeStrings: false })
		.catch(refuseZip)
	try {
		return await work(await listChartFiles(zip).catch(refuseZip), (file) => unpack(zip, file))
	} finally {
		zip.close()
	}
}
