import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, open, readdir, rm } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'
import { isOutage } from '../database/errors'
import type { Log } from '../log'
import { Refusal } from '../refusal'
import { type PictureKind, toPicture } from './pictures'

export const MEDIA_EXTENSIONS = { avatars: 'jpg', covers: 'jpg', archives: 'zip' } as const
export type MediaKind = keyof typeof MEDIA_EXTENSIONS

const SCRATCH = 'scratch'

type Content = Iterable<Buffer> | AsyncIterable<Buffer>

export interface StoredFile {
	key: string
	path: string
	bytes: number
}

/** Writes the files of one request. Each is on the disk for good by the time that its call ends. */
export interface MediaDraft {
	store: (kind: MediaKind, content: Content) => Promise<StoredFile>
	/** Decodes, resizes and strips an uploaded picture, and gives its key. */
	storePicture: (kind: PictureKind, upload: Buffer, field: string) => Promise<string>
}

/** The stored files. A key, such as `covers/3f9c….jpg`, is random and is never given twice. */
export class Media {
	readonly folder: string

	constructor(
		dataFolder: string,
		private readonly log: Log,
	) {
		this.folder = resolve(dataFolder, 'media')
	}

	/** For work that stores files and then commits their keys. If it fails, the files go. */
	async draft<Result>(work: (draft: MediaDraft) => Promise<Result>): Promise<Result> {
		const keys: string[] = []
		const store: MediaDraft['store'] = async (kind, content) => {
			const key = `${kind}/${randomBytes(16).toString('hex')}.${MEDIA_EXTENSIONS[kind]}`
			keys.push(key)
			const path = join(this.folder, key)
			return { key, path, bytes: await this.write(path, content) }
		}
		try {
			return await work({
				store,
				storePicture: async (kind, upload, field) =>
					(await store(kind, [await toPicture(kind, upload, field)])).key,
			})
		} catch (error) {
			// A commit whose answer was lost may have gone through, so the sweep decides on those.
			if (!isOutage(error)) await this.remove(keys)
			throw error
		}
	}

	/** Never fails: the sweep tries again. */
	async remove(keys: readonly string[]): Promise<void> {
		for (const key of keys) {
			await rm(join(this.folder, key), { force: true }).catch((err: unknown) =>
				this.log.warn({ err, key }, 'file not removed'),
			)
		}
	}

	async storedKeys(): Promise<string[]> {
		return (
			await Promise.all(Object.keys(MEDIA_EXTENSIONS).map((kind) => this.keysIn(kind)))
		).flat()
	}

	/** A new private folder on the same disk as the files. One that is left for a day is swept. */
	async scratch(): Promise<string> {
		await mkdir(join(this.folder, SCRATCH), { recursive: true, mode: 0o700 })
		return mkdtemp(join(this.folder, SCRATCH, 'work-'))
	}

	scratchKeys(): Promise<string[]> {
		return this.keysIn(SCRATCH)
	}

	private async keysIn(name: string): Promise<string[]> {
		const folder = join(this.folder, name)
		return existsSync(folder) ? (await readdir(folder)).map((entry) => `${name}/${entry}`) : []
	}

	private async write(path: string, content: Content): Promise<number> {
		const onDisk = <Value>(step: Promise<Value>): Promise<Value> =>
			step.catch((err: unknown) => {
				this.log.error({ err }, 'file not stored')
				throw new Refusal(
					507,
					'storage_failed',
					'The server could not store the file. Try again later.',
				)
			})
		await onDisk(mkdir(dirname(path), { recursive: true, mode: 0o700 }))
		const file = await onDisk(open(path, 'wx', 0o600))
		let bytes = 0
		try {
			for await (const chunk of content) {
				await onDisk(file.appendFile(chunk))
				bytes += chunk.length
			}
			await onDisk(file.sync())
		} finally {
			await onDisk(file.close())
		}
		await onDisk(flush(dirname(path)))
		return bytes
	}
}

/** A new file's name survives a power cut only once its folder is flushed. Windows needs none. */
export async function flush(path: string): Promise<void> {
	if (process.platform === 'win32') return
	const handle = await open(path)
	await handle.sync().finally(() => handle.close())
}
