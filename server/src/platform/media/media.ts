import { randomBytes, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, open, readdir, readFile, rm } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'
import { isDiskFull, isOutage } from '../database/errors'
import { flush } from '../flush'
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
	private readonly postponedRemovals = new Set<string[]>()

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
		const [postponed] = this.postponedRemovals
		if (postponed) return void postponed.push(...keys)
		for (const key of keys) {
			await rm(join(this.folder, key), { force: true }).catch((err: unknown) =>
				this.log.warn({ err, key }, 'file not removed'),
			)
		}
	}

	/** This process removes no file until `work` has ended. */
	async keepingFiles<Result>(work: () => Promise<Result>): Promise<Result> {
		const postponed: string[] = []
		this.postponedRemovals.add(postponed)
		try {
			return await work()
		} finally {
			this.postponedRemovals.delete(postponed)
			await this.remove(postponed)
		}
	}

	/** For pictures, which are small enough to read whole. */
	async areEqual(key: string, otherKey: string): Promise<boolean> {
		const read = (name: string): Promise<Buffer> => readFile(join(this.folder, name))
		return (await read(key)).equals(await read(otherKey))
	}

	async storedKeys(): Promise<string[]> {
		return (
			await Promise.all(Object.keys(MEDIA_EXTENSIONS).map((kind) => this.keysIn(kind)))
		).flat()
	}

	/** A new private folder on the same disk as the files. One that is left for a day is swept. */
	async scratch(name = `work-${randomUUID()}`): Promise<string> {
		const folder = join(this.folder, SCRATCH, name)
		// Work that was killed may have left a folder of the same name.
		await rm(folder, { recursive: true, force: true })
		await mkdir(folder, { recursive: true, mode: 0o700 })
		return folder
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
					isDiskFull(err)
						? "The server's disk is full, so the file was not stored."
						: 'The server could not store the file. Try again later.',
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
