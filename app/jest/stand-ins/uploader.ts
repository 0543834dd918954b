import { readFileSync, statSync, unlink } from 'node:fs'
import { appendFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { DeviceEventEmitter } from 'react-native'
import { CONTENT_PROVIDER } from './pickers'

const FILE_PREFIX = 'ReactNativeBlobUtil-file://'
const CONTENT_PREFIX = `ReactNativeBlobUtil-content://${CONTENT_PROVIDER}`
const BOUNDARY = 'stand-in-boundary'

/** Where the network fails during the next uploads, if it does. */
export const uplink = {
	cut: undefined as 'midway' | 'before the answer' | undefined,
	cacheFolder: tmpdir(),
}

interface Part {
	name: string
	filename?: string
	data: string
}

type Headers = Record<string, string>
type Done = (error: string | null, encoding?: string, text?: string, info?: object) => void

const stops = new Map<string, AbortController>()

function read(wrapped: string) {
	return wrapped.startsWith(CONTENT_PREFIX)
		? readFileSync(decodeURIComponent(wrapped.slice(CONTENT_PREFIX.length)))
		: readFileSync(wrapped.slice(FILE_PREFIX.length))
}

/** As the native code does, this leaves the names unescaped. */
function bytesOf({ name, filename, data }: Part) {
	const file = filename ? `; filename="${filename}"` : ''
	const type = filename ? 'application/octet-stream' : 'text/plain'
	return [
		`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n`,
		`Content-Type: ${type}\r\n\r\n`,
		filename ? read(data) : data,
		'\r\n',
	]
}

/** Sends the bytes to the real server. `total` is what the phone reports as their number. */
async function send(
	task: string,
	url: string,
	init: object,
	bytes: Buffer,
	total: number,
	done: Done,
) {
	const stop = new AbortController()
	stops.set(task, stop)
	async function* body() {
		const half = bytes.length >> 1
		yield bytes.subarray(0, half)
		if (uplink.cut === 'midway') throw new Error('Cut')
		yield bytes.subarray(half)
		const progress = { taskId: task, written: String(bytes.length), total: String(total) }
		DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', progress)
	}
	try {
		const request = { ...init, body: body(), duplex: 'half', signal: stop.signal }
		const response = await fetch(url, request as unknown as RequestInit)
		const text = await response.text()
		if (uplink.cut) throw new Error('Cut')
		done(null, 'utf8', text, { status: response.status })
	} catch {
		done('The network connection was lost.')
	}
}

/** The native module of react-native-blob-util. */
export const nativeUploader = {
	getConstants: () => ({ CacheDir: uplink.cacheFolder }),
	addListener() {},
	removeListeners() {},
	enableUploadProgressReport() {},
	cancelRequest: (task: string) => stops.get(task)?.abort(),

	fetchBlobForm(
		_: object,
		task: string,
		method: string,
		url: string,
		given: Headers,
		parts: Part[],
		done: Done,
	) {
		const pieces = [...parts.flatMap(bytesOf), `--${BOUNDARY}--\r\n`]
		const bytes = Buffer.concat(pieces.map((piece) => Buffer.from(piece)))
		const headers = { ...given, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` }
		void send(task, url, { method, headers }, bytes, bytes.length, done)
	},

	/** iOS streams a file only when asked for chunks, and then reports no total. */
	fetchBlob(
		_: object,
		task: string,
		method: string,
		url: string,
		given: Headers,
		file: string,
		done: Done,
	) {
		const { 'Transfer-Encoding': encoding, ...headers } = given
		if (encoding !== 'chunked') throw new Error('This file would be read into memory whole.')
		void send(task, url, { method, headers }, read(file), -1, done)
	},

	writeFile: (path: string, encoding: string, data: string) =>
		appendFile(path, encoding === 'uri' ? readFileSync(data) : data),
	stat: (path: string, done: (error: null, stat: object) => void) =>
		done(null, { size: String(statSync(path).size) }),
	unlink,
}
