import { createReadStream, existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGunzip } from 'node:zlib'
import { extract } from 'tar'
import { type Manifest, MANIFEST_FILE, manifestSchema, tableFile } from '#features/backup/manifest'
import { OperatorError } from '#platform/refusal'

async function readManifest(folder: string): Promise<Manifest> {
	const file = join(folder, MANIFEST_FILE)
	const written: unknown = existsSync(file) && JSON.parse(await readFile(file, 'utf8'))
	const manifest = manifestSchema.safeParse(written).data
	if (!manifest) throw new Error('it has no manifest that this release can read')
	const promised = [...Object.keys(manifest.tables).map(tableFile), ...manifest.files]
	const absent = promised.find((name) => !existsSync(join(folder, name)))
	if (absent) throw new Error(`${absent} is missing`)
	return manifest
}

/** Reads the whole archive, and so its checksum, before anything in it is trusted. */
export async function unpack(file: string, folder: string): Promise<Manifest> {
	try {
		const discard = new Writable({ write: (_chunk, _encoding, done): void => done() })
		await pipeline(createReadStream(file), createGunzip(), discard)
		extract({
			file,
			cwd: folder,
			// Otherwise it would go on writing after an error, while the folder is being removed.
			sync: true,
			strict: true,
			preserveOwner: false,
			filter: (_, entry) => 'type' in entry && entry.type === 'File',
			onReadEntry: (entry) => void (entry.mode = 0o600),
		})
		return await readManifest(folder)
	} catch (error) {
		const { message, syscall } = error as NodeJS.ErrnoException
		throw new OperatorError(
			syscall
				? `${file} cannot be unpacked: ${message}`
				: `${file} is damaged, or is not a backup: ${message}.`,
		)
	}
}
