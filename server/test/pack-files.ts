import { buffer } from 'node:stream/consumers'
import sharp from 'sharp'
import { ZipFile } from 'yazl'

export interface SongSketch {
	title?: string
	artist?: string
	bpm?: number
	/** A dance-single chart for each. */
	meters?: number[]
	/** Each holds four notes, one a beat. */
	measures?: number
}

/** The text of a `.sm` file. By default: 64 notes in 31.5 seconds at 120 BPM, meter 8. */
export function smFile({
	title = 'Test Song',
	artist = 'Test Artist',
	bpm = 120,
	meters = [8],
	measures = 16,
}: SongSketch = {}): string {
	const notes = Array<string>(measures).fill('1000\n0100\n0010\n0001\n').join(',\n')
	const charts = meters.map(
		(meter) => `#NOTES:\ndance-single:\n:\nHard:\n${meter}:\n0,0:\n${notes};\n`,
	)
	return `#TITLE:${title};\n#ARTIST:${artist};\n#OFFSET:0;\n#BPMS:0=${bpm};\n${charts.join('')}`
}

export function zipOf(
	files: Record<string, string | Buffer>,
	{ compress = true } = {},
): Promise<Buffer> {
	const zip = new ZipFile()
	for (const [name, content] of Object.entries(files))
		zip.addBuffer(Buffer.from(content), name, { compress })
	zip.end()
	return buffer(zip.outputStream)
}

/** A pack as people zip one: a folder for each song. */
export function packZip(...songs: SongSketch[]): Promise<Buffer> {
	const files = (songs.length > 0 ? songs : [{}]).map(
		(song, index) => [`Pack/Song ${index + 1}/song.sm`, smFile(song)] as const,
	)
	return zipOf(Object.fromEntries(files))
}

/** Many short songs, in which no two charts are the same. */
export function largeZip(
	songCount: number,
	chartsEach: number,
	{ lowestBpm = 100 } = {},
): Promise<Buffer> {
	const charts = Array.from(
		{ length: chartsEach },
		(_, index) => `#NOTES:dance-single::Edit:${index + 1}::\n${'1000\n'.repeat(index + 1)};\n`,
	).join('')
	const files = Array.from({ length: songCount }, (_, index) => {
		const header = `#TITLE:Song ${index};\n#ARTIST:Artist ${index};\n#BPMS:0=${lowestBpm + index / 10};\n`
		return [`Pack/Song ${index}/song.sm`, header + charts] as const
	})
	return zipOf(Object.fromEntries(files))
}

export function coverPng(background = 'rebeccapurple'): Promise<Buffer> {
	return sharp({ create: { width: 96, height: 64, channels: 3, background } })
		.png()
		.toBuffer()
}

/** A multipart body. A Buffer goes as a file, and an undefined part is left out. */
export function formOf(parts: Record<string, string | Buffer | undefined>): FormData {
	const form = new FormData()
	for (const [name, part] of Object.entries(parts)) {
		if (typeof part === 'string') form.set(name, part)
		else if (part) form.set(name, new Blob([new Uint8Array(part)]), name)
	}
	return form
}

/** A valid body for `POST /packs`, with any parts replaced. */
export async function packForm(parts: Parameters<typeof formOf>[0] = {}): Promise<FormData> {
	const details = { title: 'Shared Pack', description: 'Made for a test.' }
	return formOf({ ...details, cover: await coverPng(), archive: await packZip(), ...parts })
}
