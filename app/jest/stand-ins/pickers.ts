import { statSync } from 'node:fs'
import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'

/** The paths that the player will choose next. With none left, they back out of the picker. */
export const choices: string[] = []

export const types = { zip: 'public.zip-archive' }
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = (error: object) => 'code' in error

export async function pick() {
	const path = choices.shift()
	if (!path) throw Object.assign(new Error(), { code: errorCodes.OPERATION_CANCELED })
	return [{ uri: pathToFileURL(path).href, name: basename(path), size: statSync(path).size }]
}

export async function launchImageLibrary() {
	if (choices.length === 0) return { didCancel: true }
	const [{ uri, name, size }] = await pick()
	return { assets: [{ uri, fileName: name, fileSize: size }] }
}
