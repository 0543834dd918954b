import { buffer } from 'node:stream/consumers'
import type { Multipart, MultipartFile } from '@fastify/multipart'
import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import { MAX_ARCHIVE_BYTES } from '@rhythm/core/contract/pack-sharing'
import type { FastifyRequest } from 'fastify'
import { MINUTE, SECOND } from '#platform/clock'
import type { MediaDraft, StoredFile } from '#platform/media/media'
import { invalidInput, Refusal } from '#platform/refusal'

const LIMITS = { fields: 20, parts: 24, fieldSize: 100_000, fileSize: MAX_ARCHIVE_BYTES + 1 }
const TEXT_ALLOWANCE = 200_000
const IDLE_LIMIT = MINUTE
const LINGER = 5 * SECOND

/** The file parts that a route takes, each with the kind that it is stored as. */
type FileKinds = Record<string, 'avatars' | 'covers' | 'archives'>

export interface Form<Kinds extends FileKinds> {
	fields: Record<string, unknown>
	/** A picture's key, or an archive as stored. */
	files: { [Name in keyof Kinds]?: Kinds[Name] extends 'archives' ? StoredFile : string }
}

function maxBytesOf(kind: FileKinds[string]): number {
	return kind === 'archives' ? MAX_ARCHIVE_BYTES : MAX_PICTURE_BYTES
}

function tooLarge(field: string, maxBytes: number): Refusal {
	const message = `${field}: The file may be at most ${maxBytes / 1e6} MB.`
	return new Refusal(413, 'too_large', message, field)
}

function brokenOff(): Refusal {
	return new Refusal(
		400,
		'upload_broken',
		'The upload broke off, or is not a valid multipart form.',
	)
}

/** Whatever goes wrong in the stream is the sender's doing. */
async function* received<Item>(stream: AsyncIterable<Item>): AsyncGenerator<Item> {
	try {
		yield* stream
	} catch {
		throw brokenOff()
	}
}

async function* contentOf(part: MultipartFile, maxBytes: number): AsyncGenerator<Buffer> {
	let bytes = 0
	for await (const chunk of received<Buffer>(part.file)) {
		bytes += chunk.length
		if (bytes > maxBytes) throw tooLarge(part.fieldname, maxBytes)
		yield chunk
	}
}

function refuseByHeaders(request: FastifyRequest, kinds: FileKinds): void {
	if (!request.isMultipart()) throw invalidInput('body', 'Send this as multipart/form-data.')
	const limits = Object.entries(kinds).map(([name, kind]) => [name, maxBytesOf(kind)] as const)
	const allowed = limits.reduce((sum, [, bytes]) => sum + bytes, TEXT_ALLOWANCE)
	if (Number(request.headers['content-length']) > allowed)
		throw tooLarge(...limits.reduce((a, b) => (a[1] > b[1] ? a : b)))
}

/** Closing on a sender in mid-stream would lose the answer, so discard the rest for a while. */
function discardRest({ raw }: FastifyRequest): void {
	raw.unpipe().resume()
	setTimeout(() => raw.complete || raw.destroy(), LINGER).unref()
}

/** Streams a multipart body into a media draft, its parts in any order. The fields are unchecked. */
export async function receiveForm<const Kinds extends FileKinds>(
	request: FastifyRequest,
	draft: MediaDraft,
	kinds: Kinds,
): Promise<Form<Kinds>> {
	const fields = new Map<string, unknown>()
	const files = new Map<string, StoredFile | string>()

	async function take(part: Multipart): Promise<void> {
		const name = part.fieldname
		if (fields.has(name) || files.has(name)) throw invalidInput(name, 'Send this part once.')
		const kind = Object.hasOwn(kinds, name) ? kinds[name] : undefined
		if (part.type === 'field') {
			if (kind && part.value !== '') throw invalidInput(name, 'Send this part as a file.')
			// A part that is labelled as JSON arrives parsed.
			const text = typeof part.value === 'string' ? part.value : JSON.stringify(part.value)
			// A form sends each line break as CRLF.
			fields.set(name, text.replaceAll('\r\n', '\n'))
			return
		}
		if (!kind) throw invalidInput(name, 'This route takes no such file.')
		const content = contentOf(part, maxBytesOf(kind))
		if (kind === 'archives') return void files.set(name, await draft.store(kind, content))
		const picture = await buffer(content)
		// A form whose picker was left alone sends an empty file.
		if (picture.length > 0) files.set(name, await draft.storePicture(kind, picture, name))
	}

	const { socket } = request.raw
	try {
		refuseByHeaders(request, kinds)
		if (request.raw.destroyed) throw brokenOff()
		socket.setTimeout(IDLE_LIMIT)
		for await (const part of received(request.parts({ limits: LIMITS }))) await take(part)
	} catch (error) {
		discardRest(request)
		throw error
	} finally {
		socket.setTimeout(0)
	}
	return { fields: Object.fromEntries(fields), files: Object.fromEntries(files) } as Form<Kinds>
}
