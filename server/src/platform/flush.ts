import { open } from 'node:fs/promises'

/** A new file's name survives a power cut only once its folder is flushed. Windows needs none. */
export async function flush(path: string): Promise<void> {
	if (process.platform === 'win32') return
	const handle = await open(path)
	await handle.sync().finally(() => handle.close())
}
