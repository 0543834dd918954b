import { createReadStream, readFileSync } from 'node:fs'
import { appendFile, stat, unlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'

const FILE_PREFIX = 'ReactNativeBlobUtil-file://'
const BOUNDARY = 'stand-in-boundary'

interface Part {
	name: string
	filename?: string
	data: string
}

/** As the native code does: the name unescaped, and the file read from a plain path. */
function bytesOf({ name, filename, data }: Part) {
	const file = filename ? `; filename="${filename}"` : ''
	const type = filename ? 'application/octet-stream' : 'text/plain'
	return [
		`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n`,
		`Content-Type: ${type}\r\n\r\n`,
		filename ? readFileSync(data.slice(FILE_PREFIX.length)) : data,
		'\r\n',
	]
}

function joined(parts: Part[], headers: object) {
	const pieces = [...parts.flatMap(bytesOf), `--${BOUNDARY}--\r\n`]
	const body = Buffer.concat(pieces.map((piece) => Buffer.from(piece)))
	const type = `multipart/form-data; boundary=${BOUNDARY}`
	return {
		body,
		headers: { ...headers, 'Content-Type': type },
		sent: body.length,
		total: body.length,
	}
}

/** iOS streams a file only when asked for chunks, and then reports no total. */
function streamed(
	wrapped: string,
	{ 'Transfer-Encoding': encoding, ...headers }: Record<string, string>,
) {
	if (encoding !== 'chunked') throw new Error('This file would be read into memory whole.')
	const path = wrapped.slice(FILE_PREFIX.length)
	return { body: createReadStream(path), headers, sent: readFileSync(path).length, total: -1 }
}

/** Sends the form to the real server. */
function send(method: string, url: string, given: Record<string, string>, data: Part[] | string) {
	const stop = new AbortController()
	const { sent, total, ...content } = Array.isArray(data)
		? joined(data, given)
		: streamed(data, given)
	const request = { ...content, method, duplex: 'half', signal: stop.signal }
	const answer = fetch(url, request as unknown as RequestInit).then((response) => ({
		info: () => response,
		text: () => response.text(),
	}))
	const task = Object.assign(answer, {
		cancel: () => stop.abort(),
		uploadProgress(report: (sent: number, total: number) => void) {
			report(sent, total)
			return task
		},
	})
	return task
}

export default {
	wrap: (path: string) => FILE_PREFIX + path,
	fetch: send,
	fs: {
		dirs: { CacheDir: tmpdir() },
		appendFile: (path: string, data: string, encoding?: 'uri') =>
			appendFile(path, encoding === 'uri' ? readFileSync(data) : data),
		stat,
		unlink,
	},
}
