import { statSync } from 'node:fs'
import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'
import { Platform } from 'react-native'
import { showSystemScreen } from './app-state'

export const CONTENT_PROVIDER = 'content://documents/'

/** The paths that the player will choose next. With none left, they back out of the picker. */
export const choices: string[] = []

/** Android's document picker gives no path, only a name that its provider can open. */
export function uriOf(path: string) {
	return Platform.OS === 'android'
		? CONTENT_PROVIDER + encodeURIComponent(path)
		: pathToFileURL(path).href
}

async function choose() {
	const path = choices.shift()
	await showSystemScreen()
	return path && { path, name: basename(path), size: statSync(path).size }
}

export const nativeDocumentPicker = {
	async pick() {
		const file = await choose()
		if (!file) throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' })
		return [
			{ uri: uriOf(file.path), name: file.name, size: file.size, type: 'application/zip' },
		]
	},
}

export const nativeImagePicker = {
	async launchImageLibrary(_options: object, answer: (result: object) => void) {
		const file = await choose()
		if (!file) return answer({ didCancel: true })
		const uri = pathToFileURL(file.path).href
		answer({ assets: [{ uri, fileName: file.name, fileSize: file.size }] })
	},
}
