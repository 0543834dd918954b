import { readFileSync } from 'node:fs'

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

function wrap(path: string) {
	return FILE_PREFIX + path
}

/** Sends the form to the real server. */
function sendParts(method: string, url: string, headers: object, parts: Part[]) {
	const stop = new AbortController()
	const pieces = [...parts.flatMap(bytesOf), `--${BOUNDARY}--\r\n`]
	const body = Buffer.concat(pieces.map((piece) => Buffer.from(piece)))
	const answer = fetch(url, {
		method,
		body,
		headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
		signal: stop.signal,
	}).then((response) => ({ info: () => response, text: () => response.text() }))
	const task = Object.assign(answer, {
		cancel: () => stop.abort(),
		uploadProgress(report: (sent: number, total: number) => void) {
			report(body.length, body.length)
			return task
		},
	})
	return task
}

export default { wrap, fetch: sendParts }
